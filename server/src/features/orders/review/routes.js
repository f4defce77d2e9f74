import { lineReviewSchema, rejectionSchema } from '@ambervial/domain/schemas/orders';
import { seenVersionSchema } from '@ambervial/domain/schemas/versions';
import { canWrite } from '../../../http/access.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { readOrder } from '../tracking/readOrder.js';
import { staffOrderReply } from '../tracking/replies.js';
import { confirmOrder, rejectOrder } from './answerOrder.js';
import { reviewLine } from './reviewLine.js';

export default [
  {
    call: 'POST /order-lines/:id/review',
    summary: 'Approves or rejects a prescription line, or offers a substitute',
    access: canWrite('review'),
    body: lineReviewSchema,
    reply: staffOrderReply,
    handle: async ({ staff, params, body }) =>
      readOrder({ staff }, await reviewLine(staff, params.id, body)),
  },
  {
    call: 'POST /orders/:id/confirm',
    summary: 'Reserves stock for a submitted order',
    access: canWrite('orders'),
    body: seenVersionSchema,
    reply: staffOrderReply,
    handle: actOnOrder(confirmOrder),
  },
  {
    call: 'POST /orders/:id/reject',
    summary: 'Turns a submitted order down',
    access: canWrite('orders'),
    body: rejectionSchema,
    reply: staffOrderReply,
    handle: actOnOrder(rejectOrder),
  },
];
