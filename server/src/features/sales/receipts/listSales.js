import { branchesOf } from '@ambervial/domain/branchReach';
import { StockBatch } from '../../../db/models/index.js';
import { searchSales } from './queries.js';

// A product is looked for by its batches, whose ids also tell PostgreSQL whether it sells often. A service has none.
const filterForProduct = async (branchId, productId) => {
  const batches = await StockBatch.findAll({ attributes: ['id'], where: { branchId, productId } });
  return batches.length > 0 ? { batchIds: batches.map(({ id }) => id) } : { serviceId: productId };
};

export const listSales = async (staff, { branchId, productId, limit, cursor, ...filters }) => {
  const filtersByBranch = await Promise.all(
    branchesOf(staff, branchId).map(async branch => ({
      ...filters,
      branch,
      ...(productId && (await filterForProduct(branch.id, productId))),
    })),
  );
  const { items, nextCursor } = await searchSales(filtersByBranch, { limit, cursor });
  return {
    items: items.map(sale => ({ ...sale, methods: [...new Set(sale.methods)] })),
    nextCursor,
  };
};
