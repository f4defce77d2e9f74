import { DAY_MS } from '../time.js';
import { MEASUREMENTS } from './measurementTypes.js';

/** Our defaults. No clinician has reviewed them. */
export const THRESHOLDS = {
  urgentBp: { systolic: 180, diastolic: 120 },
  bp: { systolic: 140, diastolic: 90, lowSystolic: 90 },
  heartRate: { low: 50, high: 120 },
  // Guidelines give round numbers in each unit, which a conversion would miss: 70 mg/dL is 3.89 mmol/L.
  glucose: {
    'mmol/L': { veryLow: 3, low: 3.9, high: 13.9, veryHigh: 16.7 },
    'mg/dL': { veryLow: 54, low: 70, high: 250, veryHigh: 300 },
  },
  egfr: { low: 60, fallPerYear: 5 },
  acr: { 'mg/g': 30, 'mg/mmol': 3 },
};

const FLAGGED_FOR_MS = 7 * DAY_MS;

/** The thresholds in a reading's own unit. A health store's record names none, and is in the base unit. */
export const glucoseLimits = ({ unit = MEASUREMENTS.glucose.unit }) => THRESHOLDS.glucose[unit];

export const reaches = ({ value1, value2 }, { systolic, diastolic }) =>
  value1 >= systolic || value2 >= diastolic;

const sideOf = (value, { low, high = Infinity }) =>
  (value < low && 'low') || (value > high && 'high');

const SIDES = {
  bp: reading =>
    reaches(reading, THRESHOLDS.bp)
      ? 'high'
      : sideOf(reading.value1, { low: THRESHOLDS.bp.lowSystolic }),
  // A watch also records sleep and exercise, when a rate outside the range is normal.
  heart_rate: ({ value1, source, importId }) =>
    source === 'manual' && !importId && sideOf(value1, THRESHOLDS.heartRate),
  glucose: reading => sideOf(reading.value1, glucoseLimits(reading)),
  egfr: ({ value1 }) => sideOf(value1, THRESHOLDS.egfr),
  acr: ({ value1, unit }) => value1 >= THRESHOLDS.acr[unit] && 'high',
};

const ageOf = (reading, now) => now - new Date(reading.takenAt);

export const newestFirst = readings =>
  [...readings].sort((one, other) => new Date(other.takenAt) - new Date(one.takenAt));

/** 'high', 'low', or null for a reading within its range. */
export const outOfRange = reading => SIDES[reading.type]?.(reading) || null;

/** Whether a type's latest reading still calls for a card on Today. */
export const needsViewing = (reading, now) =>
  Boolean(outOfRange(reading)) && !reading.viewed && ageOf(reading, now) < FLAGGED_FOR_MS;
