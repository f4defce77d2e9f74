import assert from 'node:assert/strict';
import { test } from 'node:test';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPerson } from '../support/people.js';
import { createBatch } from '../support/products.js';
import { attemptSale, openCounter, sell } from '../support/sales.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a scanned pack that is expired or recalled is refused, and any other lot stays on its line', async () => {
  const pharmacy = await openCounter({ barcode: '123' });
  const { cashier, admin, branch, product, lines } = pharmacy;
  await createBatch(pharmacy, product, { batchNo: 'OLD', expiresInDays: -1 });
  await recall(admin, { productId: product.id, batchNo: 'K17' });
  const scanning = pack => ({ scanned: [{ ...pack, productId: product.id }] });
  const order = await readyOrder(await createPerson(), pharmacy, lines);

  for (const [pack, code] of [
    [{ batchNo: 'k17' }, 'sales.packRecalled'],
    [{ batchNo: 'OLD' }, 'sales.packExpired'],
    [{ batchNo: 'A1', expiry: '2020-01-31' }, 'sales.packExpired'],
  ]) {
    await assertRefused(
      cashier.attempt.get(`/pack-checks?${new URLSearchParams({ ...pack, barcode: '0123' })}`),
      422,
      code,
    );
    await assertRefused(attemptSale(cashier, lines, scanning(pack)), 422, code);
    await assertRefused(
      attemptSale(cashier, undefined, { ...scanning(pack), orderId: order.id }),
      422,
      code,
    );
  }
  const { id } = await sell(cashier, lines, scanning({ batchNo: 'B"2', expiry: todayAt(branch) }));
  const { items, allocations } = await cashier.get(`/sales/${id}`);
  assert.deepEqual([items[0].scannedLots, allocations[0].batchNo], [['B"2'], 'A1']);
});

test('a code without separators is read against the lots that the pharmacy knows', async () => {
  const pharmacy = await openCounter({ barcode: '9506000111117' });
  const { cashier, admin, product } = pharmacy;
  await createBatch(pharmacy, product, { batchNo: 'OLD', expiresInDays: -1 });
  await recall(admin, { productId: product.id, batchNo: 'K17' });
  const check = rest =>
    cashier.attempt.get(`/pack-checks?barcode=9506000111117&code=0109506000111117${rest}`);

  await assertRefused(check('21SN99310K1717600630'), 422, 'sales.packRecalled');
  await assertRefused(check('10OLD17200131'), 422, 'sales.packExpired');
  assert.deepEqual((await check('10A121SN993')).body, { batchNo: 'A1' });
});
