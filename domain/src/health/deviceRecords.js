import { addDays, dateIn, HOUR_MS, startOfDate } from '../time.js';

export const FIRST_SYNC_DAYS = 90;

/** These come from a health store as one figure a day: a total, or for heart rate an average. */
export const SYNCED_BY_DAY = ['heart_rate', 'steps', 'active_minutes'];

// A watch may hand over its records days late.
const REREAD_DAYS = 14;

const dateOfDay = ({ type, externalId }) =>
  SYNCED_BY_DAY.includes(type)
    ? externalId?.match(`^${type}:(\\d{4}-\\d\\d-\\d\\d)$`)?.[1]
    : undefined;

export const isWholeDay = reading => Boolean(dateOfDay(reading));

/** Whether a reading is the figure so far of a day that is not over. */
export const isRunningDay = (reading, today) => isWholeDay(reading) && dateOfDay(reading) >= today;

/** What a store sent for a record. It is kept, so that the same again undoes no correction or deletion. */
export const toSyncedAs = ({ type, takenAt, value1, value2, unit }) =>
  [type, takenAt, value1, value2, unit].join();

export const syncedTime = syncedAs => syncedAs.split(',')[1];

/** Whether a record says what was `syncedAs` before. A day's time is ours, and moves with the clock and the zone. */
export const isUnchanged = (record, syncedAs) =>
  Boolean(syncedAs) &&
  syncedAs ===
    toSyncedAs(isWholeDay(record) ? { ...record, takenAt: syncedTime(syncedAs) } : record);

export const firstDayToRead = (since, lastRead) =>
  lastRead ? [since, addDays(lastRead, -REREAD_DAYS)].sort()[1] : since;

/**
 * Turns a store's `{date, value1}` figures into readings, whose ids let a later read of a day replace an earlier one.
 * They are dated at midday, which stays on the same date after most changes of time zone.
 */
export const dayReadings = (type, figures, { now, zone }) =>
  figures
    .filter(({ date, value1 }) => value1 >= 1 && date <= dateIn(now, zone))
    .map(({ date, value1 }) => ({
      externalId: `${type}:${date}`,
      value1: Math.round(value1),
      takenAt: new Date(
        Math.min(startOfDate(date, zone).getTime() + 12 * HOUR_MS, now),
      ).toISOString(),
    }));

/** Each date's minutes from workouts of `{start, end, minutes}`. Time that two apps both recorded counts once. */
export const minutesByDay = (workouts, zone) => {
  const totals = {};
  let countedUntil = -Infinity;
  for (const { start, end, minutes } of [...workouts].sort(
    (one, other) => one.start - other.start,
  )) {
    const uncounted = end - Math.max(start, countedUntil);
    if (uncounted > 0) {
      const date = dateIn(start, zone);
      totals[date] = (totals[date] ?? 0) + (minutes * uncounted) / (end - start);
      countedUntil = end;
    }
  }
  return Object.entries(totals).map(([date, value1]) => ({ date, value1 }));
};
