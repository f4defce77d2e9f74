import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { cancelStaleOrders } from '../../src/features/orders/cancelling/cancelOpenOrders.js';
import { createPatient } from '../support/patients.js';
import { createBranch, createStaff } from '../support/people.js';
import {
  backdateSupply,
  dispense,
  drawOf,
  handOver,
  itemOf,
  openDispensary,
  paperOf,
  prescribe,
  reloadItem,
} from '../support/prescriptions.js';
import { createBatch, createProduct } from '../support/products.js';
import { loose, refund, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';
import { attemptSupply, leftOf, sellableOf, supply } from './oneItem.js';

withServer();

test('a cashier hands a dispensing over with no second sign-off, into the patient’s history', async () => {
  const shop = await openDispensary();
  const order = await supply(shop);
  assert.deepEqual(
    [order.status, order.total, order.customerName, order.profileId, order.needsRepack],
    ['ready', '5.60', 'Samuel O’Connor', null, false],
  );
  assert.deepEqual(await sellableOf(shop), [49, 0]);

  const sale = await handOver(shop.cashier, order);
  assert.deepEqual([sale.total, sale.patientName], ['5.60', 'Samuel O’Connor']);
  const history = await shop.pharmacist.get(`/patients/${shop.patient.id}/history`);
  assert.equal(history.items[0].id, sale.id);
  assert.deepEqual(await sellableOf(shop), [49, 0]);
});

test('28 tablets with 5 repeats are six supplies, and the seventh is refused', async () => {
  const shop = await openDispensary({ repeats: 5 });
  assert.equal(shop.item.unitsLeft, 168);
  for (const repeatsLeft of [5, 4, 3, 2, 1, 0]) {
    const order = await supply(shop, 28);
    await handOver(shop.cashier, order);
    await backdateSupply(order, 28 * (repeatsLeft + 1));
    assert.deepEqual(await leftOf(shop), {
      unitsLeft: 28 * repeatsLeft,
      owedUnits: 0,
      repeatsLeft,
    });
  }

  const { status, body } = await attemptSupply(shop, 28);
  assert.deepEqual([status, body.code], [409, 'prescriptions.refusal.used_up']);
  assert.deepEqual(await sellableOf(shop), [44, 0]);
});

test('of two branches that supply the last repeat at once, one succeeds', async () => {
  const shop = await openDispensary();
  const other = { ...shop, branch: await createBranch(shop.tenant, { name: 'Harbour' }) };
  other.pharmacist = await createStaff(other, 'pharmacist');
  await createBatch(other, shop.product);

  const replies = await Promise.all([attemptSupply(shop, 28), attemptSupply(other, 28)]);
  assert.deepEqual(replies.map(({ status }) => status < 300).sort(), [false, true]);
  assert.equal((await reloadItem(shop, shop.patient, shop.item)).suppliedUnits, 28);
});

test('40 of 56 today and 16 tomorrow are one supply, and use no repeat', async () => {
  const shop = await openDispensary({ units: 56, repeats: 1 }, { packSize: 20, qty: 2 });
  const first = await supply(shop, 56);
  await handOver(shop.cashier, first);
  await backdateSupply(first, 1);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 72, owedUnits: 16, repeatsLeft: 1 });

  await createBatch(shop, shop.product, { batchNo: 'B2', qty: 5 });
  const { lines } = await supply(shop);
  assert.deepEqual([lines[0].suppliedQty, lines[0].suppliedLooseQty], [0, 16]);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 56, owedUnits: 0, repeatsLeft: 1 });
});

const UNDOINGS = {
  cancelled: ({ cashier }, { id }) =>
    cashier.post(`/orders/${id}/cancel`, { reason: 'Not wanted' }),
  'never collected': async (shop, order) => {
    await backdateSupply(order, 8);
    await cancelStaleOrders();
  },
  refunded: async ({ cashier, pharmacist, product }, order) =>
    refund(pharmacist, await handOver(cashier, order), [units(product)]),
};

