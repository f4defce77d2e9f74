import Big from 'big.js';

/**
 * What can be measured. `range` is in the type's base `unit`, and `places` is how finely it is shown.
 * The readings of a type that `addsUp` make a day's total; the others make a day's average.
 */
export const MEASUREMENTS = {
  bp: { unit: 'mmHg', range: [60, 260], secondRange: [30, 160], places: 0 },
  weight: { unit: 'kg', range: [2, 400], places: 1 },
  heart_rate: { unit: 'bpm', range: [25, 250], places: 0 },
  glucose: { unit: 'mmol/L', otherUnit: 'mg/dL', range: [0.5, 55], places: 1 },
  steps: { unit: 'steps', range: [0, 200000], places: 0, addsUp: true },
  active_minutes: { unit: 'min', range: [0, 1440], places: 0, addsUp: true },
  egfr: { unit: 'mL/min/1.73m²', range: [1, 200], places: 1 },
  acr: { unit: 'mg/g', otherUnit: 'mg/mmol', range: [0, 20000], places: 1 },
};

export const MEASUREMENT_TYPES = Object.keys(MEASUREMENTS);

/** How many base units one of each other unit makes. */
export const UNIT_SIZES = { 'mg/dL': 1 / 18.016, 'mg/mmol': 8.84 };

export const convert = (value, from, to) =>
  from === to ? value : (value * (UNIT_SIZES[from] ?? 1)) / (UNIT_SIZES[to] ?? 1);

/** The unit that a person reads and types a measurement in. */
export const unitFor = (type, { glucoseUnit, acrUnit }) =>
  ({ glucose: glucoseUnit, acr: acrUnit })[type] ?? MEASUREMENTS[type].unit;

export const roundHalfUp = (value, places = 0) =>
  Big(value).round(places, Big.roundHalfUp).toNumber() + 0;
