import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { hasOneAmount } from '../regimens/amounts.js';
import { regimenProblems } from '../regimens/regimenProblems.js';
import { endsWithSteps } from '../regimens/steps.js';
import { because, clockTime, optional, plainDate, typedNumber, wholeNumber } from './fields.js';

export const SCHEDULES = ['daily', 'weekdays', 'interval', 'cycle', 'as_needed'];
export const UNITS = [
  'tablet',
  'capsule',
  'ml',
  'puff',
  'spray',
  'drop',
  'sachet',
  'patch',
  'application',
  'injection',
  'unit',
];
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MOST_TIMES = 24;
export const MOST_STEPS = 30;

const UNIT_PLACES = 3;

export const units = schema =>
  typedNumber(
    schema
      .max(LIMITS.quantity)
      .refine(
        value => Big(value).round(UNIT_PLACES).eq(value),
        because('validation.places', { places: UNIT_PLACES }),
      ),
  );

export const doseUnits = units(z.number().positive());

export const numberOfDays = optional(wholeNumber(1, 365));

const sortedSet = (item, most, repeatMessage) =>
  z
    .array(item)
    .max(most)
    .refine(items => new Set(items).size === items.length, repeatMessage)
    .transform(items => [...items].sort());

export const regimenFields = {
  unit: z.enum(UNITS),
  unitsPerDose: doseUnits,
  unitsByTime: z
    .record(clockTime, doseUnits)
    .refine(
      amounts => Object.keys(amounts).length <= MOST_TIMES,
      because('validation.tooMany', { maximum: MOST_TIMES }),
    ),
  steps: z.array(z.object({ days: numberOfDays, unitsPerDose: doseUnits })).max(MOST_STEPS),
  maxPerDay: optional(doseUnits),
  schedule: z.enum(SCHEDULES),
  times: sortedSet(clockTime, MOST_TIMES, because('medicines.sameTime')),
  weekdays: sortedSet(wholeNumber(1, 7), 7, because('validation.invalid')),
  everyDays: numberOfDays,
  daysOn: numberOfDays,
  daysOff: numberOfDays,
  startDate: plainDate.optional(),
  endDate: optional(plainDate),
};

export const REGIMEN_DEFAULTS = {
  unit: 'tablet',
  unitsPerDose: 1,
  unitsByTime: {},
  steps: [],
  schedule: 'daily',
  times: [],
  weekdays: [],
};

export const withDefaults = (fields, defaults) => ({
  ...fields,
  ...Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, fields[name].default(value)]),
  ),
});

/** Amounts by time need not be sent with their times again. */
const withTimesOfAmounts = regimen =>
  regimen.times.length > 0
    ? regimen
    : { ...regimen, times: Object.keys(regimen.unitsByTime).sort() };

const checkRegimen = (regimen, context) =>
  regimenProblems(regimen).forEach(({ field, code }) =>
    context.addIssue({ code: 'custom', ...because(code, {}, field) }),
  );

/** A whole regimen with its defaults, beside any other `fields`. */
export const regimenSchema = fields =>
  z
    .object({ ...fields, ...withDefaults(regimenFields, REGIMEN_DEFAULTS) })
    .overwrite(withTimesOfAmounts)
    .superRefine(checkRegimen);

/** A form hides the fields that the chosen regimen does not use, so what was typed there must not count. */
export const regimenInForm = values => {
  const { schedule } = values;
  const shown = {
    ...values,
    ...(schedule === 'as_needed' ? { times: [], unitsByTime: {}, steps: [] } : { maxPerDay: null }),
    ...(schedule !== 'weekdays' && { weekdays: [] }),
    ...(schedule !== 'interval' && { everyDays: null }),
    ...(schedule !== 'cycle' && { daysOn: null, daysOff: null }),
  };
  return {
    ...shown,
    ...(!hasOneAmount(shown) && { unitsPerDose: undefined }),
    ...(endsWithSteps(shown) && { endDate: null }),
  };
};
