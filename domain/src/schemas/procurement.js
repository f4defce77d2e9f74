import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { DEFAULT_DAYS_OF_COVER } from '../procurement/suggestion.js';
import { unitsByProduct } from '../stock/allocate.js';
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
import { lotSchema } from './stock.js';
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
    lines => unitsByProduct(lines).size === lines.length,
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

const deliveredLotSchema = lotSchema.extend({ productId: id });

// A lot without a cost takes that of its line.
export const deliverySchema = seenVersionSchema.extend({
  id,
  lines: linesOf(
    deliveredLotSchema.extend({ costPrice: optional(amount) }),
    'procurement.nothingDelivered',
  ),
});

/** The form has a row for each awaited product, with `offeredQty` filled in. One that is left so did not arrive. */
export const isLotEntered = ({ batchNo, expiry, qty, offeredQty }) =>
  `${batchNo}${expiry}`.trim() !== '' || ![0, offeredQty].includes(Number(qty));

/** Rows that did not arrive become null, so that the others keep their places. */
export const deliveryFormSchema = deliverySchema.extend({
  lines: z.array(
    z.preprocess(lot => (isLotEntered(lot) ? lot : null), deliveredLotSchema.nullable()),
  ),
});

const suggestionSchema = branchChoice.extend({
  daysOfCover: wholeNumber(1, 365).default(DEFAULT_DAYS_OF_COVER),
});

export const suggestionQuerySchema = suggestionSchema.extend(pageQuery.shape);

// `supplierId` supplies the products that have never been delivered.
export const suggestedDraftsSchema = suggestionSchema.extend({ id, supplierId: optional(id) });
