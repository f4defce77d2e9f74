import { addDays, dateIn, DAY_MS, spanOfDates, startOfDate } from '../time.js';
import { dosesBetween, isoOf, scheduleOn } from './schedule.js';

const SCHEDULE_FIELDS = [
  'active',
  'schedule',
  'times',
  'weekdays',
  'everyDays',
  'startDate',
  'endDate',
  'timeZone',
];

/**
 * The fields that take a medicine from one schedule to the next. Doses that are due or `logged` stay, and count
 * toward the day: moving a time neither repeats a dose nor drops one. The new schedule runs alone from the next day.
 */
export const reschedule = (before, after, logged, now) => {
  if (SCHEDULE_FIELDS.every(field => String(before[field]) === String(after[field]))) {
    return {};
  }
  const today = dateIn(now, before.timeZone);
  const { start, end } = spanOfDates(today, today, before.timeZone);
  const isToCome = dose => dose > isoOf(now) && !logged.includes(dose);

  const known = dosesBetween(before, isoOf(start, -DAY_MS), end);
  // Nobody is asked to take what they have just stopped.
  const past = known.filter(dose => (after.active ? !isToCome(dose) : logged.includes(dose)));
  const wanted = scheduleOn(after, today);
  const unmoved = known.filter(dose => isToCome(dose) && wanted.includes(dose));

  // Where a dose's new time has already passed, it keeps its old one for today.
  const candidates = new Set([...unmoved, ...wanted.toReversed(), ...known].filter(isToCome));
  const room = wanted.length - past.filter(dose => dose >= isoOf(start)).length;
  const toCome = [...candidates].slice(0, Math.max(room, unmoved.length));

  const carriedDoses = [...past, ...toCome].sort();
  const latest = [...carriedDoses, isoOf(now)].sort().at(-1);
  const tomorrow = isoOf(startOfDate(addDays(today, 1), after.timeZone));
  return { carriedDoses, scheduleFrom: latest < tomorrow ? tomorrow : isoOf(latest, 1) };
};
