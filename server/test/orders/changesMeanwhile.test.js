import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRow, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { interruptAt } from '../support/interruptAt.js';
import { deliveryNear, draftOrder, placeOrder, readyOrder } from '../support/orders.js';
import { saleOf, sell, units } from '../support/sales.js';
import { levelOf, recall } from '../support/stock.js';
import { eventually } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

const payments = [{ method: 'cash', amount: '2.40' }];

const recallOnTheWay = async () => {
  const shop = await openShop();
  const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)], deliveryNear(shop));
  await shop.cashier.post(`/orders/${id}/dispatch`);
  await recall(shop.pharmacist, { productId: shop.plain.id, batchNo: 'A1' });
  return { ...shop, path: `/orders/${id}` };
};

test('a lot recalled after dispatch is not delivered, and stays off sale once it is back', async () => {
  const { pharmacist, plain, path } = await recallOnTheWay();
  const { message } = await assertRefused(
    pharmacist.attempt.post(`${path}/deliver`, { payments }),
    422,
    'orders.refusal.lotRecalled',
  );
  assert.match(message, /A1/);

  await pharmacist.post(`${path}/fail-delivery`, { reason: 'Recalled' });
  const { onHand, sellable } = await levelOf(pharmacist, plain);
  assert.deepEqual([onHand, sellable], [10, 0]);
});

test('a recalled lot that had already reached its customer is recorded as such', async () => {
  const { admin, cashier, customer, path } = await recallOnTheWay();
  const { status } = await cashier.post(`${path}/deliver`, { payments, despiteRecall: true });

  const { items } = await admin.get('/audit-logs?topic=orders');
  assert.equal(status, 'completed');
  assert.deepEqual(items.find(({ action }) => action === 'order.recalledLotDelivered').details, {
    number: 1,
    batchNo: 'A1',
  });
  assert.equal((await customer.get('/notices')).items.length, 1);
});

test('a product that becomes prescription-only after submit does not leave unreviewed', async () => {
  const shop = await openShop();
  const { cashier, customer, plain } = shop;
  const submitted = await placeOrder(customer, shop, [units(plain)]);
  const pickup = await readyOrder(customer, shop, [units(plain)]);
  const delivery = await readyOrder(customer, shop, [units(plain)], deliveryNear(shop));
  await plain.update({ rxRequired: true });

  for (const request of [
    [`/orders/${submitted.id}/confirm`],
    ['/sales', saleOf(undefined, { orderId: pickup.id })],
    [`/orders/${delivery.id}/dispatch`],
  ]) {
    await assertRefused(cashier.attempt.post(...request), 422, 'orders.refusal.unreviewed');
  }
});

for (const [change, make, refusal] of [
  [
    'its pharmacy is unlisted',
    ({ tenant }) => tenant.update({ approvedAt: null }),
    'orders.refusal.noOrders',
  ],
  [
    'its branch stops taking orders',
    ({ branch }) => branch.update({ participating: false }),
    'orders.refusal.noOrders',
  ],
  [
    'its product is archived',
    ({ plain }) => plain.update({ archived: true }),
    'orders.refusal.notSold',
  ],
]) {
  test(`after ${change}, an open order finishes and a draft is told why it cannot be sent`, async () => {
    const shop = await openShop();
    const { cashier, customer, plain } = shop;
    const draft = await draftOrder(customer, shop, [units(plain)]);
    const { id } = await placeOrder(customer, shop, [units(plain)]);
    await make(shop);

    await cashier.post(`/orders/${id}/confirm`);
    await sell(cashier, undefined, { orderId: id });
    assert.equal((await customer.get(`/orders/${id}`)).status, 'completed');
    await assertRefused(customer.attempt.post(`/orders/${draft.id}/submit`), 422, refusal);
  });
}

test('an order sent while its pharmacy is closing is refused, not left open for good', async () => {
  const shop = await openShop();
  const { admin, customer } = shop;
  const { id } = await draftOrder(customer, shop, [units(shop.plain)]);
  const waitsForRow = () =>
    queryRow(sql`
      SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`);
  let submitting;
  let isAnswered;

  await interruptAt(
    'invites',
    () => admin.post('/tenant/closure', { password: admin.password }),
    () => {
      submitting = customer.attempt.post(`/orders/${id}/submit`).finally(() => (isAnswered = true));
      return eventually(() => isAnswered || waitsForRow());
    },
  );

  await assertRefused(submitting, 422, 'orders.refusal.noOrders');
});
