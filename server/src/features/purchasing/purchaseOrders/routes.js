import { formatQuery } from '@ambervial/domain/schemas/fields';
import {
  newPurchaseOrderSchema,
  purchaseOrderChangesSchema,
  purchaseOrderQuerySchema,
} from '@ambervial/domain/schemas/procurement';
import { seenVersionSchema } from '@ambervial/domain/schemas/versions';
import { canRead, canWrite } from '../../../http/access.js';
import { pageWithFirst, queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { openedDelivery } from '../deliveries/replies.js';
import { advancePurchaseOrder } from './advancePurchaseOrder.js';
import { openPurchaseOrder } from './openPurchaseOrder.js';
import { purchaseOrderPdf } from './purchaseOrderPdf.js';
import { findPurchaseOrder, listPurchaseOrders } from './readPurchaseOrders.js';
import { listedPurchaseOrder, purchaseOrder } from './replies.js';
import { createPurchaseOrder, updatePurchaseOrder } from './savePurchaseOrder.js';

const STEP_SUMMARIES = {
  submit: 'Marks a draft as sent to its supplier',
  close: 'Closes a partly received order short',
  cancel: 'Cancels an order of which nothing has arrived',
};

const openedPurchaseOrder = openedDelivery.partial().extend({ order: purchaseOrder });

export default [
  {
    call: 'GET /purchase-orders',
    summary: 'Purchase orders, the latest first',
    access: canRead('procurement'),
    query: queryWithFirst(purchaseOrderQuerySchema),
    reply: pageWithFirst(listedPurchaseOrder, openedPurchaseOrder),
    handle: async ({ staff, query }) =>
      withFirst(await listPurchaseOrders(staff, query), query, ({ id }) =>
        openPurchaseOrder(staff, id),
      ),
  },
  {
    call: 'GET /purchase-orders/:id',
    summary: 'One purchase order, as JSON or as a PDF for its supplier',
    access: canRead('procurement'),
    query: formatQuery('pdf'),
    reply: purchaseOrder,
    file: 'application/pdf',
    handle: async ({ staff, params, query, ...reader }) => {
      const order = await findPurchaseOrder(staff, params.id);
      return query.format === 'pdf' ? purchaseOrderPdf(staff, order, reader) : order;
    },
  },
  {
    call: 'POST /purchase-orders',
    summary: 'Drafts a purchase order',
    access: canWrite('procurement'),
    creates: true,
    body: newPurchaseOrderSchema,
    reply: purchaseOrder,
    handle: ({ staff, body }) => createPurchaseOrder(staff, body),
  },
  {
    call: 'PATCH /purchase-orders/:id',
    summary: 'Changes a draft',
    access: canWrite('procurement'),
    body: purchaseOrderChangesSchema,
    reply: purchaseOrder,
    handle: ({ staff, params, body }) => updatePurchaseOrder(staff, params.id, body),
  },
  ...Object.entries(STEP_SUMMARIES).map(([step, summary]) => ({
    call: `POST /purchase-orders/:id/${step}`,
    summary,
    access: canWrite('procurement'),
    body: seenVersionSchema,
    reply: purchaseOrder,
    handle: ({ staff, params, body }) => advancePurchaseOrder(staff, params.id, step, body.version),
  })),
];
