import { createBatch, createProduct } from '../../support/products.js';
import { STOCK_KEEPERS, STOCK_READERS } from '../who.js';

const onBatch =
  request =>
  async ({ pharmacy }) =>
    request(await createBatch(pharmacy, await createProduct(pharmacy)), pharmacy);

export default {
  'GET /stock-batches': {
    allow: [...STOCK_READERS, 'cashier'],
    prepare: onBatch(({ id, productId }) => ({
      path: `/stock-batches?productId=${productId}`,
      hides: id,
    })),
  },
  'POST /stock-batches': {
    allow: STOCK_KEEPERS,
    prepare: onBatch(({ productId, branchId }) => ({
      body: { productId, branchId, batchNo: 'B2', expiry: '06/2030', qty: 5, costPrice: '1.20' },
    })),
  },
};
