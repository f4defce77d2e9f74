import { addDays, dateIn, datesOf } from '../time.js';
import {
  askedOn,
  dosesBetween,
  isoOf,
  nextDoseDate,
  openFrom,
  running,
  scheduleOn,
  unaskedOf,
} from './schedule.js';

// A weekly dose may move up by two days unquestioned, since waiting instead would leave nearly two weeks.
const SHARE_OF_USUAL_GAP = 2 / 3;

/** The fewest days that a schedule leaves from one day's doses to the next. */
const usualGap = ({ schedule, weekdays, everyDays }) => {
  if (schedule === 'weekdays') {
    return Math.min(
      ...weekdays.map((day, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - day),
    );
  }
  return schedule === 'interval' ? everyDays : 1;
};

/** A gap of fewer days than this between two days of doses is a short one. */
export const leastGap = medicine => Math.ceil(usualGap(medicine) * SHARE_OF_USUAL_GAP);

/** The latest dose that may have been taken, as any that was not skipped may have. */
const lastDose = (medicine, now) => {
  const { logs, lastDoseAt, uncheckedFrom } = medicine;
  const skipped = logs.filter(log => log.status === 'skipped').map(log => log.scheduledAt);
  const unmarked = dosesBetween(medicine, uncheckedFrom ?? openFrom(now), now);
  const doses = [lastDoseAt, ...logs.map(log => log.scheduledAt), ...unmarked]
    .filter(Boolean)
    .map(dose => isoOf(dose))
    .filter(dose => !skipped.includes(dose))
    .sort();
  return doses.at(-1) ?? unaskedOf(medicine).find(dose => !skipped.includes(dose));
};

/**
 * If a change of days brings a dose much closer to the last than either schedule would, gives the dates
 * `{last, soon, later}`: of the last dose, of that new one, and of the first that leaves time enough.
 */
export const shortGap = (before, after, now) => {
  const [was, next] = [before, after].map(running);
  const lastAt = lastDose(was, now);
  if (!lastAt) {
    return undefined;
  }
  const last = dateIn(lastAt, before.timeZone);
  const days = Math.min(leastGap(was), leastGap(next));
  const soon = datesOf({ from: addDays(last, 1), to: addDays(last, days - 1) }).find(date =>
    scheduleOn(next, date).some(dose => dose > isoOf(now)),
  );

  return soon && askedOn(was, soon).length === 0
    ? { last, soon, later: nextDoseDate({ ...next, endDate: null }, addDays(last, days)) }
    : undefined;
};
