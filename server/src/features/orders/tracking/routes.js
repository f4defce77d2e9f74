import { branchChoice, flag } from '@ambervial/domain/schemas/fields';
import { orderQuerySchema } from '@ambervial/domain/schemas/orders';
import { requiredVersionSchema } from '@ambervial/domain/schemas/versions';
import { canRead, customerOr, signedIn } from '../../../http/access.js';
import { noContent } from '../../../http/replies.js';
import { queryWithFirst, withFirst } from '../../../http/withFirst.js';
import { countOpenOrders } from './countOrders.js';
import { listBranchOrders } from './listBranchOrders.js';
import { listOwnOrders } from './listOwnOrders.js';
import { markOrderSeen } from './markOrderSeen.js';
import { openOrder } from './openOrder.js';
import { readOrder } from './readOrder.js';
import { orderCountsReply, orderPageReply, orderReply } from './replies.js';

export default [
  {
    call: 'GET /orders',
    summary: 'A customer’s own orders, or those sent to the staff’s branches',
    access: customerOr(canRead('orders')),
    query: queryWithFirst(orderQuerySchema).extend({ withAlerts: flag.optional() }),
    reply: orderPageReply,
    handle: async ({ person, staff, query }) => {
      const page = await (staff ? listBranchOrders(staff, query) : listOwnOrders(person, query));
      return withFirst(page, query, first => openOrder({ person, staff }, first, query));
    },
  },
  {
    call: 'GET /orders/counts',
    summary: 'How many orders are open, by status',
    access: canRead('orders'),
    query: branchChoice,
    reply: orderCountsReply,
    handle: ({ staff, query }) => countOpenOrders(staff, query),
  },
  {
    call: 'GET /orders/:id',
    summary: 'One order, with its lines and timeline',
    access: customerOr(canRead('orders')),
    reply: orderReply,
    handle: ({ person, staff, params }) => readOrder({ person, staff }, params.id),
  },
  {
    call: 'POST /orders/:id/seen',
    summary: 'Records that the customer has seen an order’s bad news, at this version',
    access: signedIn,
    body: requiredVersionSchema,
    reply: noContent,
    handle: ({ person, params, body }) => markOrderSeen(person, params.id, body),
  },
];
