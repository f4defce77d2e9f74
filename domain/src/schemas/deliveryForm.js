import { z } from 'zod';
import { isRowEntered } from '../procurement/deliveryRows.js';
import { packsOf } from '../procurement/priceDelivery.js';
import { hasLots } from '../products/kinds.js';
import { correctedLineSchema, correctionSchema, invoiceSchema } from './deliveries.js';
import { because, id } from './fields.js';

const hasItsLot = field => [
  row => !row.product || !hasLots(row.product) || Boolean(row[field]),
  because('validation.required', {}, field),
];

export const rowSchema = correctedLineSchema
  .extend({ productId: id.nullable(), product: z.object({ tracking: z.string() }).nullable() })
  .refine(row => row.productId, because('deliveries.unmatched', {}, 'productId'))
  .refine(...hasItsLot('batchNo'))
  .refine(...hasItsLot('expiry'))
  .refine(row => packsOf(row) > 0, because('deliveries.noPacks', {}, 'qty'))
  .refine(row => !row.qty || row.costPrice, because('validation.required', {}, 'costPrice'))
  .transform(row => ({ ...row, product: undefined }));

/** Rows that did not arrive become null, so that the others keep their places. */
export const deliveryFormSchema = invoiceSchema.extend({
  supplierId: id,
  lines: z.array(z.preprocess(row => (isRowEntered(row) ? row : null), rowSchema.nullable())),
});

export const reasonSchema = correctionSchema.pick({ reason: true });

export const correctionFormSchema = deliveryFormSchema.extend(reasonSchema.shape);
