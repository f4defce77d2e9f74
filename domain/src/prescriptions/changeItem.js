import { daysForUnits, daysOfSteps, unitsForDays } from './quantities.js';

/** A count as it stands in a form, or null while it is not one. */
export const countIn = typed => (/^\s*0*[1-9]\d{0,5}\s*$/.test(typed) ? Number(typed) : null);

const hasOwnLength = item => item.isCourse || Boolean(daysOfSteps(item.regimen));

const unitsNeeded = ({ regimen, daysSupply }, product) =>
  countIn(daysSupply) && unitsForDays(regimen, product, countIn(daysSupply));

const daysLasted = ({ regimen, units }, product) =>
  countIn(units) && daysForUnits(regimen, product, countIn(units));

/** The days follow the quantity, except those of a course, which are part of its directions. */
export const withUnits = (item, product, units) => {
  const days = !hasOwnLength(item) && daysLasted({ ...item, units }, product);
  return { ...item, units, daysSupply: days || item.daysSupply };
};

export const withDays = (item, product, daysSupply) => ({
  ...item,
  daysSupply,
  units: unitsNeeded({ ...item, daysSupply }, product) ?? item.units,
});

/** A course or a taper decides the quantity. Otherwise the quantity decides the days. */
export const withDirections = (item, product, { regimen, courseDays, directions }) => {
  const directed = { ...item, regimen, directions, isCourse: Boolean(courseDays) };
  const length = daysOfSteps(regimen) ?? courseDays;
  if (length) {
    const timed = withDays(directed, product, length);
    const needsAsMany = hasOwnLength(item) && unitsNeeded(item, product) === timed.units;
    return needsAsMany ? { ...timed, units: item.units } : timed;
  }
  const typedDays = daysLasted(item, product) ? '' : item.daysSupply;
  return { ...directed, daysSupply: daysLasted(directed, product) ?? typedDays };
};

/** The units that a course needs, if its quantity is another. */
export const unitsAmiss = (item, product) => {
  const needed = hasOwnLength(item) && unitsNeeded(item, product);
  return needed && needed !== countIn(item.units) ? needed : null;
};
