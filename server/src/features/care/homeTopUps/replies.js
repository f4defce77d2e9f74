import { z } from 'zod';
import { HomeTopUp, Medicine, Product } from '../../../db/models/index.js';
import { fieldsOf, id } from '../../../http/replies.js';

export const topUp = z
  .object({
    ...fieldsOf(
      HomeTopUp,
      'id orderId productId orderedProductId medicineId hasPackSize dismissed at',
    ),
    ...fieldsOf(Product, 'name strength form'),
    units: z.number(),
    addedUnits: z.number().nullable(),
    medicine: z.object(fieldsOf(Medicine, 'name strength unit productId')).nullable(),
  })
  .meta({ id: 'HomeTopUp' });

export const refill = z.object({
  medicineId: id,
  productId: id,
  branchId: id,
  qty: z.int(),
  looseQty: z.int(),
  prescriptionItemId: id.optional(),
});
