import { sum } from 'simple-statistics';
import { DAY_MS } from '../time.js';
import { LISTED_READINGS } from './programs.js';

export const BP_WINDOW_DAYS = 7;

export const bpWindowStart = now => new Date(now - BP_WINDOW_DAYS * DAY_MS);

/** Holds the window's readings, newest first, against the targets. The average is compared unrounded. */
export const bpResult = (readings, targets) => {
  const count = readings.length;
  if (count === 0) {
    return { status: 'no_readings', count, average: null, readings };
  }
  const total = {
    systolic: sum(readings.map(reading => reading.value1)),
    diastolic: sum(readings.map(reading => reading.value2)),
  };
  const average = { systolic: total.systolic / count, diastolic: total.diastolic / count };
  const isAtTarget = average.systolic < targets.systolic && average.diastolic < targets.diastolic;

  return {
    status: isAtTarget ? 'at_target' : 'above',
    count,
    total,
    average,
    readings: readings.slice(0, LISTED_READINGS),
  };
};
