import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, optional, productLines, text } from './fields.js';
import { unitCount } from './stock.js';

export const transferSchema = z.object({
  id,
  fromBranchId: optional(id),
  toBranchId: id,
  note: optional(text(300)),
  lines: productLines,
});

/** A line that is left out arrived in full. */
export const arrivalSchema = z.object({
  lines: z
    .array(z.object({ batchId: id, receivedQty: unitCount }))
    .max(LIMITS.bulkItems)
    .default([]),
});
