import Big from 'big.js';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  because,
  clockTime,
  dateRange,
  id,
  instant,
  optional,
  pageQuery,
  plainDate,
  text,
  typedNumber,
  wholeNumber,
} from './fields.js';

export const SCHEDULES = ['daily', 'weekdays', 'interval', 'as_needed'];
export const UNITS = [
  'tablet',
  'capsule',
  'ml',
  'puff',
  'drop',
  'sachet',
  'patch',
  'injection',
  'unit',
];
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MOST_MEDICINES = 200;
export const MOST_TIMES = 24;
export const MOST_ENTRIES = 20;

const UNIT_PLACES = 3;

const units = schema =>
  typedNumber(
    schema
      .max(LIMITS.quantity)
      .refine(
        value => Big(value).round(UNIT_PLACES).eq(value),
        because('validation.places', { places: UNIT_PLACES }),
      ),
  );

const sortedSet = (item, most, repeatMessage) =>
  z
    .array(item)
    .max(most)
    .refine(items => new Set(items).size === items.length, repeatMessage)
    .transform(items => [...items].sort());

const fields = {
  name: text(200),
  strength: optional(text(200)),
  dose: optional(text(200)),
  unit: z.enum(UNITS),
  unitsPerDose: units(z.number().positive()),
  stockCount: units(z.number().min(0)),
  refillThreshold: wholeNumber(0, 90),
  active: z.boolean(),
  schedule: z.enum(SCHEDULES),
  times: sortedSet(clockTime, MOST_TIMES, because('medicines.sameTime')),
  weekdays: sortedSet(wholeNumber(1, 7), 7, because('validation.invalid')),
  everyDays: optional(wholeNumber(1, 365)),
  startDate: plainDate.optional(),
  endDate: optional(plainDate),
  productId: optional(id),
};

export const MEDICINE_DEFAULTS = {
  unit: 'tablet',
  unitsPerDose: 1,
  stockCount: 0,
  refillThreshold: 5,
  active: true,
  schedule: 'daily',
  times: [],
  weekdays: [],
};

const SCHEDULE_RULES = [
  {
    field: 'times',
    code: 'medicines.needsTime',
    holds: ({ schedule, times }) => schedule === 'as_needed' || times.length > 0,
  },
  {
    field: 'weekdays',
    code: 'medicines.needsWeekday',
    holds: ({ schedule, weekdays }) => schedule !== 'weekdays' || weekdays.length > 0,
  },
  {
    field: 'everyDays',
    code: 'validation.required',
    holds: ({ schedule, everyDays }) => schedule !== 'interval' || everyDays > 0,
  },
  {
    field: 'endDate',
    code: 'medicines.endsBeforeStart',
    holds: ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
  },
];

/** What keeps a medicine's fields from making a schedule together, each as `{field, code}`. */
export const scheduleProblems = medicine => SCHEDULE_RULES.filter(rule => !rule.holds(medicine));

export const medicineChangesSchema = z.object({ ...fields, allowShortGap: z.boolean() }).partial();

export const newMedicineSchema = z
  .object({
    id,
    ...fields,
    ...Object.fromEntries(
      Object.entries(MEDICINE_DEFAULTS).map(([name, value]) => [name, fields[name].default(value)]),
    ),
  })
  .superRefine((medicine, context) =>
    scheduleProblems(medicine).forEach(({ field, code }) =>
      context.addIssue({ code: 'custom', ...because(code, {}, field) }),
    ),
  );

/** The form hides the fields that the chosen schedule does not use, so what was typed there must not count. */
export const medicineFormSchema = z.preprocess(
  values => ({
    ...values,
    ...(values.schedule === 'as_needed' && { times: [], refillThreshold: undefined }),
    ...(values.schedule !== 'weekdays' && { weekdays: [] }),
    ...(values.schedule !== 'interval' && { everyDays: null }),
  }),
  newMedicineSchema,
);

export const earlierDoseSchema = readClock =>
  z.object({
    scheduledAt: instant.refine(at => Date.parse(at) <= readClock(), because('medicines.notYet')),
  });

export const stockAdditionSchema = z.object({ id, units: units(z.number().positive()) });

const doseSchema = z.object({ medicineId: id, scheduledAt: instant });

export const doseLogSchema = doseSchema.extend({
  id,
  status: z.enum(['taken', 'skipped', 'missed']),
  loggedAt: optional(instant),
  planned: z.boolean().optional(),
  name: fields.name.optional(),
  strength: fields.strength,
  dose: fields.dose,
  unit: fields.unit.optional(),
  units: fields.unitsPerDose.optional(),
});

export const doseUndoSchema = doseSchema.extend({
  entryIds: optional(
    z
      .string()
      .transform(ids => ids.split(','))
      .pipe(z.array(id).max(MOST_ENTRIES)),
  ),
});

export const doseLogQuerySchema = pageQuery.extend({
  medicineId: optional(id),
  ...dateRange.shape,
});
