import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openWithSharing, takeReading } from '../support/consents.js';
import { addPressure, valuesOf } from '../support/health.js';
import { importPatients } from '../support/patientImports.js';
import { linkByCode } from '../support/patientLinks.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const takenOf = async (pharmacist, { id }) =>
  (await pharmacist.get(`/patients/${id}/counter-readings`)).items.map(({ value1 }) => value1);

const chartedFor = async person =>
  (await person.get('/measurements/trends')).bp.days.map(day => day.sum1);

test('a walk-in’s reading is saved once, charted and exported, and an impossible one is refused', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  const patient = await createPatient(pharmacy);
  const glucose = { id: randomUUID(), type: 'glucose', value1: 180.16, unit: 'mg/dL' };
  await Promise.all([1, 2].map(() => takeReading(pharmacist, patient, glucose)));
  await assertRefused(takeReading(pharmacist.attempt, patient, { value2: 150 }), 422);
  await assertRefused(takeReading(pharmacist.attempt, patient, { type: 'egfr' }), 422);

  assert.deepEqual(await takenOf(pharmacist, patient), [180.16]);
  const { trend } = await pharmacist.get(`/patients/${patient.id}/counter-chart?type=glucose`);
  assert.deepEqual([Math.round(trend.average.value1), trend.average.unit], [10, 'mmol/L']);
  const file = await pharmacist.get(`/patients/${patient.id}/counter-readings?format=csv`);
  assert.match(String(file), /Glucose,180.16,,mg\/dL/);
});

test('a linked person finds it in Health as the pharmacy’s, which alone can change it', async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const { pharmacist, tenant } = pharmacy;
  const { id } = await takeReading(pharmacist, await createLinkedPatient(pharmacy, person), {
    value1: 184,
  });
  const urgentCount = async () => (await person.get('/me/health-summary')).urgentReadings.length;

  const { source, pharmacyName } = await person.get(`/measurements/${id}`);
  assert.deepEqual([source, pharmacyName, await urgentCount()], ['pharmacy', tenant.name, 1]);
  await assertRefused(person.attempt.patch(`/measurements/${id}`, { value1: 120 }), 409);
  await assertRefused(person.attempt.delete(`/measurements/${id}`), 409);

  await pharmacist.patch(`/counter-readings/${id}`, { value1: 148 });
  assert.deepEqual([await chartedFor(person), await urgentCount()], [[148], 0]);
  await pharmacist.delete(`/counter-readings/${id}`);
  assert.deepEqual(await chartedFor(person), []);
});

test('a reading on the wrong patient moves to the right one, from one Health to the other', async () => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  const people = [await createPerson(), await createPerson()];
  const [wrong, right] = await Promise.all(people.map(one => createLinkedPatient(pharmacy, one)));
  const { id } = await takeReading(pharmacist, wrong);
  const moveTo = patient =>
    pharmacist.attempt.patch(`/counter-readings/${id}`, { patientId: patient.id });

  await assertRefused(moveTo(await createPatient(await createPharmacy())), 404);
  assert.deepEqual([(await moveTo(right)).status, (await moveTo(right)).status], [200, 200]);
  assert.deepEqual(
    [await takenOf(pharmacist, wrong), await takenOf(pharmacist, right)],
    [[], [148]],
  );
  assert.deepEqual(await Promise.all(people.map(chartedFor)), [[], [148]]);
});

test('the copies follow a link, a merge and the link’s end, and leave the person’s own alone', async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const { pharmacist } = pharmacy;
  const [patient, twin] = [await createPatient(pharmacy), await createPatient(pharmacy)];
  await addPressure(person, 121, 79, 1);
  await takeReading(pharmacist, patient);
  await takeReading(pharmacist, twin, { value1: 152 });

  await linkByCode(pharmacy, patient, person);
  assert.deepEqual(await valuesOf(person, 'bp'), [148, 121]);
  await pharmacist.post(`/patients/${twin.id}/merges`, { duplicateId: patient.id });
  assert.deepEqual(await valuesOf(person, 'bp'), [152, 148, 121]);
  assert.equal((await person.get('/me/data')).patientRecords[0].counterReadings.length, 2);

  await pharmacist.delete(`/patients/${twin.id}/link`);
  assert.deepEqual(await valuesOf(person, 'bp'), [121]);
  assert.deepEqual(await takenOf(pharmacist, twin), [152, 148]);
});

test('a shared chart counts a reading from the counter once', async () => {
  const { pharmacist, patientId, record } = await openWithSharing();
  await takeReading(pharmacist, { id: patientId });

  assert.equal((await pharmacist.get(`${record}/shared-readings?type=bp`)).trend.count, 2);
});

test('undoing an import keeps a record that has since had a reading', async () => {
  const { pharmacist } = await createPharmacy();
  const { id } = await importPatients(pharmacist, 'Name,Allergies\nRuth Adeyemi,Latex');
  const [patient] = (await pharmacist.get('/patients')).items;
  await takeReading(pharmacist, patient);
  await pharmacist.delete(`/patient-imports/${id}`);

  assert.deepEqual(await takenOf(pharmacist, patient), [148]);
});