for (const [name, undo] of Object.entries(UNDOINGS)) {
  test(`a dispensing that is ${name} gives its repeat back`, async () => {
    const shop = await openDispensary();
    await undo(shop, await supply(shop));

    assert.deepEqual(await leftOf(shop), { unitsLeft: 28, owedUnits: 0, repeatsLeft: 0 });
    // A medicine that has left the pharmacy comes back into quarantine.
    assert.deepEqual(await sellableOf(shop), [name === 'refunded' ? 49 : 50, 0]);
    assert.equal((await supply(shop)).status, 'ready');
  });
}

test('a box that is not sold loose is split for a prescription, and the units can be refunded', async () => {
  const shop = await openDispensary({ units: 35 });
  const order = await supply(shop);
  const { items } = await shop.cashier.get(`/orders/${order.id}/pick-list`);
  assert.deepEqual([items[0].qty, items[0].looseQty, items[0].isBagged], [1, 7, true]);

  const sale = await handOver(shop.cashier, order);
  assert.equal(sale.total, '7.00');
  assert.deepEqual(await sellableOf(shop), [48, 21]);

  await refund(shop.pharmacist, sale, [loose(shop.product, 7)]);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 7, owedUnits: 0, repeatsLeft: 0 });
});

test('an item with no stock is owed whole beside the others, and refused alone', async () => {
  const shop = await openDispensary();
  const { pharmacist, patient } = shop;
  const { items } = await prescribe(shop, patient, [itemOf(await createProduct(shop))]);

  const { body } = await dispense(pharmacist.attempt, patient, [drawOf(items[0])]);
  assert.equal(body.code, 'prescriptions.refusal.noneInStock');
  const { lines } = await dispense(pharmacist, patient, [drawOf(shop.item), drawOf(items[0])]);
  assert.equal(lines.length, 1);
  assert.equal((await reloadItem(shop, patient, items[0])).owedUnits, 28);
});

test('a dispensing sent twice is made once', async () => {
  const shop = await openDispensary({ repeats: 2 });
  const id = randomUUID();
  const [one, other] = await Promise.all([supply(shop, 28, { id }), supply(shop, 28, { id })]);

  assert.equal(one.number, other.number);
  assert.equal((await leftOf(shop)).unitsLeft, 56);
  assert.equal((await attemptSupply(shop, 14, { id })).body.code, 'errors.idReused');
});

test('a new paper goes on file only if its dispensing succeeds', async () => {
  const shop = await openDispensary();
  const patient = await createPatient(shop, { fullName: 'Ruth Adeyemi' });
  const item = itemOf(shop.product, { id: randomUUID() });
  const ruth = { ...shop, patient, item };
  const prescription = paperOf(shop, [item]);

  const { body } = await attemptSupply(ruth, 29, { prescription });
  assert.equal(body.code, 'prescriptions.refusal.tooMany');
  assert.equal(await reloadItem(shop, patient, item), undefined);
  await supply(ruth, 28, { prescription });
  assert.equal((await reloadItem(shop, patient, item)).status, 'used_up');
});

test('one patient’s prescription supplies nobody else', async () => {
  const shop = await openDispensary();
  const patient = await createPatient(shop, { fullName: 'Ruth Adeyemi' });
  assert.equal((await attemptSupply({ ...shop, patient })).status, 404);
});

test('a pharmacist looks again if the shelf or the prescription has changed', async () => {
  const { pharmacist, patient, item } = await openDispensary({ units: 56 }, { qty: 1 });
  const refusalOf = async seen =>
    (await dispense(pharmacist.attempt, patient, [{ ...drawOf(item), seen }])).body.code;

  assert.equal(await refusalOf({ unitsNow: 56 }), 'prescriptions.refusal.stockChanged');
  assert.equal(await refusalOf({ unitsLeft: 112 }), 'prescriptions.refusal.itemChanged');
  assert.equal(await refusalOf({ unitsNow: 28, unitsLeft: 56, version: 1 }), undefined);
});
