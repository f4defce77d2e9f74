import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { countOf } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a stocktake is not posted with a count that came after its review', async () => {
  const pharmacy = await createPharmacy();
  const { inventory, admin } = pharmacy;
  const batch = await createBatch(pharmacy, await createProduct(pharmacy));
  const path = `/stocktakes/${(await inventory.post('/stocktakes')).id}`;
  await inventory.post(`${path}/counts`, countOf(batch, 49));
  const { version } = await admin.get(path);
  await inventory.post(`${path}/counts`, countOf(batch, 4));

  await assertRefused(admin.attempt.post(`${path}/post`, { version }), 409, 'stock.countsChanged');
  assert.equal((await batch.reload()).qty, 50);

  await admin.post(`${path}/post`, { version: (await admin.get(path)).version });
  assert.equal((await batch.reload()).qty, 4);
});

test('more expired units than were shown are not written off', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const product = await createProduct(pharmacy);
  const batch = await createBatch(pharmacy, product, { expiry: '2020-01-31', qty: 30 });
  const writeOff = expectedQty =>
    inventory.attempt.post('/expired-batches/write-off', { expectedQty });

  await assertRefused(writeOff(3), 409, 'errors.conflict');
  assert.equal((await batch.reload()).qty, 30);

  await writeOff(30);
  assert.equal((await batch.reload()).qty, 0);
});
