import { convert, MEASUREMENTS, roundHalfUp, unitFor } from './measurementTypes.js';

const WORDED_UNITS = ['bpm', 'steps'];

/** Puts readings into words, in the units that `profile` has chosen, for screens and documents alike. */
export const readingWords = ({ t, format, profile }) => {
  const number = (amount, places = 0) => format.number(roundHalfUp(amount, places), places);

  const unitName = name => (WORDED_UNITS.includes(name) ? t(`health.unit.${name}`) : name);
  const unit = type => unitName(unitFor(type, profile));

  const value = reading => {
    const shownUnit = unitFor(reading.type, profile);
    const places = shownUnit === 'mg/dL' ? 0 : MEASUREMENTS[reading.type].places;
    const first = number(convert(reading.value1, reading.unit, shownUnit), places);
    return reading.value2 ? `${first}/${number(reading.value2, places)}` : first;
  };

  return {
    t,
    format,
    number,
    unit,
    unitName,
    value,
    valueWithUnit: reading => `${value(reading)} ${unit(reading.type)}`,
  };
};
