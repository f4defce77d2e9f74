import { Conflict } from '../errors.js';

export const ITEM_STATUSES = ['active', 'expired', 'used_up', 'cancelled'];

export const isActive = ({ status }) => status === 'active';

/** A prescription is as alive as the liveliest of its items. */
export const statusOfItems = items =>
  ITEM_STATUSES.find(status => items.some(item => item.status === status));

/** What an item gives next: the rest of a supply that was begun, or else a whole one. */
export const nextUnitsOf = ({ units, unitsLeft }) =>
  unitsLeft % units || Math.min(units, unitsLeft);

/** Whether so many units only finish a supply that was begun, and so are no repeat. */
export const isRemainder = (item, units) => item.owedUnits < item.units && units <= item.owedUnits;

/** Refuses units that an item does not allow, and says why. */
export const checkDraw = (item, units) => {
  const { id: prescriptionItemId, name, status, unitsLeft } = item;
  const cause = isActive(item) ? units > unitsLeft && 'tooMany' : status;
  if (cause) {
    throw new Conflict(
      `prescriptions.refusal.${cause}`,
      { name, unitsLeft },
      { details: { prescriptionItemId } },
    );
  }
};
