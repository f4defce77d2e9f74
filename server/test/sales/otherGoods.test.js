import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StockMove } from '../../src/db/models/index.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { loose, openCounter, refund, sell, units } from '../support/sales.js';
import { secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('walking sticks are sold and returned with no lot or expiry', async () => {
  const pharmacy = await createPharmacy();
  const stick = await createProduct(pharmacy, { name: 'Walking stick', tracking: 'count' });
  const batch = await createBatch(pharmacy, stick, { qty: 4, batchNo: null, expiry: null });

  const sale = await sell(pharmacy.admin, [units(stick, 3)]);
  assert.deepEqual(
    sale.allocations.map(lot => [lot.batchNo, lot.expiry, lot.qty]),
    [[null, null, 3]],
  );
  await refund(pharmacy.admin, sale, [units(stick)]);
  await batch.reload();
  assert.deepEqual([batch.qty, batch.quarantinedQty], [2, 1]);
});

test('a service is sold, found and refunded, and moves no stock', async () => {
  const pharmacy = await openCounter();
  const { admin, lines } = pharmacy;
  const check = await createProduct(pharmacy, { name: 'Pressure check', tracking: 'none' });
  await sell(admin, lines);
  const sale = await sell(admin, [units(check, 2)]);
  const listed = async () =>
    (await admin.get(`/sales?productId=${check.id}`)).items.map(row => [row.id, row.allReturned]);

  assert.equal((await refund(admin, sale, [units(check)])).total, '2.40');
  assert.deepEqual(await listed(), [[sale.id, false]]);
  await refund(admin, sale, [units(check)]);
  assert.deepEqual(await listed(), [[sale.id, true]]);
  assert.equal(await StockMove.count({ where: { productId: check.id } }), 0);
});

test('a cashier learns only the names of the branches that have some, and how much', async () => {
  const pharmacy = await openCounter({ sellLoose: true });
  const { cashier, product } = pharmacy;
  const hillside = await secondBranch(pharmacy);
  await createBatch(hillside, product, { qty: 4 });
  await sell(hillside.pharmacist, [loose(product, 5)]);
  await createBatch(await secondBranch(pharmacy, { name: 'Quay' }), product, { expiresInDays: -1 });

  assert.deepEqual((await cashier.get(`/products/${product.id}/other-branches`)).items, [
    { branchName: 'Hillside', sellable: 3, sellableLoose: 15 },
  ]);
});
