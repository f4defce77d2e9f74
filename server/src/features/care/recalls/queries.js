import { queryRows, sql } from '../../../db/query.js';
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

/** Each app customer who was sold the lot, had it scanned, or has it on the way, with the branch that last supplied it. */
export const holdersOfLot = ({ productId, batchNo }) =>
  queryRows(sql`
    WITH batches AS (
      SELECT * FROM stock_batches WHERE product_id = ${productId} AND is_same_lot(batch_no, ${batchNo})
    ), supplied AS (
      SELECT s.customer_id AS profile_id, s.branch_id, s.at
      FROM batches b JOIN sale_allocations a ON a.batch_id = b.id JOIN sales s ON s.id = a.sale_id
      UNION ALL
      SELECT s.customer_id, s.branch_id, s.at
      FROM sale_lines l JOIN sales s ON s.id = l.sale_id, unnest(l.scanned_lots) scanned
      WHERE l.product_id = ${productId} AND l.scanned_lots <> '{}' AND is_same_lot(scanned, ${batchNo})
      UNION ALL
      SELECT o.profile_id, o.branch_id, m.at
      FROM batches b
      JOIN stock_moves m ON (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
      JOIN orders o ON o.id = m.ref_id AND o.status = 'out_for_delivery'
    )
    SELECT DISTINCT ON (profile_id) profile_id, branch_id FROM supplied
    WHERE profile_id IS NOT NULL ORDER BY profile_id, at DESC`);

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
