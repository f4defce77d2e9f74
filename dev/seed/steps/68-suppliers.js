import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import Big from 'big.js';
import { Supplier } from '../../../server/src/db/models/index.js';
import { paySupplier } from '../../../server/src/features/finance/partyPayments/supplierPayments.js';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookDelivery } from '../../../server/src/features/purchasing/deliveries/bookDelivery.js';
import { returnGoods } from '../../../server/src/features/purchasing/supplierReturns/returnGoods.js';

const SHARE_OF_PRICE = 0.5;

export default async ({ staff: { procurement, finance }, harbour, suppliers, productNamed }) => {
  const [northline, atlantic, beacon] = suppliers;
  const dateOf = daysAgo => addDays(todayAt(harbour.branches[0]), -daysAgo);
  const about = supplier => ({
    id: randomUUID(),
    supplierId: supplier.id,
    branchId: harbour.branches[0].id,
  });

  const buy = (supplier, invoiceNo, daysAgo, packs) =>
    bookDelivery(procurement, {
      ...about(supplier),
      invoiceNo,
      invoiceDate: dateOf(daysAgo),
      lines: Object.entries(packs).map(([name, qty]) => ({
        productId: productNamed(name).id,
        qty,
        costPrice: Big(productNamed(name).price).times(SHARE_OF_PRICE).toFixed(2),
        batchNo: `${name[0]}${5000 + daysAgo}`,
        expiry: dateOf(daysAgo - 980),
      })),
    });
  const pay = (supplier, amount, daysAgo, details) =>
    paySupplier(finance, {
      ...about(supplier),
      amount,
      date: dateOf(daysAgo),
      method: 'bank',
      ...details,
    });

  const paid = await buy(northline, 'NW-20114', 66, { Simvastatin: 40, Furosemide: 30 });
  await buy(northline, 'NW-20388', 42, { Atorvastatin: 40, Apixaban: 12, Warfarin: 20 });
  const latest = await buy(northline, 'NW-20671', 25, { Pantoprazole: 30, Lactulose: 18 });
  await pay(northline, paid.total, 37, { reference: 'TR 8841' });
  await pay(northline, '200', 9, { reference: 'TR 9107' });
  await returnGoods(procurement, {
    ...about(northline),
    lines: [{ batchId: latest.lines[1].batchId, qty: 3, looseQty: 0 }],
    reason: 'Bottles leaked in the crate',
  });

  await buy(atlantic, 'AG/7730', 19, { 'Folic acid': 36, 'Ferrous sulfate': 36, Senna: 24 });

  const onTheSpot = await buy(beacon, '5562', 2, { Calamine: 12 });
  await pay(beacon, onTheSpot.total, 2, { method: 'cash' });

  await Supplier.create({
    tenantId: harbour.tenant.id,
    name: 'Old Port Drug Company',
    archived: true,
  });
};
