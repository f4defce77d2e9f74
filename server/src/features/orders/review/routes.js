import { lineReviewSchema, rejectionSchema } from '@ambervial/domain/schemas/orders';
import { prescriptionSchema } from '@ambervial/domain/schemas/prescriptions';
import { orderPatientSchema } from '@ambervial/domain/schemas/repeats';
import { seenVersionSchema } from '@ambervial/domain/schemas/versions';
import { canWrite } from '../../../http/access.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { readOrder } from '../tracking/readOrder.js';
import { staffOrderReply } from '../tracking/replies.js';
import { confirmOrder, rejectOrder } from './answerOrder.js';
import { choosePatient } from './choosePatient.js';
import { fileFromOrder } from './fileFromOrder.js';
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
    call: 'PUT /orders/:id/patient',
    summary: 'Puts an order in review on a patient’s record',
    access: canWrite('review'),
    body: orderPatientSchema,
    reply: staffOrderReply,
    handle: actOnOrder(choosePatient),
  },
  {
    call: 'POST /orders/:id/filed-prescriptions',
    summary: 'Puts an order’s prescription and its photos on file, for its lines to draw on',
    access: canWrite('review'),
    creates: true,
    body: prescriptionSchema,
    reply: staffOrderReply,
    handle: actOnOrder(fileFromOrder),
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
