import {
  deliverySchema,
  doorPaymentsSchema,
  payBackSchema,
  reasonSchema,
} from '@ambervial/domain/schemas/orders';
import { bagQuerySchema, orderOverridesSchema } from '@ambervial/domain/schemas/safety';
import { saleSchema } from '@ambervial/domain/schemas/sales';
import { seenVersionSchema } from '@ambervial/domain/schemas/versions';
import { canWrite } from '../../../http/access.js';
import { noContent, pageOf } from '../../../http/replies.js';
import { alertReply } from '../../patients/safety/replies.js';
import { saleReply } from '../../sales/receipts/replies.js';
import { actOnOrder } from '../tracking/actOnOrder.js';
import { staffOrderReply } from '../tracking/replies.js';
import { checkBag } from './checkBag.js';
import { deliverOrder, dispatchOrder, failDelivery } from './deliverOrder.js';
import { enterDoorPayments, payDeliveryBack } from './doorPayments.js';
import { answerNewAlerts, listNewAlerts } from './newAlerts.js';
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
    call: 'GET /bag-checks',
    summary: 'The order with this id or number, unless it may not be handed over',
    access: canWrite('pos'),
    query: bagQuerySchema,
    reply: staffOrderReply,
    handle: ({ staff, query }) => checkBag(staff, query),
  },
  {
    call: 'GET /orders/:id/new-alerts',
    summary: 'The alerts that have come up while an order waited, and keep it from leaving',
    access: canWrite('patients'),
    reply: pageOf(alertReply),
    handle: ({ staff, params }) => listNewAlerts(staff, params.id),
  },
  {
    call: 'POST /orders/:id/overrides',
    summary: 'Gives reasons for a waiting order’s new alerts',
    access: canWrite('patients'),
    body: orderOverridesSchema,
    reply: noContent,
    handle: ({ staff, params, body }) => answerNewAlerts(staff, params.id, body),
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
    call: 'PUT /orders/:id/door-payments',
    summary: 'Keeps the payments that have been entered for a delivery so far',
    access: canWrite('orders'),
    body: doorPaymentsSchema,
    reply: noContent,
    handle: ({ staff, params, body }) => enterDoorPayments({ staff }, params.id, body),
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
  {
    call: 'POST /orders/:id/pay-back',
    summary: 'Confirms that what was paid for a failed delivery has gone back to the customer',
    access: canWrite('orders'),
    body: payBackSchema,
    reply: staffOrderReply,
    handle: actOnOrder(payDeliveryBack),
  },
];
