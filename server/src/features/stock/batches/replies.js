import { z } from 'zod';
import { StockBatch, StockMove } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, instant } from '../../../http/replies.js';

export const batchReply = z
  .object({
    ...fieldsOf(
      StockBatch,
      'id productId branchId batchNo expiry packSize qty looseQty quarantinedQty quarantinedLooseQty',
    ),
    recalled: z.boolean(),
    usableQty: z.int(),
    usableLooseQty: z.int(),
    heldQty: z.int(),
    heldLooseQty: z.int(),
    // Only for staff who read the inventory.
    costPrice: decimal.optional(),
    value: decimal.optional(),
    supplierId: id.nullish(),
    receivedAt: instant.optional(),
    supplierName: z.string().nullish(),
  })
  .meta({ id: 'StockBatch' });

export const moveReply = z
  .object({
    ...fieldsOf(StockMove, 'id batchId reason kind refId note at'),
    ...fieldsOf(StockMove, 'delta looseDelta quarantineDelta quarantineLooseDelta packSize value'),
    ...fieldsOf(StockBatch, 'batchNo'),
    byProfileId: id.nullable(),
    byName: z.string().nullable(),
    document: z.object({ type: z.string(), number: z.int().nullable() }).nullable(),
  })
  .meta({ id: 'StockMove' });

export const expiredStockReply = z.object({ qty: z.int(), looseQty: z.int(), value: decimal });
