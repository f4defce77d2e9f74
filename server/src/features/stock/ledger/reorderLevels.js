import { StockLevel } from '../../../db/models/index.js';
import { lockProducts } from './queries.js';

/** Saves `{productId, reorderLevel}` rows, one for each of the pharmacy's own products, in the caller's transaction. */
export const setReorderLevels = async ({ id: branchId }, levels) => {
  await lockProducts(
    branchId,
    levels.map(level => level.productId),
  );
  await StockLevel.bulkCreate(
    levels.map(({ productId, reorderLevel }) => ({ branchId, productId, reorderLevel })),
    { updateOnDuplicate: ['reorderLevel'], returning: false },
  );
};
