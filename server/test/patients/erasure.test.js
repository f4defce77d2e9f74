import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { createLongtimePatient } from '../support/longtimePatient.js';
import { linkByCode } from '../support/patientLinks.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { openCabinet } from '../support/register.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const erase = (client, { id }, password) => client.post(`/patients/${id}/erasure`, { password });

const tablesThatReferencePatients = () =>
  queryRows(
    sql`SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'patients'::regclass`,
  );

test('a walk-in’s export is whole, and after erasure no table holds them while the sales stay', async () => {
  const pharmacy = await createPharmacy();
  const { admin } = pharmacy;
  const details = { fullName: 'Ingrid Vasquez', phone: '+256 772 314159' };
  const patient = await createLongtimePatient(pharmacy, details);
  const totals = async () => (await admin.get('/sales')).items.map(({ total }) => total);
  const [held, before] = [await tablesThatHold([patient.id]), await totals()];
  assert.deepEqual(
    (await tablesThatReferencePatients()).filter(({ name }) => !held.includes(name)),
    [],
  );

  const file = await admin.get(`/patients/${patient.id}/data`);
  assert.deepEqual([file.phone, file.allergies], [details.phone, ['Penicillin']]);
  assert.deepEqual(
    Object.keys(file).filter(name => file[name]?.length === 0),
    ['prescriptionPhotos', 'controlledRegister'],
  );

  await assertRefused(erase(admin.attempt, patient, 'not it'), 422);
  await erase(admin, patient, admin.password);
  assert.deepEqual(await tablesThatHold(['Vasquez', '772 314159', '772314159']), []);
  assert.deepEqual(await totals(), before);
  assert.equal((await admin.get(`/orders/${patient.waiting.id}`)).status, 'cancelled');
  await assertRefused(admin.attempt.get(`/patients/${patient.id}`), 404, 'patients.notFound');
});

test('a linked record is its owner’s to erase, also once the pharmacy has closed, and only the register keeps the name', async () => {
  const cabinet = await openCabinet();
  const { admin, pharmacist, patient } = cabinet;
  const person = await createPerson();
  await pharmacist.patch(`/patients/${patient.id}`, { fullName: 'Tobias Wrenfield' });
  await cabinet.supply(14);
  await linkByCode(cabinet, patient, person);
  await assertRefused(erase(admin.attempt, patient, admin.password), 409, 'patients.erasedByOwner');

  await admin.post('/tenant/closure', { password: admin.password });
  const [record] = (await person.get('/me/data')).patientRecords;
  assert.deepEqual([record.prescriptions.length, record.controlledRegister.length], [1, 1]);
  assert.equal((await person.get('/me/prescriptions')).items[0].branchId, null);

  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
  assert.deepEqual(await tablesThatHold(['Wrenfield']), ['register_entries']);
});
