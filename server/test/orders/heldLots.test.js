import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { lockWaiters } from '../faults/support/locks.js';
import { assertRefused } from '../support/client.js';
import { interruptAt } from '../support/interruptAt.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import { attemptSale, sell, units } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { countOf, lotsIn, recall, secondBranch } from '../support/stock.js';
import { eventually, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

/** A shop with 10 of lot A1, and a ready order that holds the only 2 of the earlier lot BAD. */
const packBag = async ({ isDelivery } = {}) => {
  const shop = await openShop();
  const bad = await createBatch(shop, shop.plain, { batchNo: 'BAD', qty: 2, expiresInDays: 30 });
  const place = qty =>
    readyOrder(shop.customer, shop, [units(shop.plain, qty)], isDelivery && deliveryNear(shop));
  return { ...shop, bad, place, order: await place(2) };
};

const pickListOf = ({ cashier }, { id }) => cashier.get(`/orders/${id}/pick-list`);
const picksOf = async (shop, order) => lotsIn((await pickListOf(shop, order)).items);
const reread = ({ cashier }, { id }) => cashier.get(`/orders/${id}`);
const repack = ({ cashier }, { id }, body) => cashier.attempt.post(`/orders/${id}/repack`, body);
const send = ({ cashier }, { id, fulfilment }) =>
  fulfilment === 'pickup'
    ? attemptSale(cashier, undefined, { orderId: id })
    : cashier.attempt.post(`/orders/${id}/dispatch`);
const lose = ({ inventory }, batch, qty) =>
  inventory.post(`/stock-batches/${batch.id}/adjustments`, { kind: 'missing', qty });

const MISHAPS = {
  'is recalled': ({ pharmacist, bad }) => recall(pharmacist, bad),
  expires: ({ branch, bad }) => bad.update({ expiry: addDays(todayAt(branch), -1) }),
  'is quarantined': ({ pharmacist, bad }) =>
    pharmacist.post(`/stock-batches/${bad.id}/quarantines`, { qty: 2, note: 'Damp' }),
  'goes missing': shop => lose(shop, shop.bad, 2),
  'is not found at a stocktake': async ({ inventory, bad }) => {
    const { id } = await inventory.post('/stocktakes');
    await inventory.post(`/stocktakes/${id}/counts`, countOf(bad, 0));
    await inventory.post(`/stocktakes/${id}/post`);
  },
};

test('sales, transfers and other orders leave a ready order’s lots alone', async () => {
  const shop = await packBag();
  const lines = [units(shop.plain)];
  const toBranchId = (await secondBranch(shop)).branch.id;

  const sale = await sell(shop.cashier, lines);
  const transfer = await shop.inventory.post('/transfers', { toBranchId, lines });
  const otherPicks = await picksOf(shop, await shop.place(1));

  assert.deepEqual(
    [lotsIn(sale.allocations), lotsIn(transfer.lines), otherPicks],
    [['1 of A1'], ['1 of A1'], ['1 of A1']],
  );
  assert.deepEqual(await picksOf(shop, shop.order), ['2 of BAD']);
});

test('an order leaves with its own lots, though an earlier one has arrived since', async () => {
  const shop = await packBag();
  await createBatch(shop, shop.plain, { batchNo: 'SOON', expiresInDays: 10 });
  assert.deepEqual(lotsIn((await send(shop, shop.order)).body.allocations), ['2 of BAD']);
});

for (const [mishap, happen] of Object.entries(MISHAPS)) {
  test(`when a held lot ${mishap}, neither a pickup nor a delivery leaves until it is repacked`, async () => {
    for (const isDelivery of [false, true]) {
      const shop = await packBag({ isDelivery });
      const { order } = shop;
      await happen(shop);

      await assertRefused(send(shop, order), 409, 'orders.refusal.repackFirst');
      const { items, takeOut } = await pickListOf(shop, order);
      assert.deepEqual([lotsIn(items), lotsIn(takeOut)], [['2 of A1'], ['2 of BAD']]);
      assert.equal((await reread(shop, order)).needsRepack, true);

      assert.equal((await repack(shop, order)).body.needsRepack, false);
      const { body } = await send(shop, order);
      const left = isDelivery ? await picksOf(shop, order) : lotsIn(body.allocations);
      assert.deepEqual(left, ['2 of A1']);
      assert.notEqual((await reread(shop, order)).status, 'ready');
    }
  });
}

test('the queue hears of a lot that expired overnight, and the customer’s deadline stays', async () => {
  const shop = await packBag();
  const { id, version, lapsesAt } = shop.order;
  const socket = await listenAs(shop.cashier);
  await MISHAPS.expires(shop);
  await runJob('rework-uncovered-orders');

  assert.deepEqual(await socket.drain(), [{ type: 'order.updated', orderId: id, status: 'ready' }]);
  assert.equal((await shop.cashier.get('/orders?status=ready')).items[0].needsRepack, true);
  const { body } = await repack(shop, shop.order);
  assert.deepEqual([body.version, body.lapsesAt], [version, lapsesAt]);
});

test('a repack is audited once, however often it is sent', async () => {
  const shop = await packBag();
  await recall(shop.pharmacist, shop.bad);
  const replies = await Promise.all([repack(shop, shop.order), repack(shop, shop.order)]);

  const { items } = await shop.admin.get('/audit-logs?topic=orders');
  assert.deepEqual(
    replies.map(reply => reply.status),
    [200, 200],
  );
  assert.equal(items.filter(({ action }) => action === 'order.repacked').length, 1);
});

test('an order that is cancelled before its repack still says what to take out', async () => {
  const shop = await packBag();
  const { cashier, customer, order } = shop;
  const sound = await shop.place(1);
  await recall(shop.pharmacist, shop.bad);
  await customer.post(`/orders/${order.id}/cancel`, {});
  await customer.post(`/orders/${sound.id}/cancel`, {});

  const { queue, toUnpack } = await cashier.get('/orders/counts');
  assert.deepEqual([queue, toUnpack], [1, [{ id: order.id, number: order.number }]]);
  const { items, takeOut } = await pickListOf(shop, order);
  assert.deepEqual([items, lotsIn(takeOut)], [[], ['2 of BAD']]);
  assert.equal((await reread(shop, order)).needsUnpack, true);
  assert.deepEqual(lotsIn((await sell(cashier, [units(shop.plain, 10)])).allocations), [
    '10 of A1',
  ]);

  await Promise.all([1, 2].map(() => cashier.post(`/orders/${order.id}/unpack`)));
  assert.deepEqual((await cashier.get('/orders/counts')).toUnpack, []);
  const audited = await shop.admin.get('/audit-logs?topic=orders');
  assert.equal(audited.items.filter(({ action }) => action === 'order.unpacked').length, 1);
});

test('a delivery that comes back with a recalled lot must be unpacked', async () => {
  const shop = await packBag({ isDelivery: true });
  const { cashier, order } = shop;
  await send(shop, order);
  await recall(shop.pharmacist, shop.bad);
  await cashier.post(`/orders/${order.id}/fail-delivery`, { reason: 'Recalled' });

  assert.deepEqual(lotsIn((await pickListOf(shop, order)).takeOut), ['2 of BAD']);
  const { tasks } = await cashier.get('/overview');
  assert.deepEqual(
    tasks.map(({ kind, count }) => [kind, count]),
    [['unpacks', 1]],
  );
});

test('a delivery that comes back while its lot is being recalled must be unpacked', async () => {
  const shop = await packBag({ isDelivery: true });
  const { cashier, order } = shop;
  await send(shop, order);
  let failed;
  await interruptAt(
    'audit_logs',
    () => recall(shop.pharmacist, shop.bad),
    async () => {
      failed = cashier.post(`/orders/${order.id}/fail-delivery`, { reason: 'Nobody home' });
      await eventually(async () => (await lockWaiters()).length > 1);
    },
  );

  assert.equal((await failed).needsUnpack, true);
});

test('a lifted recall leaves nothing to unpack, unless its lot has expired', async () => {
  for (const hasExpired of [false, true]) {
    const shop = await packBag();
    const { id } = await recall(shop.pharmacist, shop.bad);
    await shop.customer.post(`/orders/${shop.order.id}/cancel`, {});
    if (hasExpired) {
      await MISHAPS.expires(shop);
    }
    await shop.pharmacist.post(`/recalls/${id}/lift`, { reason: 'Another lot' });
    assert.equal((await reread(shop, shop.order)).needsUnpack, hasExpired);
  }
});

test('nobody can confirm a pick list that they have not seen', async () => {
  const shop = await packBag();
  const next = await createBatch(shop, shop.plain, { batchNo: 'NEXT', expiresInDays: 60 });
  const last = await createBatch(shop, shop.plain, { batchNo: 'LAST', expiresInDays: 90 });
  await recall(shop.pharmacist, shop.bad);
  const { items: picks } = await pickListOf(shop, shop.order);

  await recall(shop.pharmacist, next);
  await assertRefused(repack(shop, shop.order, { picks }), 409, 'orders.refusal.picksChanged');
  await MISHAPS.expires({ ...shop, bad: last });
  await assertRefused(repack(shop, shop.order), 409, 'orders.refusal.picksChanged');

  const { items } = await pickListOf(shop, shop.order);
  assert.equal((await repack(shop, shop.order, { picks: items })).status, 200);
});

test('an order that lost its lot does not take the packs in a newer order’s bag', async () => {
  const shop = await packBag();
  const newer = await shop.place(9);
  await recall(shop.pharmacist, shop.bad);

  const [first, second] = [await reread(shop, shop.order), await reread(shop, newer)];
  assert.deepEqual([first.status, first.lines[0].suppliedQty], ['partially_available', 1]);
  assert.deepEqual([second.status, second.needsRepack], ['ready', false]);
});

test('of two orders that share a lot which falls short, only the newer is repacked', async () => {
  const shop = await packBag();
  await createBatch(shop, shop.plain, { batchNo: 'BAD', qty: 2, expiresInDays: 30 });
  const newer = await shop.place(2);
  await lose(shop, shop.bad, 1);

  assert.equal((await reread(shop, shop.order)).needsRepack, false);
  assert.equal((await reread(shop, newer)).needsRepack, true);
  assert.deepEqual(await picksOf(shop, newer), ['1 of BAD', '1 of A1']);
});

test('the same lot at another cost makes up for a loss without a repack', async () => {
  const shop = await packBag();
  await createBatch(shop, shop.plain, { batchNo: 'SOON', expiresInDays: 10 });
  await createBatch(shop, shop.plain, { batchNo: 'bad', expiresInDays: 30, costPrice: '1.1' });
  await lose(shop, shop.bad, 2);
  assert.deepEqual(lotsIn((await send(shop, shop.order)).body.allocations), ['2 of bad']);
});

test('a bag is repacked also when its customer agrees to do without the recalled product', async () => {
  const shop = await openShop();
  const { customer, plain } = shop;
  const zinc = await createStockedProduct(shop, { name: 'Zinc' });
  const order = await readyOrder(customer, shop, [units(plain), units(zinc, 3)]);
  await recall(shop.pharmacist, { productId: zinc.id, batchNo: 'A1' });
  await customer.post(`/orders/${order.id}/accept`, await reread(shop, order));

  await assertRefused(send(shop, order), 409, 'orders.refusal.repackFirst');
  const [{ name, qty, recalled }] = (await pickListOf(shop, order)).takeOut;
  assert.deepEqual([name, qty, recalled], ['Zinc 500 mg', 3, true]);
});

test('an offer that was never packed changes its lots without a repack', async () => {
  const shop = await openShop();
  const offer = await readyOrder(shop.customer, shop, [units(shop.plain, 11)]);
  await createBatch(shop, shop.plain, { batchNo: 'NEW' });
  await recall(shop.pharmacist, { productId: shop.plain.id, batchNo: 'A1' });
  await shop.customer.post(`/orders/${offer.id}/accept`, offer);

  assert.deepEqual(lotsIn((await send(shop, offer)).body.allocations), ['10 of NEW']);
});
