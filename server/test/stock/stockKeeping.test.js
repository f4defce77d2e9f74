import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onHandChangeOf } from '@ambervial/domain/stock/moveChanges';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { refund, sell, units } from '../support/sales.js';
import { levelOf, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import {
  holdingOf,
  movesOf,
  receiveAt,
  sendTo,
  stockTablets,
  valuationOf,
} from './support/tablets.js';

withServer();

const change = (client, { product }, details) => client.patch(`/products/${product.id}`, details);

test('19 boxes at 5.00 whose pack size goes from 1 to 28 are still 19 boxes worth 95.00', async () => {
  const shop = await stockTablets({ qty: 20, costPrice: '5' }, { packSize: 1, sellLoose: false });
  const { id } = await sell(shop.cashier, shop.linesOf({ qty: 1 }));
  const sale = await shop.cashier.get(`/sales/${id}`);

  await change(shop.inventory, shop, { packSize: 28, sellLoose: true });

  assert.deepEqual(await valuationOf(shop), [19, 0, '95.00']);
  assert.deepEqual(await shop.cashier.get(`/sales/${id}`), sale);
  await sell(shop.cashier, shop.linesOf({ looseQty: 7 }));
  assert.deepEqual(await holdingOf(shop.batch), [18, 21, '93.7500']);
});

test('a pack size waits for loose tablets anywhere, and earlier ones still read and come back', async () => {
  const shop = await stockTablets({ qty: 2, costPrice: '28' });
  const other = await secondBranch(shop);
  const refusal = async () =>
    (
      await assertRefused(
        change(shop.inventory.attempt, shop, { packSize: 14 }),
        409,
        'stock.boxOpen',
      )
    ).fields.packSize;

  const sale = await sell(shop.pharmacist, shop.linesOf({ looseQty: 20 }));
  assert.match(await refusal(), /open at High Street/);
  const transfer = await sendTo(other, shop, { looseQty: 8 });
  assert.match(await refusal(), /on their way to Hillside/);
  await receiveAt(other, transfer);
  await sell(other.pharmacist, shop.linesOf({ looseQty: 8 }));
  await change(shop.inventory, shop, { packSize: 14 });

  assert.deepEqual(onHandChangeOf((await movesOf(shop))[1]), { qty: 0, looseQty: -20 });
  await refund(shop.pharmacist, sale, shop.linesOf({ looseQty: 20 }));
  assert.deepEqual(await holdingOf(shop.batch), [1, 20, '48.0000']);
});

test('how stock is kept changes only once none is left', async () => {
  const shop = await stockTablets({ qty: 1 }, { sellLoose: false });
  for (const tracking of ['count', 'none']) {
    await assertRefused(change(shop.inventory.attempt, shop, { tracking }), 409, 'stock.stillHeld');
  }
  await sell(shop.cashier, shop.linesOf({ qty: 1 }));
  assert.equal((await change(shop.inventory, shop, { tracking: 'count' })).tracking, 'count');
});

test('walking sticks are booked without lot or expiry, listed, sold, and never expire', async () => {
  const pharmacy = await createPharmacy();
  const { inventory, cashier } = pharmacy;
  const stick = await createProduct(pharmacy, { name: 'Walking stick', tracking: 'count' });
  for (const [qty, costPrice] of [
    [1, '8'],
    [2, '8'],
    [1, '9'],
  ]) {
    await inventory.post('/stock-batches', { productId: stick.id, qty, costPrice });
  }

  const first = await cashier.get('/stock-batches?limit=1');
  const second = await cashier.get(`/stock-batches?limit=1&cursor=${first.nextCursor}`);
  assert.deepEqual([...first.items, ...second.items].map(batch => batch.qty).sort(), [1, 3]);
  await sell(cashier, [units(stick, 2)]);
  const { sellable, nextExpiry } = await levelOf(inventory, stick);
  assert.deepEqual([sellable, nextExpiry], [2, null]);
  assert.deepEqual((await inventory.get('/reports/expiring-batches?to=2199-12-31')).items, []);
});

test('a medicine needs its lot, and a service has no stock and is never out of it', async () => {
  const pharmacy = await createPharmacy();
  const { inventory } = pharmacy;
  const medicine = await createProduct(pharmacy);
  const service = await createProduct(pharmacy, { name: 'Pressure check', tracking: 'none' });
  const book = ({ id }) =>
    inventory.attempt.post('/stock-batches', { productId: id, qty: 1, costPrice: '1' });

  await assertRefused(book(medicine), 422, 'stock.lotNeeded');
  await assertRefused(book(service), 422, 'stock.notKept');
  assert.equal((await levelOf(inventory, service)).status, 'service');
  assert.deepEqual(
    (await inventory.get('/stock-levels?show=out')).items.map(({ id }) => id),
    [medicine.id],
  );
});
