import { branchIdsOf, branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { wholeList } from '../../../db/wholeList.js';
import { isRecalled } from '../ledger/sellable.js';

const transfersOf = (staff, branchId) => sql`
  SELECT t.id, t.number, t.status, t.note, t.from_branch_id, t.to_branch_id, t.sent_at, t.closed_at,
    (SELECT name FROM branches WHERE id = t.from_branch_id) AS from_name,
    (SELECT name FROM branches WHERE id = t.to_branch_id) AS to_name,
    (SELECT staff_name FROM memberships WHERE id = t.sent_by) AS sent_by_name,
    (SELECT staff_name FROM memberships WHERE id = t.closed_by) AS closed_by_name,
    (SELECT coalesce(sum(qty - received_qty), 0)::int FROM transfer_lines WHERE transfer_id = t.id) AS missing_qty
  FROM transfers t
  WHERE t.tenant_id = ${staff.tenantId} AND ARRAY[t.from_branch_id, t.to_branch_id] && ${branchIdsOf(staff, branchId)}::uuid[]`;

export const linesOfTransfer = id =>
  queryRows(sql`
    SELECT l.batch_id, l.qty, l.received_qty, b.product_id, p.name, p.strength, b.batch_no, b.expiry, b.cost_price, b.supplier_id, b.received_at,
      ${isRecalled} AS recalled
    FROM transfer_lines l JOIN stock_batches b ON b.id = l.batch_id JOIN products p ON p.id = b.product_id
    WHERE l.transfer_id = ${id} ORDER BY p.sort_name, p.id, b.expiry, b.id`);

export const listTransfers = (staff, { branchId, ...page }) =>
  queryPage(transfersOf(staff, branchId), { by: ['number'], descending: true }, page);

export const findTransfer = async (staff, id) => ({
  ...found(await queryRow(sql`${transfersOf(staff)} AND t.id = ${id}`)),
  lines: await linesOfTransfer(id),
});

/** Staff may send to any of the pharmacy's branches, also those that they cannot look into. */
export const listDestinations = async (staff, { branchId }) =>
  wholeList(
    await queryRows(sql`
    SELECT id, name FROM branches WHERE tenant_id = ${staff.tenantId} AND id <> ${branchOf(staff, branchId).id} ORDER BY name`),
  );
