import { quantityOf, unitsOf } from '../stock/quantity.js';

/** An earlier quantity as it can be ordered today. Loose units that are no longer sold become the packs that hold them. */
export const orderableQuantity = (quantity, { sellLoose, packSize }) =>
  quantityOf(
    quantity.looseQty > 0 && !sellLoose
      ? { qty: Math.ceil(unitsOf(quantity, packSize) / packSize) }
      : quantity,
  );
