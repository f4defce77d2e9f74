import { countOutOfStock, listLevels } from '../../stock/levels/readLevels.js';

export const countStockOuts = async ({ branches }) => {
  const counts = await countOutOfStock(branches);
  return branches.map(({ id, name }) => ({
    ...counts.find(({ branchId }) => branchId === id),
    branchName: name,
  }));
};

export const listStockOuts = (staff, query) => listLevels(staff, { ...query, show: 'out' });
