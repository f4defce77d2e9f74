import { found } from '@ambervial/domain/errors';
import { queryRow, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { branchIdsOf } from '../../http/identify.js';

const recallsOf = staff => sql`
  SELECT r.id, r.product_id, p.name, p.strength, r.batch_no, r.reason, r.at, m.staff_name AS by_name, told.*
  FROM recalls r JOIN products p ON p.id = r.product_id JOIN memberships m ON m.id = r.membership_id, LATERAL (
    SELECT count(*)::int AS notified, count(read_at)::int AS read FROM notices
    WHERE recall_id = r.id AND branch_id = ANY(${branchIdsOf(staff)}::uuid[])) told
  WHERE r.tenant_id = ${staff.tenantId}`;

export const listRecalls = (staff, page) =>
  queryPage(recallsOf(staff), { by: ['at', 'id'], descending: true }, page);

export const findRecall = async (staff, id) =>
  found(await queryRow(sql`${recallsOf(staff)} AND r.id = ${id}`));

/** The customers who were told, with those who have not read it first: they are the ones to call. */
export const listRecallCustomers = async (staff, id, page) => {
  await findRecall(staff, id);
  return queryPage(
    sql`
      SELECT n.id, coalesce(p.full_name, p.email) AS name, p.phone, p.email,
        n.mailed_at, n.mail_refused, n.read_at, n.read_at IS NOT NULL AS has_read
      FROM notices n JOIN profiles p ON p.id = n.profile_id
      WHERE n.recall_id = ${id} AND n.branch_id = ANY(${branchIdsOf(staff)}::uuid[])`,
    { by: ['has_read', 'name', 'id'] },
    page,
  );
};
