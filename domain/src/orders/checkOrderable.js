import { Refusal } from '../errors.js';
import { isService } from '../products/kinds.js';
import { productLabel } from '../products/productLabel.js';

const obstacleTo = (product, { looseQty, prescriptionItemId }) => {
  if (product.archived) {
    return 'orders.refusal.notSold';
  }
  // A dispensary opens any pack to give what is prescribed.
  const maySplit = product.sellLoose || prescriptionItemId;
  return looseQty > 0 && !maySplit && 'orders.refusal.wholePacksOnly';
};

/** Refuses what a customer may not order, or be offered, in the app. */
export const checkOrderable = (product, quantity) => {
  const details = { productId: product.id };
  // The shop never shows these, so the refusal does not name them.
  if (product.counterOnly || isService(product)) {
    throw new Refusal('orders.refusal.counterOnly', {}, { details });
  }
  const obstacle = obstacleTo(product, quantity);
  if (obstacle) {
    throw new Refusal(obstacle, { name: productLabel(product) }, { details });
  }
};
