import { saleSchema } from '@ambervial/domain/schemas/sales';
import { canWrite } from '../../../http/access.js';
import { saleReply } from '../../sales/receipts/replies.js';
import { sellCartOrOrder } from './sellCartOrOrder.js';

export default [
  {
    call: 'POST /sales',
    summary: 'Sells a cart, or hands over a ready order',
    access: canWrite('pos'),
    creates: true,
    body: saleSchema,
    reply: saleReply,
    handle: ({ staff, body }) => sellCartOrOrder(staff, body),
  },
];
