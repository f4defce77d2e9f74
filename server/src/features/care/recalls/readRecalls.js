import { branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { isSameLot } from '@ambervial/domain/stock/isSameLot';
import { Recall } from '../../../db/models/index.js';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

// Staff follow who has read the latest news of recall `r`.
const latestKind = sql`CASE WHEN r.lifted_at IS NULL THEN 'recall' ELSE 'recall_lifted' END`;

const recallsOf = staff => sql`
  SELECT r.id, r.product_id, p.name, p.strength, r.batch_no, r.reason, r.at, m.staff_name AS by_name, told.*,
    r.lifted_at, r.lift_reason, (SELECT staff_name FROM memberships WHERE id = r.lifted_by) AS lifted_by_name
  FROM recalls r JOIN products p ON p.id = r.product_id JOIN memberships m ON m.id = r.membership_id, LATERAL (
    SELECT count(*)::int AS notified, count(read_at)::int AS read FROM notices
    WHERE recall_id = r.id AND kind = ${latestKind} AND branch_id = ANY(${branchIdsOf(staff)}::uuid[])) told
  WHERE r.tenant_id = ${staff.tenantId}`;

export const listRecalls = (staff, { productId, ...page }) =>
  queryPage(
    sql`${recallsOf(staff)} ${when(productId, sql`AND r.product_id = ${productId}`)}`,
    { by: ['at', 'id'], descending: true },
    page,
  );

export const findRecall = async (staff, id) =>
  found(await queryRow(sql`${recallsOf(staff)} AND r.id = ${id}`));

/** The recalls in force on any of the `{productId, batchNo}` lots. */
export const recallsOfLots = async ({ tenantId }, lots) => {
  const recalls = await Recall.findAll({
    attributes: ['productId', 'batchNo', 'reason'],
    where: { tenantId, productId: lots.map(lot => lot.productId), liftedAt: null },
    order: ['at'],
    raw: true,
  });
  return recalls.filter(recall =>
    lots.some(lot => lot.productId === recall.productId && isSameLot(lot, recall)),
  );
};

/** The customers who were told, with those who have not read it first: they are the ones to call. */
export const listRecallCustomers = async (staff, id, page) => {
  await findRecall(staff, id);
  return queryPage(
    sql`
      SELECT n.id, coalesce(p.full_name, p.email) AS name, p.phone, p.email,
        n.mailed_at, n.mail_refused, n.read_at, n.read_at IS NOT NULL AS has_read
      FROM notices n JOIN profiles p ON p.id = n.profile_id JOIN recalls r ON r.id = n.recall_id
      WHERE n.recall_id = ${id} AND n.kind = ${latestKind} AND n.branch_id = ANY(${branchIdsOf(staff)}::uuid[])`,
    { by: ['has_read', 'name', 'id'] },
    page,
  );
};
