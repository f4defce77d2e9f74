import { openAccount } from '../../support/suppliers.js';
import { BOOKKEEPERS, PROCUREMENT_READERS, STOCK_KEEPERS } from '../who.js';

const reason = 'A slip';

const afterDelivery = (allow, request) => ({
  allow,
  prepare: async ({ pharmacy }) => {
    const account = await openAccount({}, pharmacy);
    const delivery = await account.buy();
    return request({
      ...account,
      delivery,
      lines: [{ batchId: delivery.lines[0].batchId, qty: 1 }],
      about: { supplierId: account.supplier.id, branchId: pharmacy.branch.id },
    });
  },
});

export default {
  'GET /suppliers/:id/statement': afterDelivery(PROCUREMENT_READERS, ({ supplier, delivery }) => ({
    path: `/suppliers/${supplier.id}/statement`,
    hides: delivery.id,
  })),
  'GET /suppliers/:id/products': afterDelivery(PROCUREMENT_READERS, ({ supplier, delivery }) => ({
    path: `/suppliers/${supplier.id}/products`,
    hides: delivery.id,
  })),
  'GET /supplier-invoices': afterDelivery(PROCUREMENT_READERS, ({ delivery }) => ({
    hides: delivery.id,
  })),
  'GET /returnable-batches': afterDelivery(STOCK_KEEPERS, ({ product, branch }) => ({
    path: `/returnable-batches?productId=${product.id}&branchId=${branch.id}`,
  })),
  'POST /supplier-returns': afterDelivery(STOCK_KEEPERS, ({ about, lines }) => ({
    body: { ...about, lines, reason },
  })),
  'GET /supplier-returns/:id': afterDelivery(PROCUREMENT_READERS, async ({ sendBack, lines }) => ({
    path: `/supplier-returns/${(await sendBack(lines)).id}`,
  })),
  'POST /supplier-returns/:id/cancel': afterDelivery(
    STOCK_KEEPERS,
    async ({ sendBack, lines }) => ({
      path: `/supplier-returns/${(await sendBack(lines)).id}/cancel`,
      body: { reason },
    }),
  ),
  'POST /supplier-payments': afterDelivery(BOOKKEEPERS, ({ about }) => ({
    body: { ...about, amount: '5', method: 'bank' },
  })),
  'GET /supplier-payments/:id': afterDelivery(PROCUREMENT_READERS, async ({ pay }) => ({
    path: `/supplier-payments/${(await pay('5')).id}`,
  })),
  'POST /supplier-payments/:id/cancel': afterDelivery(BOOKKEEPERS, async ({ pay }) => ({
    path: `/supplier-payments/${(await pay('5')).id}/cancel`,
    body: { reason },
  })),
};
