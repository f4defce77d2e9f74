import { createBranch } from '../../support/people.js';
import { createBatch, createProduct } from '../../support/products.js';
import { countOf, recall } from '../../support/stock.js';
import { STOCK_KEEPERS, STOCK_READERS } from '../who.js';

const RECALLERS = ['pharmacist', 'admin'];

const onBatch = (allow, request, details) => ({
  allow,
  prepare: async ({ pharmacy }) =>
    request(await createBatch(pharmacy, await createProduct(pharmacy), details), pharmacy),
});

const atBranch = (allow, path) =>
  onBatch(allow, ({ branchId, productId }) => ({
    path: `${path.replace(':productId', productId)}?branchId=${branchId}&productId=${productId}`,
  }));

const onStocktake = (allow, request) =>
  onBatch(allow, async (batch, { admin }) =>
    request((await admin.post('/stocktakes', { branchId: batch.branchId })).id, batch),
  );

const onTransfer = (allow, request, { incoming } = {}) =>
  onBatch(allow, async ({ productId }, { admin, tenant, branch }) => {
    const other = await createBranch(tenant);
    await createBatch({ branch: other }, { id: productId });
    const [from, to] = incoming ? [other, branch] : [branch, other];
    return request(
      (
        await admin.post('/transfers', {
          fromBranchId: from.id,
          toBranchId: to.id,
          lines: [{ productId, qty: 1 }],
        })
      ).id,
    );
  });

const onRecall = (allow, request) => ({
  ...onBatch(allow, async (batch, { admin }) => request(await recall(admin, batch))),
  tenantWide: true,
});

const held = { qty: 1, note: 'Dented' };

export default {
  'GET /stock-levels': atBranch(STOCK_READERS, '/stock-levels'),
  'GET /stock-levels/counts': atBranch(STOCK_READERS, '/stock-levels/counts'),
  'GET /stock-levels/:productId': atBranch(STOCK_READERS, '/stock-levels/:productId'),
  'PATCH /stock-levels/:productId': onBatch(STOCK_KEEPERS, ({ productId, branchId }) => ({
    path: `/stock-levels/${productId}`,
    body: { branchId, reorderLevel: 9 },
  })),
  'GET /stock-batches': onBatch([...STOCK_READERS, 'cashier'], ({ id, productId }) => ({
    path: `/stock-batches?productId=${productId}`,
    hides: id,
  })),
  'POST /stock-batches': onBatch(STOCK_KEEPERS, ({ productId, branchId }) => ({
    body: { productId, branchId, batchNo: 'B2', expiry: '06/2030', qty: 5, costPrice: '1.20' },
  })),
  'PATCH /stock-batches/:id': onBatch(STOCK_KEEPERS, ({ id }) => ({
    path: `/stock-batches/${id}`,
    body: { batchNo: 'A7', reason: 'Mistyped' },
  })),
  'POST /stock-batches/:id/adjustments': onBatch(STOCK_KEEPERS, ({ id }) => ({
    path: `/stock-batches/${id}/adjustments`,
    body: { kind: 'damaged', qty: 1 },
  })),
  'POST /stock-batches/:id/quarantines': onBatch(STOCK_READERS, ({ id }) => ({
    path: `/stock-batches/${id}/quarantines`,
    body: held,
  })),
  'POST /stock-batches/:id/releases': onBatch(RECALLERS, async ({ id }, { admin }) => {
    await admin.post(`/stock-batches/${id}/quarantines`, held);
    return { path: `/stock-batches/${id}/releases`, body: held };
  }),
  'GET /stock-moves': atBranch(STOCK_READERS, '/stock-moves'),
  'GET /expired-batches/total': atBranch(STOCK_READERS, '/expired-batches/total'),
  'POST /expired-batches/write-off': onBatch(
    STOCK_KEEPERS,
    ({ branchId }) => ({ body: { branchId } }),
    { expiresInDays: -1 },
  ),

  'GET /stocktakes': onStocktake(STOCK_READERS, id => ({ hides: id })),
  'POST /stocktakes': onBatch(STOCK_KEEPERS, ({ branchId }) => ({ body: { branchId } })),
  'GET /stocktakes/:id': onStocktake(STOCK_READERS, id => ({ path: `/stocktakes/${id}` })),
  'GET /stocktakes/:id/products': onStocktake(STOCK_READERS, id => ({
    path: `/stocktakes/${id}/products`,
  })),
  'POST /stocktakes/:id/counts': onStocktake(STOCK_KEEPERS, (id, batch) => ({
    path: `/stocktakes/${id}/counts`,
    body: countOf(batch, 3),
  })),
  'POST /stocktakes/:id/post': onStocktake(STOCK_KEEPERS, id => ({
    path: `/stocktakes/${id}/post`,
  })),
  'POST /stocktakes/:id/cancel': onStocktake(STOCK_KEEPERS, id => ({
    path: `/stocktakes/${id}/cancel`,
  })),

  'GET /transfers': onTransfer(STOCK_READERS, id => ({ hides: id })),
  'GET /transfers/destinations': atBranch(STOCK_KEEPERS, '/transfers/destinations'),
  'GET /transfers/:id': onTransfer(STOCK_READERS, id => ({ path: `/transfers/${id}` })),
  'POST /transfers': onBatch(STOCK_KEEPERS, async ({ productId, branchId }, { tenant }) => ({
    body: {
      fromBranchId: branchId,
      toBranchId: (await createBranch(tenant)).id,
      lines: [{ productId, qty: 1 }],
    },
  })),
  'POST /transfers/:id/receive': onTransfer(
    STOCK_KEEPERS,
    id => ({ path: `/transfers/${id}/receive` }),
    { incoming: true },
  ),
  'POST /transfers/:id/cancel': onTransfer(STOCK_KEEPERS, id => ({
    path: `/transfers/${id}/cancel`,
  })),

  'GET /recalls': onRecall(STOCK_READERS, ({ id }) => ({ hides: id })),
  'POST /recalls': onRecall(RECALLERS, ({ productId }) => ({
    body: { productId, batchNo: 'B2', reason: 'Impurity' },
  })),
  'POST /recalls/:id/lift': onRecall(RECALLERS, ({ id }) => ({
    path: `/recalls/${id}/lift`,
    body: { reason: 'The wrong lot was typed' },
  })),
  'GET /recalls/:id/customers': onRecall(RECALLERS, ({ id }) => ({
    path: `/recalls/${id}/customers`,
  })),
  'GET /lot-traces': onRecall(STOCK_READERS, ({ productId }) => ({
    path: `/lot-traces?productId=${productId}&batchNo=A1`,
  })),
};
