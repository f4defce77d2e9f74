import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayReadings } from '@ambervial/domain/health/deviceRecords';
import { addDays, dateIn, HOUR_MS } from '@ambervial/domain/time';
import { valuesOf } from '../support/health.js';
import { createPerson } from '../support/people.js';
import { MIDDAY_ZONE } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const TODAY = dateIn(Date.now(), MIDDAY_ZONE);

const createWalker = () => createPerson({ timeZone: MIDDAY_ZONE });

/** Sends a day's steps as a tablet would have some `hoursAgo`, and gives `[added, updated]`. */
const syncSteps = async (person, value1, { hoursAgo = 0, date = TODAY, zone = MIDDAY_ZONE }) => {
  const now = Date.now() - hoursAgo * HOUR_MS;
  const [total] = dayReadings('steps', [{ date, value1 }], { now, zone });
  const { added, updated } = await person.post('/measurements/bulk', {
    items: [{ ...total, type: 'steps' }],
  });
  return [added, updated];
};

const pathOfTotal = async person =>
  `/measurements/${(await person.get('/measurements')).items[0].id}`;

test('a morning sync of an unchanged total reports nothing and keeps a correction', async () => {
  const person = await createWalker();
  await syncSteps(person, 3000, { hoursAgo: 4 });
  assert.deepEqual(await syncSteps(person, 3000, { hoursAgo: 3 }), [0, 0]);

  await person.patch(await pathOfTotal(person), { value1: 2000 });
  for (const hoursAgo of [2, 0]) {
    assert.deepEqual(await syncSteps(person, 3000, { hoursAgo }), [0, 0]);
    assert.deepEqual(await valuesOf(person, 'steps'), [2000]);
  }

  assert.deepEqual(await syncSteps(person, 8000, {}), [0, 1]);
  assert.deepEqual(await valuesOf(person, 'steps'), [8000]);
});

test('after a move to a distant zone, a sync keeps a corrected total and puts it on its own date', async () => {
  const person = await createPerson({ timeZone: 'America/Los_Angeles' });
  const date = addDays(TODAY, -4);
  await syncSteps(person, 3000, { date, zone: 'America/Los_Angeles' });
  await person.patch(await pathOfTotal(person), { value1: 2000 });
  await person.patch('/me', { timeZone: 'Asia/Tokyo' });

  assert.deepEqual(await syncSteps(person, 3000, { date, zone: 'Asia/Tokyo' }), [0, 0]);
  const { days } = (await person.get('/measurements/trends')).steps;
  assert.deepEqual(
    days.map(day => [day.date, day.sum1]),
    [[date, 2000]],
  );
});

test('a total that the person moved to another time stays there', async () => {
  const person = await createWalker();
  await syncSteps(person, 3000, { hoursAgo: 4 });
  const path = await pathOfTotal(person);
  const takenAt = new Date(Date.now() - 20 * HOUR_MS).toISOString();
  await person.patch(path, { takenAt });

  await syncSteps(person, 3000, { hoursAgo: 3 });
  assert.equal((await person.get(path)).takenAt, takenAt);
});

test('today’s total, once deleted, comes back only when the store has a new figure', async () => {
  const person = await createWalker();
  await syncSteps(person, 300, { hoursAgo: 5 });

  for (const [deleted, later] of [
    [300, 4000],
    [4000, 8000],
  ]) {
    await person.delete(await pathOfTotal(person));
    assert.deepEqual(await syncSteps(person, deleted, { hoursAgo: 3 }), [0, 0]);
    assert.deepEqual(await valuesOf(person, 'steps'), []);

    assert.deepEqual(await syncSteps(person, later, { hoursAgo: 2 }), [1, 0]);
    assert.deepEqual(await valuesOf(person, 'steps'), [later]);
  }
  assert.deepEqual(await syncSteps(person, 4000, {}), [0, 1]);
});

test('a finished day’s total, once deleted, never comes back', async () => {
  const person = await createWalker();
  const date = addDays(TODAY, -1);
  await syncSteps(person, 3000, { date });
  await person.delete(await pathOfTotal(person));

  await syncSteps(person, 3100, { date });
  assert.deepEqual(await valuesOf(person, 'steps'), []);
});
