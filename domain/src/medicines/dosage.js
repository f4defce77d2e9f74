import { hasOneAmount } from '../regimens/amounts.js';
import { isoOf } from './schedule.js';
import { unitsAt } from './unitsAt.js';

const MOST_EARLIER_DOSAGES = 50;

/** What a dose or a log is of. A log keeps its own, whatever becomes of the medicine. */
export const dosageOf = ({ name, strength, dose, unit, units }) => ({
  name,
  strength,
  dose,
  unit,
  units,
});

export const plannedUnitsOf = ({ plannedUnits, units }) => plannedUnits ?? units;

/** What a medicine's dose at an instant is: the one source for Today, reminders and the server's logs. */
export const dosageFor = (medicine, scheduledAt) => ({
  ...dosageOf(medicine),
  units: unitsAt(medicine, scheduledAt),
});

/** What a dose was at the time that it was logged. Only the server knows the earlier dosages. */
export const dosageAt = (medicine, { scheduledAt, loggedAt }) => {
  const earlier = medicine.earlierDosages?.find(({ until }) => until > isoOf(loggedAt));
  return dosageFor(earlier ? { ...earlier, unitsPerDose: earlier.units } : medicine, scheduledAt);
};

/** All that decides what a medicine's doses are. */
const recordOf = medicine => {
  const { unitsPerDose, unitsByTime, steps, times, startDate, timeZone, carriedUnits } = medicine;
  return {
    ...dosageOf(medicine),
    units: unitsPerDose,
    ...(!hasOneAmount(medicine) && {
      unitsByTime,
      steps,
      times,
      startDate,
      timeZone,
      carriedUnits,
    }),
  };
};

/** A medicine's `earlierDosages` after an edit, for the logs that are still on their way. */
export const earlierDosagesAfter = (before, after, now) => {
  const [was, next] = [before, after].map(recordOf);
  return JSON.stringify(was) === JSON.stringify(next)
    ? before.earlierDosages
    : [...before.earlierDosages, { ...was, until: isoOf(now) }].slice(-MOST_EARLIER_DOSAGES);
};
