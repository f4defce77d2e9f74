import { randomUUID } from 'node:crypto';

export const createSupplier = ({ admin }, name = 'Northline Wholesale') =>
  admin.post('/suppliers', { name });

export const draftPurchaseOrder = async (pharmacy, lines) =>
  pharmacy.procurement.post('/purchase-orders', {
    supplierId: (await createSupplier(pharmacy)).id,
    lines,
  });

export const submitPurchaseOrder = async (pharmacy, lines) => {
  const costed = lines.map(line => ({ unitCost: '1', ...line }));
  const { id } = await draftPurchaseOrder(pharmacy, costed);
  return pharmacy.procurement.post(`/purchase-orders/${id}/submit`);
};

/** The body of a receipt of `{productId, qty}` lines, each in date unless it says otherwise. */
export const deliveryOf = lines => ({
  id: randomUUID(),
  lines: lines.map(line => ({ batchNo: 'D1', expiry: '2099-06-30', ...line })),
});

export const setReorderLevel = ({ inventory }, product, reorderLevel) =>
  inventory.patch(`/stock-levels/${product.id}`, { reorderLevel });
