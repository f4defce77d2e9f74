import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('the Expiring list and its count hold every product that Write off all takes from', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const listed = async query =>
    (await inventory.get(`/stock-levels?${query}`)).items.map(({ name }) => name);
  for (const details of [{ name: 'Aspirin' }, { name: 'Zinc', archived: true }]) {
    const product = await createProduct(pharmacy, details);
    await createBatch(pharmacy, product, { qty: 4, expiresInDays: -1 });
  }
  await createStockedProduct(pharmacy, { name: 'Iron', archived: true, qty: 2 });

  assert.equal((await inventory.get('/expired-batches/total')).qty, 8);
  assert.deepEqual(await listed('show=expiring'), ['Aspirin', 'Zinc']);
  assert.deepEqual(await listed('show=expiring&q=zinc'), ['Zinc']);
  assert.deepEqual(await listed('show=expiring&archived=true'), ['Zinc']);
  assert.deepEqual(await listed('show=out'), ['Aspirin']);
  assert.deepEqual(await inventory.get('/stock-levels/counts'), { low: 0, expiring: 2 });
});
