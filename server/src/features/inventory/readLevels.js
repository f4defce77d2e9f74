import { found } from '@ambervial/domain/errors';
import {
  daysOfCover,
  DEFAULT_REORDER_LEVEL,
  MOST_COUNTED,
  stockStatus,
} from '@ambervial/domain/stock/status';
import { queryRow, sql } from '../../db/query.js';
import { branchOf } from '../../http/identify.js';
import { dailyUse } from '../procurement/dailyUse.js';
import { productColumns, productPage } from '../products/productPage.js';
import { joinStock, todayAt } from '../stock/sellable.js';
import { expiringSoon, mayBeLow, mayBeOut } from '../stock/shortlists.js';

const reorderLevel = branch => sql`coalesce(
  (SELECT reorder_level FROM stock_levels WHERE branch_id = ${branch.id} AND product_id = p.id), ${DEFAULT_REORDER_LEVEL})`;

const levelColumns = branch => sql`
  stock.*, ${reorderLevel(branch)} AS reorder_level,
  (SELECT min(expiry) FROM stock_batches WHERE branch_id = ${branch.id} AND product_id = p.id AND qty > 0) AS first_expiry`;

const FILTERS = {
  low: branch =>
    sql`p.id IN (${mayBeLow(branch)}) AND stock.sellable BETWEEN 1 AND ${reorderLevel(branch)}`,
  out: branch => sql`p.id IN (${mayBeOut(branch)}) AND stock.sellable = 0`,
  expiring: branch => sql`p.id IN (${expiringSoon(branch)})`,
};

const withStatus = (level, today) => ({ ...level, status: stockStatus(level, today) });

export const listLevels = async (staff, { branchId, show, ...search }) => {
  const branch = branchOf(staff, branchId);
  const today = todayAt(branch);
  const { items, nextCursor } = await productPage(
    {
      tenantId: staff.tenantId,
      columns: levelColumns(branch),
      joins: joinStock(branch),
      where: FILTERS[show]?.(branch),
    },
    search,
  );
  return { items: items.map(level => withStatus(level, today)), nextCursor };
};

export const findLevel = async (staff, productId, { branchId }) => {
  const branch = branchOf(staff, branchId);
  const level = found(
    await queryRow(sql`
      SELECT ${productColumns}, ${levelColumns(branch)},
        (SELECT count(*)::int FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id) AS waiting
      FROM products p ${joinStock(branch)} WHERE p.id = ${productId} AND p.tenant_id = ${staff.tenantId}`),
  );
  const use = await dailyUse(branch, [productId]);
  return {
    ...withStatus(level, todayAt(branch)),
    daysOfCover: daysOfCover(level.sellable, use.get(productId)),
  };
};

/** How many products are low and how many expiring. Counting stops one past MOST_COUNTED. */
export const countLevels = (staff, { branchId }) => {
  const branch = branchOf(staff, branchId);
  const count = show => sql`(
    SELECT count(*)::int FROM (
      SELECT FROM products p ${joinStock(branch)} WHERE NOT p.archived AND ${FILTERS[show](branch)} LIMIT ${MOST_COUNTED + 1}
    ) few)`;
  return queryRow(sql`SELECT ${count('low')} AS low, ${count('expiring')} AS expiring`);
};
