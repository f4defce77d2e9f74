import { Refusal } from '../errors.js';

/** Stock is kept by lot and expiry, by count alone, or not at all. */
export const TRACKINGS = ['lot', 'count', 'none'];

export const hasLots = ({ tracking }) => tracking === 'lot';

export const isService = ({ tracking }) => tracking === 'none';

/** Whether customers may see and order a product. */
export const isInShop = product => !product.archived && !product.counterOnly && !isService(product);

export const refuseUnsplittable = product => {
  if (product.sellLoose && isService(product)) {
    throw new Refusal('products.looseService', {}, { field: 'sellLoose' });
  }
  if (product.sellLoose && product.packSize === 1) {
    throw new Refusal('products.looseNeedsPack', {}, { field: 'packSize' });
  }
};
