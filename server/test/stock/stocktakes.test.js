import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createBatch, createProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { batchesOf, countOf } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

/** An open stocktake in a shop that holds one batch of 50. */
const startCounting = async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const product = await createProduct(pharmacy);
  const batch = await createBatch(pharmacy, product);
  const path = `/stocktakes/${(await inventory.post('/stocktakes')).id}`;
  return { pharmacy, inventory, product, batch, path };
};

test('a count opens at 50, 5 are sold, 44 are counted, 2 more are sold: posting takes 1 and leaves 42', async () => {
  const { pharmacy, inventory, product, batch, path } = await startCounting();
  const count = { ...countOf(batch, 44), id: randomUUID() };

  await sell(pharmacy.cashier, [units(product, 5)]);
  await inventory.post(`${path}/counts`, count);
  await sell(pharmacy.cashier, [units(product, 2)]);
  // As after a lost reply.
  await inventory.post(`${path}/counts`, count);
  const posts = await Promise.all([1, 2].map(() => inventory.attempt.post(`${path}/post`)));

  const [move] = (await inventory.get(`/stock-moves?productId=${product.id}`)).items;
  assert.deepEqual(posts.map(reply => reply.status).sort(), [200, 409]);
  assert.deepEqual([move.reason, move.delta, (await batch.reload()).qty], ['adjust', -1, 42]);
});

test('a loss that is booked by hand after the count is not posted again', async () => {
  const { inventory, batch, path } = await startCounting();

  await inventory.post(`${path}/counts`, countOf(batch, 47));
  await inventory.post(`/stock-batches/${batch.id}/adjustments`, { kind: 'missing', qty: 3 });
  await inventory.post(`${path}/post`);

  assert.equal((await batch.reload()).qty, 47);
});

test('a lot is counted once across its costs, a lot found is booked in, and one not counted stays', async () => {
  const { pharmacy, inventory, product, batch, path } = await startCounting();
  await createBatch(pharmacy, product, { batchNo: 'a1', costPrice: '2', qty: 10 });
  await createBatch(pharmacy, product, {
    batchNo: 'B2',
    expiresInDays: 400,
    costPrice: '3',
    qty: 7,
  });

  await inventory.post(`${path}/counts`, countOf(batch, 99));
  await inventory.post(`${path}/counts`, countOf(batch, 0));
  await inventory.post(
    `${path}/counts`,
    countOf({ productId: product.id, batchNo: 'C3', expiry: '01/2099' }, 4),
  );
  const [{ lots }] = (await inventory.get(`${path}/products?show=uncounted`)).items;
  await inventory.post(`${path}/post`);

  const batches = await batchesOf(inventory, product);
  assert.deepEqual(
    lots.map(lot => [lot.batchNo, lot.expectedQty, lot.countedQty]),
    [
      ['A1', 60, 0],
      ['B2', null, null],
      ['C3', 0, 4],
    ],
  );
  assert.deepEqual(
    batches.map(({ qty }) => qty),
    [0, 0, 7, 4],
  );
  assert.equal(batches.at(-1).costPrice, '3.0000');
});

test('a branch has one open stocktake, and a cancelled one changes nothing', async () => {
  const { inventory, batch, path } = await startCounting();
  await assertRefused(inventory.attempt.post('/stocktakes'), 409, 'stock.stocktakeOpen');
  await assertRefused(
    inventory.attempt.post(`${path}/counts`, countOf(batch, '')),
    422,
    'stock.nothingCounted',
  );

  await inventory.post(`${path}/counts`, countOf(batch, 1));
  await inventory.post(`${path}/cancel`);

  await assertRefused(
    inventory.attempt.post(`${path}/counts`, countOf(batch, 2)),
    409,
    'stock.stocktakeClosed',
  );
  assert.equal((await batch.reload()).qty, 50);
  assert.equal((await inventory.post('/stocktakes')).number, 2);
});
