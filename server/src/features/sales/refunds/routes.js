import { refundSchema } from '@ambervial/domain/schemas/sales';
import { canWrite } from '../../../http/access.js';
import { refundReply } from '../receipts/replies.js';
import { refundSale } from './refundSale.js';

export default [
  {
    call: 'POST /sales/:id/refunds',
    summary: 'Pays back some or all of a sale, and quarantines the units',
    access: canWrite('pos'),
    creates: true,
    body: refundSchema,
    reply: refundReply,
    handle: ({ staff, params, body }) => refundSale(staff, params.id, body),
  },
];
