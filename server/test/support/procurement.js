import { randomUUID } from 'node:crypto';

export const createSupplier = ({ admin }, name = 'Northline Wholesale') =>
  admin.post('/suppliers', { name });

export const draftPurchaseOrder = async (pharmacy, lines) =>
  pharmacy.procurement.post('/purchase-orders', {
    supplierId: (await createSupplier(pharmacy)).id,
    lines,
  });

export const submitPurchaseOrder = async (pharmacy, lines) =>
  pharmacy.procurement.post(
    `/purchase-orders/${(await draftPurchaseOrder(pharmacy, lines)).id}/submit`,
  );

/** The body of a receipt of `{productId, qty}` lines, each in date unless it says otherwise. */
export const deliveryOf = lines => ({
  id: randomUUID(),
  lines: lines.map(line => ({ batchNo: 'D1', expiry: '2099-06-30', ...line })),
});
