import { addDays, dateIn, startOfDate } from '../time.js';
import { isoOf, scheduleOn } from './schedule.js';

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

// Enough to hold every dose that is not yet missed, between any two zones.
const DAYS_CARRIED_BACK = 2;

/** One date's doses, from those it `had` and those now `wanted`. What is not to come stays, and counts toward the day. */
const mergeDay = (had, wanted, isToCome) => {
  const past = had.filter(dose => !isToCome(dose));
  const unmoved = had.filter(dose => isToCome(dose) && wanted.includes(dose));
  // Where a dose's new time has already passed, it keeps its old one.
  const candidates = new Set([...unmoved, ...wanted.toReversed(), ...had].filter(isToCome));

  return [
    ...past,
    ...[...candidates].slice(0, Math.max(wanted.length - past.length, unmoved.length)),
  ];
};

/**
 * The fields that take a medicine from one schedule or zone to the next, so that moving a time neither repeats a dose
 * nor drops one. The days around the change are written out by date, and the new schedule runs alone after them.
 */
export const reschedule = (before, after, logged, now) => {
  if (SCHEDULE_FIELDS.every(field => String(before[field]) === String(after[field]))) {
    return {};
  }
  const today = dateIn(now, before.timeZone);
  const lastDate = [today, dateIn(now, after.timeZone), ...Object.keys(before.carriedDoses)]
    .sort()
    .at(-1);
  const isToCome = dose => dose > isoOf(now) && !logged.includes(dose);

  const carriedDoses = {};
  for (let date = addDays(today, -DAYS_CARRIED_BACK); date <= lastDate; date = addDays(date, 1)) {
    const had =
      before.carriedDoses[date] ??
      scheduleOn(before, date).filter(dose => dose >= isoOf(before.scheduleFrom));
    // Nobody is asked to take what they have just stopped.
    const kept = had.filter(dose => after.active || logged.includes(dose));
    carriedDoses[date] = mergeDay(kept, scheduleOn(after, date), isToCome);
  }

  const latest = [...Object.values(carriedDoses).flat(), isoOf(now)].sort().at(-1);
  const nextDay = isoOf(startOfDate(addDays(lastDate, 1), after.timeZone));
  return { carriedDoses, scheduleFrom: latest < nextDay ? nextDay : isoOf(latest, 1) };
};
