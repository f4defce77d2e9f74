import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RegisterEntry } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { MORPHINE } from '../support/register.js';
import { batchesOf, secondBranch } from '../support/stock.js';
import { lotNamed, openCount } from '../support/stocktakes.js';
import { withServer } from '../support/withServer.js';

withServer();

const addStock = async (shop, quantity, details) =>
  shop.inventory.post('/stock-batches', {
    productId: (await createProduct(shop, details)).id,
    ...lotNamed('A'),
    costPrice: '2',
    ...quantity,
  });

const takeBack = (client, batch, change) =>
  client.post(`/stock-batches/${batch.id}/adjustments`, { kind: 'mistyped', ...change });

test('stock that was entered by mistake leaves once, and is no loss', async () => {
  const shop = await createPharmacy();
  const batch = await addStock(shop, { qty: 200, looseQty: 5 }, { packSize: 10, sellLoose: true });
  const change = { id: randomUUID(), qty: 180, looseQty: 5 };

  await takeBack(shop.inventory, batch, change);
  const { qty, looseQty, value } = await takeBack(shop.inventory, batch, change);
  assert.deepEqual([qty, looseQty, Number(value)], [20, 0, 40]);

  const corrected = await shop.inventory.patch(`/stock-batches/${batch.id}`, {
    costPrice: '3',
    reason: 'Mistyped',
  });
  assert.equal(Number(corrected.value), 60);
  assert.equal((await shop.finance.get('/reports/profit')).totals.profit, '0.00');
});

test('only what the branch added itself can be taken back', async () => {
  const shop = await createPharmacy();
  const hillside = await secondBranch(shop);
  const shelf = await openCount(shop, {});
  await shelf.addStock(5);
  await shelf.adjust('found', 3);
  await shelf.deliver(4, 'B');
  const { id } = await shelf.send(1, hillside);
  await hillside.inventory.post(`/transfers/${id}/receive`, { lines: [] });
  const [added, delivered] = await batchesOf(shop.inventory, shelf.product);
  const [arrived] = await batchesOf(hillside.inventory, shelf.product);

  for (const [{ inventory }, batch, qty, code] of [
    [shop, added, 6, 'inventory.mistypedNotAdded'],
    [shop, delivered, 1, 'inventory.mistypedDelivery'],
    [hillside, arrived, 1, 'inventory.mistypedNotAdded'],
  ]) {
    await assertRefused(takeBack(inventory.attempt, batch, { qty }), 422, code);
  }
  assert.deepEqual(await shelf.readBooks(), { A: 7, B: 4 });
});

test('a slip that a count has already found is not taken off twice', async () => {
  const shop = await createPharmacy();
  const shelf = await openCount(shop, {});
  await shelf.addStock(200);
  await shelf.count({ A: 20 });
  await shelf.adjust('mistyped', 180);

  assert.deepEqual(await shelf.post(), { A: 20 });
});

test('a controlled drug’s register gets the correction', async () => {
  const shop = await createPharmacy();
  const batch = await addStock(shop, { qty: 10 }, MORPHINE);
  await takeBack(shop.inventory, batch, { qty: 9 });

  const where = { productId: batch.productId, kind: 'correction' };
  assert.equal(await RegisterEntry.count({ where }), 1);
});

test('two tablets cannot take back more than was added, even if more was found since', async () => {
  const shop = await createPharmacy();
  const batch = await addStock(shop, { qty: 30 });
  await shop.inventory.post(`/stock-batches/${batch.id}/adjustments`, { kind: 'found', qty: 30 });

  const replies = await Promise.all(
    [shop.inventory, shop.admin].map(client => takeBack(client.attempt, batch, { qty: 20 })),
  );
  assert.deepEqual(replies.map(({ body }) => body.code ?? body.qty).sort(), [
    40,
    'inventory.mistypedNotAdded',
  ]);
});

test('too much that was taken back is added again, with no gain or loss', async () => {
  const shop = await createPharmacy();
  const batch = await addStock(shop, { qty: 200 });
  await takeBack(shop.inventory, batch, { qty: 200 });
  await shop.inventory.patch(`/stock-batches/${batch.id}`, { costPrice: '3', reason: 'Mistyped' });

  const { id, qty, value } = await shop.inventory.post('/stock-batches', {
    ...{ productId: batch.productId, qty: 20, costPrice: '3' },
    ...lotNamed('A'),
  });
  assert.deepEqual([id, qty, Number(value)], [batch.id, 20, 60]);
  assert.equal((await shop.finance.get('/reports/profit')).totals.profit, '0.00');
});
