import { z } from 'zod';
import { Stocktake, StocktakeCount, StocktakeLine } from '../../../db/models/index.js';
import { decimal, fieldsOf, id } from '../../../http/replies.js';
import { product } from '../../catalogue/products/replies.js';
import { moveReply } from '../batches/replies.js';

export const listedStocktakeReply = z.object({
  ...fieldsOf(Stocktake, 'id branchId number status version openedAt closedAt'),
  byName: z.string(),
});

export const stocktakeReply = listedStocktakeReply
  .extend({
    counted: z.int(),
    differences: z.int(),
    overQty: z.int(),
    shortQty: z.int(),
    varianceValue: decimal,
    questions: z.int(),
  })
  .meta({ id: 'Stocktake' });

const question = moveReply
  .pick({ delta: true, reason: true, kind: true, document: true, byName: true, at: true })
  .extend({
    moveId: z.int(),
    choices: z.array(z.int()),
    allowedQty: z.int(),
    answered: z.boolean(),
  });

const lot = z.object({
  ...fieldsOf(StocktakeLine, 'batchNo expiry expectedQty countedQty'),
  changeQty: z.int(),
  // Only for a product that has moved since its count.
  shelfQty: z.int().optional(),
  questions: z.array(question),
});

export const sheetRowReply = product.extend({ lots: z.array(lot) });

export const countReply = z.object({
  id,
  productId: id,
  lots: z.array(z.object(fieldsOf(StocktakeCount, 'batchNo expiry countedQty'))),
});
