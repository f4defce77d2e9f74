import { randomUUID } from 'node:crypto';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../../server/src/features/pharmacy/branches/todayAt.js';
import { bookOpeningStock } from '../../../server/src/features/stock/batches/bookOpeningStock.js';
import { adjustBatch } from '../../../server/src/features/stock/batches/changeBatch.js';
import { correctBatch } from '../../../server/src/features/stock/batches/correctBatch.js';

/** An open box that was booked with two slips, and then put right. */
export default async ({ staff: { inventory }, harbour, productNamed }) => {
  const { id } = await bookOpeningStock(inventory, {
    id: randomUUID(),
    productId: productNamed('Amoxicillin').id,
    batchNo: 'V8104',
    expiry: addDays(todayAt(harbour.branches[0]), 420),
    qty: 4,
    looseQty: 12,
    costPrice: '39.00',
  });
  await correctBatch(inventory, id, {
    batchNo: 'V3104',
    costPrice: '3.90',
    reason: 'Misread the box',
  });
  await adjustBatch(inventory, id, {
    id: randomUUID(),
    kind: 'damaged',
    looseQty: 3,
    note: 'Strip crushed',
  });
};
