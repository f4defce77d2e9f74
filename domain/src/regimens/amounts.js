import { sumOf } from '../money.js';
import { stepOn } from './steps.js';

export const hasSteps = ({ steps = [] }) => steps.length > 0;

export const hasUnitsByTime = ({ unitsByTime = {} }) => Object.keys(unitsByTime).length > 0;

export const hasOneAmount = regimen => !hasSteps(regimen) && !hasUnitsByTime(regimen);

/** Each `{time, units}` of a date, if that is a day with doses. Only a taper needs the date. */
export const amountsOn = (regimen, date) => {
  const { unitsPerDose } = stepOn(regimen, date) ?? regimen;
  return regimen.times.map(time => ({ time, units: regimen.unitsByTime?.[time] ?? unitsPerDose }));
};

export const unitsPerDay = (regimen, date) =>
  sumOf(amountsOn(regimen, date).map(({ units }) => units)).toNumber();

/** Every amount that one of its doses can have. */
export const amountsOf = regimen => {
  if (hasSteps(regimen)) {
    return regimen.steps.map(step => step.unitsPerDose);
  }
  return hasUnitsByTime(regimen)
    ? amountsOn(regimen).map(({ units }) => units)
    : [regimen.unitsPerDose];
};
