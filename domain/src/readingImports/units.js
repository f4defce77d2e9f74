import { Refusal } from '../errors.js';
import { MEASUREMENT_TYPES, MEASUREMENTS, roundHalfUp } from '../health/measurementTypes.js';
import { ASKED_UNITS } from '../schemas/readingImports.js';
import { bareWord } from '../sheets/cellText.js';

const SPELLINGS = {
  mmHg: 'mmhg',
  cmHg: 'cmhg',
  kPa: 'kpa',
  kg: 'kgs?|kilos?|kilogram(me)?s?',
  lb: 'lbs?|pounds?|livres?',
  'mmol/L': 'mmoll',
  'mg/dL': 'mgdl',
  'g/L': '(?<![mbμu])gl',
  'mg/g': 'mgg',
  'mg/mmol': 'mgmmol',
  bpm: 'bpm|(beats|count|batt?)min',
};

export const POUNDS_PER_STONE = 14;

// Units that are not stored, with the size of each in one that is.
const CONVERSIONS = {
  cmHg: { unit: 'mmHg', size: 10, places: 0 },
  kPa: { unit: 'mmHg', size: 7.50062, places: 0 },
  lb: { unit: 'kg', size: 0.45359237, places: 1 },
  'g/L': { unit: 'mg/dL', size: 100, places: 0 },
};

const ENDINGS = Object.entries(SPELLINGS).map(([unit, spelling]) => [
  unit,
  new RegExp(`(${spelling})$`),
]);

export const ANY_UNIT = new RegExp(`(?<=.)(${Object.values(SPELLINGS).join('|')})$`);

/** The unit that a header or a cell ends in, if any. */
export const unitIn = text => {
  const word = bareWord(text);
  return ENDINGS.find(([, ending]) => ending.test(word))?.[0];
};

export const unitsOf = type => ASKED_UNITS[type] ?? [MEASUREMENTS[type].unit];

export const typeMeasuredIn = unit => MEASUREMENT_TYPES.find(type => unitsOf(type).includes(unit));

/** A file's amounts as a reading's `value1`, `value2` and `unit`. */
export const inStoredUnit = (type, amounts, unit) => {
  if (!unitsOf(type).includes(unit)) {
    throw new Refusal('health.refused.unit', { units: unitsOf(type).join(', ') });
  }
  const { size, places, unit: stored = unit } = CONVERSIONS[unit] ?? {};
  const [value1, value2] = amounts.map(amount =>
    size ? roundHalfUp(amount * size, places) : amount,
  );
  return { value1, value2, unit: stored };
};

const PLAIN_UNITS = {
  steps: /^(steps?|pas|count)$/,
  min: /^min(ute)?s?$/,
  'mL/min/1.73m²': /^mlmin/,
  'mmol/L': /^mmol$/,
};

/** The unit that a whole text names. One that is not known is given as written, so that its row is refused. */
export const unitNamed = text =>
  unitIn(text) ??
  Object.keys(PLAIN_UNITS).find(unit => PLAIN_UNITS[unit].test(bareWord(text))) ??
  text;
