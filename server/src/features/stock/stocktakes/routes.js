import { branchChoice, branchPageQuery, id } from '@ambervial/domain/schemas/fields';
import {
  answerSchema,
  countSchema,
  postingSchema,
  sheetQuerySchema,
} from '@ambervial/domain/schemas/stocktakes';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { answerQuestion } from './answerQuestion.js';
import { cancelStocktake, postStocktake } from './closeStocktake.js';
import { openStocktake } from './openStocktake.js';
import { readSheet } from './readSheet.js';
import { listStocktakes, summarizeStocktake } from './readStocktakes.js';
import { recordCount } from './recordCount.js';
import { countReply, listedStocktakeReply, sheetRowReply, stocktakeReply } from './replies.js';

export default [
  {
    call: 'GET /stocktakes',
    summary: 'Stocktakes, newest first',
    access: canRead('inventory'),
    query: branchPageQuery,
    reply: pageOf(listedStocktakeReply),
    handle: ({ staff, query }) => listStocktakes(staff, query),
  },
  {
    call: 'POST /stocktakes',
    summary: 'Opens a stocktake at a branch',
    access: canWrite('inventory'),
    creates: true,
    body: branchChoice.extend({ id }),
    reply: stocktakeReply,
    load: 'bulk',
    handle: ({ staff, body }) => openStocktake(staff, body),
  },
  {
    call: 'GET /stocktakes/:id',
    summary: 'A stocktake with its totals',
    access: canRead('inventory'),
    reply: stocktakeReply,
    handle: ({ staff, params }) => summarizeStocktake(staff, params.id),
  },
  {
    call: 'GET /stocktakes/:id/products',
    summary: 'The count sheet: products with their lots and counts',
    access: canRead('inventory'),
    query: sheetQuerySchema,
    reply: pageOf(sheetRowReply),
    handle: ({ staff, params, query }) => readSheet(staff, params.id, query),
  },
  {
    call: 'POST /stocktakes/:id/counts',
    summary: 'Records what is on the shelf of one product',
    access: canWrite('inventory'),
    creates: true,
    body: countSchema,
    reply: countReply,
    handle: ({ staff, params, body }) => recordCount(staff, params.id, body),
  },
  {
    call: 'POST /stocktakes/:id/answers',
    summary: 'Says how much of a later move a count already allows for',
    access: canWrite('inventory'),
    body: answerSchema,
    reply: stocktakeReply,
    handle: ({ staff, params, body }) => answerQuestion(staff, params.id, body),
  },
  {
    call: 'POST /stocktakes/:id/post',
    summary: 'Books the differences and closes the stocktake',
    access: canWrite('inventory'),
    body: postingSchema,
    reply: stocktakeReply,
    load: 'bulk',
    handle: ({ staff, params, body }) => postStocktake(staff, params.id, body),
  },
  {
    call: 'POST /stocktakes/:id/cancel',
    summary: 'Closes the stocktake and changes no stock',
    access: canWrite('inventory'),
    reply: stocktakeReply,
    handle: ({ staff, params }) => cancelStocktake(staff, params.id),
  },
];
