import { deliverySchema, reasonSchema } from '@ambervial/domain/schemas/orders';
import { saleSchema } from '@ambervial/domain/schemas/sales';
import { seenVersionSchema } from '@ambervial/domain/schemas/versions';
import { canWrite } from '../../../http/access.js';
import { saleReply } from '../../sales/receipts/replies.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { staffOrderReply } from '../tracking/replies.js';
import { deliverOrder, dispatchOrder, failDelivery } from './deliverOrder.js';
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
  {
    call: 'POST /orders/:id/dispatch',
    summary: 'Sends a ready delivery out, which takes its stock',
    access: canWrite('orders'),
    body: seenVersionSchema,
    reply: staffOrderReply,
    handle: actOnOrder(dispatchOrder),
  },
  {
    call: 'POST /orders/:id/deliver',
    summary: 'Completes a delivery, and makes its sale under the given id',
    access: canWrite('orders'),
    creates: true,
    body: deliverySchema,
    reply: staffOrderReply,
    handle: actOnOrder(deliverOrder),
  },
  {
    call: 'POST /orders/:id/fail-delivery',
    summary: 'Cancels a delivery that came back, and returns its stock',
    access: canWrite('orders'),
    body: reasonSchema,
    reply: staffOrderReply,
    handle: actOnOrder(failDelivery),
  },
];
