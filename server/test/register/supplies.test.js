import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Patient, Prescription, RegisterEntry } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { readyOrder } from '../support/orders.js';
import { createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import {
  dispense,
  drawOf,
  handOver,
  itemOf,
  prescribe,
  reloadItem,
} from '../support/prescriptions.js';
import { createStockedProduct } from '../support/products.js';
import { COLLECTOR, MORPHINE, openCabinet } from '../support/register.js';
import { attemptSale, loose, refund, units } from '../support/sales.js';
import { levelOf } from '../support/stock.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const refused = (attempt, why) => assertRefused(attempt, 422, `register.refusal.${why}`);

test('56 received, 14 supplied, 2 destroyed and the 14 corrected to 12 leave 56, 42, 40 and 42', async () => {
  const cabinet = await openCabinet();
  const { pharmacist, product, patient, supply, destroy, correct, lines, entries } = cabinet;
  const { entry, item, sale } = await supply(14);
  await destroy(2);
  const correction = { id: randomUUID(), units: 12 };
  await Promise.all([correct(entry, correction), correct(entry, correction)]);

  assert.deepEqual(await lines(), [
    'received 56 56',
    'supplied -14 42',
    'destroyed -2 40',
    'correction 2 42',
  ]);
  const [received, supplied, , corrected] = await entries();
  assert.deepEqual(
    [received.party, received.address, received.document],
    ['Northline Wholesale', '4 Dock Road', { type: 'delivery', number: 1 }],
  );
  assert.deepEqual(supplied, {
    ...supplied,
    ...COLLECTOR,
    party: 'Samuel O’Connor',
    address: '31 Spring Street',
    prescriber: 'Dr Amara Sesay',
    suppliedBy: 'Sam the pharmacist',
    staffName: 'Sam the cashier',
    lots: ['D1'],
    correctedBy: [4],
  });
  assert.deepEqual([corrected.correctsNumber, corrected.reason], [2, 'Miscounted']);

  assert.equal((await reloadItem(cabinet, patient, item)).owedUnits, 2);
  assert.equal((await pharmacist.get(`/sales/${sale.id}`)).refunds[0].total, '1.00');
  const { sellable, sellableLoose } = await levelOf(pharmacist, product);
  assert.deepEqual([sellable, sellableLoose], [1, 14]);
});

test('two tablets that make the same correction pay back once', async () => {
  const { supply, correct, lines } = await openCabinet();
  const { entry } = await supply(14);
  await Promise.all([correct(entry, { units: 12 }), correct(entry, { units: 12 })]);
  assert.deepEqual((await lines()).slice(2), ['correction 2 44', 'correction 0 44']);
});

test('a correction cannot raise a supply, split a sealed box or bring refunded units back again', async () => {
  const { pharmacist, product, supply, correct, entries } = await openCabinet();
  const { entry, sale } = await supply(30);
  const attempt = changes => correct(entry, changes, pharmacist.attempt);
  await refused(attempt({ units: 31 }), 'moreThanEntered');
  await refused(attempt({ units: 27 }), 'soldAsBoxes');
  await refused(attempt({ party: 'Someone else' }), 'notCorrectable');

  await refund(pharmacist, sale, [loose(product, 2)]);
  await refused(attempt({ units: 0 }), 'alreadyRefunded');
  await correct(entry, { collectedBy: 'Tom O’Connor', idChecked: false });

  const [, supplied, refunded] = await entries();
  assert.deepEqual([refunded.kind, refunded.party], ['refunded', 'Samuel O’Connor']);
  assert.equal(supplied.collectedBy, 'Claire O’Connor');
  assert.deepEqual(
    [supplied.asCorrected.collectedBy, supplied.asCorrected.idChecked],
    ['Tom O’Connor', false],
  );
});

test('a controlled product leaves by no sign-off, app order or substitution', async () => {
  const cabinet = await openCabinet();
  const { pharmacist, product, patient, lines } = cabinet;
  await refused(
    attemptSale(pharmacist, [units(product)], { prescriptionRef: 'RX-1' }),
    'needsPrescription',
  );
  await assert.rejects(readyOrder(await createPerson(), cabinet, [units(product)]), /counter/);

  const generic = await createStockedProduct(cabinet, { ...MORPHINE, controlled: false });
  const { items } = await prescribe(cabinet, patient, [itemOf(generic)]);
  await assertRefused(
    dispense(pharmacist.attempt, patient, [
      { ...drawOf(items[0]), substituteProductId: product.id },
    ]),
    422,
    'prescriptions.refusal.controlledSubstitute',
  );
  assert.deepEqual(await lines(), ['received 56 56']);
});

test('an app order that was ready before its product became controlled is not handed over', async () => {
  const cabinet = await openCabinet(undefined, { controlled: false, counterOnly: false });
  const { pharmacist, product, lines } = cabinet;
  const order = await readyOrder(await createPerson(), cabinet, [units(product)]);
  await pharmacist.patch(`/products/${product.id}`, { controlled: true });

  await refused(handOver(pharmacist.attempt, order, COLLECTOR), 'needsPrescription');
  assert.deepEqual(await lines(), ['opening 56 56']);
});

test('a handover needs who collects and a prescription that still runs, and is entered once', async () => {
  const { cashier, patient, prepare, lines, day } = await openCabinet();
  const { order } = await prepare(14);
  const endOn = validUntil =>
    Prescription.update({ issuedOn: day(-28), validUntil }, { where: { patientId: patient.id } });

  await refused(handOver(cashier.attempt, order), 'needsCollector');
  await endOn(day(-1));
  await refused(handOver(cashier.attempt, order, COLLECTOR), 'prescriptionEnded');
  await endOn(day(0));
  const sale = { ...COLLECTOR, id: randomUUID() };
  await handOver(cashier, order, sale);
  await handOver(cashier, order, sale);
  assert.deepEqual(await lines(), ['received 56 56', 'supplied -14 42']);
});

test('entries follow a merge into the person’s download, and outlast their account', async () => {
  const cabinet = await openCabinet();
  const { pharmacist, patient, supply, entries } = cabinet;
  await supply(14);
  const before = await entries();
  const person = await createPerson();
  const { id } = await createPatient(cabinet, { fullName: 'Sam O’Connor' });
  await Patient.update({ profileId: person.profileId }, { where: { id } });
  await pharmacist.post(`/patients/${id}/merges`, { duplicateId: patient.id });
  assert.match(JSON.stringify(await person.get('/me/data')), /"collectedBy":"Claire O’Connor"/);

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  assert.equal(await Patient.findByPk(id), null);
  assert.deepEqual(await entries(), before);
});

test('the database refuses to change or remove an entry', async () => {
  const where = { productId: (await openCabinet()).product.id };
  await assert.rejects(RegisterEntry.update({ units: 1 }, { where }), /never change/);
  await assert.rejects(RegisterEntry.destroy({ where }), /never change/);
  await assert.rejects(RegisterEntry.truncate(), /never change/);
});
