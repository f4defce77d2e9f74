import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { isNothing } from '../stock/quantity.js';
import { because, id, optional, wholeNumber } from './fields.js';

const count = optional(wholeNumber(0, LIMITS.quantity)).transform(value => value ?? 0);

/** An object with these fields and a `{qty, looseQty}`, of which either may be left out. */
export const withQuantity = fields =>
  z
    .object({ ...fields, qty: count, looseQty: count })
    .refine(line => !isNothing(line), because('validation.atLeast', { minimum: 1 }, 'qty'));

export const quantityLines = z
  .array(withQuantity({ productId: id }))
  .min(1)
  .max(LIMITS.cartLines);
