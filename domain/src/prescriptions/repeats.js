import { splitUnits, unitsOf } from '../stock/quantity.js';
import { addDays, DAY_MS } from '../time.js';
import { isActive, nextUnitsOf } from './draws.js';

// These rules take a person's own prescriptions. An item's `orderedUnits` wait for a pharmacist's review.

const WARNING_DAYS = 14;
const USUAL_DAYS_SUPPLY = 28;

/** Every item, each with its `prescription`, the last written first. */
const itemsOn = prescriptions =>
  [...prescriptions]
    .sort((one, other) => other.issuedOn.localeCompare(one.issuedOn))
    .flatMap(prescription => prescription.items.map(item => ({ ...item, prescription })));

export const unitsToOrder = item =>
  isActive(item) && item.inShop ? item.unitsLeft - item.orderedUnits : 0;

/** The boxes and loose units of an item's next supply. */
export const nextQuantityOf = item =>
  splitUnits(Math.min(nextUnitsOf(item), unitsToOrder(item)), item.product.packSize);

/** The item that allows so many units of a product without a new photo, if there is one. */
export const repeatOf = (prescriptions, productId, units = 1) =>
  itemsOn(prescriptions).find(item => item.productId === productId && units <= unitsToOrder(item));

/** The same for a cart's `{product, qty, looseQty}` line. */
export const repeatForLine = (prescriptions, line) =>
  repeatOf(prescriptions, line.product.id, unitsOf(line, line.product.packSize));

export const firstWarningDate = ({ validUntil }) => addDays(validUntil, -WARNING_DAYS);

export const lastSupplyEnd = ({ lastSuppliedAt, daysSupply }) =>
  Date.parse(lastSuppliedAt) + (daysSupply ?? USUAL_DAYS_SUPPLY) * DAY_MS;

const endingOf = (item, today, now) => {
  if (item.status === 'used_up') {
    return item.repeats > 0 && now < lastSupplyEnd(item) && 'lastRepeat';
  }
  return isActive(item) && today >= firstWarningDate(item.prescription) && 'endsSoon';
};

/** The items that the person should have renewed, one for each product, with their `ending`: `lastRepeat` or `endsSoon`. */
export const itemsToRenew = (prescriptions, today, now) => {
  const items = itemsOn(prescriptions)
    .filter(item => !item.cancelled)
    .sort(
      (one, other) =>
        isActive(other) - isActive(one) ||
        other.prescription.validUntil.localeCompare(one.prescription.validUntil),
    );
  const lastsLongest = item => item === items.find(other => other.productId === item.productId);

  return items
    .filter(item => !item.isCourse && lastsLongest(item))
    .map(item => ({ ...item, ending: endingOf(item, today, now) }))
    .filter(item => item.ending);
};
