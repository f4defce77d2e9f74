import { createStockedProduct } from '../../support/products.js';
import { sell, units } from '../../support/sales.js';
import { BOOKKEEPERS, PROCUREMENT_READERS } from '../who.js';

const EXPENSE = { category: 'supplies', amount: '5', method: 'card' };
const COUNT = { countedCash: '0' };

const readsBranch = path => ({
  allow: BOOKKEEPERS,
  prepare: ({ pharmacy }) => ({ path: `${path}?branchId=${pharmacy.branch.id}` }),
});

const writesBranch = body => ({
  allow: BOOKKEEPERS,
  prepare: ({ pharmacy }) => ({ body: { ...body, branchId: pharmacy.branch.id } }),
});

const onRow = (path, body, request) => ({
  allow: BOOKKEEPERS,
  prepare: async ({ pharmacy }) => request((await pharmacy.finance.post(path, body)).id, path),
});
const listed = id => ({ hides: id });
const named = (id, path) => ({ path: `${path}/${id}` });

const stockReport = path => ({
  allow: PROCUREMENT_READERS,
  prepare: async ({ pharmacy }) => ({
    path: `${path}?to=2100-01-01`,
    hides: (await createStockedProduct(pharmacy)).id,
  }),
});

export default {
  'GET /till': readsBranch('/till'),
  'PATCH /till': writesBranch({ openingFloat: '50' }),
  'GET /takings': readsBranch('/takings'),
  'GET /expenses': onRow('/expenses', EXPENSE, listed),
  'POST /expenses': writesBranch(EXPENSE),
  'DELETE /expenses/:id': onRow('/expenses', EXPENSE, named),
  'GET /day-closes': onRow('/day-closes', COUNT, listed),
  'GET /day-closes/:id': onRow('/day-closes', COUNT, named),
  'POST /day-closes': writesBranch(COUNT),
  'GET /reports/sales': {
    allow: BOOKKEEPERS,
    prepare: async ({ pharmacy }) =>
      listed((await sell(pharmacy.cashier, [units(await createStockedProduct(pharmacy))])).id),
  },
  'GET /reports/stock-valuation': stockReport('/reports/stock-valuation'),
  'GET /reports/expiring-batches': stockReport('/reports/expiring-batches'),
  'GET /analytics': readsBranch('/analytics'),
  'GET /analytics/stock-outs': readsBranch('/analytics/stock-outs'),
  'GET /analytics/order-fills': readsBranch('/analytics/order-fills'),
};
