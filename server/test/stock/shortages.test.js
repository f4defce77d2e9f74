import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a product’s status, the filters and the count agree on what is low and what is out', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  await createStockedProduct(pharmacy, { name: 'Above the level', qty: 6 });
  await createStockedProduct(pharmacy, { name: 'At the level', qty: 5 });
  await createProduct(pharmacy, { name: 'Never stocked' });
  for (const product of [
    await createStockedProduct(pharmacy, { name: 'Mostly expired', qty: 1 }),
    await createProduct(pharmacy, { name: 'Wholly expired' }),
  ]) {
    await createBatch(pharmacy, product, { expiresInDays: -1 });
  }

  const listed = async show =>
    (await inventory.get(`/stock-levels?show=${show}`)).items.map(
      ({ name, status }) => `${name}: ${status}`,
    );
  const low = ['At the level: low', 'Mostly expired: low'];
  const out = ['Never stocked: out', 'Wholly expired: out'];
  assert.deepEqual(await listed('all'), ['Above the level: in_stock', ...low, ...out]);
  assert.deepEqual(await listed('low'), low);
  assert.deepEqual(await listed('out'), out);
  assert.deepEqual(await inventory.get('/stock-levels/counts'), { low: 2, expiring: 2 });
});
