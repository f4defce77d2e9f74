import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { SALE_METHODS } from '../money.js';
import {
  amount,
  because,
  branchChoice,
  branchPageQuery,
  dateRange,
  id,
  latitude,
  longitude,
  optional,
  percent,
  plainDate,
  quantity,
  text,
  wholeNumber,
} from './fields.js';
import { quantityLines } from './quantityLines.js';
import { overridesSchema } from './safety.js';

const MOST_PAYMENTS = 10;
const LAST_RECEIPT_NO = 2 ** 31 - 1;

const method = z.enum(SALE_METHODS);

const pack = z.object({ batchNo: optional(text(100)), expiry: optional(plainDate) });

export const scannedPacksSchema = z
  .array(pack.extend({ productId: id, qty: optional(quantity), looseQty: optional(quantity) }))
  .max(LIMITS.bulkItems)
  .default([]);

const payment = z
  .object({ method, amount, paymentRef: optional(text(100)), insurerId: optional(id) })
  .refine(
    given => !given.insurerId || given.method === 'insurance',
    because('balances.insurerPaysInsurance', {}, 'insurerId'),
  );

export const paymentsSchema = z.array(payment).max(MOST_PAYMENTS);

export const removedPaymentsSchema = z.array(payment).max(LIMITS.bulkItems).default([]);

export const approvalSchema = z.object({ membershipId: id, pin: text(32) });

export const prescriptionRef = text(100);

export const collectorSchema = z.object({ collectedBy: text(), idChecked: z.boolean() });

export const saleSchema = z
  .object({
    id,
    branchId: optional(id),
    lines: optional(quantityLines),
    scanned: scannedPacksSchema,
    orderId: optional(id),
    patientId: optional(id),
    discount: optional(amount),
    discountPercent: optional(percent),
    expectedTotal: optional(amount),
    expectedPricing: optional(
      z.object({ pricesIncludeTax: z.boolean(), cashRounding: amount.nullable() }),
    ),
    payments: paymentsSchema,
    uncovered: optional(z.array(id).max(LIMITS.cartLines)),
    position: optional(z.object({ lat: latitude, lng: longitude, mocked: optional(z.boolean()) })),
    prescriptionRef: optional(prescriptionRef),
    overrides: overridesSchema,
    despiteAlert: optional(z.boolean()),
    collectedBy: optional(collectorSchema.shape.collectedBy),
    idChecked: optional(collectorSchema.shape.idChecked),
    approval: optional(approvalSchema),
    withinLimit: optional(z.boolean()),
  })
  .refine(sale => Boolean(sale.lines) !== Boolean(sale.orderId), because('sales.linesOrOrder'))
  .refine(
    sale => !(Number(sale.discount) && Number(sale.discountPercent)),
    because('sales.oneDiscount'),
  );

export const refundSchema = z.object({
  id,
  lines: quantityLines,
  method: optional(method),
  inCash: optional(z.boolean()),
  reason: text(300),
  approval: optional(approvalSchema),
});

export const approvalCheckSchema = branchChoice.extend({
  approval: approvalSchema,
  cart: optional(z.object({ patientId: id, productIds: z.array(id).max(LIMITS.cartLines) })),
});

export const packQuerySchema = branchChoice.extend({
  barcode: text(14),
  ...pack.shape,
  code: optional(text(200)),
});

export const salesQuerySchema = branchPageQuery.extend({
  ...dateRange.shape,
  productId: optional(id),
  method: optional(method),
  receiptNo: optional(wholeNumber(1, LAST_RECEIPT_NO)),
});
