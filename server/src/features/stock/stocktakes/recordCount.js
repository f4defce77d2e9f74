import { branchOf } from '@ambervial/domain/branchReach';
import { createOnce } from '../../../db/createOnce.js';
import { StocktakeCount } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { lockStock } from '../ledger/lockStock.js';
import { lockOpenStocktake, publishStocktake } from './openStocktake.js';
import { readLastMoveId, saveCountedLines } from './queries.js';
import { findStocktake } from './readStocktakes.js';

/** Saves what is on the shelf beside what the books say at this moment, so that the shop can keep selling. */
export const recordCount = async (staff, stocktakeId, count) => {
  const { id, productId, lots } = count;
  const branch = branchOf(staff, (await findStocktake(staff, stocktakeId)).branchId);
  await findOwnProduct(staff, productId);

  return createOnce({
    id,
    sameAs: [stocktakeId, count],
    find: () => count,
    create: async () => {
      const stocktake = await lockOpenStocktake(staff, stocktakeId);
      await lockStock(branch, [productId]);

      const lines = await saveCountedLines(stocktake, productId, lots);
      const afterMoveId = await readLastMoveId();
      await StocktakeCount.bulkCreate(
        lines.map(line => ({ ...line, bookQty: line.expectedQty, afterMoveId })),
      );
      await stocktake.increment('version');
      await publishStocktake(stocktake);
      return count;
    },
  });
};
