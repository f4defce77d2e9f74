import { z } from 'zod';
import {
  because,
  branchChoice,
  branchPageQuery,
  dateRange,
  flag,
  id,
  optional,
  text,
  wholeNumber,
} from './fields.js';
import { approvalSchema } from './sales.js';

const MOST_UNITS = 9999999;

const unitCount = wholeNumber(0, MOST_UNITS);
const reason = text(300);

export const registerQuerySchema = branchPageQuery.extend({
  ...dateRange.shape,
  productId: id,
  latestFirst: flag.default(false),
  format: z.enum(['json', 'csv', 'pdf']).default('json'),
});

export const countSchema = z.object({ countedUnits: unitCount });

export const putRightSchema = z.object({ batchId: optional(id), reason });

export const balanceCheckSchema = countSchema.extend({
  ...branchChoice.shape,
  id,
  productId: id,
  expectedBalance: optional(z.int()),
  putRight: optional(putRightSchema),
});

export const destroyedSchema = z.object({ batchId: id, units: wholeNumber(1, MOST_UNITS), reason });

export const witnessName = text();

export const destructionSchema = destroyedSchema
  .extend({ id, approval: optional(approvalSchema), witnessName: optional(witnessName) })
  .refine(
    given => Boolean(given.approval) !== Boolean(given.witnessName),
    because('register.refusal.oneWitness', {}, 'witnessName'),
  );

export const entryCorrectionSchema = z.object({
  id,
  reason,
  units: optional(unitCount),
  party: optional(text()),
  address: optional(text(500)),
  prescriber: optional(text(300)),
  collectedBy: optional(text()),
  idChecked: optional(z.boolean()),
});
