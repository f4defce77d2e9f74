import { z } from 'zod';
import { HeldLot, OrderLine, Product, StockBatch } from '../../../db/models/index.js';
import { fieldsOf, pageOf } from '../../../http/replies.js';

const pick = z.object({
  ...fieldsOf(OrderLine, 'productId name'),
  ...fieldsOf(Product, 'form packSize'),
  ...fieldsOf(HeldLot, 'batchId qty'),
  ...fieldsOf(StockBatch, 'batchNo expiry'),
  recalled: z.boolean(),
});

export const pickListReply = pageOf(pick.extend({ toAdd: z.int().optional() }))
  .extend({ takeOut: z.array(pick) })
  .meta({ id: 'PickList' });
