import { Refusal } from '../errors.js';
import { MINUTE_MS } from '../time.js';
import { convert, MEASUREMENTS } from './measurementTypes.js';

/** How far ahead a reading may be dated, since clocks differ. */
export const CLOCK_SLACK_MS = 5 * MINUTE_MS;

const checkRange = (reading, field, range) => {
  const [least, most] = range.map(bound =>
    convert(bound, MEASUREMENTS[reading.type].unit, reading.unit),
  );
  const value = reading[field];
  if (value === null) {
    throw new Refusal('validation.required', {}, { field });
  }
  if (value < least || value > most) {
    // A pressure too high or a glucose too low to save may still be real, so it earns the urgent advice.
    const urgent = reading.type === (value > most ? 'bp' : 'glucose');
    const details = urgent ? { urgent } : undefined;
    const shown = { least: Math.ceil(least * 10) / 10, most: Math.floor(most * 10) / 10 };
    throw new Refusal('health.refused.range', shown, { field, details });
  }
};

/** Refuses a reading that cannot be right, and otherwise gives it back with its defaults filled in. */
export const checkReading = (given, now) => {
  const { unit, otherUnit, range, secondRange } = MEASUREMENTS[given.type];
  const reading = {
    ...given,
    value2: secondRange ? (given.value2 ?? null) : null,
    unit: given.unit ?? unit,
    takenAt: given.takenAt ?? new Date(now).toISOString(),
    ...(given.pulse && given.type !== 'bp' && { pulse: null }),
    ...(given.meal && given.type !== 'glucose' && { meal: null }),
  };

  if (![unit, otherUnit].includes(reading.unit)) {
    const units = [unit, otherUnit].filter(Boolean).join(', ');
    throw new Refusal('health.refused.unit', { units }, { field: 'unit' });
  }
  checkRange(reading, 'value1', range);
  if (secondRange) {
    checkRange(reading, 'value2', secondRange);
    if (reading.value2 >= reading.value1) {
      throw new Refusal('health.refused.diastolic', {}, { field: 'value2' });
    }
  }
  if (reading.type === 'steps' && !Number.isInteger(reading.value1)) {
    throw new Refusal('validation.wholeNumber', {}, { field: 'value1' });
  }
  if (new Date(reading.takenAt) - now > CLOCK_SLACK_MS) {
    throw new Refusal('health.refused.future', {}, { field: 'takenAt' });
  }
  return reading;
};
