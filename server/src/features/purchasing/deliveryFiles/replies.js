import { z } from 'zod';
import { DeliveryLine, StockBatch } from '../../../db/models/index.js';
import { rowProblem } from '../../../documents/sheets/sheetRoutes.js';
import { fieldsOf, id } from '../../../http/replies.js';
import { deliveredProduct } from '../deliveries/replies.js';

const place = { line: z.int(), text: z.string() };

const row = z
  .object({
    ...fieldsOf(StockBatch, 'batchNo expiry'),
    ...fieldsOf(DeliveryLine, 'qty freeQty costPrice discountPercent taxRate'),
  })
  .partial()
  .extend({
    ...place,
    wording: z.string(),
    productId: id.nullable(),
    product: deliveredProduct.nullable(),
    problems: z.array(rowProblem),
  });

export const deliveryFile = z.object({
  rows: z.array(row),
  leftOut: z.array(z.object({ ...place, problem: rowProblem })),
  skippedSheets: z.array(z.string()),
});
