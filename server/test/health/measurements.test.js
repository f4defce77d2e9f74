import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addToDays } from '@ambervial/domain/health/trends';
import { createRandom } from '../../../dev/seed/random.js';
import { assertRefused } from '../support/client.js';
import { addPressure, valuesOf } from '../support/health.js';
import { createPerson } from '../support/people.js';
import { daysAgo, MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const takenAt = daysAgo(1);
const weight = (externalId, value1) => ({ type: 'weight', externalId, value1, takenAt });
const sync = (client, items, deletedExternalIds) =>
  client.post('/measurements/bulk', { items, deletedExternalIds });

test('a reading sent twice is saved once, and its id cannot be used for another', async () => {
  const person = await createPerson();
  const reading = { id: randomUUID(), type: 'weight', value1: '38,5' };
  const [first, second] = await Promise.all([
    person.post('/measurements', reading),
    person.post('/measurements', reading),
  ]);

  assert.deepEqual(second, first);
  assert.deepEqual([first.unit, first.source], ['kg', 'manual']);
  await assertRefused(person.attempt.post('/measurements', { ...reading, value1: 40 }), 409);
  assert.deepEqual(await valuesOf(person, 'weight'), [38.5]);
});

test('an edit is checked together with the values that it keeps', async () => {
  const person = await createPerson();
  const path = `/measurements/${(await addPressure(person, 120, 80)).id}`;
  const { fields } = await assertRefused(person.attempt.patch(path, { value2: 130 }), 422);
  assert.deepEqual(fields, { value2: 'Diastolic must be lower than systolic.' });

  await person.patch(path, { value1: 124 });
  const { value1, value2 } = await person.get(path);
  assert.deepEqual([value1, value2], [124, 80]);
});

test('a range of 1–7 June includes 7 June at 23:50 in the person’s zone', async () => {
  const person = await createPerson({ timeZone: 'America/Los_Angeles' });
  const times = ['05-31T23:59', '06-01T00:00', '06-07T23:50', '06-08T00:00'];
  await sync(
    person,
    times.map((time, index) => ({ ...weight(time, 70 + index), takenAt: `2025-${time}:00-07:00` })),
  );

  assert.deepEqual(await valuesOf(person, 'weight', '&from=2025-06-01&to=2025-06-07'), [72, 71]);
});

test('a list of all types comes in pages, newest first', async () => {
  const person = await createPerson();
  await sync(
    person,
    ['weight', 'steps', 'weight', 'egfr'].map((type, index) => ({
      type,
      value1: 60 + index,
      takenAt: daysAgo(index),
    })),
  );
  const first = await person.get('/measurements?limit=3');
  const second = await person.get(`/measurements?limit=3&cursor=${first.nextCursor}`);

  assert.deepEqual(
    [...first.items, ...second.items].map(reading => reading.value1),
    [60, 61, 62, 63],
  );
  assert.equal(second.nextCursor, null);
});

test('a record that the store changes from 81 to 80 kg is one row of 80, and none once it is deleted', async () => {
  const person = await createPerson();
  await sync(person, [weight('scale', 81)]);
  assert.deepEqual(await sync(person, [weight('scale', 80)]), {
    saved: 1,
    refused: [],
    added: 0,
    updated: 1,
    removed: 0,
  });
  assert.deepEqual(await valuesOf(person, 'weight'), [80]);

  assert.equal((await sync(person, [], ['scale'])).removed, 1);
  assert.deepEqual(await valuesOf(person, 'weight'), []);
});

test('five synced readings stay after a read that returns nothing', async () => {
  const person = await createPerson();
  await sync(
    person,
    [...'abcde'].map(name => weight(name, 80)),
  );
  await sync(person, []);
  assert.equal((await valuesOf(person, 'weight')).length, 5);
});

test('of 124/78, 1900/210 and a malformed item, one is saved and the others are reported', async () => {
  const person = await createPerson();
  const pressure = (value1, value2) => ({
    type: 'bp',
    externalId: `cuff-${value1}`,
    value1,
    value2,
    takenAt,
  });
  const { saved, refused } = await sync(person, [pressure(124, 78), pressure(1900, 210), null]);

  assert.deepEqual([saved, refused.map(({ index }) => index)], [1, [1, 2]]);
  assert.equal(refused[0].message, 'Enter a value from 60 to 260.');
  assert.deepEqual(await valuesOf(person, 'bp'), [124]);
});

test('an external id belongs to one person, and is one row however often or fast it is sent', async () => {
  const [ada, ben] = await Promise.all([createPerson(), createPerson()]);
  const items = [weight('scale', 70), weight('scale', 71)];
  await Promise.all([ada, ada, ada, ben].map(person => sync(person, items)));
  await sync(ben, [], ['scale']);

  assert.deepEqual([await valuesOf(ada, 'weight'), await valuesOf(ben, 'weight')], [[71], []]);
});

test('a sync neither brings back a deleted reading nor undoes a correction', async () => {
  const person = await createPerson();
  const items = [weight('one', 70), weight('two', 70)];
  await sync(person, items);
  const [deleted, corrected] = (await person.get('/measurements')).items;
  await person.delete(`/measurements/${deleted.id}`);
  await person.patch(`/measurements/${corrected.id}`, { value1: 68 });

  await sync(person, items);
  assert.deepEqual(await valuesOf(person, 'weight'), [68]);
});

test('a bulk of more than 1,000 items is refused with the limit', async () => {
  const items = Array(1001).fill(weight('scale', 70));
  const { message } = await assertRefused(
    (await createPerson()).attempt.post('/measurements/bulk', { items }),
    422,
  );
  assert.match(message, /1,000/);
});

test('the days of a chart match the readings after any mix of writes and changes of zone', async () => {
  const person = await createPerson();
  const { between, pick } = createRandom(70);
  const anyTime = () => daysAgo(between(0, 200) / 24);
  const anyRecord = () => `meter-${between(1, 25)}`;
  const glucose = () => ({
    type: 'glucose',
    value1: between(10, 50),
    unit: pick(['mmol/L', 'mg/dL']),
    takenAt: anyTime(),
  });
  const outline = days =>
    days.map(({ date, count, sum1, low, high }) => [
      date,
      count,
      ...[sum1, low, high].map(value => value.toFixed(6)),
    ]);

  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Calcutta', 'UTC']) {
    const [moved, removed] = await Promise.all(
      [glucose(), glucose()].map(reading => person.post('/measurements', reading)),
    );
    await Promise.all([
      sync(
        person,
        Array.from({ length: 12 }, () => ({ ...glucose(), externalId: anyRecord() })),
        [anyRecord(), anyRecord()],
      ),
      person.patch('/me', { timeZone }),
      person.patch(`/measurements/${moved.id}`, { takenAt: anyTime() }),
      person.delete(`/measurements/${removed.id}`),
    ]);

    const { items } = await person.get('/measurements?limit=200');
    assert.deepEqual(
      outline((await person.get('/measurements/trends')).glucose.days),
      outline(addToDays([], items, timeZone)),
    );
  }
});

test('trends hold at most 90 days and five readings of a type, however many there are', async () => {
  const person = await createPerson({ timeZone: MIDDAY_ZONE });
  await sync(
    person,
    Array.from({ length: 1000 }, (_, index) => ({
      type: 'heart_rate',
      value1: 70,
      takenAt: daysAgo(index / 5),
    })),
  );
  const { days, recent } = (await person.get('/measurements/trends')).heart_rate;
  assert.deepEqual([days.length, recent.length], [90, 5]);
});
