import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@ambervial/domain/time';
import { FollowUpReason } from '../../src/db/models/index.js';
import { runDueChecks } from '../../src/features/care/followUp/runDueChecks.js';
import { assertRefused } from '../support/client.js';
import { takeReading } from '../support/consents.js';
import { collectedAgo, createSharer, recordOutcome } from '../support/followUps.js';
import { addPressure } from '../support/health.js';
import { createPatient } from '../support/patients.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from '../support/prescriptions.js';
import { createStockedProduct } from '../support/products.js';
import { refund, units } from '../support/sales.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const rowsOf = async ({ pharmacist }) => (await pharmacist.get('/follow-ups')).items;
const reasonsAt = async pharmacy => (await rowsOf(pharmacy)).map(row => row.reasons);

const openShop = async () => {
  const pharmacy = await createPharmacy();
  const product = await createStockedProduct(pharmacy, {
    name: 'Losartan',
    packSize: 28,
    rxRequired: true,
  });
  return {
    ...pharmacy,
    product,
    patient: await createPatient(pharmacy, { phone: '+1 207 555 0163' }),
  };
};

test('the list follows a reading, a deleted reading, a new target and the end of consent at once', async () => {
  const pharmacy = await createPharmacy();
  const person = await createSharer(pharmacy);
  const change = changes => person.patch(`/enrollments/${person.enrollment.id}`, changes);
  assert.deepEqual(await reasonsAt(pharmacy), []);

  await addPressure(person, 138, 84, 1);
  const urgent = await addPressure(person, 186, 104);
  assert.deepEqual(await reasonsAt(pharmacy), [['urgent_reading', 'above_target']]);
  assert.deepEqual(
    (await person.get('/me/sharing')).looks.map(look => look.place),
    ['follow_up'],
  );

  await person.delete(`/measurements/${urgent.id}`);
  assert.deepEqual(await reasonsAt(pharmacy), [['above_target']]);
  await change({ targets: { systolic: 140, diastolic: 90 } });
  assert.deepEqual(await reasonsAt(pharmacy), []);

  const last = await addPressure(person, 190, 100);
  assert.equal((await rowsOf(pharmacy)).length, 1);
  await change({ sharedWithPharmacy: false });
  assert.deepEqual(await reasonsAt(pharmacy), []);
  assert.ok(!(await tablesThatHold([last.id])).includes('follow_up_reasons'));
});

test('readings that are not shared, or are shared with another branch, put nobody on the list', async () => {
  const pharmacy = await createPharmacy();
  const joined = await createPerson({ homeBranchId: pharmacy.branch.id });
  await joined.post('/enrollments', { program: 'bp' });
  const branch = await createBranch(pharmacy.tenant);
  for (const person of [
    joined,
    await createSharer(pharmacy, 'kidney'),
    await createSharer({ branch }),
  ]) {
    await addPressure(person, 186, 104);
  }

  assert.deepEqual(await reasonsAt(pharmacy), []);
  const pharmacist = await createStaff({ ...pharmacy, branch }, 'pharmacist');
  assert.equal((await rowsOf({ pharmacist })).length, 1);
});

