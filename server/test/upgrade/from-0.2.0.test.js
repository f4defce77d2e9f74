import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deliveryOf } from '../support/procurement.js';
import { sell } from '../support/sales.js';
import { readEverything } from './support/readEverything.js';
import { personNamed, staffAs, withRelease } from './support/withRelease.js';

const tables = withRelease('0.2.0');

const firstOf = async (client, path) => (await client.get(path)).items[0];

test('every row keeps every value', () => {
  assert.deepEqual(tables.changed, []);
  assert.equal(tables.kept.length, 59);
});

test('all that was stored fits the replies of today', async () => {
  const { answered, failed } = await readEverything();
  assert.deepEqual(failed, []);
  assert.ok(answered.has('/orders/:id/snapshot') && answered.has('/me/data'));
});

test('a medicine has its times, stock and logged doses', async () => {
  const anna = await personNamed('Anna Dvořák');
  const { id, name, times, stockCount } = await firstOf(anna, '/medicines');
  assert.deepEqual([name, times, stockCount], ['Warfarin', ['19:00'], 47]);

  const { items } = await anna.get(`/dose-logs?medicineId=${id}&from=2027-01-05&to=2027-01-06`);
  assert.deepEqual(items.map(log => log.status).sort(), ['skipped', 'taken']);
});

test('a ready order is handed over from the lots on its pick list', async () => {
  const pharmacist = await staffAs('pharmacist');
  const order = await firstOf(await personNamed('Anna Dvořák'), '/orders?status=ready');
  const sale = await sell(pharmacist, undefined, { orderId: order.id });
  assert.deepEqual(
    sale.allocations.map(({ batchNo, qty }) => `${qty} of ${batchNo}`),
    ['3 of EARLY', '2 of LATE'],
  );
});

test('an open stocktake, a transfer and a part delivery can all be finished', async () => {
  const officer = await staffAs('inventory');
  const zinc = await firstOf(officer, '/products?q=zinc');
  const onHand = async () => (await officer.get(`/stock-levels/${zinc.id}`)).onHand;

  await officer.post(`/stocktakes/${(await firstOf(officer, '/stocktakes')).id}/post`);
  assert.equal(await onHand(), 36);
  await officer.post(`/transfers/${(await firstOf(officer, '/transfers')).id}/cancel`);
  assert.equal(await onHand(), 40);
  const { items } = await officer.get('/purchase-orders');
  const order = items.find(({ status }) => status === 'partially_received');
  await officer.post(
    `/purchase-orders/${order.id}/receipts`,
    deliveryOf([{ productId: zinc.id, qty: 8 }]),
  );
  assert.equal(await onHand(), 48);
});
