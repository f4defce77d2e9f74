import { convert, MEASUREMENTS, roundHalfUp, unitFor } from './measurementTypes.js';
import { outOfRange } from './thresholds.js';
import { comesFirst, isUrgent } from './urgency.js';

const WORDED_UNITS = { bpm: 'bpm', steps: 'steps', [MEASUREMENTS.egfr.unit]: 'egfr' };
const EXTRA_PLACES = [0, 1, 2, 3, 4, 5];

const verdictsOn = reading =>
  [outOfRange, comesFirst, isUrgent].map(judge => judge(reading)).join();

/** Puts readings into words, in the units that `profile` has chosen, for screens and documents alike. */
export const readingWords = ({ t, format, profile }) => {
  const number = (amount, places = 0) => format.number(roundHalfUp(amount, places), places);

  /** As `number`, with more decimals where the rounded amount would seem to deserve another `verdict`. */
  const judgedNumber = (amount, places, judge, verdict = judge(amount)) => {
    const extra = EXTRA_PLACES.find(more => judge(roundHalfUp(amount, places + more)) === verdict);
    return number(amount, places + (extra ?? 0));
  };

  const unitName = name => (WORDED_UNITS[name] ? t(`health.unit.${WORDED_UNITS[name]}`) : name);
  const unit = type => unitName(unitFor(type, profile));

  const value = reading => {
    const shownUnit = unitFor(reading.type, profile);
    const places = shownUnit === 'mg/dL' ? 0 : MEASUREMENTS[reading.type].places;
    const show = field => {
      const amount = convert(reading[field], reading.unit, shownUnit);
      const judge = shown => verdictsOn({ ...reading, unit: shownUnit, [field]: shown });
      // Averages and other figures without a time of their own get no verdict.
      return reading.takenAt
        ? judgedNumber(amount, places, judge, verdictsOn(reading))
        : number(amount, places);
    };
    return reading.value2 ? `${show('value1')}/${show('value2')}` : show('value1');
  };

  return {
    t,
    format,
    number,
    judgedNumber,
    unit,
    unitName,
    value,
    valueWithUnit: reading => `${value(reading)} ${unit(reading.type)}`,
    pulseOrMeal: ({ pulse, meal }) =>
      pulse ? t('health.withPulse', { pulse }) : meal && t(`health.group.${meal}`),
  };
};
