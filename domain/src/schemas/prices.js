import { z } from 'zod';
import { REPRICING_METHODS } from '../prices/planRepricing.js';
import { amount, because, id, optional, text } from './fields.js';

const MOST_PERCENT = 1000;

/** Without a category or a supplier it takes every product. */
export const repricingSchema = z
  .object({
    id,
    category: optional(text()),
    supplierId: optional(id),
    method: z.enum(REPRICING_METHODS),
    percent: amount.refine(
      percent => percent <= MOST_PERCENT,
      because('validation.atMost', { maximum: MOST_PERCENT }),
    ),
    roundTo: optional(amount.refine(step => step > 0, because('prices.zeroStep'))),
  })
  .refine(
    ({ method, percent }) => method !== 'lower' || !(percent >= 100),
    because('prices.lowersToNothing', {}, 'percent'),
  );
