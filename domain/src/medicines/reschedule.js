import { addDays, dateIn, datesOf, startOfDate } from '../time.js';
import { carryUnits } from './carryUnits.js';
import { mergeDay } from './mergeDay.js';
import { askedOn, isoOf, openFrom, running, scheduleOn } from './schedule.js';
import { shortGap } from './shortGap.js';

const SCHEDULE_FIELDS = [
  'active',
  'schedule',
  'times',
  'weekdays',
  'everyDays',
  'daysOn',
  'daysOff',
  'startDate',
  'endDate',
  'timeZone',
];
const AMOUNT_FIELDS = ['unitsPerDose', 'unitsByTime', 'steps'];

// Enough to hold every dose that is not yet missed, between any two zones.
const DAYS_CARRIED_BACK = 2;

/** A date's doses before the change. Those that ran out during a stop were never asked for. */
const dayBefore = (before, date, logged, now) => {
  const asked = askedOn(running(before), date);
  const doses = [...asked, ...(before.unaskedDoses[date] ?? [])];
  const isAsked = dose =>
    logged.includes(dose)
      ? asked.includes(dose) || dose > now
      : asked.includes(dose) && (before.active || dose >= openFrom(now));
  return { asked: doses.filter(isAsked), unasked: doses.filter(dose => !isAsked(dose)) };
};

/** The fields that start a new medicine's schedule. */
export const startSchedule = (medicine, now) => {
  const today = dateIn(now, medicine.timeZone);
  const passed = scheduleOn(running(medicine), today).filter(dose => dose < isoOf(now));
  return { scheduleFrom: isoOf(now), unaskedDoses: { [today]: passed } };
};

/**
 * The days around the change are written out by date, and the new schedule runs alone after them.
 * A new day that would leave a `shortGap` is passed over, unless `after` says to `allowShortGap`.
 */
const carryDoses = (before, after, now) => {
  const logged = before.logs.map(log => log.scheduledAt);
  const todays = [before, after].map(({ timeZone }) => dateIn(now, timeZone));
  const lastDate = [...todays, ...Object.keys(before.carriedDoses)].sort().at(-1);
  const wait = after.allowShortGap ? undefined : shortGap(before, after, now);
  const wantedOn = date =>
    wait && date > wait.last && date < wait.later ? [] : scheduleOn(running(after), date);

  const carriedDoses = {};
  const unaskedDoses = { ...before.unaskedDoses };
  for (const date of datesOf({ from: addDays(todays[0], -DAYS_CARRIED_BACK), to: lastDate })) {
    const [wanted, following] = [date, addDays(date, 1)].map(wantedOn);
    const day = mergeDay(dayBefore(before, date, logged, now), { wanted, following }, logged, now);
    // Undoing a dose that was logged early must not bring it back where no dose is wanted any more.
    const isDropped = dose =>
      dose > now && logged.includes(dose) && (!after.active || wanted.length === 0);

    carriedDoses[date] = day.asked.filter(dose => !isDropped(dose));
    if (todays.some(today => date >= today)) {
      unaskedDoses[date] = [...day.unasked, ...day.asked.filter(isDropped)];
    }
  }

  const afterCarried = [...Object.values(carriedDoses).flat(), now].map(dose => isoOf(dose, 1));
  const firstDays = [addDays(lastDate, 1), wait?.later]
    .filter(Boolean)
    .map(date => isoOf(startOfDate(date, after.timeZone)));
  return {
    carriedDoses,
    unaskedDoses,
    scheduleFrom: [...afterCarried, ...firstDays].sort().at(-1),
  };
};

/**
 * The fields that take a medicine, with its `logs`, from one regimen or zone to the next, so that moving a time
 * neither repeats a dose, drops one, nor gives one another's amount.
 */
export const reschedule = (before, after, instant) => {
  const now = isoOf(instant);
  const isChanged = field => JSON.stringify(before[field]) !== JSON.stringify(after[field]);
  const isMoved = SCHEDULE_FIELDS.some(isChanged) || after.allowShortGap;
  if (!isMoved && !AMOUNT_FIELDS.some(isChanged)) {
    return {};
  }
  const carried = isMoved ? carryDoses(before, after, now) : {};
  return { ...carried, carriedUnits: carryUnits(before, { ...after, ...carried }, now) };
};
