import { branchPageQuery } from '@ambervial/domain/schemas/fields';
import { periodPageSchema, periodSchema } from '@ambervial/domain/schemas/finance';
import { canRead } from '../../../http/access.js';
import { pageOf } from '../../../http/replies.js';
import { listOrderFills } from './fillRate.js';
import { readAnalytics } from './readAnalytics.js';
import { analytics, orderFill, stockOut } from './replies.js';
import { listStockOuts } from './stockOuts.js';

export default [
  {
    call: 'GET /analytics',
    summary:
      'Revenue per day against the period before, top products, stock-outs and the fill rate',
    access: canRead('analytics'),
    query: periodSchema,
    reply: analytics,
    load: 'report',
    handle: ({ staff, query }) => readAnalytics(staff, query),
  },
  {
    call: 'GET /analytics/stock-outs',
    summary: 'The products of which a branch can sell none',
    access: canRead('analytics'),
    query: branchPageQuery,
    reply: pageOf(stockOut),
    handle: ({ staff, query }) => listStockOuts(staff, query),
  },
  {
    call: 'GET /analytics/order-fills',
    summary: 'The order lines behind the fill rate, the shortest first',
    access: canRead('analytics'),
    query: periodPageSchema,
    reply: pageOf(orderFill),
    load: 'report',
    handle: ({ staff, query }) => listOrderFills(staff, query),
  },
];
