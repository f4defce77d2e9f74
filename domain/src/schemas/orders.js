import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { FULFILMENTS, ORDER_STATUSES } from '../orders/orderSteps.js';
import { RECIPIENTS } from '../orders/recipient.js';
import { quantitiesByProduct } from '../stock/quantity.js';
import {
  amount,
  because,
  branchPageQuery,
  flag,
  id,
  latitude,
  longitude,
  optional,
  plainDate,
  text,
} from './fields.js';
import { patientDetailsSchema } from './patients.js';
import { withQuantity } from './quantityLines.js';
import { overridesSchema } from './safety.js';
import { approvalSchema, paymentsSchema, removedPaymentsSchema } from './sales.js';
import { unitCount } from './stock.js';
import { seenVersionSchema } from './versions.js';

const note = text(500);

const givenLines = z
  .array(withQuantity({ productId: id, prescriptionItemId: optional(id) }))
  .min(1)
  .max(LIMITS.cartLines);

const oneLineEach = given =>
  [...quantitiesByProduct(given)].map(([productId, quantity]) => ({
    ...given.find(line => line.productId === productId && line.prescriptionItemId),
    productId,
    ...quantity,
  }));

const drawsOnceEach = merged => {
  const itemIds = merged.flatMap(line => line.prescriptionItemId ?? []);
  return new Set(itemIds).size === itemIds.length;
};

const lines = givenLines
  .transform(oneLineEach)
  .pipe(givenLines.refine(drawsOnceEach, because('prescriptions.refusal.listedTwice')));

const draftSchema = z.object({
  fulfilment: z.enum(FULFILMENTS),
  deliveryLat: optional(latitude),
  deliveryLng: optional(longitude),
  deliveryNote: optional(note),
  recipient: optional(z.enum(RECIPIENTS)),
  recipientName: optional(patientDetailsSchema.shape.fullName),
  recipientDob: optional(plainDate),
  lines,
});

export const newOrderSchema = draftSchema.extend({ id, branchId: id });

export const draftChangesSchema = draftSchema.partial();

export const orderQuerySchema = branchPageQuery.extend({
  status: optional(
    text()
      .transform(list => list.split(','))
      .pipe(z.array(z.enum(ORDER_STATUSES))),
  ),
  open: flag.optional(),
  placed: flag.optional(),
  awaitingReply: flag.optional(),
  needsAttention: flag.optional(),
  oldestFirst: flag.optional(),
  q: optional(text()),
});

export const reasonSchema = z.object({ reason: note });

export const rejectionSchema = seenVersionSchema.extend(reasonSchema.shape);

export const cancellationSchema = seenVersionSchema.extend({ reason: optional(note) });

export const repackSchema = seenVersionSchema.extend({
  picks: optional(z.array(withQuantity({ batchId: id })).max(LIMITS.bulkItems)),
});

export const deliverySchema = z.object({
  id,
  payments: paymentsSchema,
  removedPayments: removedPaymentsSchema,
  despiteRecall: z.boolean().default(false),
  approval: optional(approvalSchema),
  withinLimit: optional(z.boolean()),
});

export const doorPaymentsSchema = deliverySchema.pick({ payments: true, removedPayments: true });

export const payBackSchema = z.object({ amount });

export const lineReviewSchema = seenVersionSchema
  .extend({
    reviewStatus: z.enum(['approved', 'rejected', 'substitute_offered']),
    reviewNote: optional(note),
    substituteProductId: optional(id),
    substituteQty: optional(unitCount),
    substituteLooseQty: optional(unitCount),
    prescriptionItemId: optional(id),
    overrides: overridesSchema,
  })
  .refine(
    review => review.reviewStatus !== 'rejected' || review.reviewNote,
    because('orders.refusal.reasonNeeded', {}, 'reviewNote'),
  )
  .refine(
    review =>
      review.reviewStatus !== 'substitute_offered' ||
      (review.substituteProductId && (review.substituteQty || review.substituteLooseQty)),
    because('orders.refusal.substituteNeeded', {}, 'substituteQty'),
  );

export const newPrescriptionSchema = z.object({ id });

export const snapshotConsentSchema = z.object({ fingerprint: text(64) });
