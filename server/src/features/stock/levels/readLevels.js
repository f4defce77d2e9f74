import { branchOf } from '@ambervial/domain/branchReach';
import { toCost } from '@ambervial/domain/money';
import { dailyUseOf } from '@ambervial/domain/procurement/suggestion';
import { daysOfCover, MOST_COUNTED, stockStatus } from '@ambervial/domain/stock/status';
import { StockAlert } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { findProducts } from '../../catalogue/search/findProducts.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import {
  countProductsByBranch,
  lastDeliveriesOf,
  levelsOf,
  recentUseOf,
  selectExpiringIds,
  selectShortIds,
} from './queries.js';

const FILTERS = {
  all: () => ({}),
  low: (branch, today) => ({ among: selectShortIds(branch, 'low', today) }),
  out: (branch, today) => ({ among: selectShortIds(branch, 'out', today) }),
  // An archived product's units still stand on the shelf, and have to be written off.
  expiring: (branch, today) => ({ among: selectExpiringIds(branch, today), withArchived: true }),
};

const withLevels = async (branch, products) => {
  const today = todayAt(branch);
  const levels = await levelsOf(
    branch,
    products.map(product => product.id),
  );
  return products.map(product => {
    const level = { ...product, ...levels.get(product.id) };
    return { ...level, status: stockStatus(level, today) };
  });
};

export const listLevels = async (staff, { branchId, show, ...search }) => {
  const branch = branchOf(staff, branchId);
  const { items, nextCursor } = await findProducts(
    { tenantId: staff.tenantId, ...FILTERS[show](branch) },
    search,
  );
  return { items: await withLevels(branch, items), nextCursor };
};

export const findLevel = async (staff, id, { branchId }) => {
  const branch = branchOf(staff, branchId);
  const product = await findOwnProduct(staff, id);
  const [level] = await withLevels(branch, [product.get()]);
  const [use] = await recentUseOf(branch, [product.id]);
  const { lastSupplierId, lastCost } = (await lastDeliveriesOf([product.id])).get(product.id);
  return {
    ...level,
    waiting: await StockAlert.count({ where: { branchId: branch.id, productId: product.id } }),
    lastSupplierId,
    lastCost: lastCost && toCost(lastCost, staff.tenant.currency),
    daysOfCover: daysOfCover(
      level.sellable + level.sellableLoose / level.packSize,
      dailyUseOf(use),
    ),
  };
};

/** How many products each of the named filters finds at each branch. Counting stops one past MOST_COUNTED. */
export const countLevelsByBranch = (branches, names) =>
  countProductsByBranch(
    branches,
    names.map(name => [name, FILTERS[name]]),
    MOST_COUNTED + 1,
  );

export const countLevels = async (staff, { branchId }) =>
  (await countLevelsByBranch([branchOf(staff, branchId)], ['low', 'expiring']))[0];

export const countOutOfStock = branches =>
  countProductsByBranch(branches, [['count', FILTERS.out]]);
