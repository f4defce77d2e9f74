import { z } from 'zod';
import {
  because,
  dateRange,
  id,
  instant,
  optional,
  pageQuery,
  plainDate,
  text,
  wholeNumber,
} from './fields.js';
import {
  doseUnits,
  REGIMEN_DEFAULTS,
  regimenFields,
  regimenInForm,
  regimenSchema,
  units,
  withDefaults,
} from './regimens.js';

export const COLORS = ['orange', 'yellow', 'red', 'purple', 'blue', 'green', 'grey'];
export const SKIP_REASONS = ['told_to', 'side_effects', 'unwell', 'ran_out', 'not_needed', 'other'];
export const MOST_MEDICINES = 200;
export const MOST_ENTRIES = 20;

const fields = {
  name: text(200),
  strength: optional(text(200)),
  dose: optional(text(200)),
  ...regimenFields,
  stockCount: units(z.number().min(0)).nullable(),
  refillThreshold: wholeNumber(0, 90),
  refillAtDoses: optional(wholeNumber(0, 999)),
  discardOn: optional(plainDate),
  color: optional(z.enum(COLORS)),
  active: z.boolean(),
  productId: optional(id),
};

export const MEDICINE_DEFAULTS = {
  ...REGIMEN_DEFAULTS,
  stockCount: 0,
  refillThreshold: 5,
  active: true,
};

export const medicineChangesSchema = z.object({ ...fields, allowShortGap: z.boolean() }).partial();

export const newMedicineSchema = regimenSchema({ id, ...withDefaults(fields, MEDICINE_DEFAULTS) });

/** In the form a blank stock is not counted, and what was typed in a field that is now hidden must not count. */
export const medicineFormSchema = z.preprocess(values => {
  const isCounted = String(values.stockCount ?? '').trim() !== '';
  const isAsNeeded = values.schedule === 'as_needed';
  return {
    ...regimenInForm(values),
    ...(!isCounted && { stockCount: null }),
    ...((!isCounted || isAsNeeded) && { refillThreshold: undefined }),
    ...(!(isCounted && isAsNeeded) && { refillAtDoses: null }),
  };
}, newMedicineSchema);

export const discardDateSchema = medicineChangesSchema.pick({ discardOn: true, stockCount: true });

const skipReason = optional(z.enum(SKIP_REASONS));

/** What a person says of one dose: how much they took and when, or why they did not. */
export const doseDetailsSchema = readClock =>
  z.discriminatedUnion('status', [
    z.object({
      status: z.literal('taken'),
      units: doseUnits,
      takenAt: instant.refine(at => Date.parse(at) <= readClock(), because('medicines.notYet')),
    }),
    z.object({ status: z.literal('skipped'), skipReason }),
  ]);

export const stockAdditionSchema = z.object({ id, units: doseUnits });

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
  units: doseUnits.optional(),
  takenAt: optional(instant),
  skipReason,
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
