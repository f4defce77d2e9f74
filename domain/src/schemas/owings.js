import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, optional, quantity } from './fields.js';
import { dispensingSchema } from './prescriptions.js';

export const owingSchema = dispensingSchema
  .pick({ id: true, branchId: true, patientId: true, prescription: true })
  .extend({
    lines: z
      .array(z.object({ prescriptionItemId: id }))
      .min(1)
      .max(LIMITS.prescriptionItems),
  });

// What the pharmacist saw as owed.
export const owingClosureSchema = z.object({ owedUnits: optional(quantity) });
