import { todayAt } from '../../pharmacy/branches/todayAt.js';
import { readShelves } from './queries.js';

/**
 * A Map from each product's id to its `{onHand, reserved, sellable, nextExpiry, batches}` at a branch.
 * Each figure is in sealed packs, and has a twin for loose units, such as `onHandLoose`.
 * What `orderId` has reserved counts as sellable and not as held. `onHand` leaves out the batches that are used up.
 */
export const readStock = async (branch, productIds, options) => {
  const stock = new Map(productIds.map(productId => [productId, { batches: [] }]));
  const rows = await readShelves(branch.id, [...stock.keys()], {
    ...options,
    today: todayAt(branch),
  });

  for (const row of rows) {
    const {
      onHand,
      onHandLoose,
      reserved,
      reservedLoose,
      sellable,
      sellableLoose,
      nextExpiry,
      ...batch
    } = row;
    const shelf = stock.get(batch.productId);
    Object.assign(shelf, {
      onHand,
      onHandLoose,
      reserved,
      reservedLoose,
      sellable,
      sellableLoose,
      nextExpiry,
    });
    if (batch.id) {
      shelf.batches.push(batch);
    }
  }
  return stock;
};
