import {
  correctionSchema,
  deliveryQuerySchema,
  newDeliverySchema,
  receiptSchema,
} from '@ambervial/domain/schemas/deliveries';
import { canRead, canWrite } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { bookDelivery, bookReceipt } from './bookDelivery.js';
import { correctDelivery } from './correctDelivery.js';
import { findDelivery, listDeliveries } from './readDeliveries.js';
import { delivery, listedDelivery, receivedOrder, savedDelivery } from './replies.js';

export default [
  {
    call: 'GET /deliveries',
    summary: 'Suppliers’ deliveries, the latest first, found by invoice number or supplier',
    access: canRead('procurement'),
    query: deliveryQuerySchema,
    reply: pageOf(listedDelivery),
    handle: ({ staff, query }) => listDeliveries(staff, query),
  },
  {
    call: 'GET /deliveries/:id',
    summary: 'One delivery, with its lines and corrections',
    access: canRead('procurement'),
    reply: delivery,
    handle: ({ staff, params }) => findDelivery(staff, params.id),
  },
  {
    call: 'POST /deliveries',
    summary: 'Books a supplier’s delivery and its invoice, with or without a purchase order',
    access: canWrite('procurement'),
    creates: true,
    body: newDeliverySchema,
    reply: savedDelivery,
    handle: ({ staff, body }) => bookDelivery(staff, body),
  },
  {
    call: 'POST /deliveries/:id/corrections',
    summary: 'Gives a delivery the lines and invoice that it should have had; no lines cancel it',
    access: canWrite('procurement'),
    creates: true,
    body: correctionSchema,
    reply: savedDelivery,
    handle: ({ staff, params, body }) => correctDelivery(staff, params.id, body),
  },
  {
    call: 'POST /purchase-orders/:id/receipts',
    summary: 'Books a delivery of all or part of what an order awaits, and gives the order',
    access: canWrite('procurement'),
    creates: true,
    body: receiptSchema,
    reply: receivedOrder,
    handle: ({ staff, params, body }) => bookReceipt(staff, params.id, body),
  },
];
