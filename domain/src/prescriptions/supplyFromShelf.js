import { isService } from '../products/kinds.js';
import { atMost, sellableOf, splitUnits, unitsOf } from '../stock/quantity.js';

/** The boxes and loose units that a shelf gives for so many units, with their number as `unitsNow`. */
export const supplyFromShelf = (shelf, units) => {
  const { packSize } = shelf.product;
  const wanted = splitUnits(units, packSize);
  const quantity = isService(shelf.product) ? wanted : atMost(wanted, sellableOf(shelf), packSize);
  return { ...quantity, unitsNow: unitsOf(quantity, packSize) };
};
