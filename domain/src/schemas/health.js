import { z } from 'zod';
import { MEASUREMENT_TYPES, MEASUREMENTS } from '../health/measurementTypes.js';
import { MEALS } from '../health/readingGroups.js';
import { LIMITS } from '../limits.js';
import { PROGRAM_NAMES, PROGRAMS } from '../programs/programs.js';
import {
  because,
  dateRange,
  formatQuery,
  id,
  instant,
  optional,
  pageQuery,
  text,
  typedNumber,
  wholeNumber,
} from './fields.js';

// No reading has three decimals, so "8.000" steps are not taken for 8.
const MAY_BE_THOUSANDS = /^\s*[1-9]\d{0,2}\.\d{3}\s*$/;

const value = z
  .unknown()
  .refine(
    typed => typeof typed !== 'string' || !MAY_BE_THOUSANDS.test(typed),
    because('health.refused.thousands'),
  )
  .pipe(typedNumber(z.number()));

const spellingOf = name => name.normalize('NFKC').toLowerCase().replace(/\s/g, '');
const UNITS = Object.values(MEASUREMENTS).flatMap(({ unit, otherUnit = unit }) => [
  unit,
  otherUnit,
]);
const UNIT_BY_SPELLING = new Map(UNITS.map(unit => [spellingOf(unit), unit]));
const unitName = text(32).transform(name => UNIT_BY_SPELLING.get(spellingOf(name)) ?? name);

const externalId = text(200);
const source = z.enum(['manual', 'device']);

/** A reading's shape. `checkReading` then holds it to its type's rules. */
export const readingSchema = z.object({
  type: z.enum(MEASUREMENT_TYPES),
  value1: value,
  value2: optional(value),
  unit: unitName.optional(),
  takenAt: instant.optional(),
  pulse: optional(wholeNumber(...MEASUREMENTS.heart_rate.range)),
  meal: optional(z.enum(MEALS)),
  note: optional(text(1000)),
});

export const newReadingSchema = readingSchema.extend({
  id,
  source: source.default('manual'),
  externalId: optional(externalId),
});

export const readingChangesSchema = readingSchema.omit({ type: true }).partial();

export const syncedReadingSchema = newReadingSchema.extend({
  id: id.optional(),
  source: source.default('device'),
});

export const bulkReadingsSchema = z.object({
  items: z.array(z.unknown()).max(LIMITS.bulkItems),
  deletedExternalIds: z.array(externalId).max(LIMITS.bulkItems).default([]),
});

const inOrder = schema =>
  schema.refine(
    ({ from, to }) => !from || !to || from <= to,
    because('health.refused.period', {}, 'to'),
  );

export const readingQuerySchema = inOrder(
  pageQuery.extend({
    ...dateRange.shape,
    ...formatQuery('csv').shape,
    type: optional(z.enum(MEASUREMENT_TYPES)),
  }),
);

/** Without `from`, the trend starts at the first reading. */
export const longTrendQuerySchema = dateRange
  .pick({ from: true })
  .extend(readingSchema.pick({ type: true }).shape);

export const summaryQuerySchema = inOrder(dateRange.extend(formatQuery('pdf').shape));

const { bp, workout } = PROGRAMS;

export const TARGET_SCHEMAS = {
  bp: z
    .object({
      systolic: wholeNumber(90, 179).default(bp.targets.systolic),
      diastolic: wholeNumber(50, 119).default(bp.targets.diastolic),
    })
    .refine(
      ({ systolic, diastolic }) => diastolic < systolic,
      because('health.refused.diastolic', {}, 'diastolic'),
    ),
  kidney: z.object({}),
  workout: z.object({
    weeklyMinutes: wholeNumber(10, 3000).default(workout.targets.weeklyMinutes),
  }),
};

export const newEnrollmentSchema = z.discriminatedUnion(
  'program',
  PROGRAM_NAMES.map(program =>
    z.object({ id, program: z.literal(program), targets: TARGET_SCHEMAS[program].prefault({}) }),
  ),
);

export const enrollmentChangesSchema = z
  .object({
    targets: z.looseObject({}),
    status: z.literal('left'),
    sharedWithPharmacy: z.boolean(),
    medicinesShared: z.boolean(),
    homeBranchId: id,
  })
  .partial();
