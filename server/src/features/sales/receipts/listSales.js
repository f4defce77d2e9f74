import { branchesOf } from '@ambervial/domain/branchReach';
import { StockBatch } from '../../../db/models/index.js';
import { searchSales } from './queries.js';

// A product is looked for by its batches, whose ids also tell PostgreSQL whether it sells often. A service has none.
const locateProduct = async (branches, productId) => {
  const batches = await StockBatch.findAll({
    attributes: ['id', 'branchId'],
    where: { branchId: branches.map(({ id }) => id), productId },
    raw: true,
  });
  return branch => {
    const batchIds = batches.filter(batch => batch.branchId === branch.id).map(({ id }) => id);
    return batchIds.length > 0 ? { batchIds } : { serviceId: productId };
  };
};

export const listSales = async (staff, { branchId, productId, limit, cursor, ...filters }) => {
  const branches = branchesOf(staff, branchId);
  const { items, nextCursor } = await searchSales(
    branches,
    { ...filters, productAt: productId && (await locateProduct(branches, productId)) },
    { limit, cursor },
  );
  return {
    items: items.map(sale => ({ ...sale, methods: [...new Set(sale.methods)] })),
    nextCursor,
  };
};
