import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Measurement } from '../../src/db/models/index.js';
import { addPressure } from '../support/health.js';
import { createPerson } from '../support/people.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const urgentValue = async person => (await person.get('/me/health-summary')).urgentReading?.value1;

const addGlucose = (person, value1, unit) =>
  person.post('/measurements', { type: 'glucose', value1, unit });

const pretendEnteredYesterday = ({ id }) =>
  Measurement.update({ recordedAt: daysAgo(1) }, { where: { id } });

test('glucose below 3.0 mmol/L or 54 mg/dL is urgent, behind any number of calmer readings', async () => {
  const person = await createPerson();
  await Promise.all([addGlucose(person, 3), addGlucose(person, 54, 'mg/dL')]);
  assert.equal(await urgentValue(person), undefined);

  await addGlucose(person, 53, 'mg/dL');
  assert.equal(await urgentValue(person), 53);

  await addGlucose(person, 2.4);
  await Promise.all(Array.from({ length: 6 }, () => addGlucose(person, 5.5)));
  assert.equal(await urgentValue(person), 2.4);
});

test('a very low glucose does not hide a very high pressure', async () => {
  const person = await createPerson();
  await addPressure(person, 200, 125, 0.5);
  await addGlucose(person, 2.4);

  const { urgentReading, urgentReadings } = await person.get('/me/health-summary');
  assert.deepEqual(
    [urgentReading, ...urgentReadings].map(reading => reading.value1),
    [200, 200, 2.4],
  );
});

test('200/125 of any date is urgent for a day from when it is entered, and viewing it adds no time', async () => {
  for (const days of [26 / 24, 40]) {
    const person = await createPerson();
    const reading = await addPressure(person, 200, 125, days);
    assert.equal(await urgentValue(person), 200);

    await pretendEnteredYesterday(reading);
    await person.post(`/measurements/${reading.id}/view`);
    assert.equal(await urgentValue(person), undefined);
  }
});

test('a correction to an older reading raises the advice, and a second one takes it back', async () => {
  const person = await createPerson();
  const reading = await addPressure(person, 120, 85, 3);
  await pretendEnteredYesterday(reading);

  await person.patch(`/measurements/${reading.id}`, { value1: 210 });
  assert.equal(await urgentValue(person), 210);
  await person.patch(`/measurements/${reading.id}`, { value1: 120 });
  assert.equal(await urgentValue(person), undefined);
});

test('an older reading is urgent when a sync first brings it, and not when it is sent again', async () => {
  const person = await createPerson();
  const items = [{ type: 'bp', externalId: 'cuff', value1: 200, value2: 125, takenAt: daysAgo(3) }];
  await person.post('/measurements/bulk', { items });
  assert.equal(await urgentValue(person), 200);

  await pretendEnteredYesterday((await person.get('/measurements')).items[0]);
  await person.post('/measurements/bulk', { items });
  assert.equal(await urgentValue(person), undefined);
});
