import { pageQuery } from '@ambervial/domain/schemas/fields';
import {
  liftSchema,
  lotQuerySchema,
  reachedSchema,
  recallQuerySchema,
  recallSchema,
} from '@ambervial/domain/schemas/recalls';
import { canRead, canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { listWalkIns, markReached } from './callWalkIns.js';
import { liftRecall } from './liftRecall.js';
import { openRecall } from './openRecall.js';
import { listRecallCustomers, listRecalls } from './readRecalls.js';
import { recallLot } from './recallLot.js';
import { lotTrace, openedRecall, recall, recallCustomer, recallWalkIns } from './replies.js';
import { traceLot } from './traceLot.js';

export default [
  {
    call: 'GET /recalls',
    summary: 'The pharmacy’s recalls, newest first',
    access: canRead('inventory'),
    query: queryWithFirst(recallQuerySchema),
    reply: pageWithFirst(recall, openedRecall),
    handle: async ({ staff, query }) =>
      withFirst(await listRecalls(staff, query), query, first => openRecall(staff, first, query)),
  },
  {
    call: 'POST /recalls',
    summary: 'Quarantines a lot at every branch and tells the customers who got it',
    access: canWrite('quarantine'),
    creates: true,
    body: recallSchema,
    reply: recall,
    load: 'bulk',
    handle: ({ staff, body }) => recallLot(staff, body),
  },
  {
    call: 'POST /recalls/:id/lift',
    summary: 'Puts a recalled lot back on sale and tells the customers who were told',
    access: canWrite('quarantine'),
    body: liftSchema,
    reply: recall,
    load: 'bulk',
    handle: ({ staff, params, body }) => liftRecall(staff, params.id, body),
  },
  {
    call: 'GET /recalls/:id/customers',
    summary: 'The customers who were told, and who has read it',
    access: canWrite('quarantine'),
    query: pageQuery,
    reply: pageOf(recallCustomer),
    handle: ({ staff, params, query }) => listRecallCustomers(staff, params.id, query),
  },
  {
    call: 'GET /recalls/:id/patients',
    summary: 'The walk-in patients who got the lot, with their phones and who was reached',
    access: canRead('patients'),
    query: pageQuery,
    reply: recallWalkIns,
    handle: ({ staff, params, query }) => listWalkIns(staff, params.id, query),
  },
  {
    call: 'PATCH /recalls/:id/patients/:patientId',
    summary: 'Ticks a walk-in patient off as reached, or takes that back',
    access: canWrite('quarantine'),
    body: reachedSchema,
    reply: noContent,
    handle: ({ staff, params, body }) => markReached(staff, params, body),
  },
  {
    call: 'GET /lot-traces',
    summary: 'A lot’s suppliers, and what was received, sold and is left',
    access: canRead('inventory'),
    query: lotQuerySchema,
    reply: lotTrace,
    handle: ({ staff, query }) => traceLot(staff, query),
  },
];
