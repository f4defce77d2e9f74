import { removalFrom } from './adjustments.js';
import { allocate } from './allocate.js';

/** What tells one lot of a product from another on the shelf. */
export const lotKey = ({ batchNo, expiry }) => `${expiry} ${batchNo}`.toUpperCase();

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
