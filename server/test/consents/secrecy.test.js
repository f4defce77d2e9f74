import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '@ambervial/domain/roles';
import { Consent } from '../../src/db/models/index.js';
import { loadFromFeatures } from '../../src/features/loadFromFeatures.js';
import { log } from '../../src/log.js';
import { assertRefused } from '../support/client.js';
import { openWithSharing, takeReading } from '../support/consents.js';
import { addPressure } from '../support/health.js';
import { linkByCode } from '../support/patientLinks.js';
import { createLinkedPatient } from '../support/patients.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { withServer } from '../support/withServer.js';

withServer();

// No id, time or amount has such figures.
const [AT_HOME, AT_COUNTER] = [191.375, 193.625];
const FIGURES = /191\.3[78]|193\.6[23]/;

const routes = await loadFromFeatures('routes.js');

/** The answers to every list, count, report and export, and to every part of one record. */
const readEverything = async (client, record) => {
  const paths = routes
    .filter(({ call }) => call.startsWith('GET '))
    .map(({ call, file }) => ({ file, path: call.slice(4).replace('/patients/:id', record) }))
    .filter(({ path }) => !path.includes(':'))
    .flatMap(({ path, file }) => [
      path,
      path.startsWith(record) && `${path}?type=bp`,
      file && `${path}?format=csv`,
    ])
    .filter(Boolean);
  const answers = await Promise.all(paths.map(path => client.attempt.get(path)));
  assert.ok(answers.every(({ status }) => status !== 429 && status < 500));
  return answers.map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body))).join();
};

const assertNothingShared = async (pharmacist, record) => {
  assert.deepEqual((await pharmacist.get('/follow-ups')).items, []);
  await assertRefused(pharmacist.attempt.get(`${record}/shared-readings?type=bp`), 404);
  await assertRefused(pharmacist.attempt.get(`${record}/shared-medicines`), 404);
  assert.deepEqual(await pharmacist.get(`${record}/charts`), {
    charts: [],
    medicinesSharedAt: null,
  });
};

// Each is undone where it can be, since sharing must not come back by itself.
const ENDINGS = {
  'turning it off': ({ person, enrollment }) =>
    person.patch(enrollment, { sharedWithPharmacy: false, medicinesShared: false }),
  'leaving the program': async ({ person, enrollment }) => {
    await person.delete(enrollment);
    await person.post('/enrollments', { program: 'bp' });
  },
  'changing pharmacy': async ({ person, tenant, branch }) => {
    for (const { id } of [await createBranch(tenant, { name: 'Riverside' }), branch]) {
      await person.patch('/me', { homeBranchId: id });
    }
  },
  'the person’s ending the link': async ({ person, patientId, ...pharmacy }) => {
    await person.delete(`/me/patient-links/${patientId}`);
    await linkByCode(pharmacy, { id: patientId }, person);
  },
  'the pharmacist’s ending the link': ({ pharmacist, record }) =>
    pharmacist.delete(`${record}/link`),
  'asking for deletion': ({ person }) =>
    person.post('/me/deletion-request', { password: person.password }),
};

for (const [name, end] of Object.entries(ENDINGS)) {
  test(`after ${name}, the pharmacist’s tablet is told and nothing of a reading shows`, async () => {
    const pharmacy = await openWithSharing();
    const { person, pharmacist, record } = pharmacy;
    await addPressure(person, AT_HOME, 99);
    assert.match(JSON.stringify(await pharmacist.get('/follow-ups')), FIGURES);
    const tablet = await listenAs(pharmacist);

    await end(pharmacy);
    assert.deepEqual(await tablet.next('consent.updated'), { type: 'consent.updated' });
    await assertNothingShared(pharmacist, record);
  });
}

test('without consent, a linked member’s pharmacist finds a reading in no answer or event', async () => {
  const pharmacy = await createPharmacy();
  const person = await createPerson({ homeBranchId: pharmacy.branch.id });
  const record = `/patients/${(await createLinkedPatient(pharmacy, person)).id}`;
  const tablet = await listenAs(pharmacy.pharmacist);
  await person.post('/enrollments', { program: 'bp' });
  await addPressure(person, AT_HOME, 99);

  assert.deepEqual(await tablet.drain(), []);
  await assertNothingShared(pharmacy.pharmacist, record);
  assert.doesNotMatch(await readEverything(pharmacy.pharmacist, record), FIGURES);
});

test('a pharmacy that closes is left with no consent', async () => {
  const { admin, branch } = await openWithSharing();
  await admin.post('/tenant/closure', { password: admin.password });

  assert.equal(await Consent.count({ where: { branchId: branch.id } }), 0);
});

test('no other role, branch or pharmacy finds a reading in any answer, event or log', async t => {
  const pharmacy = await openWithSharing();
  const { tenant, person, pharmacist, patientId, record } = pharmacy;
  const branch = await createBranch(tenant, { name: 'Riverside' });
  const elsewhere = await createStaff({ tenant, branch }, 'pharmacist');
  const others = [
    ...ROLES.filter(role => role !== 'pharmacist').map(role => pharmacy[role]),
    elsewhere,
    (await createPharmacy()).pharmacist,
  ];
  const tablets = await Promise.all(others.map(listenAs));
  const logged = ['info', 'warn', 'error'].map(level => t.mock.method(log, level).mock);

  await addPressure(person, AT_HOME, 99);
  await takeReading(pharmacist, { id: patientId }, { value1: AT_COUNTER });
  const own = await readEverything(pharmacist, record);
  assert.ok(own.includes(AT_HOME) && own.includes(AT_COUNTER));

  for (const [place, other] of others.entries()) {
    assert.deepEqual(await tablets[place].drain(), []);
    assert.doesNotMatch(await readEverything(other, record), FIGURES);
  }
  await assertNothingShared(elsewhere, record);
  const lines = logged.flatMap(({ calls }) => calls.map(call => call.arguments));
  assert.ok(lines.length > 0);
  assert.doesNotMatch(JSON.stringify(lines), new RegExp(`${FIGURES.source}|type=bp`));
  const tables = await tablesThatHold([AT_HOME, AT_COUNTER]);
  assert.deepEqual(tables.sort(), [
    'counter_readings',
    'follow_up_reasons',
    'measurement_days',
    'measurements',
  ]);
});
