import { createBatch, createProduct } from '../../support/products.js';
import { countOf } from '../../support/stock.js';
import { STOCK_KEEPERS } from '../who.js';

export default {
  'POST /stocktakes/:id/answers': {
    allow: STOCK_KEEPERS,
    prepare: async ({ pharmacy }) => {
      const { admin, branch } = pharmacy;
      const batch = await createBatch(pharmacy, await createProduct(pharmacy));
      const path = `/stocktakes/${(await admin.post('/stocktakes', { branchId: branch.id })).id}`;
      await admin.post(`${path}/counts`, countOf(batch, 47));
      await admin.post(`/stock-batches/${batch.id}/adjustments`, { kind: 'missing', qty: 3 });
      const [{ lots }] = (await admin.get(`${path}/products?show=questions`)).items;
      const [{ moveId }] = lots[0].questions;
      return { path: `${path}/answers`, body: { moveId, allowedQty: 0 } };
    },
  },
};
