import { branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { toCost } from '@ambervial/domain/money';
import { dailyUseOf } from '@ambervial/domain/procurement/suggestion';
import { daysOfCover, MOST_COUNTED, stockStatus } from '@ambervial/domain/stock/status';
import { queryRow, sql, when } from '../../../db/query.js';
import { productColumns, productPage } from '../../catalogue/products/productPage.js';
import { joinStock, todayAt } from '../ledger/sellable.js';
import { expiringSoon, mayBeLow, mayBeOut } from '../ledger/shortlists.js';
import { recentUseOf } from './dailyUse.js';
import { lastCost, lastSupplierId } from './lastDelivery.js';

const reorderLevel = branch => sql`
  (SELECT reorder_level FROM stock_levels WHERE branch_id = ${branch.id} AND product_id = p.id)`;

const levelColumns = branch => sql`
  stock.*, ${reorderLevel(branch)} AS reorder_level,
  (SELECT min(expiry) FROM stock_batches WHERE branch_id = ${branch.id} AND product_id = p.id AND has_units) AS first_expiry`;

const FILTERS = {
  low: branch => ({
    among: mayBeLow(branch),
    where: sql`stock.sellable BETWEEN 1 AND ${reorderLevel(branch)}`,
  }),
  out: branch => ({ among: mayBeOut(branch), where: sql`stock.sellable = 0` }),
  // An archived product's units still stand on the shelf, and have to be written off.
  expiring: branch => ({ among: expiringSoon(branch), withArchived: true }),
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
      ...FILTERS[show]?.(branch),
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
        (SELECT count(*)::int FROM stock_alerts WHERE branch_id = ${branch.id} AND product_id = p.id) AS waiting,
        ${lastSupplierId} AS last_supplier_id, ${lastCost} AS last_cost
      FROM products p ${joinStock(branch)} WHERE p.id = ${productId} AND p.tenant_id = ${staff.tenantId}`),
  );
  const [use] = await recentUseOf(branch, [productId]);
  return {
    ...withStatus(level, todayAt(branch)),
    lastCost: level.lastCost && toCost(level.lastCost, staff.tenant.currency),
    daysOfCover: daysOfCover(level.sellable, dailyUseOf(use)),
  };
};

/** A SELECT with a row for each product that one of the filters shows. */
export const productsThatAre = (show, branch) => {
  const { among, where, withArchived } = FILTERS[show](branch);
  return sql`
    SELECT FROM products p ${joinStock(branch)}
    WHERE p.id = ANY(ARRAY(${among})) ${when(!withArchived, sql`AND NOT p.archived`)} ${when(where, sql`AND ${where}`)}`;
};

/** How many products are low and how many expiring. Counting stops one past MOST_COUNTED. */
export const countLevels = async (staff, { branchId }) => {
  const branch = branchOf(staff, branchId);
  const [low, expiring] = await Promise.all(
    ['low', 'expiring'].map(show =>
      queryRow(
        sql`SELECT count(*)::int FROM (${productsThatAre(show, branch)} LIMIT ${MOST_COUNTED + 1}) few`,
      ),
    ),
  );
  return { low: low.count, expiring: expiring.count };
};

export const countOutOfStock = async branch =>
  (await queryRow(sql`SELECT count(*)::int FROM (${productsThatAre('out', branch)}) missing`))
    .count;
