import { LIMITS } from '../limits.js';
import { isPackOfDoses, unitOfForm } from '../regimens/forms.js';
import { endsWithSteps } from '../regimens/steps.js';
import { daysCovered, unitsFor } from '../regimens/supply.js';
import { addDays } from '../time.js';

// An item's regimen has no dates, and quantities are worked out as if it began on this one.
const A_MONDAY = '2024-01-01';

const undated = regimen => ({ ...regimen, startDate: A_MONDAY, endDate: null });

/** The length of a taper that ends. */
export const daysOfSteps = regimen =>
  regimen && endsWithSteps(regimen)
    ? regimen.steps.reduce((sum, step) => sum + step.days, 0)
    : null;

/** An item's regimen as it is taken from a date on. */
export const regimenFrom = ({ regimen, isCourse, daysSupply }, startDate) => {
  const days = daysOfSteps(regimen) ?? (isCourse ? daysSupply : null);
  return { ...regimen, startDate, endDate: days ? addDays(startDate, days - 1) : null };
};

/** Two puffs a day say nothing of how many inhalers are needed. */
const countsDoses = (regimen, { form, packSize }) =>
  Boolean(regimen) &&
  (form
    ? isPackOfDoses(form) && unitOfForm(form) === regimen.unit
    : packSize > 1 && isPackOfDoses(regimen.unit));

const within = (count, most) => (count >= 1 && count <= most ? count : null);

/** The units of a product that so many days need, or null where the regimen does not tell. */
export const unitsForDays = (regimen, product, days) =>
  countsDoses(regimen, product)
    ? within(Math.ceil(unitsFor(undated(regimen), days)), LIMITS.quantity)
    : null;

/** The days that so many units of a product last, or null where the regimen does not tell. */
export const daysForUnits = (regimen, product, units) =>
  countsDoses(regimen, product)
    ? within(
        Math.min(daysCovered(undated(regimen), units), daysOfSteps(regimen) ?? Infinity),
        LIMITS.daysSupply,
      )
    : null;
