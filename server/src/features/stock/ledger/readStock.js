import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readShelves } from './queries.js';

/**
 * A Map from each product's id to its `{onHand, reserved, sellable, nextExpiry, batches}` at a branch.
 * What `orderId` has reserved counts as sellable and not as held. `onHand` leaves out the batches that are used up.
 */
export const readStock = async (branch, productIds, options) => {
  const stock = new Map(productIds.map(productId => [productId, { batches: [] }]));
  const rows = await readShelves(branch.id, [...stock.keys()], {
    ...options,
    today: todayAt(branch),
  });

  for (const { onHand, reserved, sellable, nextExpiry, ...batch } of rows) {
    const shelf = stock.get(batch.productId);
    Object.assign(shelf, { onHand, reserved, sellable, nextExpiry });
    if (batch.id) {
      shelf.batches.push(batch);
    }
  }
  return stock;
};
