import { branchesOf } from '@ambervial/domain/branchReach';
import { StockBatch } from '../../../db/models/index.js';
import { searchSales } from './queries.js';

// A product is looked for by its batches, whose ids also tell PostgreSQL whether it sells often. A service has none.
const withProduct = async (filtersByBranch, productId) => {
  const batches = await StockBatch.findAll({
    attributes: ['id', 'branchId'],
    where: { branchId: filtersByBranch.map(({ branch }) => branch.id), productId },
    raw: true,
  });
  return filtersByBranch.map(filters => {
    const batchIds = batches
      .filter(batch => batch.branchId === filters.branch.id)
      .map(({ id }) => id);
    return { ...filters, ...(batchIds.length > 0 ? { batchIds } : { serviceId: productId }) };
  });
};

export const listSales = async (staff, { branchId, productId, limit, cursor, ...filters }) => {
  const filtersByBranch = branchesOf(staff, branchId).map(branch => ({ ...filters, branch }));
  const { items, nextCursor } = await searchSales(
    productId ? await withProduct(filtersByBranch, productId) : filtersByBranch,
    { limit, cursor },
  );
  return {
    items: items.map(sale => ({ ...sale, methods: [...new Set(sale.methods)] })),
    nextCursor,
  };
};
