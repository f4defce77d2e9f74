import { amountsOn, hasOneAmount } from '../regimens/amounts.js';
import { addDays, dateIn } from '../time.js';
import { instantOf, msBetween } from './schedule.js';

/**
 * The regimen's `{at, units}` for a date, in the medicine's zone. Two times that a clock change merges are one dose,
 * never a double one, with the amount of the time that the clock shows.
 */
export const slotsOn = (medicine, date) => {
  const byInstant = new Map(
    amountsOn(medicine, date)
      .sort((one, other) => one.time.localeCompare(other.time))
      .map(({ time, units }) => [instantOf(date, time, medicine.timeZone), units]),
  );
  return [...byInstant].map(([at, units]) => ({ at, units }));
};

export const nearestSlot = (slots, at) =>
  [...slots].sort((one, other) => msBetween(one.at, at) - msBetween(other.at, at))[0];

/** The amount of the dose at an instant. One that is off the schedule has the amount of that day's nearest. */
export const unitsAt = (medicine, scheduledAt) => {
  const carried = medicine.carriedUnits?.[scheduledAt];
  if (carried || hasOneAmount(medicine)) {
    return carried ?? medicine.unitsPerDose;
  }
  const date = dateIn(scheduledAt, medicine.timeZone);
  const nearest = nearestSlot(slotsOn(medicine, date), scheduledAt);
  // A change of the clocks can push a late dose past midnight.
  const pushed =
    nearest.at !== scheduledAt &&
    slotsOn(medicine, addDays(date, -1)).find(({ at }) => at === scheduledAt);
  return (pushed || nearest).units;
};
