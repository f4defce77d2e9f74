import { planCounts } from '@ambervial/domain/stock/planCounts';
import { StockBatch } from '../../../db/models/index.js';

/** The `gains` and `losses` that would bring a stocktake's branch in line with its changed lots. */
export const planPosting = async ({ branchId }, changes) => {
  const batches = await StockBatch.findAll({
    where: { branchId, productId: changes.map(lot => lot.productId) },
    order: ['id'],
    raw: true,
  });
  const byProduct = new Map(changes.map(lot => [lot.productId, []]));
  batches.forEach(batch => byProduct.get(batch.productId).push(batch));
  return planCounts(changes, productId => byProduct.get(productId));
};
