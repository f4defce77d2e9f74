import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PrescriptionItem } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { createLinkedPatient } from '../support/patients.js';
import { pdfText } from '../support/pdfText.js';
import { createPerson } from '../support/people.js';
import {
  backdateSupply,
  drawOf,
  handOver,
  itemOf,
  openDispensary,
  paperOf,
} from '../support/prescriptions.js';
import { createBatch } from '../support/products.js';
import { openRepeats } from '../support/repeats.js';
import { refund, units as boxes } from '../support/sales.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { leftOf, supply } from './oneItem.js';

withServer();

const owingsOf = async ({ pharmacist }) => (await pharmacist.get('/owings')).items;
const countsOf = ({ pharmacist }) => pharmacist.get('/owing-counts');
const noticesOf = async ({ person }) =>
  (await person.get('/notices?open=true')).items.map(notice => notice.kind);
const receive = (shop, qty) => createBatch(shop, shop.product, { batchNo: 'B2', qty });

/** 56 prescribed with one repeat, of which the 40 in stock have been handed over. */
const oweSixteen = async () => {
  const shop = await openDispensary({ units: 56, repeats: 1 }, { packSize: 20, qty: 2 });
  await handOver(shop.cashier, await supply(shop));
  return shop;
};

/** The shop as it is for a linked patient, who is owed all of a new paper. */
const oweWhole = async (shop, units) => {
  const person = await createPerson({ fullName: 'Ruth Adeyemi' });
  const patient = await createLinkedPatient(shop, person);
  const item = itemOf(shop.product, { id: randomUUID(), units });
  const request = {
    id: randomUUID(),
    patientId: patient.id,
    prescription: paperOf(shop, [item]),
    lines: [drawOf(item)],
  };
  await Promise.all([request, request].map(body => shop.pharmacist.post('/owings', body)));
  return { ...shop, person, patient, item };
};

test('a part supply is listed with a walk-in’s phone until the rest is dispensed, and again if that is cancelled', async () => {
  const shop = await oweSixteen();
  await shop.pharmacist.patch(`/patients/${shop.patient.id}`, { phone: '207 555 0163' });
  const [owing] = await owingsOf(shop);
  assert.deepEqual(
    [owing.patientName, owing.phone, owing.owedUnits],
    ['Samuel O’Connor', '207 555 0163', 16],
  );
  assert.match(
    await pdfText(await shop.pharmacist.get(`/patients/${shop.patient.id}/owing-slips`)),
    /We owe you 16/,
  );
  assert.deepEqual(await countsOf(shop), { open: 1, inStock: 0 });

  await receive(shop, 1);
  assert.deepEqual(await countsOf(shop), { open: 1, inStock: 1 });
  const rest = await supply(shop);
  assert.deepEqual(await owingsOf(shop), []);

  await runJob('forget-settled-owings');
  await shop.pharmacist.post(`/orders/${rest.id}/cancel`, { reason: 'Not collected' });
  assert.deepEqual(await countsOf(shop), { open: 1, inStock: 1 });

  await handOver(shop.cashier, await supply(shop));
  await runJob('forget-settled-owings');
  assert.equal((await PrescriptionItem.findByPk(shop.item.id)).owingBranchId, null);
});

test('what is owed is suggested for ordering, though it has never sold', async () => {
  const shop = await openDispensary({ units: 20 }, { packSize: 20, qty: 1 });
  await shop.admin.patch(`/stock-levels/${shop.product.id}`, { reorderLevel: 0 });
  await supply(shop);
  const suggested = async () =>
    (await shop.admin.get('/suggested-orders')).items.map(line => [line.qty, line.owedUnits]);
  assert.deepEqual(await suggested(), []);

  await oweWhole(shop, 56);

  assert.deepEqual(await suggested(), [[3, 56]]);
});

test('stock goes to whoever has waited longest, and a linked patient is told once', async () => {
  const shop = await oweSixteen();
  const second = await oweWhole(shop, 20);

  await receive(shop, 1);
  assert.deepEqual(await countsOf(shop), { open: 2, inStock: 1 });
  assert.deepEqual(await noticesOf(second), []);

  await receive(shop, 1);
  assert.deepEqual(await noticesOf(second), ['owing_in_stock']);
  await Promise.all([receive(shop, 1), runJob('announce-owed-stock')]);
  assert.deepEqual(await noticesOf(second), ['owing_in_stock']);
  const { nextCursor } = await shop.pharmacist.get('/owings?limit=1');
  const { items } = await shop.pharmacist.get(`/owings?cursor=${nextCursor}`);
  assert.deepEqual(
    items.map(owing => [owing.id, owing.told]),
    [[second.item.id, true]],
  );

  await handOver(shop.cashier, await supply(second));
  assert.deepEqual(await noticesOf(second), []);
});

test('closing an owing gives up its rest and keeps the repeats, and can be undone', async () => {
  const shop = await oweSixteen();
  const { pharmacist } = shop;
  const path = `/owings/${shop.item.id}`;

  await assertRefused(
    pharmacist.attempt.post(`${path}/close`, { owedUnits: 20 }),
    409,
    'owings.refusal.changed',
  );
  const replies = await Promise.all(
    [1, 2].map(() => pharmacist.attempt.post(`${path}/close`, { owedUnits: 16 })),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 409]);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 56, owedUnits: 0, repeatsLeft: 1 });

  await runJob('forget-settled-owings');
  await pharmacist.post(`${path}/reopen`);
  assert.equal((await owingsOf(shop))[0].owedUnits, 16);
  await assertRefused(pharmacist.attempt.post(`${path}/reopen`), 409, 'owings.refusal.notClosed');
});

test('closing an owing that was never begun leaves the prescription whole, and withdraws its notice', async () => {
  const shop = await oweWhole(await oweSixteen(), 20);
  await receive(shop, 5);

  await shop.pharmacist.post(`/owings/${shop.item.id}/close`, {});

  assert.deepEqual(await leftOf(shop), { unitsLeft: 20, owedUnits: 0, repeatsLeft: 0 });
  assert.deepEqual(await noticesOf(shop), []);
});

test('tablets that a patient brings back are not owed, and may be supplied again', async () => {
  const shop = await openRepeats({ units: 56, repeats: 1 });
  const order = await supply(shop);
  await refund(shop.pharmacist, await handOver(shop.cashier, order), [boxes(shop.product)]);
  await runJob('announce-owed-stock');

  assert.deepEqual(await leftOf(shop), { unitsLeft: 84, owedUnits: 0, repeatsLeft: 1 });
  assert.deepEqual(await owingsOf(shop), []);
  assert.deepEqual(await noticesOf({ person: shop.customer }), []);

  await backdateSupply(order, 30);
  await supply(shop);
  assert.deepEqual(await leftOf(shop), { unitsLeft: 56, owedUnits: 0, repeatsLeft: 1 });
});

test('what was owed before a refund stays owed', async () => {
  const shop = await oweSixteen();
  const [sale] = (await shop.pharmacist.get('/sales')).items;
  await refund(shop.pharmacist, sale, [boxes(shop.product)]);

  assert.equal((await owingsOf(shop))[0].owedUnits, 16);
});
