import { countOutOfStock, listLevels } from '../../stock/levels/readLevels.js';

export const countStockOuts = async branch => ({
  branchId: branch.id,
  branchName: branch.name,
  count: await countOutOfStock(branch),
});

export const listStockOuts = (staff, query) => listLevels(staff, { ...query, show: 'out' });
