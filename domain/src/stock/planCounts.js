import { removalFrom } from './adjustments.js';
import { allocate } from './allocate.js';

/** What tells one lot of a product from another on the shelf. */
export const lotKey = ({ batchNo, expiry }) => `${expiry} ${batchNo}`.toUpperCase();

/**
 * Turns counted lots into `gains` to book in and `losses` to move out. Only the difference at the moment of
 * the count is applied, so sales since then stand. `batchesOf(productId)` gives the batches as they are now.
 */
export const planCounts = (counts, batchesOf) => ({
  gains: counts
    .filter(count => count.countedQty > count.expectedQty)
    .map(count => ({ ...count, qty: count.countedQty - count.expectedQty })),
  losses: counts
    .filter(count => count.countedQty < count.expectedQty)
    .flatMap(count => {
      const batches = batchesOf(count.productId)
        .filter(batch => lotKey(batch) === lotKey(count))
        .map(batch => ({ ...batch, usableQty: batch.qty }));
      return allocate(batches, count.expectedQty - count.countedQty).map(({ batch, qty }) =>
        removalFrom(batch, qty),
      );
    }),
});
