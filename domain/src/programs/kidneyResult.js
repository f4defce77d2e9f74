import { chunk, mean, sampleCovariance, sampleVariance } from 'simple-statistics';
import { roundHalfUp } from '../health/measurementTypes.js';
import { newestFirst, outOfRange, THRESHOLDS } from '../health/thresholds.js';
import { dateIn, DAY_MS, daysBetween } from '../time.js';
import { LISTED_READINGS } from './programs.js';

const YEAR_MS = 365.25 * DAY_MS;
const SETTLED = { readings: 3, days: 90 };
const MOST_POINTS = 90;
// Float noise must not turn a fall of exactly 5 into more than 5.
const SLOPE_PLACES = 9;

const timeOf = reading => new Date(reading.takenAt).getTime();
const valueOf = reading => reading.value1;

const fitLine = (readings, zone) => {
  const [last, first] = [readings[0], readings.at(-1)];
  const days = last && daysBetween(dateIn(first.takenAt, zone), dateIn(last.takenAt, zone));
  if (!days) {
    return { slopePerYear: null };
  }
  const start = timeOf(first);
  const years = readings.map(reading => (timeOf(reading) - start) / YEAR_MS);
  const covariance = sampleCovariance(years, readings.map(valueOf));
  const variance = sampleVariance(years);

  return {
    slopePerYear: covariance / variance,
    covariance,
    variance,
    change: { amount: last.value1 - first.value1, days },
    isEarlyEstimate: readings.length < SETTLED.readings || days < SETTLED.days,
  };
};

const chartPoints = readings =>
  chunk(readings, Math.ceil(readings.length / MOST_POINTS) || 1)
    .map(group => ({
      takenAt: new Date(mean(group.map(timeOf))).toISOString(),
      value1: mean(group.map(valueOf)),
    }))
    .reverse();

/** The least-squares trend of every eGFR reading, newest first, and the flags that it and the latest ACR raise. */
export const kidneyResult = (readings, acr, zone) => {
  const line = fitLine(readings, zone);
  const flags = {
    fall: roundHalfUp(line.slopePerYear ?? 0, SLOPE_PLACES) < -THRESHOLDS.egfr.fallPerYear,
    acr: Boolean(acr && outOfRange(acr)),
  };
  const calm = readings.length > 0 || acr ? 'no_flag' : 'no_readings';

  return {
    status: flags.fall || flags.acr ? 'discuss' : calm,
    ...line,
    flags,
    acr,
    count: readings.length,
    readings: readings.slice(0, LISTED_READINGS),
    points: chartPoints(readings),
  };
};

/** A `saved` result with `added` eGFR and ACR readings. One whose chart has merged readings cannot be fitted again. */
export const kidneyResultWith = (saved, added, zone) => {
  if (added.length === 0 || saved.count > MOST_POINTS) {
    return saved;
  }
  const unlisted = saved.points.slice(0, saved.count - saved.readings.length);
  const all = newestFirst([...added, ...saved.readings, ...unlisted, saved.acr].filter(Boolean));
  const isAcr = reading => reading.type === 'acr';

  return kidneyResult(
    all.filter(reading => !isAcr(reading)),
    all.find(isAcr),
    zone,
  );
};
