import { branchesOf, branchOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { roleCan } from '@ambervial/domain/roles';
import { Op } from 'sequelize';
import { findPage } from '../../../db/findPage.js';
import { StockBatch } from '../../../db/models/index.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readStock } from '../ledger/readStock.js';
import { hasUsableUnits } from './queries.js';

const SUPPLIER = { association: 'supplier', attributes: ['name'] };
const BY_EXPIRY = { order: ['productId', 'sellsUntil', 'id'] };
const LATEST_FIRST = { order: ['productId', 'receivedAt', 'id'], descending: true };

// The counter sees only what it may sell, and not where it came from or what it cost.
const seesAll = staff => roleCan(staff.role, 'read', 'inventory');

const usableAt = branches => ({
  hasUnits: true,
  [Op.or]: branches.map(branch => ({
    branchId: branch.id,
    [Op.and]: hasUsableUnits(todayAt(branch)),
  })),
});

const readStates = async (staff, batches) => {
  const states = [];
  for (const branchId of new Set(batches.map(batch => batch.branchId))) {
    const productIds = batches
      .filter(batch => batch.branchId === branchId)
      .map(batch => batch.productId);
    const stock = await readStock(branchOf(staff, branchId), productIds);
    stock.forEach(shelf => states.push(...shelf.batches));
  }
  return new Map(states.map(state => [state.id, state]));
};

const describeBatches = async (staff, batches) => {
  const states = await readStates(staff, batches);
  return batches.map(({ id, branchId, receivedAt, supplier }) => {
    const { costPrice, value, supplierId, ...state } = states.get(id);
    const purchase = {
      costPrice,
      value,
      supplierId,
      receivedAt,
      supplierName: supplier?.name ?? null,
    };
    return { ...state, branchId, ...(seesAll(staff) && purchase) };
  });
};

/** For staff who read the inventory. */
export const findBatch = async (staff, id) => {
  const batch = found(await StockBatch.ofBranches(staff).findByPk(id, { include: SUPPLIER }));
  const [described] = await describeBatches(staff, [batch]);
  return described;
};

export const listBatches = async (staff, { branchId, productId, inStock, soldOut, ...page }) => {
  const where = {
    ...(productId && { productId }),
    ...(soldOut && { hasUnits: false }),
    ...(inStock && { hasUnits: true }),
    ...(!seesAll(staff) && usableAt(branchesOf(staff, branchId))),
  };
  const { items, nextCursor } = await findPage(
    StockBatch.ofBranches(staff, branchId),
    { where, include: SUPPLIER, ...(soldOut ? LATEST_FIRST : BY_EXPIRY) },
    page,
  );
  return { items: await describeBatches(staff, items), nextCursor };
};
