import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Order } from '../../src/db/models/index.js';
import { placeOrder } from '../support/orders.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import {
  dispense,
  drawOf,
  handOver,
  itemOf,
  openDispensary,
  prescribe,
  reloadItem,
} from '../support/prescriptions.js';
import { createBatch, createStockedProduct } from '../support/products.js';
import { units } from '../support/sales.js';
import { lotsIn, recall } from '../support/stock.js';
import { mailTo, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { leftOf, supply } from './oneItem.js';

withServer();

const recallFirstLot = ({ pharmacist, product }) =>
  recall(pharmacist, { productId: product.id, batchNo: 'A1' });

const withLinkedPatient = async (shop, itemDetails) => {
  const person = await createPerson();
  const patient = await createLinkedPatient(shop, person);
  const { items } = await prescribe(shop, patient, [itemOf(shop.product, itemDetails)]);
  return { ...shop, person, patient, item: items[0] };
};

test('the queue names a dispensing’s patient, and finds it by that name beside customers’ orders', async () => {
  const shop = await openDispensary();
  await supply(shop);
  await placeOrder(await createPerson({ fullName: 'Samira Haddad' }), shop, [units(shop.product)]);
  const namesFor = async q =>
    (await shop.cashier.get(`/orders?${new URLSearchParams({ q })}`)).items.map(
      order => order.customerName,
    );

  assert.deepEqual(await namesFor('sam'), ['Samira Haddad', 'Samuel O’Connor']);
  assert.deepEqual(await namesFor('oconnor'), ['Samuel O’Connor']);
  assert.deepEqual(await namesFor('%'), []);

  await Promise.all(Array.from({ length: 31 }, () => createPatient(shop)));
  assert.deepEqual(await namesFor("o'connor sam"), ['Samuel O’Connor']);
});

test('a cashier is told nothing of the prescription, and the dispensing is audited', async () => {
  const shop = await openDispensary();
  const order = await supply(shop);
  const seen = [await shop.cashier.get(`/orders/${order.id}`), await handOver(shop.cashier, order)];
  assert.doesNotMatch(JSON.stringify(seen), /Sesay|in the morning|1949-|customerAge/);

  const { items } = await shop.admin.get('/audit-logs');
  assert.ok(
    items.some(({ action, entityId }) => action === 'order.dispensed' && entityId === order.id),
  );
});

test('a recalled bag is repacked by a pharmacist before it leaves', async () => {
  const shop = await openDispensary();
  await createBatch(shop, shop.product, { batchNo: 'B2', expiresInDays: 700 });
  const order = await supply(shop);
  await recallFirstLot(shop);

  const { body } = await handOver(shop.cashier.attempt, order);
  assert.equal(body.code, 'orders.refusal.repackFirst');
  const byCashier = await shop.cashier.attempt.post(`/orders/${order.id}/repack`);
  assert.equal(byCashier.body.code, 'prescriptions.refusal.pharmacistRepacks');
  await shop.pharmacist.post(`/orders/${order.id}/repack`);
  assert.deepEqual(lotsIn((await handOver(shop.cashier, order)).allocations), ['1 of B2']);
});

test('a dispensing that loses some stock stays ready with the rest, owes it, and says so by mail', async () => {
  const shop = await withLinkedPatient(await openDispensary({}, { qty: 1 }), { units: 56 });
  await createBatch(shop, shop.product, { batchNo: 'B2', qty: 1 });
  const { id } = await supply(shop);
  await recallFirstLot(shop);

  const { status, total, needsRepack, version } = await shop.cashier.get(`/orders/${id}`);
  assert.deepEqual([status, total, needsRepack], ['ready', '5.60', true]);
  assert.equal((await leftOf(shop)).owedUnits, 28);
  await runJob('mail-order-news', { orderId: id, version });
  assert.equal((await mailTo(shop.person.profile.email)).subject, 'Only part of order 1 is ready');

  await shop.pharmacist.post(`/orders/${id}/repack`);
  assert.deepEqual(lotsIn((await handOver(shop.cashier, { id })).allocations), ['1 of B2']);
});

test('a dispensing that loses one medicine leaves with the other', async () => {
  const shop = await openDispensary();
  const { items } = await prescribe(shop, shop.patient, [itemOf(await createStockedProduct(shop))]);
  const order = await dispense(shop.pharmacist, shop.patient, [
    drawOf(shop.item),
    drawOf(items[0]),
  ]);
  await recallFirstLot(shop);

  await shop.pharmacist.post(`/orders/${order.id}/repack`);
  const sale = await handOver(shop.cashier, order);
  assert.deepEqual(
    sale.items.map(item => item.name),
    ['Paracetamol 500 mg'],
  );
  assert.equal((await leftOf(shop)).owedUnits, 28);
});

test('a dispensing that loses all its stock is cancelled, and owed whole', async () => {
  const shop = await openDispensary();
  const { id } = await supply(shop);
  await recallFirstLot(shop);

  assert.equal((await shop.cashier.get(`/orders/${id}`)).status, 'cancelled');
  assert.deepEqual(await leftOf(shop), { unitsLeft: 28, owedUnits: 28, repeatsLeft: 0 });
});

test('a linked person sees a dispensing, writes about it and cancels it, but cannot change it', async () => {
  const shop = await withLinkedPatient(await openDispensary());
  const { person, product } = shop;
  const { id } = await supply(shop);

  assert.equal((await person.get('/orders')).items[0].id, id);
  assert.equal((await person.post('/threads', { orderId: id })).orderId, id);
  const changed = await person.attempt.patch(`/orders/${id}`, { lines: [units(product, 9)] });
  assert.equal(changed.status, 409);
  await person.post(`/orders/${id}/cancel`);
  assert.equal((await leftOf(shop)).unitsLeft, 28);
});

test('a walk-in’s dispensing has no conversation, and ends when the pharmacy closes', async () => {
  const shop = await openDispensary();
  const { id } = await supply(shop);
  assert.equal((await shop.pharmacist.attempt.post('/threads', { orderId: id })).status, 404);

  await shop.admin.post('/tenant/closure', { password: shop.admin.password });
  assert.equal((await Order.findByPk(id)).status, 'cancelled');
});

test('a pack size waits for the bags that were counted by it, and leaves prescribed units alone', async () => {
  const shop = await openDispensary({ repeats: 1 });
  const resize = () => shop.admin.attempt.patch(`/products/${shop.product.id}`, { packSize: 14 });
  const order = await supply(shop);
  assert.equal((await resize()).body.code, 'stock.countedOut');

  await handOver(shop.cashier, order);
  assert.equal((await resize()).status, 200);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 28, owedUnits: 0, repeatsLeft: 1 });
});

test('a merge brings allergies, prescriptions, history and waiting bags to the record that stays', async () => {
  const shop = await openDispensary({ units: 56, repeats: 1 });
  const { pharmacist, cashier, patient: duplicate } = shop;
  await pharmacist.patch(`/patients/${duplicate.id}`, { allergies: ['Latex'] });
  await handOver(cashier, await supply(shop, 28));
  const waiting = await supply(shop, 28);
  const kept = await createPatient(shop, { fullName: 'Sam O’Connor', allergies: ['Codeine'] });

  const merged = await pharmacist.post(`/patients/${kept.id}/merges`, {
    duplicateId: duplicate.id,
  });
  assert.deepEqual(merged.allergies, ['Codeine', 'Latex']);
  assert.equal((await reloadItem(shop, kept, shop.item)).unitsLeft, 56);
  assert.equal((await handOver(cashier, waiting)).patientName, 'Sam O’Connor');
  assert.equal((await pharmacist.get(`/patients/${kept.id}/history`)).items.length, 2);
});
