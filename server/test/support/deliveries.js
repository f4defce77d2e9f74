import { fileForm } from './client.js';
import { createPharmacy } from './people.js';
import { createSupplier, deliveryOf, submitPurchaseOrder } from './procurement.js';
import { createProduct } from './products.js';

/** A pharmacy, a supplier and one product, on an order if one is `ordered`. Lines are of that product unless they say. */
export const expectDelivery = async ({ ordered, ...details } = {}) => {
  const pharmacy = await createPharmacy();
  const { procurement: officer } = pharmacy;
  const product = await createProduct(pharmacy, details);
  const order =
    ordered && (await submitPurchaseOrder(pharmacy, [{ productId: product.id, ...ordered }]));
  const supplierId = order?.supplierId ?? (await createSupplier(pharmacy)).id;
  const withLines = lines => deliveryOf(lines.map(line => ({ productId: product.id, ...line })));
  const bodyOf = (lines, invoice) => ({
    ...withLines(lines),
    supplierId,
    purchaseOrderId: order?.id,
    ...invoice,
  });

  return {
    pharmacy,
    officer,
    product,
    supplierId,
    bodyOf,
    book: (...delivery) => officer.post('/deliveries', bodyOf(...delivery)),
    correct: ({ id }, lines, invoice) =>
      officer.attempt.post(`/deliveries/${id}/corrections`, {
        ...withLines(lines),
        reason: 'Mistyped',
        ...invoice,
      }),
    readOrder: () => officer.get(`/purchase-orders/${order.id}`),
    batches: async () =>
      (await officer.get('/stock-batches?inStock=true')).items
        .map(({ qty, batchNo, costPrice }) => `${qty} of ${batchNo} at ${Number(costPrice)}`)
        .sort(),
  };
};

export const invoiceFile = (rows, fields) =>
  fileForm('file', 'invoice.csv', rows.join('\n'), fields);
