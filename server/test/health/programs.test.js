import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { assertRefused } from '../support/client.js';
import { addPressure, createPatient } from '../support/health.js';
import { addMedicine } from '../support/medicines.js';
import { createPerson } from '../support/people.js';
import { daysAgo, MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const programsOf = async client => (await client.get('/me/health-summary')).programs;

const readPdf = async (client, period = '') =>
  extractText(new Uint8Array(await client.get(`/me/health-summary?format=pdf${period}`)), {
    mergePages: true,
  });

test('a program can be joined only where the person’s pharmacy offers it, and only once', async () => {
  const join = (client, program) => client.attempt.post('/enrollments', { program });
  await assertRefused(join(await createPerson(), 'bp'), 422, 'health.refused.noPharmacy');

  const patient = await createPatient([]);
  await patient.tenant.update({ programsEnabled: ['bp'] });
  await assertRefused(join(patient, 'kidney'), 422, 'health.refused.notOffered');
  const replies = await Promise.all([join(patient, 'bp'), join(patient, 'bp')]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 409]);
});

test('the pressure status holds the last seven days against the enrolment’s own target', async () => {
  const patient = await createPatient(['bp']);
  await Promise.all([
    addPressure(patient, 150, 95),
    addPressure(patient, 148, 92, 6.9),
    addPressure(patient, 100, 60, 7.1),
  ]);
  const { status, average, targets, enrollment } = (await programsOf(patient)).bp;
  assert.deepEqual(
    [status, average, targets],
    ['above', { systolic: 149, diastolic: 93.5 }, { systolic: 130, diastolic: 80 }],
  );

  const path = `/enrollments/${enrollment.id}`;
  await assertRefused(patient.attempt.patch(path, { targets: { systolic: 400 } }), 422);
  await patient.patch(path, { targets: { systolic: 150, diastolic: 94 } });
  assert.equal((await programsOf(patient)).bp.status, 'at_target');
});

test('a program that is left or turned off keeps its results, and can be joined again', async () => {
  const patient = await createPatient(['workout'], { timeZone: MIDDAY_ZONE });
  await patient.post('/measurements', { type: 'active_minutes', value1: 160 });
  const left = await patient.delete(
    `/enrollments/${(await programsOf(patient)).workout.enrollment.id}`,
  );
  assert.deepEqual([left.status, left.targets], ['left', { weeklyMinutes: 150 }]);

  await patient.post('/enrollments', { program: 'workout', targets: { weeklyMinutes: 100 } });
  await patient.tenant.update({ programsEnabled: [] });
  const { offered, minutes, targets } = (await programsOf(patient)).workout;
  assert.deepEqual([offered, minutes, targets], [false, 160, { weeklyMinutes: 100 }]);
});

test('the kidney result fits every year’s eGFR and takes the latest ACR', async () => {
  const patient = await createPatient(['kidney']);
  const yearly = (type, values) =>
    values.map((value1, years) => ({ type, value1, takenAt: daysAgo(years * 365.25) }));
  await patient.post('/measurements/bulk', {
    items: [...yearly('egfr', [62, 68, 74, 80]), ...yearly('acr', [12, 90])],
  });

  const { slopePerYear, status, flags } = (await programsOf(patient)).kidney;
  assert.deepEqual(
    [slopePerYear.toFixed(4), status, flags],
    ['-6.0000', 'discuss', { fall: true, acr: false }],
  );
});

test('the urgent reading is found without an enrolment, behind any number of calmer ones', async () => {
  const person = await createPerson();
  await addPressure(person, 170, 120, 0.9);
  await Promise.all(Array.from({ length: 6 }, () => addPressure(person, 120, 80)));
  assert.equal((await person.get('/me/health-summary')).urgentReading.value2, 120);
});

test('a year of every type with twelve medicines fits on two pages, in the person’s language and units', async () => {
  const patient = await createPatient(['bp', 'kidney', 'workout'], {
    fullName: 'Zoë Lefèvre-Łuczak',
    language: 'fr',
    glucoseUnit: 'mg/dL',
  });
  const values = {
    bp: 150,
    weight: 80,
    heart_rate: 70,
    glucose: 10,
    steps: 12000,
    active_minutes: 30,
    egfr: 70,
    acr: 10,
  };
  const items = Object.entries(values).flatMap(([type, value1]) =>
    Array.from({ length: 100 }, (_, index) => ({
      type,
      value1,
      value2: 95,
      takenAt: daysAgo(index * 3),
    })),
  );
  await patient.post('/measurements/bulk', { items });
  await Promise.all(
    Array.from({ length: 12 }, (_, index) =>
      addMedicine(patient, { name: `Médicament ${index + 1}` }),
    ),
  );

  const { text, totalPages } = await readPdf(patient, `&from=${daysAgo(360).slice(0, 10)}`);
  assert.equal(totalPages, 2);
  for (const expected of [
    /Zoë Lefèvre-Łuczak/,
    /Systolique : 450 ÷ 3 = 150/,
    /Glycémie mg\/dL 180/,
    /Pas 12\s000/,
    /Médicament 12/,
  ]) {
    assert.match(text, expected);
  }
});

test('a past period’s summary gives the results as they stood then', async () => {
  const patient = await createPatient(['bp']);
  await Promise.all([addPressure(patient, 160, 100, 32), addPressure(patient, 121, 71)]);

  const { text } = await readPdf(patient, `&to=${daysAgo(30).slice(0, 10)}`);
  assert.match(text, /The average rounds to 160\/100/);
  assert.doesNotMatch(text, /121\/71/);
});

test('a person with no data gets a page that says so', async () => {
  const { text, totalPages } = await readPdf(await createPatient(['bp', 'kidney', 'workout']));
  assert.equal(totalPages, 1);
  assert.match(text, /No readings were recorded.*No medicines are recorded/s);
});
