import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DEFAULT_DAYS_OF_COVER } from '../procurement/suggestion.js';
import {
  amount,
  because,
  branchChoice,
  branchPageQuery,
  flag,
  id,
  optional,
  pageQuery,
  quantity,
  text,
  wholeNumber,
} from './fields.js';
import { seenVersionSchema } from './versions.js';

export const linesOf = (line, emptyMessage) =>
  z
    .array(line)
    .max(LIMITS.bulkItems)
    .refine(lines => lines.length > 0, because(emptyMessage));

// A line without a cost takes what was last paid for the product, if anything was.
export const orderedLineSchema = z.object({
  productId: id,
  qty: quantity,
  unitCost: optional(amount),
});

export const purchaseOrderSchema = z.object({
  supplierId: id,
  note: optional(text(500)),
  lines: linesOf(orderedLineSchema, 'procurement.noLines').refine(
    lines => new Set(lines.map(line => line.productId)).size === lines.length,
    because('procurement.productTwice'),
  ),
});

export const newPurchaseOrderSchema = purchaseOrderSchema.extend({ ...branchChoice.shape, id });

export const purchaseOrderChangesSchema = purchaseOrderSchema
  .partial()
  .extend(seenVersionSchema.shape);

export const purchaseOrderQuerySchema = branchPageQuery.extend({
  supplierId: optional(id),
  open: flag.optional(),
});

const suggestionSchema = branchChoice.extend({
  daysOfCover: wholeNumber(1, 365).default(DEFAULT_DAYS_OF_COVER),
});

export const suggestionQuerySchema = suggestionSchema.extend(pageQuery.shape);

// `supplierId` supplies the products that have never been delivered.
export const suggestedDraftsSchema = suggestionSchema.extend({ id, supplierId: optional(id) });
