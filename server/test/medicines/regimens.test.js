import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { markAllMissed } from '../../src/features/health/medicines/markMissed.js';
import { assertRefused } from '../support/client.js';
import { at, INSULIN, patientOn, TAPER, today } from '../support/medicines.js';
import { createPerson } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const loggedUnits = async person =>
  (await person.get('/dose-logs')).items.map(log => log.units).reverse();

test('300 units at 18 and 10 a day run out on the eleventh day', async () => {
  const person = await createPerson();
  const { times, runsOutOn } = await person.post('/medicines', {
    name: 'Insulin',
    unitsByTime: INSULIN.unitsByTime,
    stockCount: 300,
    startDate: addDays(today, 1),
  });
  assert.deepEqual([times, runsOutOn], [INSULIN.times, addDays(today, 11)]);
});

test('14 units logged in place of 18 lower the stock by 14, until that is undone', async () => {
  const { log, undo, stock } = await patientOn({ ...INSULIN, stockCount: 300 });
  const { units, plannedUnits } = await log(at(1, '08:00'), 'taken', { units: 14 });
  assert.deepEqual([units, plannedUnits, await stock()], [14, 18, 286]);

  await undo(at(1, '08:00'));
  assert.equal(await stock(), 300);
  await log(at(1, '18:00'));
  assert.equal(await stock(), 290);
});

test('a log keeps the time taken or the reason for a skip, and no time to come', async () => {
  const { person, id, log } = await patientOn(INSULIN);
  const takenAt = at(-1, '08:40');
  assert.equal((await log(at(-1, '08:00'), 'taken', { takenAt })).takenAt, takenAt);
  assert.equal(
    (await log(at(1, '08:00'), 'skipped', { skipReason: 'unwell' })).skipReason,
    'unwell',
  );
  assert.ok(
    (await log(at(1, '18:00'), 'taken', { takenAt: at(5, '08:00') })).takenAt < at(2, '00:00'),
  );

  const body = { medicineId: id, scheduledAt: at(2, '08:00'), status: 'skipped', skipReason: 'x' };
  await assertRefused(person.attempt.post('/dose-logs', body), 422);
});

test('a taper edited in mid-course keeps its past, and ends with its new steps', async () => {
  const { person, id, editAt } = await patientOn({
    ...TAPER,
    stockCount: 50,
    addedAt: at(1, '07:00'),
  });
  const { endDate, runsOutOn } = await person.get(`/medicines/${id}`);
  assert.deepEqual([endDate, runsOutOn], [addDays(today, 20), null]);

  const steps = [
    { days: 7, unitsPerDose: 2 },
    { days: 1, unitsPerDose: 0.5 },
  ];
  assert.equal((await editAt(at(6, '12:00'), { steps })).endDate, addDays(today, 8));
  await markAllMissed(at(12, '12:00'));
  assert.deepEqual(await loggedUnits(person), [4, 4, 4, 4, 4, 3, 2, 0.5]);
});

test('a dose that waited offline through an edit has the amount that its time had then', async () => {
  const { person, log, edit } = await patientOn(INSULIN);
  const loggedAt = new Date(Date.now() - 1000).toISOString();
  await edit({ unitsByTime: { '08:00': 20, '18:00': 12 } });
  await log(at(1, '18:00'), 'taken', { loggedAt });
  await log(at(2, '18:00'));
  assert.deepEqual(await loggedUnits(person), [10, 12]);
});

test('an amount follows a time that is moved, and what cannot be combined is refused at its field', async () => {
  const { person, id, edit } = await patientOn(INSULIN);
  const moved = await edit({ times: ['08:00', '19:30'] });
  assert.deepEqual(moved.unitsByTime, { '08:00': 18, '19:30': 10 });

  const refused = {
    steps: TAPER,
    unitsByTime: { unitsByTime: { '09:00': 5 } },
    daysOn: { schedule: 'cycle' },
    schedule: { schedule: 'as_needed' },
  };
  for (const [field, changes] of Object.entries(refused)) {
    const { status, body } = await person.attempt.patch(`/medicines/${id}`, changes);
    assert.deepEqual([status, Object.keys(body.fields)], [422, [field]]);
  }
});

test('a stock left out is none, and one of null is not counted', async () => {
  const { person, id, log, edit, undo, stock } = await patientOn({ stockCount: null });
  assert.equal((await person.post('/medicines', { name: 'Zinc', times: ['08:00'] })).stockCount, 0);

  await log(at(1, '08:00'));
  await assertRefused(person.attempt.post(`/medicines/${id}/stock-additions`, { units: 5 }), 422);
  assert.equal(await stock(), null);

  await edit({ stockCount: 10 });
  await undo(at(1, '08:00'));
  assert.equal(await stock(), 10);
});

test('the last dose of something taken as needed is known after its log has left the list', async () => {
  const { person, id, log } = await patientOn({ schedule: 'as_needed' });
  await log(at(-9, '15:00'));
  const { logs, lastTakenBefore } = await person.get(`/medicines/${id}`);
  assert.deepEqual([logs, lastTakenBefore], [[], at(-9, '15:00')]);
});
