import { nameKey } from './productKeys.js';

// Its empty batches and its register still fit only if it is counted in the same way.
const likenessOf = product =>
  JSON.stringify([nameKey(product), product.packSize, product.tracking, product.controlled]);

/** Gives a function that hands a new product the id of a like one that an Undo withdrew, so that none is left as its twin. */
export const idsFromWithdrawn = withdrawn => {
  const ids = new Map();
  for (const product of withdrawn) {
    const key = likenessOf(product);
    ids.set(key, [...(ids.get(key) ?? []), product.id]);
  }
  return product => ids.get(likenessOf(product))?.pop() ?? product.id;
};
