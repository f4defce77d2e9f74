import { createStockedProduct } from '../../support/products.js';
import { sell, units } from '../../support/sales.js';
import { ALL_STAFF, COUNTER_STAFF, STOCK_READERS } from '../who.js';
import credit from './credit.js';

const onePayment = credit['GET /patient-payments/:id'];

export default {
  'GET /sales/:id/print-job': {
    allow: [...COUNTER_STAFF, 'finance'],
    prepare: async ({ pharmacy }) => {
      const sale = await sell(pharmacy.cashier, [units(await createStockedProduct(pharmacy))]);
      return { path: `/sales/${sale.id}/print-job?printer=escpos-80` };
    },
  },
  'GET /patient-payments/:id/print-job': {
    ...onePayment,
    prepare: async stage => ({
      path: `${(await onePayment.prepare(stage)).path}/print-job?printer=escpos-58`,
    }),
  },
  'GET /test-print-job': {
    allow: ALL_STAFF,
    prepare: ({ pharmacy }) => ({
      path: `/test-print-job?printer=zpl-203&branchId=${pharmacy.branch.id}`,
    }),
  },
  'GET /shelf-labels': {
    allow: STOCK_READERS,
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({
      path: `/shelf-labels?productIds=${(await createStockedProduct(pharmacy)).id}`,
    }),
  },
  'GET /repriced-products': {
    allow: STOCK_READERS,
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({
      hides: (await createStockedProduct(pharmacy, { priceChangedAt: new Date() })).id,
    }),
  },
};
