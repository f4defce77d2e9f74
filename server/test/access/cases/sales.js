import { createStockedProduct } from '../../support/products.js';
import { approvalBy, refundOf, saleOf, sell, units } from '../../support/sales.js';
import { COUNTER_STAFF } from '../who.js';

const READERS = [...COUNTER_STAFF, 'finance'];

const onProduct =
  request =>
  async ({ pharmacy }) =>
    request(await createStockedProduct(pharmacy, { barcode: '123' }), pharmacy);

const onSale = request =>
  onProduct(async (product, pharmacy) =>
    request(await sell(pharmacy.cashier, [units(product)]), pharmacy),
  );

export default {
  'POST /sales': {
    allow: COUNTER_STAFF,
    prepare: onProduct((product, { branch }) => ({
      body: saleOf([units(product)], { branchId: branch.id }),
    })),
  },
  'GET /sales': { allow: READERS, prepare: onSale(({ id }) => ({ hides: id })) },
  'GET /sales/:id': { allow: READERS, prepare: onSale(({ id }) => ({ path: `/sales/${id}` })) },
  'POST /sales/:id/refunds': {
    allow: COUNTER_STAFF,
    prepare: onSale(({ id, items }, { pharmacist }) => ({
      path: `/sales/${id}/refunds`,
      body: refundOf(items, { approval: approvalBy(pharmacist) }),
    })),
  },
  'GET /products/:id/other-branches': {
    allow: COUNTER_STAFF,
    prepare: onProduct(({ id }, { branch }) => ({
      path: `/products/${id}/other-branches?branchId=${branch.id}`,
    })),
  },
  'GET /approvers': {
    allow: COUNTER_STAFF,
    prepare: ({ pharmacy }) => ({
      path: `/approvers?branchId=${pharmacy.branch.id}`,
      hides: pharmacy.pharmacist.membershipId,
    }),
  },
  'POST /approval-checks': {
    allow: COUNTER_STAFF,
    prepare: ({ pharmacy: { branch, pharmacist } }) => ({
      body: { branchId: branch.id, approval: approvalBy(pharmacist) },
    }),
  },
  'GET /pack-checks': {
    allow: COUNTER_STAFF,
    prepare: onProduct((product, { branch }) => ({
      path: `/pack-checks?branchId=${branch.id}&barcode=${product.barcode}&batchNo=A1`,
    })),
  },
};
