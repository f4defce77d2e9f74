import { z } from 'zod';
import { StockBatch, StockMove } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, instant } from '../../../http/replies.js';

export const batchReply = z
  .object({
    ...fieldsOf(StockBatch, 'id productId branchId batchNo expiry qty quarantinedQty'),
    recalled: z.boolean(),
    usableQty: z.int(),
    heldQty: z.int(),
    // Only for staff who read the inventory.
    costPrice: decimal.optional(),
    receivedAt: instant.optional(),
    supplierName: z.string().nullish(),
  })
  .meta({ id: 'StockBatch' });

export const moveReply = z
  .object({
    ...fieldsOf(StockMove, 'id batchId delta quarantineDelta reason kind refId note at'),
    ...fieldsOf(StockBatch, 'batchNo'),
    byProfileId: id.nullable(),
    byName: z.string().nullable(),
    document: z.object({ type: z.string(), number: z.int().nullable() }).nullable(),
  })
  .meta({ id: 'StockMove' });

export const expiredStockReply = z.object({ qty: z.int(), value: decimal });
