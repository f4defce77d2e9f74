import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { id, optional, text } from './fields.js';
import { quantityLines } from './quantityLines.js';
import { unitCount } from './stock.js';

export const transferSchema = z.object({
  id,
  fromBranchId: optional(id),
  toBranchId: id,
  note: optional(text(300)),
  lines: quantityLines,
});

/** A line that is left out arrived in full, and so did its packs or loose units if they are. */
export const arrivalSchema = z.object({
  lines: z
    .array(
      z.object({
        batchId: id,
        receivedQty: unitCount.optional(),
        receivedLooseQty: unitCount.optional(),
      }),
    )
    .max(LIMITS.bulkItems)
    .default([]),
});
