import { unitOfForm } from '../regimens/forms.js';
import { quantityOf, unitsOf } from '../stock/quantity.js';

// More than this leave in a carton.
const MOST_BOXES = 30;

const isKeptByTheTablet = ({ form, packSize }) =>
  packSize === 1 && ['tablet', 'capsule'].includes(unitOfForm(form));

/** The units in each thing that gets a label: every sealed box, and then the loose ones together. */
export const containersOf = (quantity, product) => {
  const { qty, looseQty } = quantityOf(quantity);
  const containers =
    qty > MOST_BOXES || isKeptByTheTablet(product)
      ? [unitsOf(quantity, product.packSize)]
      : [...Array(qty).fill(product.packSize), looseQty];
  return containers.filter(units => units > 0);
};
