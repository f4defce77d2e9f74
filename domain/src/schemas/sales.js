import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { PAYMENT_METHODS } from '../money.js';
import {
  amount,
  because,
  id,
  latitude,
  longitude,
  optional,
  pageQuery,
  percent,
  plainDate,
  quantity,
  text,
  wholeNumber,
} from './fields.js';

const MOST_PAYMENTS = 10;
const LAST_RECEIPT_NO = 2 ** 31 - 1;

const method = z.enum(PAYMENT_METHODS);
const lines = z
  .array(z.object({ productId: id, qty: quantity }))
  .min(1)
  .max(LIMITS.cartLines);
const pack = z.object({ batchNo: optional(text(100)), expiry: optional(plainDate) });

export const paymentsSchema = z
  .array(z.object({ method, amount, paymentRef: optional(text(100)) }))
  .max(MOST_PAYMENTS);

export const approvalSchema = z.object({ membershipId: id, pin: text(32) });

export const prescriptionRef = text(100);

export const saleSchema = z
  .object({
    id,
    branchId: optional(id),
    lines: optional(lines),
    scanned: z
      .array(pack.extend({ productId: id }))
      .max(LIMITS.bulkItems)
      .default([]),
    orderId: optional(id),
    discount: optional(amount),
    discountPercent: optional(percent),
    expectedTotal: optional(amount),
    payments: paymentsSchema,
    position: optional(z.object({ lat: latitude, lng: longitude, mocked: optional(z.boolean()) })),
    prescriptionRef: optional(prescriptionRef),
    approval: optional(approvalSchema),
  })
  .refine(sale => Boolean(sale.lines) !== Boolean(sale.orderId), because('sales.linesOrOrder'))
  .refine(
    sale => !(Number(sale.discount) && Number(sale.discountPercent)),
    because('sales.oneDiscount'),
  );

export const refundSchema = z.object({
  id,
  lines,
  method: optional(method),
  reason: text(300),
  approval: optional(approvalSchema),
});

export const branchQuerySchema = z.object({ branchId: optional(id) });

export const approvalCheckSchema = branchQuerySchema.extend({ approval: approvalSchema });

export const packQuerySchema = branchQuerySchema.extend({ barcode: text(14), ...pack.shape });

export const salesQuerySchema = pageQuery.extend({
  branchId: optional(id),
  from: optional(plainDate),
  to: optional(plainDate),
  productId: optional(id),
  method: optional(method),
  receiptNo: optional(wholeNumber(1, LAST_RECEIPT_NO)),
});

export const receiptQuerySchema = z.object({ format: optional(z.enum(['pdf'])) });
