import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DEFAULT_DAYS_OF_COVER } from '../procurement/suggestion.js';
import { unitsByProduct } from '../stock/allocate.js';
import {
  amount,
  because,
  flag,
  id,
  optional,
  pageQuery,
  quantity,
  text,
  wholeNumber,
} from './fields.js';
import { branchPageSchema, branchSchema, lotSchema } from './stock.js';

const linesOf = (line, emptyMessage) =>
  z
    .array(line)
    .max(LIMITS.bulkItems)
    .refine(lines => lines.length > 0, because(emptyMessage));

export const purchaseOrderSchema = z.object({
  supplierId: id,
  note: optional(text(500)),
  // A line without a cost takes that of the product's last delivery.
  lines: linesOf(
    z.object({ productId: id, qty: quantity, unitCost: optional(amount) }),
    'procurement.noLines',
  ).refine(
    lines => unitsByProduct(lines).size === lines.length,
    because('procurement.productTwice'),
  ),
});

export const newPurchaseOrderSchema = purchaseOrderSchema.extend({ ...branchSchema.shape, id });

export const purchaseOrderQuerySchema = branchPageSchema.extend({
  supplierId: optional(id),
  open: flag.optional(),
});

export const deliverySchema = z.object({
  id,
  lines: linesOf(
    lotSchema.extend({ productId: id, costPrice: optional(amount) }),
    'procurement.nothingDelivered',
  ),
});

const suggestionSchema = branchSchema.extend({
  daysOfCover: wholeNumber(1, 365).default(DEFAULT_DAYS_OF_COVER),
});

export const suggestionQuerySchema = suggestionSchema.extend(pageQuery.shape);

// `supplierId` supplies the products that have never been delivered.
export const suggestedDraftsSchema = suggestionSchema.extend({ id, supplierId: optional(id) });
