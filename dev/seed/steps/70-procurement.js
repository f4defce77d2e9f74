import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookReceipt } from '../../../server/src/features/purchasing/deliveries/bookDelivery.js';
import { advancePurchaseOrder } from '../../../server/src/features/purchasing/purchaseOrders/advancePurchaseOrder.js';
import { createPurchaseOrder } from '../../../server/src/features/purchasing/purchaseOrders/savePurchaseOrder.js';

const ORDERS = [
  {
    ordered: { Ramipril: 20, Losartan: 20, Bisoprolol: 10 },
    delivered: { Ramipril: 20, Losartan: 20, Bisoprolol: 10 },
    invoiceNo: 'INV-20874',
  },
  {
    ordered: { Omeprazole: 40, Cetirizine: 30, Loratadine: 20 },
    delivered: { Omeprazole: 24, Cetirizine: 30 },
  },
  { ordered: { Permethrin: 12, 'Vitamin D3': 24, Zinc: 20 } },
  { ordered: { Sertraline: 15, Levothyroxine: 20 }, isDraft: true },
];

export default async ({ staff: { procurement: officer }, harbour, suppliers, productNamed }) => {
  const linesOf = units =>
    Object.entries(units).map(([name, qty]) => ({ productId: productNamed(name).id, qty }));
  const expiry = addDays(todayAt(harbour.branches[0]), 910);

  for (const [index, { ordered, delivered, invoiceNo, isDraft }] of ORDERS.entries()) {
    const { id } = await createPurchaseOrder(officer, {
      id: randomUUID(),
      supplierId: suppliers[index % suppliers.length].id,
      lines: linesOf(ordered),
    });
    if (!isDraft) {
      await advancePurchaseOrder(officer, id, 'submit');
    }
    if (delivered) {
      const lines = linesOf(delivered).map((line, position) => ({
        ...line,
        expiry,
        batchNo: `N7${index}4${position}`,
      }));
      await bookReceipt(officer, id, { id: randomUUID(), invoiceNo, lines });
    }
  }
};
