import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { packsOf } from '../procurement/priceDelivery.js';
import {
  amount,
  because,
  branchChoice,
  id,
  optional,
  percent,
  plainDate,
  searchQuery,
  text,
} from './fields.js';
import { linesOf } from './procurement.js';
import { columnsSchema, inJson, sheetSchema } from './sheets.js';
import { batchNo, expiry, unitCount } from './stock.js';
import { seenVersionSchema } from './versions.js';

/** All that a line's price depends on. */
export const lineTermsSchema = z.object({
  qty: optional(unitCount),
  freeQty: optional(unitCount),
  costPrice: optional(amount),
  discountPercent: optional(percent),
  taxRate: optional(percent),
});

// Whether a line needs its lot and cost depends on its product and its order.
const lineSchema = z.object({
  batchNo: optional(batchNo),
  expiry: optional(expiry),
  ...lineTermsSchema.shape,
  productId: id,
  supplierWording: optional(text(1000)),
});

export const correctedLineSchema = lineSchema.extend({ id: optional(id) });

export const invoiceSchema = z.object({
  invoiceNo: optional(text(60)),
  invoiceDate: optional(plainDate),
  dueDate: optional(plainDate),
  discount: optional(amount),
});

// `version` is the purchase order's.
export const receiptSchema = invoiceSchema.extend({
  ...seenVersionSchema.shape,
  id,
  lines: linesOf(
    lineSchema.refine(line => packsOf(line) > 0, because('deliveries.noPacks', {}, 'qty')),
    'procurement.nothingDelivered',
  ),
});

export const newDeliverySchema = receiptSchema.extend({
  ...branchChoice.shape,
  supplierId: id,
  purchaseOrderId: optional(id),
});

// `version` is the delivery's. A line of no packs never came.
export const correctionSchema = invoiceSchema.extend({
  ...seenVersionSchema.shape,
  id,
  supplierId: id.optional(),
  lines: z.array(correctedLineSchema).max(LIMITS.bulkItems),
  reason: text(300),
});

export const deliveryQuerySchema = searchQuery.extend({
  ...branchChoice.shape,
  supplierId: optional(id),
});

/** What the columns of a supplier's file can hold. */
export const INVOICE_FIELDS = {
  name: text(300),
  strength: text(),
  barcode: text(),
  sku: text(),
  batchNo,
  expiry,
  qty: unitCount,
  freeQty: unitCount,
  costPrice: amount,
  discountPercent: percent,
  taxRate: percent,
  amount,
};

export const deliveryFileSchema = sheetSchema.extend({
  supplierId: optional(id),
  columns: inJson(columnsSchema(Object.keys(INVOICE_FIELDS))),
});
