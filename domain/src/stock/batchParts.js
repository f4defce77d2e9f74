import { difference, leftAfter, quantityOf } from './quantity.js';

// The parts of a batch, each as a quantity.

export const quarantinedOf = batch =>
  quantityOf({ qty: batch.quarantinedQty, looseQty: batch.quarantinedLooseQty });

export const unquarantinedOf = batch => difference(batch, quarantinedOf(batch));

export const usableOf = batch =>
  quantityOf({ qty: batch.usableQty, looseQty: batch.usableLooseQty });

export const heldOf = batch => quantityOf({ qty: batch.heldQty, looseQty: batch.heldLooseQty });

/** What can be sold and no other order holds. The rest of a pack that an order will open counts as loose. */
export const freeOf = batch => {
  const held = { ...heldOf(batch), qty: Math.min(batch.heldQty, batch.usableQty) };
  const left = leftAfter(usableOf(batch), held, batch.packSize);
  return left.qty < 0 ? quantityOf({}) : left;
};
