import { SHARE_BEFORE_REPEAT } from '../safety/supplies.js';
import { DAY_MS } from '../time.js';
import { isActive } from './draws.js';

/** The items of some prescriptions, each with its `prescription`. */
export const itemsOnFile = prescriptions =>
  prescriptions.flatMap(prescription =>
    prescription.items.map(item => ({ ...item, prescription })),
  );

const mayBeLeft = ({ lastSuppliedAt, daysSupply }, now) =>
  Boolean(lastSuppliedAt) &&
  (!daysSupply ||
    now - Date.parse(lastSuppliedAt) < Math.ceil(daysSupply * SHARE_BEFORE_REPEAT) * DAY_MS);

const isDue = (item, items, now) =>
  item.owedUnits > 0 ||
  !items
    .filter(other => other === item || (other.productId === item.productId && other.daysSupply))
    .some(other => mayBeLeft(other, now));

// A newer paper for the same product may have changed its dose.
const owedThenNewest = (one, other) =>
  other.owedUnits - one.owedUnits ||
  other.prescription.issuedOn.localeCompare(one.prescription.issuedOn);

/** What Repeat supplies: what is owed or running out, or else all that is current. Each product comes once. */
export const itemsToRepeat = (items, now) => {
  const current = items
    .filter(isActive)
    .sort(owedThenNewest)
    .filter((item, _, all) => item === all.find(other => other.productId === item.productId));
  const due = current.filter(item => isDue(item, items, now));
  return { due, items: due.length > 0 ? due : current };
};
