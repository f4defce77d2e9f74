import { randomUUID } from 'node:crypto';
import { toMoney } from '@ambervial/domain/money';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookDelivery } from '../../../server/src/features/purchasing/deliveries/bookDelivery.js';
import { correctDelivery } from '../../../server/src/features/purchasing/deliveries/correctDelivery.js';
import { lastDeliveriesOf } from '../../../server/src/features/stock/levels/queries.js';

export default async ({ staff: { procurement: officer }, harbour, suppliers, productNamed }) => {
  const today = todayAt(harbour.branches[0]);
  const line = async (name, terms, rise = 1) => {
    const productId = productNamed(name).id;
    const { lastCost } = (await lastDeliveriesOf([productId])).get(productId);
    const costPrice = toMoney(lastCost * rise, officer.tenant.currency);
    return { productId, costPrice, expiry: addDays(today, 940), ...terms };
  };
  const book = (supplier, invoice) =>
    bookDelivery(officer, { id: randomUUID(), supplierId: supplier.id, ...invoice });

  const mistyped = await book(suppliers[1], {
    invoiceNo: 'AG-55120',
    invoiceDate: addDays(today, -2),
    lines: [
      await line('Senna', { qty: 100, batchNo: 'S2208' }),
      await line('Bisacodyl', { qty: 12, batchNo: 'V8' }),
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
      await line('Famotidine', { qty: 10, freeQty: 1, batchNo: 'F7741' }),
      await line('Loperamide', { qty: 24, discountPercent: '5', batchNo: 'LP310' }),
      await line('Lactulose', { qty: 6, batchNo: 'LC958' }, 1.3),
      await line('Walking stick', { qty: 4, taxRate: '10' }),
    ],
  });
};
