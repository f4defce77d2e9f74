import { branchesOf } from '@ambervial/domain/branchReach';
import { StockBatch } from '../../../db/models/index.js';
import { readZoneHistory } from '../../pharmacy/branches/zoneHistory.js';
import { clockTimeOf } from './presentSale.js';
import { searchSales } from './queries.js';

// A product is looked for by its batches, whose ids also tell PostgreSQL whether it sells often.
const batchIdsOf = async (branchId, productId) => {
  const batches = await StockBatch.findAll({ attributes: ['id'], where: { branchId, productId } });
  return batches.map(({ id }) => id);
};

export const listSales = async (staff, { branchId, productId, limit, cursor, ...filters }) => {
  const branches = branchesOf(staff, branchId);
  const filtersByBranch = await Promise.all(
    branches.map(async ({ id }) => ({
      ...filters,
      branchId: id,
      batchIds: productId && (await batchIdsOf(id, productId)),
    })),
  );
  const [{ items, nextCursor }, zoneAt] = await Promise.all([
    searchSales(filtersByBranch, { limit, cursor }),
    readZoneHistory(branches),
  ]);

  return {
    items: items.map(sale => ({
      ...sale,
      time: clockTimeOf(sale, zoneAt),
      methods: [...new Set(sale.methods)],
    })),
    nextCursor,
  };
};
