import { queryRow, sql } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { branchOf } from '../../http/identify.js';
import { joinStock } from '../stock/sellable.js';
import { mayBeOut } from '../stock/shortlists.js';

const stockOutsAt = branch => sql`
  SELECT p.id, p.name, p.sort_name, p.strength, p.form, p.pack_size, stock.on_hand
  FROM products p ${joinStock(branch)}
  WHERE p.tenant_id = ${branch.tenantId} AND NOT p.archived AND p.id IN (${mayBeOut(branch)}) AND stock.sellable = 0`;

export const countStockOuts = async branch => ({
  branchId: branch.id,
  branchName: branch.name,
  ...(await queryRow(sql`SELECT count(*)::int FROM (${stockOutsAt(branch)}) missing`)),
});

export const listStockOuts = (staff, { branchId, ...page }) =>
  queryPage(stockOutsAt(branchOf(staff, branchId)), { by: ['sort_name', 'id'] }, page);
