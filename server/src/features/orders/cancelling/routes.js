import { cancellationSchema } from '@ambervial/domain/schemas/orders';
import { canWrite, customerOr } from '../../../http/access.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { orderReply } from '../tracking/replies.js';
import { cancelOrder } from './cancelOrder.js';

export default [
  {
    call: 'POST /orders/:id/cancel',
    summary: 'Cancels an order that has not been dispatched',
    access: customerOr(canWrite('orders')),
    body: cancellationSchema,
    reply: orderReply,
    handle: actOnOrder(cancelOrder),
  },
];
