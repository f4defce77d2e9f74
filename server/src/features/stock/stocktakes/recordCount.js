import { branchOf } from '@ambervial/domain/branchReach';
import { compareWithBooks } from '@ambervial/domain/stock/countLots';
import { createOnce } from '../../../db/createOnce.js';
import { StockBatch, StockMove, StocktakeCount } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { lockStock } from '../ledger/lockStock.js';
import { saveCountedLines } from './lines.js';
import { lockOpenStocktake, publishStocktake } from './openStocktake.js';
import { findStocktake } from './readStocktakes.js';

const saveCount = async (stocktake, { productId, lots }) => {
  const batches = await StockBatch.findAll({
    where: { productId },
    order: [['receivedAt', 'DESC']],
    raw: true,
  });
  const counted = lots.map(({ batchNo, expiry, countedQty }) => ({
    productId,
    batchNo,
    expiry,
    countedQty,
  }));
  const lines = await saveCountedLines(
    stocktake,
    compareWithBooks(counted, batches, stocktake.branchId),
  );
  // Under the product's lock, each of its moves so far has at most this id, and each later one a greater.
  const afterMoveId = (await StockMove.max('id')) ?? 0;
  await StocktakeCount.bulkCreate(
    lines.map(line => ({ ...line, bookQty: line.expectedQty, afterMoveId })),
  );
};

/** Saves what is on the shelf beside what the books say at this moment, so that the shop can keep selling. */
export const recordCount = async (staff, stocktakeId, count) => {
  const { id, productId } = count;
  const branch = branchOf(staff, (await findStocktake(staff, stocktakeId)).branchId);
  await findOwnProduct(staff, productId);

  return createOnce({
    id,
    sameAs: [stocktakeId, count],
    find: () => count,
    create: async () => {
      const stocktake = await lockOpenStocktake(staff, stocktakeId);
      await lockStock(branch, [productId]);

      await saveCount(stocktake, count);
      await stocktake.increment('version');
      await publishStocktake(stocktake);
      return count;
    },
  });
};
