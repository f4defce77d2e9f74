import { randomUUID } from 'node:crypto';
import { toMoney } from '@ambervial/domain/money';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookDelivery } from '../../../server/src/features/purchasing/deliveries/bookDelivery.js';
import { correctDelivery } from '../../../server/src/features/purchasing/deliveries/correctDelivery.js';

export default async ({ staff: { procurement: officer }, harbour, suppliers, productNamed }) => {
  const today = todayAt(harbour.branches[0]);
  const line = (name, shareOfPrice, terms) => ({
    productId: productNamed(name).id,
    costPrice: toMoney(productNamed(name).price * shareOfPrice, officer.tenant.currency),
    expiry: addDays(today, 940),
    ...terms,
  });
  const book = (supplier, invoice) =>
    bookDelivery(officer, { id: randomUUID(), supplierId: supplier.id, ...invoice });

  const mistyped = await book(suppliers[1], {
    invoiceNo: 'AG-55120',
    invoiceDate: addDays(today, -2),
    lines: [
      line('Senna', 0.55, { qty: 100, batchNo: 'S2208' }),
      line('Bisacodyl', 0.55, { qty: 12, batchNo: 'V8' }),
    ],
  });
  const [senna, bisacodyl] = mistyped.lines;
  await correctDelivery(officer, mistyped.id, {
    id: randomUUID(),
    reason: 'Checked against the paper',
    lines: [
      { ...senna, qty: 10 },
      { ...bisacodyl, batchNo: 'V3' },
    ],
  });

  // Lactulose has become so dear that it calls for a new price.
  await book(suppliers[0], {
    invoiceNo: 'INV-20931',
    discount: '2',
    lines: [
      line('Famotidine', 0.55, { qty: 10, freeQty: 1, batchNo: 'F7741' }),
      line('Loperamide', 0.55, { qty: 24, discountPercent: '5', batchNo: 'LP310' }),
      line('Lactulose', 0.85, { qty: 6, batchNo: 'LC958' }),
      line('Walking stick', 0.5, { qty: 4, taxRate: '10' }),
    ],
  });
};
