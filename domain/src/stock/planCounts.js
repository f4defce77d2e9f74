import { removalFrom } from './adjustments.js';
import { allocate } from './allocate.js';
import { comparableLot } from './isSameLot.js';
import { sumQty } from './picking.js';
import { totalAtCost } from './totalAtCost.js';

/** What tells one lot of a product from another on the shelf. */
export const lotKey = ({ batchNo, expiry }) => `${expiry} ${comparableLot(batchNo)}`;

/** Turns each lot's `changeQty` into `gains` to book in and `losses` to move out of `batchesOf(productId)`. */
export const planCounts = (lots, batchesOf) => ({
  gains: lots.filter(lot => lot.changeQty > 0).map(lot => ({ ...lot, qty: lot.changeQty })),
  losses: lots
    .filter(lot => lot.changeQty < 0)
    .flatMap(lot => {
      const batches = batchesOf(lot.productId)
        .filter(batch => lotKey(batch) === lotKey(lot))
        .map(batch => ({ ...batch, usableQty: batch.qty }));
      return allocate(batches, -lot.changeQty).map(({ batch, qty }) => removalFrom(batch, qty));
    }),
});

/** Sums up the lots that a stocktake changes. `differences` is the number of their products. */
export const totalChanges = (lots, currency) => {
  const changes = lots.map(({ changeQty, costPrice }) => ({ qty: changeQty, costPrice }));
  return {
    differences: new Set(lots.map(lot => lot.productId)).size,
    overQty: sumQty(changes.filter(({ qty }) => qty > 0)),
    shortQty: Math.abs(sumQty(changes.filter(({ qty }) => qty < 0))),
    varianceValue: totalAtCost(changes, currency),
  };
};
