import { branchesOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { heldQty, isRecalled, todayAt, usableQty } from '../ledger/sellable.js';

// The counter sees only what it may sell, and no costs.
const batchesAt = (staff, branches) => {
  const seesAll = roleCan(staff.role, 'read', 'inventory');
  const days = branches.map(branch => ({ branchId: branch.id, today: todayAt(branch) }));
  const usable = usableQty(sql`here.today`);

  return sql`
    SELECT b.id, b.product_id, b.branch_id, b.batch_no, b.expiry, b.qty, b.quarantined_qty,
      ${isRecalled} AS recalled, ${usable} AS usable_qty, ${heldQty()} AS held_qty
      ${when(seesAll, sql`, b.cost_price, b.received_at, (SELECT name FROM suppliers WHERE id = b.supplier_id) AS supplier_name`)}
    FROM stock_batches b JOIN ${rowsAsTable('here', days, { branchId: 'uuid', today: 'date' })} USING (branch_id)
    WHERE b.tenant_id = ${staff.tenantId} ${when(!seesAll, sql`AND ${usable} > 0`)}`;
};

export const findBatch = async (staff, id) =>
  found(await queryRow(sql`${batchesAt(staff, staff.branches)} AND b.id = ${id}`));

export const listBatches = (staff, { branchId, productId, inStock, ...page }) =>
  queryPage(
    sql`
      ${batchesAt(staff, branchesOf(staff, branchId))}
      ${when(productId, sql`AND b.product_id = ${productId}`)} ${when(inStock, sql`AND b.has_units`)}`,
    { by: ['product_id', 'expiry', 'id'] },
    page,
  );
