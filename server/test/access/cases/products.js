import { createProduct } from '../../support/products.js';
import { COUNTER_STAFF, STOCK_KEEPERS, STOCK_READERS } from '../who.js';

const body = { name: 'Zinc', price: '1.80', rxRequired: false };

const onProduct =
  request =>
  async ({ pharmacy }) =>
    request(
      await createProduct(pharmacy, { category: 'Pain relief' }),
      `branchId=${pharmacy.branch.id}`,
    );

const catalogueCase = request => ({
  allow: ['customer', 'cashier', ...STOCK_READERS],
  openToCustomers: true,
  prepare: onProduct(request),
});

export default {
  'GET /products': catalogueCase(({ id }, atBranch) => ({
    path: `/products?${atBranch}`,
    hides: id,
  })),
  'GET /products/:id': {
    ...catalogueCase(({ id }) => ({ path: `/products/${id}` })),
    tenantWide: true,
  },
  'GET /product-categories': catalogueCase(({ category }, atBranch) => ({
    path: `/product-categories?${atBranch}`,
    hides: category,
  })),
  'GET /till-products': {
    allow: COUNTER_STAFF,
    tenantWide: true,
    prepare: onProduct(({ id }) => ({ hides: id })),
  },
  'GET /products/export': {
    allow: STOCK_READERS,
    tenantWide: true,
    prepare: onProduct(({ name }) => ({ hides: name })),
  },
  'POST /products': { allow: STOCK_KEEPERS, prepare: () => ({ body }) },
  'PATCH /products/:id': {
    allow: STOCK_KEEPERS,
    tenantWide: true,
    prepare: onProduct(({ id }) => ({ path: `/products/${id}`, body })),
  },
};
