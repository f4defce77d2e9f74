import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { deliveryNear, placeOrder, readyOrder } from '../support/orders.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { recall } from '../support/stock.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

const APPROVED = { reviewStatus: 'approved' };

const review = (client, line, decision) => client.post(`/order-lines/${line.id}/review`, decision);

test('the pharmacist’s note reaches the customer and those who may review, and a cashier by no call', async () => {
  const shop = await openShop();
  const { admin, cashier, customer, pharmacist } = shop;
  const reviewNote = 'Not with your HIV treatment';
  const reviewed = async details => {
    const { lines } = await placeOrder(
      customer,
      shop,
      [units(shop.rx), units(shop.plain)],
      details,
    );
    return review(pharmacist, lines[0], { reviewStatus: 'rejected', reviewNote });
  };
  const [pickup, delivery] = [await reviewed(), await reviewed(deliveryNear(shop))];

  for (const reader of [customer, pharmacist, admin]) {
    assert.equal((await reader.get(`/orders/${pickup.id}`)).lines[0].reviewNote, reviewNote);
  }
  const replies = [
    await cashier.get('/orders'),
    await cashier.get(`/orders/${pickup.id}`),
    await cashier.get(`/orders/${pickup.id}/pick-list`),
    await sell(cashier, undefined, { orderId: pickup.id }),
    await cashier.post(`/orders/${delivery.id}/dispatch`),
    await cashier.post(`/orders/${delivery.id}/fail-delivery`, { reason: 'Nobody was home' }),
  ];
  assert.doesNotMatch(JSON.stringify(replies), /HIV|reviewNote/);
});

test('a change of quantity alone keeps the price at which the order was sent', async () => {
  const shop = await openShop();
  const { lines } = await placeOrder(shop.customer, shop, [units(shop.rx, 3)]);
  await shop.rx.update({ price: '9.00' });

  const { status, total } = await review(shop.pharmacist, lines[0], {
    reviewStatus: 'substitute_offered',
    substituteProductId: shop.rx.id,
    substituteQty: 2,
  });
  assert.deepEqual([status, total], ['partially_available', '13.00']);
});

test('a line that becomes prescription-only during review gets a decision before the order is ready', async () => {
  const shop = await openShop();
  const { cashier, customer, pharmacist, plain } = shop;
  const { id, lines } = await placeOrder(customer, shop, [units(shop.rx), units(plain)]);
  await plain.update({ rxRequired: true });

  const waiting = await review(pharmacist, lines[0], APPROVED);
  assert.deepEqual([waiting.status, waiting.lines[1].reviewStatus], ['in_review', 'pending']);
  assert.equal((await review(pharmacist, lines[1], APPROVED)).status, 'ready');
  assert.equal((await sell(cashier, undefined, { orderId: id })).total, '8.90');
});

test('an offer cannot be accepted once a product in it has become prescription-only', async () => {
  const shop = await openShop();
  const { id, version } = await readyOrder(shop.customer, shop, [units(shop.plain, 12)]);
  await shop.plain.update({ rxRequired: true });

  const { message } = await assertRefused(
    shop.customer.attempt.post(`/orders/${id}/accept`, { version }),
    422,
  );
  assert.match(message, /^Paracetamol 500 mg now needs a prescription\. Cancel this order/);
});

test('a delivery that has shrunk since staff looked is neither dispatched nor cancelled', async () => {
  const shop = await openShop();
  const { cashier, customer, plain } = shop;
  await createBatch(shop, plain, { batchNo: 'B2', qty: 2 });
  const { id, version } = await readyOrder(customer, shop, [units(plain, 5)], deliveryNear(shop));
  await recall(shop.pharmacist, { productId: plain.id, batchNo: 'A1' });
  const smaller = await customer.post(`/orders/${id}/accept`, await customer.get(`/orders/${id}`));

  for (const step of ['dispatch', 'cancel']) {
    const attempt = cashier.attempt.post(`/orders/${id}/${step}`, { version });
    await assertRefused(attempt, 409, 'orders.refusal.changed');
  }
  await cashier.post(`/orders/${id}/repack`);
  const { status } = await cashier.post(`/orders/${id}/dispatch`, { version: smaller.version });
  assert.equal(status, 'out_for_delivery');
});

test('a review, confirmation or rejection that names another version is refused', async () => {
  const shop = await openShop();
  const inReview = await placeOrder(shop.customer, shop, [units(shop.rx)]);
  const submitted = await placeOrder(shop.customer, shop, [units(shop.plain)]);
  const decision = { ...APPROVED, reason: 'Sent twice', version: submitted.version - 1 };

  for (const path of [
    `/order-lines/${inReview.lines[0].id}/review`,
    `/orders/${submitted.id}/confirm`,
    `/orders/${submitted.id}/reject`,
  ]) {
    await assertRefused(
      shop.pharmacist.attempt.post(path, decision),
      409,
      'orders.refusal.changed',
    );
  }
});

test('every line of an order is decided at one version, and none of them twice', async () => {
  const shop = await openShop();
  const second = await createStockedProduct(shop, { name: 'Metformin', rxRequired: true });
  const { lines, version } = await placeOrder(shop.customer, shop, [units(shop.rx), units(second)]);
  const approval = { ...APPROVED, version };

  await review(shop.pharmacist, lines[0], approval);
  await assertRefused(review(shop.pharmacist.attempt, lines[0], approval), 409);
  assert.equal((await review(shop.pharmacist, lines[1], approval)).status, 'ready');
});
