import { DateTime } from 'luxon';
import { doseDates } from '../regimens/doseDays.js';
import { dateIn, HOUR_MS } from '../time.js';

// A dose is known by its instant as ISO text in UTC, which sorts and compares as time does.

const MISSED_AFTER_MS = 2 * HOUR_MS;
const LONGEST_CLOCK_CHANGE_MS = 2 * HOUR_MS;

export const isoOf = (instant, shiftMs = 0) =>
  new Date(new Date(instant).getTime() + shiftMs).toISOString();

export const msBetween = (one, other) => Math.abs(Date.parse(one) - Date.parse(other));

/** When a dose that is still not logged becomes missed. */
export const missedAt = scheduledAt => isoOf(scheduledAt, MISSED_AFTER_MS);

/** The earliest dose that is not yet missed at `now`. */
export const openFrom = now => isoOf(now, 1 - MISSED_AFTER_MS);

// Zone arithmetic is slow, and a person's medicines ask for the same few times over and over.
const knownInstants = new Map();
const MOST_KNOWN_INSTANTS = 5000;

/** A time that the clocks skip moves forward with them. One that comes twice means the first. */
export const instantOf = (date, time, zone) => {
  const key = `${date} ${time} ${zone}`;
  if (knownInstants.size > MOST_KNOWN_INSTANTS) {
    knownInstants.clear();
  }
  if (!knownInstants.has(key)) {
    const readings = DateTime.fromISO(`${date}T${time}`, { zone }).getPossibleOffsets();
    knownInstants.set(key, isoOf(Math.min(...readings)));
  }
  return knownInstants.get(key);
};

const timesOn = ({ times, timeZone }, date) =>
  [...new Set(times.map(time => instantOf(date, time, timeZone)))].sort();

/** The first date from `from` on for which the schedule has doses. */
export const nextDoseDate = (medicine, from) =>
  medicine.active ? doseDates(medicine, from).next().value : undefined;

/** What the schedule alone asks for on a date, whenever it came into force. */
export const scheduleOn = (medicine, date) =>
  nextDoseDate(medicine, date) === date ? timesOn(medicine, date) : [];

/** The doses that belong to a date, even those that a change of zone has put on the day beside it. */
export const askedOn = (medicine, date) =>
  medicine.carriedDoses[date] ??
  scheduleOn(medicine, date).filter(dose => dose >= isoOf(medicine.scheduleFrom));

/** The doses that can be logged but are never due or missed, such as the morning's of a medicine added at noon. */
export const unaskedOf = ({ unaskedDoses = {} }) => Object.values(unaskedDoses).flat();

/**
 * A medicine's doses from an instant on, in order: the one source for Today, the calendar, reminders, refills and
 * missed doses. It has no end unless the course has.
 */
export function* dosesFrom(medicine, instant) {
  if (!medicine.active) {
    return;
  }
  const from = isoOf(instant);
  yield* [...new Set(Object.values(medicine.carriedDoses).flat())]
    .filter(dose => dose >= from)
    .sort();

  const start = [from, isoOf(medicine.scheduleFrom)].sort()[1];
  // A change of the clocks can push a late dose past midnight.
  const firstDate = dateIn(isoOf(start, -LONGEST_CLOCK_CHANGE_MS), medicine.timeZone);
  for (const date of doseDates(medicine, firstDate)) {
    yield* timesOn(medicine, date).filter(dose => dose >= start);
  }
}

export const firstDoseFrom = (medicine, instant) =>
  dosesFrom(medicine, instant).next().value ?? null;

export const isPlanned = (medicine, dose) =>
  [firstDoseFrom(medicine, dose), ...unaskedOf(medicine)].includes(dose);

/** The doses from `start` up to, but not including, `end`. */
export const dosesBetween = (medicine, start, end) => {
  const until = isoOf(end);
  const doses = [];
  for (const dose of dosesFrom(medicine, start)) {
    if (dose >= until) {
      break;
    }
    doses.push(dose);
  }
  return doses;
};

/** A stop only hides a medicine's doses, so that a resume finds them as they were. This shows them. */
export const running = medicine => ({ ...medicine, active: true });

export const startsLater = ({ startDate, timeZone }, now) => startDate > dateIn(now, timeZone);

/** Neither stopped nor past the end of its course, though its first day may be still to come. */
export const isCurrent = ({ active, endDate, timeZone }, now) =>
  active && (!endDate || endDate >= dateIn(now, timeZone));

export const isScheduled = (medicine, now) =>
  medicine.schedule !== 'as_needed' && isCurrent(medicine, now);
