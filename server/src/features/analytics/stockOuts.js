import { queryRow, sql } from '../../db/query.js';
import { listLevels, productsThatAre } from '../inventory/readLevels.js';

export const countStockOuts = async branch => ({
  branchId: branch.id,
  branchName: branch.name,
  ...(await queryRow(sql`SELECT count(*)::int FROM (${productsThatAre('out', branch)}) missing`)),
});

export const listStockOuts = (staff, query) => listLevels(staff, { ...query, show: 'out' });
