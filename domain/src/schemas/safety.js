import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { SEVERITIES } from '../safety/reference.js';
import { because, branchChoice, id, optional, quantity, text, wholeNumber } from './fields.js';

const MOST_SUBSTANCES = 30;
const LAST_ORDER_NUMBER = 2 ** 31 - 1;

export const overrideFormSchema = z.object({ reason: text(300) });

export const overridesSchema = z
  .array(overrideFormSchema.extend({ key: text(1000) }))
  .max(LIMITS.bulkItems)
  .default([]);

export const orderOverridesSchema = z.object({ overrides: overridesSchema });

export const bagQuerySchema = z
  .object({ orderId: optional(id), number: optional(wholeNumber(1, LAST_ORDER_NUMBER)) })
  .refine(bag => bag.orderId || bag.number, because('validation.required', {}, 'orderId'));

export const cartCheckSchema = branchChoice.extend({
  patientId: id,
  productIds: z.array(id).max(LIMITS.cartLines),
});

export const safetyCheckSchema = branchChoice
  .extend({
    patientId: optional(id),
    // An order under review, whose own lines are no earlier supply.
    orderId: optional(id),
    productIds: z.array(id).max(LIMITS.cartLines).optional(),
    lines: z
      .array(
        z.object({
          productId: id,
          prescriptionItemId: optional(id),
          units: optional(quantity),
          orderLineId: optional(id),
        }),
      )
      .max(LIMITS.cartLines)
      .optional(),
  })
  .refine(
    check => check.patientId || check.orderId,
    because('validation.required', {}, 'patientId'),
  )
  .refine(
    check => check.productIds || check.lines,
    because('validation.required', {}, 'productIds'),
  );

export const productSubstancesSchema = z.object({
  substances: z.array(text()).max(MOST_SUBSTANCES),
  isPartial: z.boolean().default(false),
  seenSubstances: z.array(text()).max(LIMITS.bulkItems).optional(),
});

export const ownPairSchema = z
  .object({ id, a: text(), b: text(), severity: z.enum(SEVERITIES), note: optional(text(300)) })
  .refine(({ a, b }) => a !== b, because('checks.refusal.sameSubstance', {}, 'b'));