test('all six reasons come the most pressing first, page after page', async () => {
  const shop = await openShop();
  await addPressure(await createSharer(shop), 120, 70, 20);
  await collectedAgo(shop, 40);
  const ending = { issuedOn: daysAgo(170).slice(0, 10), validUntil: daysAgo(-5).slice(0, 10) };
  await prescribe(shop, await createPatient(shop), [itemOf(shop.product)], ending);
  const acr = { type: 'acr', value1: 45, unit: 'mg/g', takenAt: daysAgo(3) };
  await (await createSharer(shop, 'kidney')).post('/measurements', acr);
  for (const systolic of [135, 160, 186]) {
    await addPressure(await createSharer(shop), systolic, 78);
  }

  const first = await shop.pharmacist.get('/follow-ups?limit=2');
  const rest = await shop.pharmacist.get(`/follow-ups?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ details: [{ reason, pressure }] }) => [
      reason,
      pressure?.systolic,
    ]),
    [
      ['urgent_reading', 186],
      ['above_target', 160],
      ['above_target', 135],
      ['kidney_flag', undefined],
      ['late_repeat', undefined],
      ['prescription_ending', undefined],
      ['no_reading', undefined],
    ],
  );
});

test('a walk-in is late until supplied, and again when that supply is refunded', async () => {
  const shop = await openShop();
  const { pharmacist, patient } = shop;
  const item = await collectedAgo(shop, 40);
  const [row] = await rowsOf(shop);
  assert.deepEqual(
    [row.patientId, row.phone, row.reasons],
    [patient.id, patient.phone, ['late_repeat']],
  );
  const [cover] = (await pharmacist.get(`/patients/${patient.id}/days-covered`)).items;
  assert.deepEqual([cover.covered, cover.days], [28, 41]);

  const order = await dispense(pharmacist, patient, [drawOf(item)]);
  assert.deepEqual(await reasonsAt(shop), []);
  const sale = await handOver(pharmacist, order);
  assert.deepEqual(await reasonsAt(shop), []);
  await refund(pharmacist, sale, [units(shop.product)]);
  assert.deepEqual(await reasonsAt(shop), [['late_repeat']]);

  await prescribe(shop, patient, [itemOf(shop.product)]);
  assert.deepEqual(await reasonsAt(shop), []);
});

test('an outcome hides what the pharmacist saw and nothing newer, is saved once, and can be undone', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  const person = await createSharer(pharmacy);
  await addPressure(person, 186, 104, 1);
  const [{ patientId, details }] = await rowsOf(pharmacy);
  const request = { id: randomUUID(), hiddenDays: 30, keys: details.map(({ key }) => key) };

  const duringTheCall = await addPressure(person, 191, 101);
  await Promise.all([1, 2].map(() => recordOutcome(pharmacist, patientId, request)));
  assert.equal((await pharmacist.get(`/patients/${patientId}/follow-up-outcomes`)).items.length, 1);
  assert.deepEqual(await reasonsAt(pharmacy), [['urgent_reading']]);

  await person.delete(`/measurements/${duringTheCall.id}`);
  await addPressure(person, 150, 95);
  assert.deepEqual(await reasonsAt(pharmacy), []);
  const exported = JSON.stringify(await pharmacy.admin.get(`/patients/${patientId}/data`));
  assert.match(exported, /reached/);
  assert.doesNotMatch(exported, /urgent|above/);

  await pharmacist.delete(`/follow-up-outcomes/${request.id}`);
  assert.deepEqual(await reasonsAt(pharmacy), [['urgent_reading', 'above_target']]);
  await assertRefused(recordOutcome(pharmacist.attempt, patientId, { hiddenDays: 9 }), 422);
});

test('time alone ends an outcome, ages readings out, and makes someone overdue', async t => {
  const shop = await openShop();
  await collectedAgo(shop, 40);
  await recordOutcome(shop.pharmacist, shop.patient.id);
  await addPressure(await createSharer(shop), 150, 95);

  const start = Date.now();
  const clock = t.mock.method(Date, 'now');
  const reasonsAfter = async days => {
    clock.mock.mockImplementation(() => start + days * DAY_MS);
    const where = { tenantId: shop.tenant.id };
    await runDueChecks(where);
    return (await FollowUpReason.findAll({ where, order: ['rank'] })).map(({ reason }) => reason);
  };
  assert.deepEqual(await reasonsAfter(6), ['above_target']);
  assert.deepEqual(await reasonsAfter(7), ['late_repeat']);
  assert.deepEqual(await reasonsAfter(14), ['late_repeat', 'no_reading']);
});

test('reasons and outcomes follow a merge, and go with an erased record', async () => {
  const shop = await openShop();
  const { pharmacist, admin, patient } = shop;
  await collectedAgo(shop, 40);
  const outcome = await recordOutcome(pharmacist, patient.id);
  const kept = await createPatient(shop);
  await pharmacist.post(`/patients/${kept.id}/merges`, { duplicateId: patient.id });
  assert.deepEqual(await reasonsAt(shop), []);

  await pharmacist.delete(`/follow-up-outcomes/${outcome.id}`);
  assert.deepEqual(
    (await rowsOf(shop)).map(row => row.patientId),
    [kept.id],
  );

  await admin.post(`/patients/${kept.id}/erasure`, { password: admin.password });
  assert.equal(await FollowUpReason.count({ where: { tenantId: shop.tenant.id } }), 0);
});

test('an urgent pressure at the counter lists a walk-in at that branch, until it is corrected', async () => {
  const shop = await openShop();
  const { pharmacist, patient } = shop;
  const urgent = { value1: 186, value2: 104 };
  await takeReading(pharmacist, patient, { ...urgent, takenAt: daysAgo(8) });
  assert.deepEqual(await reasonsAt(shop), []);

  const { id } = await takeReading(pharmacist, patient, urgent);
  assert.deepEqual(await reasonsAt(shop), [['urgent_reading']]);
  const branch = await createBranch(shop.tenant);
  const elsewhere = await createStaff({ ...shop, branch }, 'pharmacist');
  assert.deepEqual(await reasonsAt({ pharmacist: elsewhere }), []);

  await pharmacist.patch(`/counter-readings/${id}`, { value1: 136 });
  assert.deepEqual(await reasonsAt(shop), []);
});

test('a sharing person’s pressure from the counter is one reason, which outlasts the consent', async () => {
  const pharmacy = await createPharmacy();
  const person = await createSharer(pharmacy);
  const [record] = (await person.get('/me/patient-links')).items;
  await takeReading(pharmacy.pharmacist, record, { value1: 186, value2: 104 });
  const [{ details }] = await rowsOf(pharmacy);
  assert.deepEqual(
    details.map(({ reason }) => reason),
    ['urgent_reading', 'above_target'],
  );

  await person.patch(`/enrollments/${person.enrollment.id}`, { sharedWithPharmacy: false });
  assert.deepEqual(await reasonsAt(pharmacy), [['urgent_reading']]);
});
