import { sum } from 'simple-statistics';
import { newestFirst } from '../health/thresholds.js';
import { DAY_MS } from '../time.js';
import { LISTED_READINGS } from './programs.js';

export const BP_WINDOW_DAYS = 7;

export const bpWindowStart = now => new Date(now - BP_WINDOW_DAYS * DAY_MS);

const NONE = { count: 0, total: { systolic: 0, diastolic: 0 }, readings: [] };

/** Holds the window's readings, with any `counted` before, against the targets. The average is compared unrounded. */
export const bpResult = (readings, targets, counted = NONE) => {
  const count = counted.count + readings.length;
  if (count === 0) {
    return { status: 'no_readings', count, average: null, readings };
  }

  const total = {
    systolic: counted.total.systolic + sum(readings.map(reading => reading.value1)),
    diastolic: counted.total.diastolic + sum(readings.map(reading => reading.value2)),
  };
  const average = { systolic: total.systolic / count, diastolic: total.diastolic / count };
  const isAtTarget = average.systolic < targets.systolic && average.diastolic < targets.diastolic;
  return {
    status: isAtTarget ? 'at_target' : 'above',
    count,
    total,
    average,
    readings: newestFirst([...readings, ...counted.readings]).slice(0, LISTED_READINGS),
  };
};

/** A `saved` result as it stands `now`: with the `added` readings, and without those that have grown too old. */
export const bpResultWith = (saved, added, now) => {
  const isInWindow = reading => new Date(reading.takenAt) >= bpWindowStart(now);

  // Once a listed reading has left the window, so have all the unlisted ones, which are older.
  return saved.count > 0 && saved.readings.every(isInWindow)
    ? bpResult(added.filter(isInWindow), saved.targets, saved)
    : bpResult([...added, ...saved.readings].filter(isInWindow), saved.targets);
};
