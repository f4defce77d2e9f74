import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestedQty } from '@ambervial/domain/procurement/suggestion';
import { DAY_MS } from '@ambervial/domain/time';
import { createRandom } from '../../../dev/seed/random.js';
import { findCaller } from '../../src/features/identity/caller/queries.js';
import { refundSale } from '../../src/features/sales/refunds/refundSale.js';
import { recentUseOf } from '../../src/features/stock/levels/queries.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { submitPurchaseOrder } from '../support/procurement.js';
import { createBatch, createProduct } from '../support/products.js';
import { openCounter, refundOf, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const suggestionsAt = async ({ procurement }, daysOfCover) => {
  const { items } = await procurement.get(`/suggested-orders?daysOfCover=${daysOfCover}`);
  return Object.fromEntries(items.map(({ name, qty }) => [name, qty]));
};

test('a product with ample stock is suggested once enough of it sells', async () => {
  const counter = await openCounter({ qty: 100 });
  await sell(counter.cashier, counter.lines);
  await sell(counter.cashier, counter.lines);
  assert.deepEqual(await suggestionsAt(counter, 70), {});

  await sell(counter.cashier, [units(counter.product, 8)]);
  assert.deepEqual(await suggestionsAt(counter, 70), { Paracetamol: 10 });
});

test('a delivery counts once it is paid for, though its stock left earlier', async () => {
  const counter = await openCounter({ qty: 100 }, { deliveryEnabled: true });
  const lines = [units(counter.product, 10)];
  const order = await readyOrder(await createPerson(), counter, lines, deliveryNear(counter));
  await counter.cashier.post(`/orders/${order.id}/dispatch`);
  await counter.cashier.post(`/orders/${order.id}/deliver`, {
    payments: [{ method: 'card', amount: order.total }],
  });
  assert.deepEqual(await suggestionsAt(counter, 70), { Paracetamol: 10 });
});

test('a change of zone that joins two days in stock into one raises the daily use', async context => {
  const pharmacy = await createPharmacy({ branch: { timeZone: 'UTC' } });
  context.mock.method(Date, 'now', () => Date.parse('2027-01-05T01:00Z'));
  const product = await createProduct(pharmacy);
  await createBatch(pharmacy, product, { qty: 100, at: '2026-12-29T23:00Z' });
  await sellAt(pharmacy, '2027-01-05T00:30Z', product, 10);
  assert.deepEqual(await suggestionsAt(pharmacy, 70), {});

  await pharmacy.admin.patch(`/branches/${pharmacy.branch.id}`, { timeZone: 'Africa/Kampala' });
  assert.deepEqual(await suggestionsAt(pharmacy, 70), { Paracetamol: 10 });
});

test('daily use rises while a shelf stands empty, and the suggestion follows it, after a restock too', async () => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy);
  const soldOutAt = daysAgo(81);
  await createBatch(pharmacy, product, { qty: 90, at: daysAgo(170) });
  await sellAt(pharmacy, soldOutAt, product, 90);

  await submitPurchaseOrder(pharmacy, [units(product, 50)]);
  assert.deepEqual(await suggestionsAt(pharmacy, 10), { Paracetamol: 50 });
  await createBatch(pharmacy, product, { qty: 20 });
  assert.deepEqual(await suggestionsAt(pharmacy, 10), { Paracetamol: 20 });
});

test('over a year of random trading, the suggestions are those that working out every product gives', async context => {
  const pharmacy = await createPharmacy();
  const { staff } = await findCaller(pharmacy.admin.token, pharmacy.admin.membershipId);
  const products = await Promise.all([...'ABCDEF'].map(name => createProduct(pharmacy, { name })));
  const onOrder = { A: 4, B: 15 };
  await submitPurchaseOrder(pharmacy, [units(products[0], 4), units(products[1], 15)]);
  const { between, pick, next } = createRandom(9);
  let now = Date.now() - 400 * DAY_MS;
  context.mock.method(Date, 'now', () => now);

  const sales = [];
  const trade = async product => {
    const at = new Date(now);
    const luck = next();
    if (luck < 0.15) {
      await createBatch(pharmacy, product, {
        qty: between(5, 40),
        expiresInDays: between(5, 150),
        at,
      });
    } else if (luck < 0.28 && sales.length > 0) {
      const [{ id, items }] = sales.splice(between(0, sales.length - 1), 1);
      await refundSale(staff, id, refundOf(items, { at }));
    } else if (product.sellable > 0) {
      sales.push(await sellAt(pharmacy, at, product, between(1, Math.min(product.sellable, 12))));
    }
  };
  const readStock = async () => (await pharmacy.inventory.get('/stock-levels')).items;

  let suggested = 0;
  for (let step = 0; step < 120; step++) {
    now += between(0, 6) * DAY_MS;
    await trade(pick(await readStock()));

    const stock = await readStock();
    const uses = await recentUseOf(
      pharmacy.branch,
      stock.map(({ id }) => id),
    );
    for (const days of [between(1, 30), between(30, 180)]) {
      const wanted = stock.flatMap((product, place) => {
        const qty = suggestedQty(
          { ...product, ...uses[place], onOrder: onOrder[product.name] ?? 0 },
          days,
        );
        return qty > 0 ? [[product.name, qty]] : [];
      });
      assert.deepEqual(await suggestionsAt(pharmacy, days), Object.fromEntries(wanted));
      suggested += wanted.length;
    }
  }
  assert.ok(suggested > 200, `only ${suggested} suggestions were tried`);
});
