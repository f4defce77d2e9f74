import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { needsViewing } from '@ambervial/domain/health/thresholds';
import ExcelJS from 'exceljs';
import { assertRefused } from '../support/client.js';
import { addPressure, valuesOf } from '../support/health.js';
import { csv } from '../support/imports.js';
import { createPerson } from '../support/people.js';
import { importReadings, readingsForm, rowCounts } from '../support/readingImports.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const createParisian = () => createPerson({ timeZone: 'Europe/Paris' });
const listed = async (person, ...fields) =>
  (await person.get('/measurements')).items.map(reading =>
    fields.map(field => reading[field]).join(' '),
  );

test('a monitor’s row is one pressure with its pulse, in the file’s own zone', async () => {
  const person = await createParisian();
  const run = await importReadings(
    person,
    csv(
      '"Measurement Date","Timezone","SYS(mmHg)","DIA(mmHg)","Pulse(bpm)"',
      '"2026/03/02 07:10","Africa/Accra","141","88","70"',
    ),
  );

  assert.deepEqual(rowCounts(run), [1, 0, 0]);
  assert.deepEqual(await listed(person, 'type', 'value1', 'value2', 'pulse', 'takenAt'), [
    'bp 141 88 70 2026-03-02T07:10:00.000Z',
  ]);
});

test('weights are read under a title, from pounds, and at a Unix time', async () => {
  const person = await createParisian();
  await importReadings(person, csv('My scale', 'Date;Time;kg', '02.03.2026;07:10;81,4'));
  await importReadings(person, csv('Time,Weight (lb)', '1772521800123,180'));

  assert.deepEqual(await listed(person, 'value1', 'unit', 'takenAt'), [
    '81.6 kg 2026-03-03T07:10:00.123Z',
    '81.4 kg 2026-03-02T06:10:00.000Z',
  ]);
});

test('a workbook’s dates and times are those that it holds, whatever it shows', async () => {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('2026');
  sheet.addRows([
    ['Date', 'Time', 'kg'],
    [46083, 0.2986111, 81.4],
    [46084.75, null, 81.5],
    [46085, null, 81.6],
  ]);
  sheet.getColumn(1).numFmt = 'd-mmm';
  sheet.getColumn(2).numFmt = 'h:mm AM/PM';
  const person = await createParisian();
  await importReadings(person, await workbook.xlsx.writeBuffer(), { name: 'diary.xlsx' });

  assert.deepEqual(await listed(person, 'takenAt', 'untimed'), [
    '2026-03-04T11:00:00.000Z true',
    '2026-03-03T17:00:00.000Z false',
    '2026-03-02T06:10:00.000Z false',
  ]);
});

test('what a file leaves open is asked before anything is saved, and a refused row says why', async () => {
  const person = await createParisian();
  const file = csv('Date,Weight', '02/03/2026,180', '03/03/2026,1800');
  const { message } = await assertRefused(
    person.attempt.post('/measurement-imports', readingsForm(file)),
    422,
  );
  assert.match(message, /Line 2 has the date “02\/03\/2026”/);

  const answers = { dateOrder: 'monthFirst', weight: 'lb' };
  const preview = await person.post(
    '/measurement-imports/preview',
    readingsForm(file, { answers }),
  );
  assert.deepEqual(rowCounts(preview), [1, 0, 1]);
  assert.equal(preview.types[0].first.takenAt, '2026-02-03T11:00:00.000Z');
  assert.match(preview.refusals[0].message, /^Weight “1800”: .* 2 to 400 kg/);
  assert.deepEqual(await listed(person), []);
});

test('Undo takes back that import alone, from the list and the charts', async () => {
  const person = await createParisian();
  await addPressure(person, 120, 80, 3);
  await importReadings(person, csv('Date,BP', `${daysAgo(3)},130/85`));
  const state = () =>
    Promise.all(
      ['/measurements', '/measurements/trends', '/measurement-imports'].map(path =>
        person.get(path),
      ),
    );
  const before = await state();
  const { id } = await importReadings(
    person,
    csv('Date,BP', `${daysAgo(3)},150/95`, `${daysAgo(9)},151/95`),
  );
  assert.deepEqual(
    (await person.get('/measurements/trends')).bp.days.map(day => day.count),
    [1, 3],
  );

  await person.delete(`/measurement-imports/${id}`);
  assert.deepEqual(await state(), before);
});

test('an import sent again after a lost reply answers as it did', async () => {
  const person = await createParisian();
  const id = randomUUID();
  const send = () => importReadings(person, csv('Date,kg', '2026-03-02,81.4'), { id });
  assert.deepEqual(await send(), await send());
  assert.deepEqual(await valuesOf(person, 'weight'), [81.4]);
});

test('old readings raise no banner or card, and one of the last day does', async () => {
  const person = await createParisian();
  await importReadings(
    person,
    csv('Date,BP,Glucose (mmol/L)', `${daysAgo(2)},200/125,`, `${daysAgo(0.1)},,2.4`),
  );
  const { urgentReadings, latest } = await person.get('/me/health-summary');

  assert.deepEqual(
    urgentReadings.map(reading => reading.type),
    ['glucose'],
  );
  assert.deepEqual(
    [latest.bp, latest.glucose].map(reading => needsViewing(reading, Date.now())),
    [false, true],
  );
});
