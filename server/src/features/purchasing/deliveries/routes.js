import {
  correctionSchema,
  deliveryQuerySchema,
  newDeliverySchema,
  receiptSchema,
} from '@ambervial/domain/schemas/deliveries';
import { canRead, canWrite } from '../../../http/access.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { bookDelivery, bookReceipt } from './bookDelivery.js';
import { correctDelivery } from './correctDelivery.js';
import { openDelivery } from './openDelivery.js';
import { findDelivery, listDeliveries } from './readDeliveries.js';
import {
  delivery,
  listedDelivery,
  openedDelivery,
  receivedOrder,
  savedDelivery,
} from './replies.js';

export default [
  {
    call: 'GET /deliveries',
    summary: 'Suppliers’ deliveries, the latest first, found by invoice number or supplier',
    access: canRead('procurement'),
    query: queryWithFirst(deliveryQuerySchema),
    reply: pageWithFirst(listedDelivery, openedDelivery),
    handle: async ({ staff, query }) =>
      withFirst(await listDeliveries(staff, query), query, ({ id }) => openDelivery(staff, id)),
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
