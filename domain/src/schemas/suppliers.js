import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  amount,
  because,
  branchChoice,
  branchPageQuery,
  email,
  flag,
  id,
  optional,
  phone,
  searchQuery,
  text,
  wholeNumber,
} from './fields.js';
import { payOutSchema, seenAmount } from './finance.js';
import { withQuantity } from './quantityLines.js';

export const supplierSchema = z.object({
  name: text(120),
  contact: optional(text(500)),
  terms: optional(text(500)),
  phone: optional(phone),
  email: optional(email),
  address: optional(text(300)),
  daysToPay: optional(wholeNumber(0, 365)),
});

export const newSupplierSchema = supplierSchema.extend({ id });

export const supplierChangesSchema = supplierSchema.extend({ archived: z.boolean() }).partial();

export const supplierQuerySchema = searchQuery.extend({ archived: flag.default(false) });

export const supplierInvoiceQuerySchema = branchPageQuery.extend({ supplierId: optional(id) });

export const supplierPaymentSchema = payOutSchema.extend({
  supplierId: id,
  reference: optional(text(60)),
  deliveryIds: z.array(id).max(LIMITS.pageSize).default([]),
  expectedBalance: seenAmount,
});

export const returnableQuerySchema = branchChoice.extend({ productId: id });

export const returnLineSchema = withQuantity({ batchId: id, fromQuarantine: flag.default(true) });

export const supplierReturnSchema = branchChoice.extend({
  id,
  supplierId: id,
  lines: z
    .array(returnLineSchema)
    .min(1)
    .max(LIMITS.cartLines)
    .refine(
      lines => new Set(lines.map(line => line.batchId)).size === lines.length,
      because('suppliers.batchTwice'),
    ),
  reason: text(300),
  credit: optional(amount),
});
