import { z } from 'zod';
import { formatQuery, id, optional, pageQuery } from './fields.js';
import { readingSchema } from './health.js';

export const COUNTER_TYPES = ['bp', 'weight', 'glucose'];

const type = z.enum(COUNTER_TYPES);
const figures = readingSchema.omit({ type: true, note: true });

export const newCounterReadingSchema = figures.extend({ id, type, branchId: id.optional() });

/** A `patientId` moves the reading to that record. */
export const counterReadingChangesSchema = figures.extend({ patientId: id }).partial();

export const counterReadingQuerySchema = pageQuery.extend({
  ...formatQuery('csv').shape,
  type: optional(type),
});
