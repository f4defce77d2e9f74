import { z } from 'zod';
import { id, optional, text } from './fields.js';
import { itemFormSchema } from './prescriptionForms.js';
import { paperFields, withOrderedDates } from './prescriptions.js';

export const orderPatientSchema = z.object({ patientId: id });

export const filingFormSchema = withOrderedDates(
  z.object({ ...paperFields, items: z.array(itemFormSchema()) }),
);

/** `fingerprint` is that of the offer as the person saw it. `keepBoth` adds another strength beside the one listed. */
export const offerAcceptanceSchema = z.object({
  fingerprint: optional(text(64)),
  keepBoth: z.boolean().default(false),
});
