import { createSupplier } from '../../support/procurement.js';
import { createProduct } from '../../support/products.js';
import { PROCUREMENT_READERS, STOCK_READERS } from '../who.js';

export default {
  'GET /product-twins': {
    allow: STOCK_READERS,
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({
      path: '/product-twins?name=Twin',
      hides: (await createProduct(pharmacy, { name: 'Twin', strength: null })).id,
    }),
  },
  'GET /supplier-twins': {
    allow: PROCUREMENT_READERS,
    tenantWide: true,
    prepare: async ({ pharmacy }) => ({
      path: '/supplier-twins?name=Twin',
      hides: (await createSupplier(pharmacy, 'Twin')).id,
    }),
  },
};
