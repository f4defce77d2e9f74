import { DateTime, IANAZone } from 'luxon';
import { zoneNamed } from './zoneNamed.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const isTimeZone = zone => IANAZone.isValidZone(zone);

/** An instant (Date, ISO text or milliseconds) as a luxon DateTime in the zone. */
export const inZone = (instant, zone) =>
  DateTime.fromJSDate(new Date(instant), { zone: zoneNamed(zone) });

/** The plain date, YYYY-MM-DD, that the zone's calendar shows at an instant. */
export const dateIn = (instant, zone) => inZone(instant, zone).toISODate();

// A plain date parses as midnight in UTC, where all days are equally long.
export const addDays = (date, days) => dateIn(Date.parse(date) + days * DAY_MS, 'utc');

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const lastDays = (count, today) => ({ from: addDays(today, 1 - count), to: today });

export const datesOf = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const startOfDate = (date, zone) =>
  DateTime.fromISO(date, { zone: zoneNamed(zone) }).toJSDate();

/** The instants that bound whole days: `start` is included and `end` is not. */
export const spanOfDates = (from, to, zone) => ({
  start: startOfDate(from, zone),
  end: startOfDate(addDays(to, 1), zone),
});
