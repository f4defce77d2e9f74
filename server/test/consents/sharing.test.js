import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kindsOf, serving } from '../support/checks.js';
import { assertRefused } from '../support/client.js';
import { EVERYTHING, joinAndShare, openWithSharing } from '../support/consents.js';
import { createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { dispense, drawOf, handOver, itemOf, prescribe } from '../support/prescriptions.js';
import { createStockedProduct } from '../support/products.js';
import { sell, units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const subjectsOf = async person =>
  (await person.get('/me/sharing')).consents.map(({ subject }) => subject).sort();
const looksOf = async person =>
  (await person.get('/me/sharing')).looks.map(({ subject, place }) => `${subject} ${place}`).sort();

const openWithMember = async () => {
  const pharmacy = await createPharmacy();
  const person = await createPerson({ homeBranchId: pharmacy.branch.id });
  const { id } = await person.post('/enrollments', { program: 'bp', ...EVERYTHING });
  return { ...pharmacy, person, enrollment: `/enrollments/${id}` };
};

test('joining shares nothing, and sharing twice at once links one record', async () => {
  const { person, pharmacist, enrollment } = await openWithMember();
  assert.equal((await person.get(enrollment)).sharedWithPharmacy, false);
  assert.deepEqual((await pharmacist.get('/patients')).items, []);

  await Promise.all([1, 2].map(() => person.patch(enrollment, { sharedWithPharmacy: true })));
  const [{ sharedWithPharmacy, medicinesShared }] = (await person.get('/enrollments')).items;
  assert.deepEqual([sharedWithPharmacy, medicinesShared], [true, false]);
  assert.equal((await pharmacist.get('/patients')).items.length, 1);
});

test('only the program’s kinds of reading are shared, without notes, and the medicine list apart', async () => {
  const { person, pharmacist, enrollment, record } = await openWithSharing();
  await person.post('/measurements', { type: 'bp', value1: 133, value2: 81, note: 'A quarrel' });
  await person.post('/measurements', { type: 'weight', value1: 70 });
  await person.patch(enrollment, { targets: { systolic: 140 } });

  const chart = await pharmacist.get(`${record}/shared-readings?type=bp`);
  assert.deepEqual([chart.trend.average.value1, chart.targets], [160, [140, 80]]);
  assert.doesNotMatch(JSON.stringify(chart), /quarrel/);
  await assertRefused(pharmacist.attempt.get(`${record}/shared-readings?type=weight`), 404);

  await person.patch(enrollment, { sharedWithPharmacy: false });
  await assertRefused(pharmacist.attempt.get(`${record}/shared-readings?type=bp`), 404);
  assert.equal((await pharmacist.get(`${record}/shared-medicines`)).items[0].name, 'Warfarin');
});

test('opening the record is no look, opening what is shared is, and the looks outlast the sharing', async () => {
  const { person, pharmacist, enrollment, record } = await openWithSharing();
  assert.doesNotMatch(JSON.stringify(await pharmacist.get(`${record}/charts`)), /value1|Warfarin/);
  assert.deepEqual(await looksOf(person), []);

  for (const part of ['shared-readings?type=bp', 'shared-readings?type=bp', 'shared-medicines']) {
    await pharmacist.get(`${record}/${part}`);
  }
  await person.delete(enrollment);
  assert.deepEqual(await looksOf(person), ['medicines record', 'readings record']);
  assert.equal((await person.get('/me/sharing')).looks[0].staffName, 'Sam the pharmacist');
});

test('the checks count a shared medicine list and eGFR for as long as each is shared', async () => {
  const pharmacy = await openWithSharing();
  const { person, patientId, enrollment } = pharmacy;
  const { stock, check } = serving(pharmacy, { id: patientId });
  const products = [await stock('Fluconazole'), await stock('Metformin')];
  const kindsFound = async () =>
    new Set(kindsOf(await check(...products)).map(kind => kind.split(' ')[0]));
  await person.post('/measurements', { type: 'egfr', value1: 41 });
  assert.deepEqual(await kindsFound(), new Set(['interaction']));

  await joinAndShare(person, 'kidney');
  assert.deepEqual(await kindsFound(), new Set(['interaction', 'kidney']));
  assert.deepEqual(await looksOf(person), ['medicines checks', 'readings checks']);

  await person.patch(enrollment, { medicinesShared: false });
  assert.doesNotMatch(JSON.stringify(await check(...products)), /warfarin/i);
});

test('the chart marks the prescribed medicines that were handed over', async () => {
  const pharmacy = await openWithSharing();
  const { pharmacist, patientId, record } = pharmacy;
  const patient = { id: patientId };
  const stock = name => createStockedProduct(pharmacy, { name, packSize: 28, rxRequired: true });
  const products = [await stock('Handed over'), await stock('Still waiting')];
  const { items } = await prescribe(
    pharmacy,
    patient,
    products.map(product => itemOf(product)),
  );
  await handOver(pharmacist, await dispense(pharmacist, patient, [drawOf(items[0])]));
  await dispense(pharmacist, patient, [drawOf(items[1])]);
  await sell(pharmacist, [units(await createStockedProduct(pharmacy))], { patientId });

  const { supplies, period } = await pharmacist.get(`${record}/shared-readings?type=bp`);
  assert.deepEqual(
    supplies.map(({ productId, on }) => [productId, on]),
    [[products[0].id, period.to]],
  );
});

test('sharing is refused for a pharmacy that the person was not shown, or that lacks the program', async () => {
  const { person, branch, enrollment } = await openWithMember();
  const share = details => person.attempt.patch(enrollment, { ...EVERYTHING, ...details });
  const other = await createPharmacy({ programsEnabled: [] });
  await person.patch('/me', { homeBranchId: other.branch.id });

  await assertRefused(share({ homeBranchId: branch.id }), 409, 'consents.pharmacyChanged');
  await assertRefused(share(), 422, 'health.refused.notOffered');
  assert.deepEqual((await person.get('/me/patient-links')).items, []);
});

test('sharing at the moment of leaving the program, or of changing pharmacy, leaves nothing shared', async () => {
  for (const end of [
    ({ person, enrollment }) => person.delete(enrollment),
    ({ person }) => person.patch('/me', { homeBranchId: null }),
  ]) {
    const pharmacy = await openWithMember();
    const { person, enrollment } = pharmacy;
    await Promise.all([person.attempt.patch(enrollment, EVERYTHING), end(pharmacy)]);
    assert.deepEqual(await subjectsOf(person), []);
  }
});

test('sharing follows a merge, and outlasts choosing the same pharmacy again', async () => {
  const pharmacy = await openWithSharing();
  const { person, pharmacist, branch, patientId } = pharmacy;
  const { id } = await createPatient(pharmacy);
  await pharmacist.post(`/patients/${id}/merges`, { duplicateId: patientId });
  await person.patch('/me', { homeBranchId: branch.id });

  assert.equal((await pharmacist.get(`/patients/${id}/shared-readings?type=bp`)).trend.count, 1);
});
