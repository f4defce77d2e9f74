import { queryRows, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/**
 * Each batch, with the quantity `heldByRecall`: what a recall put into quarantine and is still there.
 * What has left quarantine since counts as the recall's, so that returned or damaged packs stay in.
 */
export const quarantinedBy = ({ id, productId, batchNo }) =>
  queryRows(sql`
    WITH moves AS (
      SELECT batch_id, quarantine_delta AS qty, quarantine_loose_delta AS loose_qty, ref_id = ${id} AS is_own,
        quarantine_delta::bigint * b.pack_size + quarantine_loose_delta < 0 AS leaves,
        bool_or(ref_id = ${id}) OVER (PARTITION BY batch_id ORDER BY m.id) AS is_since
      FROM stock_batches b
      JOIN stock_moves m ON (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
      WHERE b.product_id = ${productId} AND is_same_lot(b.batch_no, ${batchNo})
    )
    SELECT b.*, json_build_object('qty', sum(m.qty), 'looseQty', sum(m.loose_qty)) AS held_by_recall
    FROM moves m JOIN stock_batches b ON b.id = batch_id
    WHERE is_own OR is_since AND leaves GROUP BY b.id`);

/** Each time that the lot was sold, scanned or sent on its way, with the account and the record that it went to. */
const suppliesOfLot = ({ productId, batchNo }) => sql`(
  WITH batches AS (
    SELECT * FROM stock_batches WHERE product_id = ${productId} AND is_same_lot(batch_no, ${batchNo})
  )
  SELECT s.customer_id AS profile_id, s.patient_id, s.branch_id, s.at
  FROM batches b JOIN sale_allocations a ON a.batch_id = b.id JOIN sales s ON s.id = a.sale_id
  UNION ALL
  SELECT s.customer_id, s.patient_id, s.branch_id, s.at
  FROM sale_lines l JOIN sales s ON s.id = l.sale_id, unnest(l.scanned_lots) scanned
  WHERE l.product_id = ${productId} AND l.scanned_lots <> '{}' AND is_same_lot(scanned, ${batchNo})
  UNION ALL
  SELECT o.profile_id, o.patient_id, o.branch_id, o.status_at
  FROM batches b JOIN dispatched_lots d ON d.batch_id = b.id
  JOIN orders o ON o.id = d.order_id AND o.status = 'out_for_delivery')`;

/** Each account that got the lot, itself or through its linked record, with the branch that last supplied it. */
export const holdersOfLot = lot =>
  queryRows(sql`
    SELECT DISTINCT ON (holder) holder AS profile_id, s.branch_id
    FROM ${suppliesOfLot(lot)} s LEFT JOIN patients p ON p.id = s.patient_id,
      unnest(ARRAY[s.profile_id, p.profile_id]) holder
    WHERE holder IS NOT NULL ORDER BY holder, s.at DESC`);

/** The patients whom no app tells of a recall. Its lifting concerns only those who were reached. */
const selectWalkIns = (recall, kind, branchIds) => {
  const callsOf = kindOfCall =>
    sql`recall_calls c WHERE c.patient_id = p.id AND c.recall_id = ${recall.id} AND c.kind = ${kindOfCall}`;
  return sql`
    SELECT p.id, p.words, p.full_name, p.phone, s.supplied_at, call.at AS reached_at, m.staff_name AS reached_by_name,
      count(*) OVER ()::int AS total, count(call.at) OVER ()::int AS reached
    FROM (
      SELECT patient_id, max(at) AS supplied_at FROM ${suppliesOfLot(recall)} supplied
      WHERE profile_id IS NULL AND patient_id IS NOT NULL AND branch_id = ANY(${branchIds}::uuid[]) GROUP BY patient_id) s
    JOIN patients p ON p.id = s.patient_id AND p.profile_id IS NULL
    LEFT JOIN LATERAL (SELECT * FROM ${callsOf(kind)} ORDER BY at LIMIT 1) call ON true
    LEFT JOIN memberships m ON m.id = call.membership_id
    ${when(recall.liftedAt, sql`WHERE EXISTS (SELECT FROM ${callsOf('recall')})`)}`;
};

export const pageOfWalkIns = (recall, kind, branchIds, page) =>
  queryPage(selectWalkIns(recall, kind, branchIds), { by: ['words', 'id'] }, page);

/** For each standing recall made `since` a date, how many of those patients nobody has reached. */
export const countUnreachedWalkIns = (tenantId, branchIds, since) => {
  const recall = { id: sql`r.id`, productId: sql`r.product_id`, batchNo: sql`r.batch_no` };
  return queryRows(sql`
    SELECT r.id AS recall_id, r.batch_no, (SELECT name FROM products WHERE id = r.product_id) AS product_name,
      (SELECT count(*)::int FROM (${selectWalkIns(recall, 'recall', branchIds)}) walk_in WHERE reached_at IS NULL) AS count
    FROM recalls r WHERE r.tenant_id = ${tenantId} AND r.lifted_at IS NULL AND r.at >= ${since}`);
};

/** A page of the people who got a recall's notice, with those who have not read it first: they are the ones to call. */
export const pageOfNotified = ({ recallId, kind }, branchIds, page) =>
  queryPage(
    sql`
      SELECT n.id, coalesce(p.full_name, p.email) AS name, p.phone, p.email,
        n.mailed_at, n.mail_refused, n.read_at, n.read_at IS NOT NULL AS has_read
      FROM notices n JOIN profiles p ON p.id = n.profile_id
      WHERE n.recall_id = ${recallId} AND n.kind = ${kind} AND n.branch_id = ANY(${branchIds}::uuid[])`,
    { by: ['has_read', 'name', 'id'] },
    page,
  );
