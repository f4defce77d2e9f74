import { branchOf } from '@ambervial/domain/branchReach';
import { checkCountable, compareWithBooks } from '@ambervial/domain/stock/countLots';
import { createOnce } from '../../../db/createOnce.js';
import { StockBatch, StockMove, StocktakeCount } from '../../../db/models/index.js';
import { findOwnProduct } from '../../catalogue/products/findOwnProduct.js';
import { lockStock } from '../ledger/lockStock.js';
import { checkCountedTogether } from './checkCountedTogether.js';
import { saveCountedLines } from './lines.js';
import { lockOpenStocktake } from './openStocktake.js';
import { publishStocktake } from './publishStocktake.js';
import { findStocktake } from './readStocktakes.js';

const saveCount = async (stocktake, product, lots) => {
  const { id: productId, packSize } = product;
  const batches = await StockBatch.findAll({
    where: { productId },
    order: [['receivedAt', 'DESC']],
    raw: true,
  });
  checkCountable(product, lots, batches);
  await checkCountedTogether(stocktake, product, lots);
  const counted = lots.map(lot => ({ ...lot, productId, packSize }));
  const lines = await saveCountedLines(
    stocktake,
    compareWithBooks(counted, batches, stocktake.branchId),
  );
  // Under the product's lock, each of its moves so far has at most this id, and each later one a greater.
  const afterMoveId = (await StockMove.max('id')) ?? 0;
  await StocktakeCount.bulkCreate(
    lines.map(({ id, ...line }) => ({
      ...line,
      bookQty: line.expectedQty,
      bookLooseQty: line.expectedLooseQty,
      afterMoveId,
    })),
  );
};

/** Saves what is on the shelf beside what the books say at this moment, so that the shop can keep selling. */
export const recordCount = async (staff, stocktakeId, count) => {
  const { id, productId } = count;
  const branch = branchOf(staff, (await findStocktake(staff, stocktakeId)).branchId);

  return createOnce({
    id,
    sameAs: [stocktakeId, count],
    find: () => count,
    create: async () => {
      const stocktake = await lockOpenStocktake(staff, stocktakeId);
      await lockStock(branch, [productId]);

      await saveCount(stocktake, await findOwnProduct(staff, productId), count.lots);
      await stocktake.increment('version');
      await publishStocktake(stocktake);
      return count;
    },
  });
};
