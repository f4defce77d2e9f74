import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { draftOrder, placeOrder, readyOrder } from '../support/orders.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

for (const [kind, change, refusal] of [
  ['counter-only', { counterOnly: true }, 'orders.refusal.counterOnly'],
  ['a service', { tracking: 'none', sellLoose: false }, 'orders.refusal.counterOnly'],
  ['sold in whole packs', { sellLoose: false }, 'orders.refusal.wholePacksOnly'],
]) {
  test(`loose units of what has become ${kind} cannot be drafted, sent or offered`, async () => {
    const { customer, pharmacist, ...shop } = await openShop();
    const product = await createProduct(shop, { sellLoose: true });
    const lines = [{ productId: product.id, looseQty: 5 }];
    const draft = await draftOrder(customer, shop, lines);
    const inReview = await placeOrder(customer, shop, [units(shop.rx)]);
    await product.update(change);

    await assertRefused(draftOrder(customer.attempt, shop, lines), 422, refusal);
    await assertRefused(customer.attempt.post(`/orders/${draft.id}/submit`), 422, refusal);
    const review = {
      reviewStatus: 'substitute_offered',
      substituteProductId: product.id,
      substituteLooseQty: 5,
    };
    await assertRefused(
      pharmacist.attempt.post(`/order-lines/${inReview.lines[0].id}/review`, review),
      422,
      refusal,
    );
  });
}

test('ordering a counter-only product by its id does not tell its name', async () => {
  const { customer, ...shop } = await openShop();
  for (const archived of [false, true]) {
    const product = await createProduct(shop, { name: 'Methadone', counterOnly: true, archived });
    const refusal = await assertRefused(draftOrder(customer.attempt, shop, [units(product)]), 422);
    assert.doesNotMatch(JSON.stringify(refusal), /Methadone/);
  }
});

test('a counter-only product has no refill and no alert', async () => {
  const { customer, plain, branch } = await openShop();
  await addMedicine(customer, { productId: plain.id });
  await placeOrder(customer, { branch }, [units(plain)]);
  assert.equal((await customer.get('/refills')).items.length, 1);

  await plain.update({ counterOnly: true });
  assert.deepEqual((await customer.get('/refills')).items, []);
  await assertRefused(
    customer.attempt.post('/stock-alerts', { branchId: branch.id, productId: plain.id }),
    404,
  );
});

test('goods without a lot are picked and handed over without one', async () => {
  const shop = await openShop();
  const stick = await createStockedProduct(shop, { tracking: 'count', packSize: 1, qty: 4 });
  const { id } = await readyOrder(shop.customer, shop, [units(stick, 2)]);

  const [{ batchNo, expiry, qty }] = (await shop.cashier.get(`/orders/${id}/pick-list`)).items;
  assert.deepEqual([batchNo, expiry, qty], [null, null, 2]);
  assert.equal((await sell(shop.cashier, undefined, { orderId: id })).total, '4.80');
});
