import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  because,
  branchChoice,
  id,
  optional,
  plainDate,
  quantity,
  text,
  wholeNumber,
} from './fields.js';
import { regimenSchema } from './regimens.js';
import { overridesSchema } from './safety.js';
import { scannedPacksSchema } from './sales.js';
import { seenVersionSchema } from './versions.js';

const reason = text(300);

const eachOnce = (item, key) =>
  z
    .array(item)
    .min(1)
    .max(LIMITS.prescriptionItems)
    .refine(items => {
      const keys = items.flatMap(({ [key]: value }) => value ?? []);
      return new Set(keys).size === keys.length;
    }, because('prescriptions.refusal.listedTwice'));

export const directionsFields = {
  regimen: optional(regimenSchema()),
  isCourse: z.boolean().default(false),
  directions: optional(text(500)),
};

export const prescriptionItemSchema = z.object({
  id: id.optional(),
  productId: id,
  units: quantity,
  repeats: optional(wholeNumber(0, 99)),
  daysSupply: optional(wholeNumber(1, LIMITS.daysSupply)),
  ...directionsFields,
});

export const paperFields = {
  prescriber: text(),
  issuedOn: plainDate,
  validUntil: optional(plainDate),
};

export const withOrderedDates = schema =>
  schema.refine(
    ({ issuedOn, validUntil }) => !validUntil || issuedOn <= validUntil,
    because('prescriptions.refusal.endsBeforeIssue', {}, 'validUntil'),
  );

const prescriptionWith = fields =>
  withOrderedDates(
    z.object({ ...paperFields, items: eachOnce(prescriptionItemSchema, 'id'), ...fields }),
  );

export const prescriptionSchema = prescriptionWith({ id });

export const prescriptionCorrectionSchema = prescriptionWith({
  ...seenVersionSchema.shape,
  id,
  reason,
});

export const prescriptionCancellationSchema = seenVersionSchema.extend({ reason });

export const prescriberQuerySchema = z.object({ q: optional(text()) });

export const dispensingSchema = branchChoice.extend({
  id,
  patientId: id,
  // A new paper, which is put on file only if the dispensing succeeds.
  prescription: optional(prescriptionSchema),
  lines: eachOnce(
    z.object({
      prescriptionItemId: id,
      units: optional(quantity),
      substituteProductId: optional(id),
      // What the pharmacist saw. If the shelf or the prescription has changed since, they look again.
      seen: optional(
        z.object({ unitsNow: z.int(), unitsLeft: z.int(), version: z.int() }).partial(),
      ),
    }),
    'prescriptionItemId',
  ),
  overrides: overridesSchema,
  scanned: scannedPacksSchema,
});

export const shelvesQuerySchema = branchChoice.extend({
  productIds: text(2000)
    .transform(list => list.split(','))
    .pipe(z.array(id).max(LIMITS.prescriptionItems)),
});
