import { Refusal } from '../errors.js';
import { isInShop } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';

const obstacleTo = (product, { looseQty, prescriptionItemId }) => {
  if (!isInShop(product)) {
    return product.archived ? 'orders.refusal.notSold' : 'orders.refusal.counterOnly';
  }
  // A dispensary opens any pack to give what is prescribed.
  const maySplit = product.sellLoose || prescriptionItemId;
  return looseQty > 0 && !maySplit && 'orders.refusal.wholePacksOnly';
};

/** Refuses what a customer may not order, or be offered, in the app. */
export const checkOrderable = (product, quantity) => {
  const obstacle = obstacleTo(product, quantity);
  if (obstacle) {
    throw new Refusal(
      obstacle,
      { name: productLabel(product) },
      { details: { productId: product.id } },
    );
  }
};
