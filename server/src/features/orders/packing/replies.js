import { z } from 'zod';
import { HeldLot, OrderLine, Product, StockBatch } from '../../../db/models/index.js';
import { fieldsOf, pageOf } from '../../../http/replies.js';

const pick = z.object({
  ...fieldsOf(OrderLine, 'productId name'),
  ...fieldsOf(Product, 'form shelf'),
  ...fieldsOf(HeldLot, 'batchId qty looseQty'),
  ...fieldsOf(StockBatch, 'batchNo expiry packSize'),
  recalled: z.boolean(),
});

const directions = z
  .object({ toAdd: z.int(), toAddLoose: z.int(), toOpen: z.int(), isBagged: z.boolean() })
  .partial();

export const pickListReply = pageOf(pick.extend(directions.shape))
  .extend({ takeOut: z.array(pick) })
  .meta({ id: 'PickList' });
