import { z } from 'zod';
import { id, optional, text } from './fields.js';

export const orderPatientSchema = z.object({ patientId: id });

/** `fingerprint` is that of the offer as the person saw it. `keepBoth` adds another strength beside the one listed. */
export const offerAcceptanceSchema = z.object({
  fingerprint: optional(text(64)),
  keepBoth: z.boolean().default(false),
});
