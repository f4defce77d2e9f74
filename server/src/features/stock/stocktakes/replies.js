import { z } from 'zod';
import { Stocktake, StocktakeLine } from '../../../db/models/index.js';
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
    overLooseQty: z.int(),
    shortQty: z.int(),
    shortLooseQty: z.int(),
    varianceValue: decimal,
    questions: z.int(),
  })
  .meta({ id: 'Stocktake' });

const question = moveReply
  .pick({ delta: true, reason: true, kind: true, document: true, byName: true, at: true })
  .extend({
    moveId: z.int(),
    looseDelta: z.int(),
    choices: z.array(z.int()),
    looseChoices: z.array(z.int()),
    allowedQty: z.int(),
    allowedLooseQty: z.int(),
    answered: z.boolean(),
  });

const lot = z.object({
  ...fieldsOf(
    StocktakeLine,
    'batchNo expiry expectedQty expectedLooseQty countedQty countedLooseQty',
  ),
  changeQty: z.int(),
  changeLooseQty: z.int(),
  // Only for a product that has moved since its count.
  shelfQty: z.int().optional(),
  shelfLooseQty: z.int().optional(),
  questions: z.array(question),
});

export const sheetRowReply = product.extend({ countsLoose: z.boolean(), lots: z.array(lot) });

export const countReply = z.object({
  id,
  productId: id,
  lots: z.array(
    z
      .object(fieldsOf(StocktakeLine, 'batchNo expiry countedQty countedLooseQty'))
      .partial({ countedQty: true, countedLooseQty: true }),
  ),
});
