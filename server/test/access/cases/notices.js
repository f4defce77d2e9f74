import { createBatch, createProduct } from '../../support/products.js';

const onWait =
  request =>
  async ({ pharmacy, customer }) => {
    const product = await createProduct(pharmacy);
    const wanted = await customer.post('/stock-alerts', {
      branchId: pharmacy.branch.id,
      productId: product.id,
    });
    return request({ pharmacy, customer, product, wanted });
  };

const onNotice = request => ({
  allow: ['customer'],
  prepare: onWait(async ({ pharmacy, customer, product }) => {
    await createBatch(pharmacy, product);
    return request((await customer.get('/notices')).items[0].id);
  }),
});

export default {
  'GET /notices': onNotice(id => ({ hides: id })),
  'POST /notices/:id/read': onNotice(id => ({ path: `/notices/${id}/read` })),
  'POST /notices/:id/dismiss': onNotice(id => ({ path: `/notices/${id}/dismiss` })),
  'GET /stock-alerts': {
    allow: ['customer'],
    prepare: onWait(({ product }) => ({ hides: product.id })),
  },
  'POST /stock-alerts': {
    allow: ['customer'],
    openToCustomers: true,
    prepare: onWait(({ wanted }) => ({ body: wanted })),
  },
  'DELETE /stock-alerts': {
    allow: ['customer'],
    openToCustomers: true,
    prepare: onWait(({ wanted }) => ({ path: `/stock-alerts?${new URLSearchParams(wanted)}` })),
  },
};
