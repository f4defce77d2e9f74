import { z } from 'zod';
import { StockLevel } from '../../../db/models/index.js';
import { decimal, fieldsOf, id, pageOf, plainDate } from '../../../http/replies.js';
import { product } from '../../catalogue/products/replies.js';
import { productSubstancesReply } from '../../catalogue/substances/replies.js';
import { batchReply, moveReply } from '../batches/replies.js';
import { stockFigures } from '../productStock/replies.js';

export const stockLevel = product
  .extend({
    ...stockFigures,
    ...fieldsOf(StockLevel, 'reorderLevel'),
    firstExpiry: plainDate.nullable(),
    status: z.enum(['out', 'low', 'expired', 'expiring', 'in_stock', 'service']),
  })
  .meta({ id: 'StockLevel' });

export const stockLevelDetails = stockLevel.extend({
  waiting: z.int(),
  lastSupplierId: id.nullable(),
  lastCost: decimal.nullable(),
  daysOfCover: z.int().nullable(),
});

export const openedLevel = z.object({
  level: stockLevelDetails,
  batches: pageOf(batchReply),
  moves: pageOf(moveReply),
  substances: productSubstancesReply.optional(),
});

export const levelCounts = z.object({ low: z.int(), expiring: z.int() });
