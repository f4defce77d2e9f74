import { isRemainder } from '../prescriptions/draws.js';
import { addDays, daysBetween } from '../time.js';

// A supply is `{on, units, item}`, where `item` is the prescription's, if it has one. Lists start with the oldest.

const GUESSED_DAYS = { least: 30, most: 90 };
const MOST_DAYS_LATE = 30;
export const SHARE_BEFORE_REPEAT = 3 / 4;

export const hasKnownDays = supply => Boolean(supply.item?.daysSupply);

/** Where nobody wrote the days down, a unit a day is assumed. */
const daysOf = supply =>
  hasKnownDays(supply)
    ? (supply.item.daysSupply * supply.units) / supply.item.units
    : Math.min(Math.max(supply.units, GUESSED_DAYS.least), GUESSED_DAYS.most);

/**
 * Whether the supplies of one product may still be in use. One that came early starts when the last ends.
 * People miss doses and come late, so a prescribed medicine counts for as long again, up to a month.
 */
export const isStillTaken = (product, supplies, today) => {
  const daysLeft = supplies.reduce((left, supply) => {
    const start = daysBetween(today, supply.on);
    return hasKnownDays(supply)
      ? Math.max(left, start) + daysOf(supply)
      : Math.max(left, start + daysOf(supply));
  }, -Infinity);
  const { item } = supplies.at(-1);
  const daysLate = item || product.rxRequired ? (item?.daysSupply ?? Infinity) : 0;
  return daysLeft + Math.min(daysLate, MOST_DAYS_LATE) > 0;
};

/** The rest of a supply that was begun is no repeat, so only what came since can make it early. */
const suppliesRepeatedBy = ({ prescriptionItemId, units, mayBeOwed }, supplies) => {
  const begun = supplies.findLastIndex(
    ({ item }) =>
      item?.owedUnits > 0 &&
      (mayBeOwed || item.id === prescriptionItemId) &&
      isRemainder(item, units ?? item.owedUnits),
  );
  return supplies.slice(begun + 1);
};

const joinParts = supplies => {
  const wholes = [];
  for (const supply of supplies) {
    const begun = supply.isRest && wholes.findLast(whole => whole.item?.id === supply.item.id);
    if (begun) {
      begun.units += supply.units;
    } else {
      wholes.push({ ...supply });
    }
  }
  return wholes;
};

/** The latest of a medicine's supplies that a line would repeat too soon, with its `days` and the date it is `dueOn`. */
export const findUnfinishedSupply = (line, supplies, today) => {
  const daysToWait = supply => Math.ceil(daysOf(supply) * SHARE_BEFORE_REPEAT);
  const supply = joinParts(suppliesRepeatedBy(line, supplies)).findLast(
    whole => daysBetween(whole.on, today) < daysToWait(whole),
  );
  return (
    supply && {
      ...supply,
      days: Math.ceil(daysOf(supply)),
      dueOn: addDays(supply.on, daysToWait(supply)),
    }
  );
};
