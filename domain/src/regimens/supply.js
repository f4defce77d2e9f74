import Big from 'big.js';
import { sumOf } from '../money.js';
import { addDays, daysBetween } from '../time.js';
import { hasSteps, unitsPerDay } from './amounts.js';
import { patternFrom } from './doseDays.js';
import { datedSteps } from './steps.js';

const countDoseDays = ({ length, offsets }, days) =>
  Math.floor(days / length) * offsets.length + offsets.filter(day => day < days % length).length;

/** The stretches between two dates in which each day with doses uses the same. Years are counted, not gone through. */
const stretchesOf = (regimen, from, to) =>
  (hasSteps(regimen) ? datedSteps(regimen) : [{ from: regimen.startDate }]).map(step => {
    const first = step.from > from ? step.from : from;
    const [last] = [step.to, regimen.endDate, to].filter(Boolean).sort();
    const pattern = patternFrom(regimen, first);
    return {
      ...pattern,
      first,
      perDay: unitsPerDay(regimen, step.from),
      doseDays: last ? countDoseDays(pattern, Math.max(daysBetween(first, last) + 1, 0)) : Infinity,
    };
  });

/** The units that so many days need. Taken as needed, that is unknown: null. */
export const unitsFor = (regimen, days, from = regimen.startDate) => {
  if (regimen.schedule === 'as_needed') {
    return null;
  }
  const stretches = stretchesOf(regimen, from, addDays(from, days - 1));
  return sumOf(stretches.map(({ perDay, doseDays }) => Big(perDay).times(doseDays))).toNumber();
};

/** The days to the first dose that so many units cannot cover: Infinity if the course ends first, and null as needed. */
export const daysCovered = (regimen, units, from = regimen.startDate) => {
  if (regimen.schedule === 'as_needed') {
    return null;
  }
  let left = Big(units);
  for (const { first, length, offsets, perDay, doseDays } of stretchesOf(regimen, from)) {
    const covered = left.div(perDay).round(0, Big.roundDown).toNumber();
    if (covered < doseDays) {
      const rounds = Math.floor(covered / offsets.length);
      return daysBetween(from, first) + rounds * length + offsets[covered % offsets.length];
    }
    left = left.minus(Big(perDay).times(doseDays));
  }
  return Infinity;
};
