import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, HOUR_MS } from '@ambervial/domain/time';
import { Order, Sale, StockBatch } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { cancelOpenOrders } from '../../src/features/orders/cancelling/cancelOpenOrders.js';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { assertRefused } from '../support/client.js';
import { deliveryNear, placeOrder, readyOrder } from '../support/orders.js';
import { createStaff } from '../support/people.js';
import { createBatch, createProduct, createStockedProduct } from '../support/products.js';
import { saleOf, sell, units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

const server = withServer();

const APPROVAL = { reviewStatus: 'approved' };
const REJECTION = { reviewStatus: 'rejected', reviewNote: 'The prescription has expired' };

const review = (client, line, decision) =>
  client.attempt.post(`/order-lines/${line.id}/review`, decision);
const accept = (client, { id, version }) =>
  client.attempt.post(`/orders/${id}/accept`, { version });
const handOver = (client, { id }, lines) =>
  client.attempt.post('/sales', saleOf(lines, { orderId: id }));
const reread = (client, orders) => Promise.all(orders.map(({ id }) => client.get(`/orders/${id}`)));
const statusesOf = replies => replies.map(reply => reply.status);
const onHand = product => StockBatch.sum('qty', { where: { productId: product.id } });
const expire = ({ branch }, batch) => batch.update({ expiry: addDays(todayAt(branch), -1) });

test('rejecting the only line needs a reason, rejects the order and tells the customer', async () => {
  const shop = await openShop();
  const { id, lines } = await placeOrder(shop.customer, shop, [units(shop.rx)]);
  const socket = await listenAs(shop.customer);

  await assertRefused(review(shop.pharmacist, lines[0], { reviewStatus: 'rejected' }), 422);
  const { body } = await review(shop.pharmacist, lines[0], REJECTION);
  assert.deepEqual([body.status, body.total], ['rejected', '0.00']);
  assert.deepEqual((await socket.drain()).at(-1), {
    type: 'order.updated',
    orderId: id,
    status: 'rejected',
  });
});

test('when two pharmacists approve and reject one line at once, one wins and the other gets 409', async () => {
  const shop = await openShop();
  const second = await createStockedProduct(shop, { rxRequired: true });
  const colleague = await createStaff(shop, 'pharmacist');
  const { id, lines } = await placeOrder(shop.customer, shop, [units(shop.rx), units(second)]);

  for (const [index, line] of lines.entries()) {
    assert.equal((await shop.customer.get(`/orders/${id}`)).status, 'in_review');
    const replies = await Promise.all([
      review(shop.pharmacist, line, APPROVAL),
      review(colleague, line, REJECTION),
    ]);
    assert.deepEqual(statusesOf(replies).sort(), [200, 409]);
    assert.equal(
      (await shop.customer.get(`/orders/${id}`)).lines[index].reviewStatus,
      replies[0].status === 200 ? 'approved' : 'rejected',
    );
  }
});

test('a pharmacist cannot decide on their own order', async () => {
  const shop = await openShop();
  const { lines } = await placeOrder(shop.pharmacist, shop, [units(shop.rx)]);
  await assertRefused(review(shop.pharmacist, lines[0], APPROVAL), 422, 'orders.refusal.ownOrder');
});

test('a substitute comes from this branch’s stock, and is what is sold once accepted', async () => {
  const shop = await openShop();
  const other = await createStockedProduct(shop, {
    name: 'Felodipine',
    price: '8.00',
    qty: 2,
    rxRequired: true,
  });
  const { lines } = await placeOrder(shop.customer, shop, [units(shop.rx), units(shop.plain)]);
  const offer = (product, substituteQty) =>
    review(shop.pharmacist, lines[0], {
      reviewStatus: 'substitute_offered',
      substituteProductId: product.id,
      substituteQty,
    });

  await assertRefused(offer((await openShop()).rx, 1), 404);
  await assertRefused(offer(shop.plain, 1), 422, 'orders.refusal.substituteOnOrder');
  await assertRefused(offer(other, 3), 422, 'stock.short');
  const { body: offered } = await offer(other, 2);
  assert.deepEqual([offered.status, offered.total], ['partially_available', '18.40']);

  await accept(shop.customer, offered);
  assert.equal((await handOver(shop.cashier, offered)).body.total, '18.40');
  assert.deepEqual([await onHand(other), await onHand(shop.rx)], [0, 50]);
});

test('accepting an offer of 6 that has since become 4 gives 409 and the new offer', async () => {
  const shop = await openShop();
  const product = await createProduct(shop);
  await createBatch(shop, product, { qty: 4 });
  const ageing = await createBatch(shop, product, { qty: 2, expiresInDays: 0 });
  const offer = await readyOrder(shop.customer, shop, [units(product, 10)]);
  assert.deepEqual([offer.lines[0].available, offer.total], [6, '14.40']);

  await expire(shop, ageing);
  const { order } = await assertRefused(
    accept(shop.customer, offer),
    409,
    'orders.refusal.offerChanged',
  );
  assert.deepEqual([order.lines[0].available, order.total], [4, '9.60']);
  assert.equal((await accept(shop.customer, order)).body.status, 'ready');
});

test('when reserved stock expires the orders that held it are offered less, and one with nothing left can only be cancelled', async () => {
  const shop = await openShop();
  const ageing = await createBatch(shop, shop.plain, { qty: 8, expiresInDays: 0 });
  const orderSix = () => readyOrder(shop.customer, shop, [units(shop.plain, 6)]);
  const placed = [await orderSix(), await orderSix(), await orderSix()];

  await expire(shop, ageing);
  await runJob('rework-uncovered-orders');
  const orders = await reread(shop.customer, placed);
  assert.deepEqual(
    orders.map(order => order.lines[0].suppliedQty),
    [0, 4, 6],
  );
  assert.deepEqual(statusesOf(orders), ['partially_available', 'partially_available', 'ready']);
  await assertRefused(accept(shop.customer, orders[0]), 409, 'orders.refusal.nothingAvailable');
});

test('orders confirmed at once never reserve more than there is', async () => {
  const shop = await openShop();
  const placed = await Promise.all(
    Array.from({ length: 4 }, () => placeOrder(shop.customer, shop, [units(shop.plain, 4)])),
  );
  const orders = await Promise.all(
    placed.map(({ id }) => shop.cashier.post(`/orders/${id}/confirm`)),
  );
  assert.deepEqual(orders.map(order => order.lines[0].suppliedQty).sort(), [0, 2, 4, 4]);
});

test('a reservation holds against the counter until a pickup is 7 days old or an offer 48 hours', async () => {
  const shop = await openShop();
  const order = qty => readyOrder(shop.customer, shop, [units(shop.plain, qty)]);
  const placed = [await order(6), await order(6)];
  const statusesAfter = async hours => {
    await Order.update(
      { statusAt: Date.now() - hours * HOUR_MS },
      { where: { branchId: shop.branch.id } },
    );
    await runJob('cancel-stale-orders');
    return statusesOf(await reread(shop.customer, placed));
  };

  assert.deepEqual(await statusesAfter(47.9), ['ready', 'partially_available']);
  await assertRefused(
    shop.cashier.attempt.post('/sales', saleOf([units(shop.plain)])),
    422,
    'stock.short',
  );
  assert.deepEqual(await statusesAfter(48), ['ready', 'cancelled']);
  assert.deepEqual(await statusesAfter(167.9), ['ready', 'cancelled']);
  assert.deepEqual(await statusesAfter(168), ['cancelled', 'cancelled']);
  assert.equal((await sell(shop.cashier, [units(shop.plain, 10)])).total, '24.00');
});

test('a cancel that races two handovers leaves one final status and at most one sale', async () => {
  const shop = await openShop();
  let sold = 0;
  for (let round = 0; round < 5; round++) {
    const order = await readyOrder(shop.customer, shop, [units(shop.plain)]);
    const replies = await Promise.all([
      handOver(shop.cashier, order),
      handOver(shop.pharmacist, order),
      shop.customer.attempt.post(`/orders/${order.id}/cancel`),
    ]);
    const sales = await Sale.count({ where: { orderId: order.id } });
    const [{ status }] = await reread(shop.customer, [order]);

    assert.deepEqual(
      statusesOf(replies).filter(code => code >= 300),
      [409, 409],
    );
    assert.deepEqual(
      [status, sales],
      replies[2].status === 200 ? ['cancelled', 0] : ['completed', 1],
    );
    sold += sales;
  }
  assert.equal(await onHand(shop.plain), 10 - sold);
});

test('the submitted price is charged after the price has risen', async () => {
  const shop = await openShop();
  const order = await placeOrder(shop.customer, shop, [units(shop.plain, 2)]);
  await shop.plain.update({ price: '9.99' });
  await shop.cashier.post(`/orders/${order.id}/confirm`);
  assert.equal((await handOver(shop.cashier, order)).body.total, '4.80');
});

test('with 28 approved, handing over 29 is refused', async () => {
  const shop = await openShop();
  const order = await readyOrder(shop.customer, shop, [units(shop.rx, 28)]);

  await assertRefused(handOver(shop.cashier, order, [units(shop.rx, 29)]), 422);
  await handOver(shop.cashier, order);
  assert.equal(await onHand(shop.rx), 22);
});

const dispatchFromTwoBatches = async () => {
  const shop = await openShop();
  const sooner = await createBatch(shop, shop.plain, { batchNo: 'B2', qty: 2, expiresInDays: 30 });
  const order = await readyOrder(shop.customer, shop, [units(shop.plain, 3)], deliveryNear(shop));
  const path = `/orders/${order.id}`;
  const picks = await shop.cashier.get(`${path}/pick-list`);
  await shop.tenant.update({ deliveryEnabled: false, locationSecurity: true });
  await shop.cashier.post(`${path}/dispatch`);
  return { ...shop, sooner, path, picks };
};

test('a delivery takes its pick list at dispatch and makes one sale, even with delivery since turned off', async () => {
  const { cashier, customer, plain, path, picks } = await dispatchFromTwoBatches();
  assert.deepEqual(
    picks.items.map(({ batchNo, qty }) => [batchNo, qty]),
    [
      ['B2', 2],
      ['A1', 1],
    ],
  );
  assert.deepEqual(await cashier.get(`${path}/pick-list`), picks);
  assert.equal(await onHand(plain), 9);

  const id = randomUUID();
  const pay = amount =>
    cashier.attempt.post(`${path}/deliver`, { id, payments: [{ method: 'cash', amount }] });
  assert.deepEqual(statusesOf([await pay('7'), await pay('10'), await pay('10')]), [422, 201, 201]);

  const { saleId, timeline } = await customer.get(path);
  const sale = await Sale.findByPk(saleId);
  assert.deepEqual(
    [sale.id, sale.total, sale.customerId, await onHand(plain)],
    [id, '7.20', customer.profileId, 9],
  );
  assert.deepEqual(statusesOf(timeline), ['submitted', 'ready', 'out_for_delivery', 'completed']);
});

test('a failed delivery puts each unit back into its batch and makes no sale', async () => {
  const { cashier, plain, sooner, path } = await dispatchFromTwoBatches();
  const { saleId, timeline } = await cashier.post(`${path}/fail-delivery`, {
    reason: 'Nobody was home',
  });

  assert.deepEqual([saleId, timeline.at(-1).reason], [null, 'Nobody was home']);
  assert.deepEqual([(await sooner.reload()).qty, await onHand(plain)], [2, 12]);
});

test('closing a pharmacy cancels its undispatched orders and no others', async () => {
  const [shop, other] = await Promise.all([dispatchFromTwoBatches(), openShop()]);
  for (const pharmacy of [shop, other]) {
    await readyOrder(shop.customer, pharmacy, [units(pharmacy.plain)]);
  }
  await cancelOpenOrders({ tenantId: shop.tenant.id });
  assert.deepEqual(statusesOf((await shop.customer.get('/orders')).items), [
    'ready',
    'cancelled',
    'out_for_delivery',
  ]);
});

test('an offer is mailed, naming no product, unless its customer has answered by then', async () => {
  const shop = await openShop();
  const scarce = await createStockedProduct(shop, { name: 'Sertraline', qty: 1 });
  const answered = await readyOrder(shop.customer, shop, [units(scarce, 2)]);
  const unseen = await readyOrder(shop.customer, shop, [units(scarce)]);
  await accept(shop.customer, answered);

  const due = await queryRows(
    sql`SELECT name, data FROM pgboss.job WHERE data->>'orderId' = ANY(${[answered.id, unseen.id]})`,
  );
  await Promise.all(due.map(({ name, data }) => runJob(name, data)));

  const mails = server.mailbox.messages.filter(mail => mail.to === shop.customer.profile.email);
  assert.deepEqual(
    mails.map(mail => mail.subject),
    [`Order ${unseen.number} needs your reply`],
  );
  assert.doesNotMatch(mails[0].text, /Sertraline/);
});
