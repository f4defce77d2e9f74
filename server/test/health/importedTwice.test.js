import assert from 'node:assert/strict';
import { test } from 'node:test';
import { valuesOf } from '../support/health.js';
import { csv } from '../support/imports.js';
import { createPerson } from '../support/people.js';
import { importReadings, rowCounts } from '../support/readingImports.js';
import { withServer } from '../support/withServer.js';

withServer();

const createParisian = () => createPerson({ timeZone: 'Europe/Paris' });
const sync = (person, ...items) => person.post('/measurements/bulk', { items });
const pressure = (value1, time) => ({
  type: 'bp',
  value1,
  value2: 80,
  takenAt: `2026-03-${time}+01:00`,
});

test('the same file twice at once, or a longer one after a correction, gives each reading once', async () => {
  const person = await createParisian();
  const file = csv(
    'Date,BP',
    '2026-03-02 07:10,141/80',
    '2026-03-02 07:11,141/80',
    '2026-03-02 07:11,141/80',
  );
  const runs = await Promise.all([importReadings(person, file), importReadings(person, file)]);
  assert.deepEqual(runs.map(rowCounts).sort(), [
    [0, 3, 0],
    [2, 1, 0],
  ]);

  const { items } = await person.get('/measurements');
  await person.patch(`/measurements/${items[0].id}`, { value1: 131 });
  assert.deepEqual(
    rowCounts(await importReadings(person, csv(file, '2026-03-02 07:12,141/80'))),
    [1, 3, 0],
  );
  assert.deepEqual(await valuesOf(person, 'bp'), [141, 131, 141]);
});

test('a reading that was typed or synced stands for one row of a file', async () => {
  const person = await createParisian();
  await person.post('/measurements', pressure(121, '02T07:14:00'));
  await person.post('/measurements', pressure(123, '04T23:30:00'));
  await sync(person, pressure(122, '03T07:10:42'), {
    type: 'glucose',
    value1: 5.495,
    takenAt: '2026-03-03T06:10:00Z',
  });
  const run = await importReadings(
    person,
    csv(
      'Date,BP,Glucose (mg/dL)',
      '2026-03-02 07:10,121/80,',
      '2026-03-02 07:12,121/80,',
      '2026-03-03 07:10,122/80,99',
      '2026-03-04,123/80,',
    ),
  );

  assert.deepEqual(rowCounts(run), [1, 3, 0]);
  assert.deepEqual(await valuesOf(person, 'bp'), [123, 122, 121, 121]);
});

test('a later sync takes over what a file brought, and no day’s steps count twice', async () => {
  const person = await createParisian();
  const { id } = await importReadings(
    person,
    csv('Date,BP,Pulse,Steps', '2026-03-02 07:10,121/80,66,', '2026-03-02,,,3000'),
  );
  await sync(person, pressure(121, '02T07:10:42'), {
    type: 'steps',
    value1: 8000,
    externalId: 'steps:2026-03-02',
    takenAt: '2026-03-02T11:00:00Z',
  });
  const run = await importReadings(person, csv('Date,Steps', '2026-03-02,8100'));
  await person.delete(`/measurement-imports/${id}`);

  assert.deepEqual(rowCounts(run), [0, 0, 1]);
  assert.match(run.refusals[0].message, /already has a total of 8,000 steps/);
  assert.deepEqual(
    (await person.get('/measurements')).items.map(({ value1, pulse }) => [value1, pulse]),
    [
      [8000, null],
      [121, 66],
    ],
  );
});

test('a synced total stands for the hours that a file gave of its day', async () => {
  const person = await createParisian();
  await importReadings(person, csv('Date,Steps', '2026-03-02 09:00,3000', '2026-03-02 17:00,4000'));
  const total = async () =>
    (await person.get('/measurements/long-trend?type=steps')).trend.highest.value1;
  assert.equal(await total(), 7000);

  await sync(person, {
    type: 'steps',
    value1: 7200,
    externalId: 'steps:2026-03-02',
    takenAt: '2026-03-02T11:00:00Z',
  });
  assert.equal(await total(), 7200);
});

test('the export changes nothing when imported, and brings everything to another account', async () => {
  const [person, other] = [await createParisian(), await createParisian()];
  // The second time that the clocks showed 02:30 on that night.
  const takenAt = '2025-10-26T01:30:05.000Z';
  await sync(
    person,
    ...[
      { type: 'bp', value1: 141, value2: 88, pulse: 70, note: '=1+1; "left", arm' },
      { type: 'weight', value1: 81.65 },
      { type: 'heart_rate', value1: 64 },
      { type: 'glucose', value1: 5.5, meal: 'before' },
      { type: 'glucose', value1: 48, unit: 'mg/dL', meal: 'after' },
      { type: 'steps', value1: 8500 },
      { type: 'active_minutes', value1: 0 },
      { type: 'egfr', value1: 71 },
      { type: 'acr', value1: 2.5, unit: 'mg/mmol' },
    ].map(reading => ({ ...reading, takenAt })),
  );
  const exportIn = (client, language) =>
    client.with({ headers: { 'Accept-Language': language } }).get('/measurements?format=csv');
  const linesOf = async client =>
    String(await exportIn(client, 'en'))
      .split('\r\n')
      .sort();

  assert.deepEqual(rowCounts(await importReadings(other, await exportIn(person, 'fr'))), [9, 0, 0]);
  assert.deepEqual(await linesOf(other), await linesOf(person));

  await sync(person, { type: 'weight', value1: 81.6466266 });
  assert.deepEqual(
    rowCounts(await importReadings(person, await exportIn(person, 'en'))),
    [0, 10, 0],
  );
});
