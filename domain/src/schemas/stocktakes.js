import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { lotKey } from '../stock/planCounts.js';
import { because, id, optional } from './fields.js';
import { batchNo, expiry, productFilterSchema, unitCount } from './stock.js';
import { seenVersionSchema } from './versions.js';

export const sheetQuerySchema = productFilterSchema.extend({
  show: z.enum(['all', 'uncounted', 'counted', 'questions', 'differences']).default('all'),
});

const countedLot = z
  .object({
    batchNo: batchNo.nullable().default(null),
    expiry: expiry.nullable().default(null),
    countedQty: optional(unitCount),
    countedLooseQty: optional(unitCount),
  })
  // Someone who recounts only an open pack must not write off the sealed ones.
  .refine(
    lot => lot.countedQty !== null || !Number.isInteger(lot.countedLooseQty),
    because('inventory.sealedNeeded', {}, 'countedQty'),
  );

const isCounted = lot => [lot.countedQty, lot.countedLooseQty].some(Number.isInteger);

/** One product's count. A lot that is left blank keeps the count it had. */
export const countSchema = z.object({
  id,
  productId: id,
  lots: z
    .array(countedLot)
    .max(LIMITS.cartLines)
    .refine(lots => new Set(lots.map(lotKey)).size === lots.length, because('stock.lotTwice'))
    .transform(lots => lots.filter(isCounted))
    .refine(lots => lots.length > 0, because('stock.nothingCounted')),
});

export const answerSchema = z.object({
  moveId: z.number().int(),
  allowedQty: z.number().int(),
  allowedLooseQty: z.number().int().default(0),
});

/** `questions` is how many the review showed. */
export const postingSchema = seenVersionSchema.extend({ questions: optional(z.number().int()) });
