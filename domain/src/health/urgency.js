import { DAY_MS } from '../time.js';
import { glucoseLimits, newestFirst, outOfRange, reaches, THRESHOLDS } from './thresholds.js';

const IS_URGENT = {
  bp: reading => reaches(reading, THRESHOLDS.urgentBp),
  glucose: reading => reading.value1 < glucoseLimits(reading).veryLow,
};

// How long a reading says something about how the person is now.
const TELLING_FOR_MS = { bp: 7 * DAY_MS, glucose: DAY_MS };

export const URGENT_TYPES = Object.keys(IS_URGENT);

/** Whether a reading's values earn the urgent advice, whatever its date. */
export const isUrgent = reading => IS_URGENT[reading.type]?.(reading) ?? false;

/** Whether a reading's card goes ahead of all others on Today. */
export const comesFirst = reading =>
  reading.type === 'glucose'
    ? outOfRange(reading) === 'low' || reading.value1 >= glucoseLimits(reading).veryHigh
    : isUrgent(reading);

/** The urgent banner is for readings that were taken or entered after this time. */
export const urgentSince = now => new Date(now - DAY_MS);

/** An imported reading that is over a day old is history, and raises no card or banner. */
export const isHistory = ({ importId, takenAt }, now) =>
  Boolean(importId) && new Date(takenAt) <= urgentSince(now);

/** The readings that call for an urgent banner: the newest of each type, with blood pressure first. */
export const urgentAmong = (readings, now) => {
  const isRecent = time => Boolean(time) && new Date(time) > urgentSince(now);
  const urgent = newestFirst(readings.filter(isUrgent)).filter(
    ({ takenAt, recordedAt }) => isRecent(takenAt) || isRecent(recordedAt),
  );
  return URGENT_TYPES.flatMap(type => urgent.find(reading => reading.type === type) ?? []);
};

/** Whether an urgent reading is one to follow up rather than act on: it is old, or its type's `latest` ended the low. */
export const hasPassed = (reading, latest, now) =>
  now - new Date(reading.takenAt) >= TELLING_FOR_MS[reading.type] ||
  (reading.type === 'glucose' &&
    new Date(latest?.takenAt) > new Date(reading.takenAt) &&
    outOfRange(latest) !== 'low');
