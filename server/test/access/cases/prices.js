import { randomUUID } from 'node:crypto';
import { createStockedProduct } from '../../support/products.js';
import { STOCK_KEEPERS, STOCK_READERS } from '../who.js';

const body = { category: 'Repriced', method: 'raise', percent: '5' };

const onProductBelowCost = request => ({
  allow: STOCK_READERS,
  tenantWide: true,
  prepare: async ({ pharmacy }) => request(await createStockedProduct(pharmacy, { price: '0.50' })),
});

const onRepricing = (allow, request) => ({
  allow,
  tenantWide: true,
  prepare: async ({ pharmacy: { admin } }) => {
    const { id } = await admin.post('/repricings', { ...body, id: randomUUID() });
    return request(await admin.post(`/repricings/${id}/apply`));
  },
});

const at =
  ending =>
  ({ id }) => ({ path: `/repricings/${id}${ending}` });

export default {
  'GET /products-below-cost': {
    ...onProductBelowCost(({ id }) => ({ hides: id })),
    tenantWide: false,
  },
  'GET /products/:id/cost': onProductBelowCost(({ id }) => ({ path: `/products/${id}/cost` })),
  'GET /repricings': onRepricing(STOCK_READERS, ({ id }) => ({ hides: id })),
  'POST /repricings': { allow: STOCK_KEEPERS, prepare: () => ({ body }) },
  'GET /repricings/:id': onRepricing(STOCK_READERS, at('')),
  'GET /repricings/:id/lines': onRepricing(STOCK_READERS, at('/lines')),
  'POST /repricings/:id/apply': onRepricing(STOCK_KEEPERS, at('/apply')),
  'POST /repricings/:id/undo': onRepricing(STOCK_KEEPERS, at('/undo')),
};
