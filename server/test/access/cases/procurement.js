import {
  createSupplier,
  deliveryOf,
  draftPurchaseOrder,
  submitPurchaseOrder,
} from '../../support/procurement.js';
import { createProduct, createStockedProduct } from '../../support/products.js';
import { sell, units } from '../../support/sales.js';
import { PROCUREMENT_READERS, STOCK_KEEPERS } from '../who.js';

const onOrder =
  (make, request) =>
  async ({ pharmacy }) => {
    const product = await createProduct(pharmacy);
    const { id } = await make(pharmacy, [units(product, 5)]);
    return request({
      id,
      pharmacy,
      path: `/purchase-orders/${id}`,
      delivery: deliveryOf([units(product)]),
    });
  };

const step = name => ({
  allow: STOCK_KEEPERS,
  prepare: onOrder(draftPurchaseOrder, ({ path }) => ({ path: `${path}/${name}` })),
});

export default {
  'GET /purchase-orders': {
    allow: PROCUREMENT_READERS,
    prepare: onOrder(draftPurchaseOrder, ({ id }) => ({ hides: id })),
  },
  'GET /purchase-orders/:id': {
    allow: PROCUREMENT_READERS,
    prepare: onOrder(draftPurchaseOrder, ({ path }) => ({ path })),
  },
  'POST /purchase-orders': {
    allow: STOCK_KEEPERS,
    prepare: async ({ pharmacy }) => ({
      body: {
        branchId: pharmacy.branch.id,
        supplierId: (await createSupplier(pharmacy)).id,
        lines: [units(await createProduct(pharmacy))],
      },
    }),
  },
  'PATCH /purchase-orders/:id': {
    allow: STOCK_KEEPERS,
    prepare: onOrder(draftPurchaseOrder, ({ path }) => ({ path, body: { note: 'Back door' } })),
  },
  'POST /purchase-orders/:id/submit': step('submit'),
  'POST /purchase-orders/:id/cancel': step('cancel'),
  'POST /purchase-orders/:id/receipts': {
    allow: STOCK_KEEPERS,
    prepare: onOrder(submitPurchaseOrder, ({ path, delivery }) => ({
      path: `${path}/receipts`,
      body: delivery,
    })),
  },
  'POST /purchase-orders/:id/close': {
    allow: STOCK_KEEPERS,
    prepare: onOrder(submitPurchaseOrder, async ({ pharmacy, path, delivery }) => {
      await pharmacy.admin.post(`${path}/receipts`, delivery);
      return { path: `${path}/close` };
    }),
  },
  'GET /suggested-orders': {
    allow: PROCUREMENT_READERS,
    prepare: async ({ pharmacy }) => {
      const product = await createStockedProduct(pharmacy, { qty: 2 });
      await sell(pharmacy.cashier, [units(product)]);
      return { path: `/suggested-orders?branchId=${pharmacy.branch.id}`, hides: product.id };
    },
  },
  'POST /suggested-orders/drafts': {
    allow: STOCK_KEEPERS,
    prepare: ({ pharmacy }) => ({ body: { branchId: pharmacy.branch.id } }),
  },
};
