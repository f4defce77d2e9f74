import { branchChoice } from '@ambervial/domain/schemas/fields';
import {
  adjustmentSchema,
  batchCorrectionSchema,
  batchQuerySchema,
  moveQuerySchema,
  expiredWriteOffSchema,
  newBatchSchema,
  quarantineSchema,
} from '@ambervial/domain/schemas/stock';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { bookOpeningStock } from './bookOpeningStock.js';
import { adjustBatch, quarantineBatch, releaseBatch } from './changeBatch.js';
import { correctBatch } from './correctBatch.js';
import { readExpiredStock, writeOffExpired } from './expiredStock.js';
import { listMoves } from './listMoves.js';
import { listBatches } from './readBatches.js';
import { batchReply, expiredStockReply, moveReply } from './replies.js';

export default [
  {
    call: 'GET /stock-batches',
    summary: 'Each product’s batches, earliest expiry first, or its sold-out ones, latest first',
    access: canRead('inventory', 'pos'),
    query: batchQuerySchema,
    reply: pageOf(batchReply),
    handle: ({ staff, query }) => listBatches(staff, query),
  },
  {
    call: 'POST /stock-batches',
    summary: 'Books opening stock',
    access: canWrite('inventory'),
    creates: true,
    body: newBatchSchema,
    reply: batchReply,
    handle: ({ staff, body }) => bookOpeningStock(staff, body),
  },
  {
    call: 'PATCH /stock-batches/:id',
    summary: 'Corrects a batch’s lot, expiry or cost, at every branch that its goods reached',
    access: canWrite('inventory'),
    body: batchCorrectionSchema,
    reply: batchReply,
    handle: ({ staff, params, body }) => correctBatch(staff, params.id, body),
  },
  {
    call: 'POST /stock-batches/:id/adjustments',
    summary: 'Adds or removes units, with a reason',
    access: canWrite('inventory'),
    creates: true,
    body: adjustmentSchema,
    reply: batchReply,
    handle: ({ staff, params, body }) => adjustBatch(staff, params.id, body),
  },
  {
    call: 'POST /stock-batches/:id/quarantines',
    summary: 'Holds units back from sale',
    access: canWrite('inventory', 'quarantine'),
    creates: true,
    body: quarantineSchema,
    reply: batchReply,
    handle: ({ staff, params, body }) => quarantineBatch(staff, params.id, body),
  },
  {
    call: 'POST /stock-batches/:id/releases',
    summary: 'Puts quarantined units back on sale',
    access: canWrite('quarantine'),
    creates: true,
    body: quarantineSchema,
    reply: batchReply,
    handle: ({ staff, params, body }) => releaseBatch(staff, params.id, body),
  },
  {
    call: 'GET /stock-moves',
    summary: 'A product’s moves at a branch, newest first',
    access: canRead('inventory'),
    query: moveQuerySchema,
    reply: pageOf(moveReply),
    handle: ({ staff, query }) => listMoves(staff, query),
  },
  {
    call: 'GET /expired-batches/total',
    summary: 'The number and value of a branch’s expired units',
    access: canRead('inventory'),
    query: branchChoice,
    reply: expiredStockReply,
    handle: ({ staff, query }) => readExpiredStock(staff, query),
  },
  {
    call: 'POST /expired-batches/write-off',
    summary: 'Writes off a branch’s expired units',
    access: canWrite('inventory'),
    body: expiredWriteOffSchema,
    reply: expiredStockReply,
    load: 'bulk',
    handle: ({ staff, body }) => writeOffExpired(staff, body),
  },
];
