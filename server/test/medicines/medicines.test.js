import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { planReminders } from '@ambervial/domain/medicines/planReminders';
import { dosesBetween } from '@ambervial/domain/medicines/schedule';
import { addDays } from '@ambervial/domain/time';
import { changeHomeStock } from '../../src/features/health/medicines/homeStock.js';
import { markAllMissed } from '../../src/features/health/medicines/markMissed.js';
import { adherenceOf } from '../../src/features/health/medicines/readMedicines.js';
import { assertRefused } from '../support/client.js';
import { at, patientOn, today } from '../support/medicines.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createProduct } from '../support/products.js';
import { eventually, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a medicine needs only the fields of the data model, and is created once', async () => {
  const person = await createPerson();
  const sent = {
    id: randomUUID(),
    name: 'Metformin',
    strength: '500 mg',
    dose: '1 tablet',
    times: ['08:00', '20:00'],
    stockCount: 10,
    refillThreshold: 5,
    active: true,
  };
  await Promise.all([person.post('/medicines', sent), person.post('/medicines', sent)]);
  const { items } = await person.get('/medicines');

  assert.deepEqual(items, [{ ...items[0], ...sent, unitsPerDose: 1, schedule: 'daily' }]);
});

test('a schedule that cannot work is refused at its field', async () => {
  const { person, id } = await patientOn();
  for (const [field, changes] of [
    ['times', { times: [] }],
    ['times', { times: ['08:00', '08:00'] }],
    ['times.0', { times: ['24:30'] }],
    ['weekdays', { schedule: 'weekdays' }],
    ['everyDays', { schedule: 'interval' }],
    ['endDate', { endDate: '2001-01-01' }],
    ['unitsPerDose', { unitsPerDose: 0 }],
    ['stockCount', { stockCount: -1 }],
  ]) {
    for (const attempt of [
      person.attempt.patch(`/medicines/${id}`, changes),
      person.attempt.post('/medicines', { name: 'Zinc', times: ['08:00'], ...changes }),
    ]) {
      assert.deepEqual(Object.keys((await assertRefused(attempt, 422)).fields), [field]);
    }
  }
});

test('from a stock of 20, take leaves 19 and undo 20, and a late repeat of the take changes nothing', async () => {
  const { log, undo, stock, statuses } = await patientOn();
  const id = randomUUID();
  await log(at(1, '08:00'), 'taken', { id });
  assert.equal(await stock(), 19);

  await undo(at(1, '08:00'));
  await undo(at(1, '08:00'));
  await log(at(1, '08:00'), 'taken', { id });
  assert.deepEqual([await stock(), await statuses()], [20, []]);
});

test('a dose typed as ".25" takes a stock of 12 to 11.75', async () => {
  const { person, id, log, stock } = await patientOn({ stockCount: 12 });
  await person.patch(`/medicines/${id}`, { unitsPerDose: '.25' });
  await log(at(1, '08:00'));
  assert.equal(await stock(), 11.75);
});

test('stock stops at zero, and undo returns what was deducted even after the dose has changed', async () => {
  const { person, id, log, undo, stock } = await patientOn({ stockCount: 0.5, unitsPerDose: 2 });
  await log(at(1, '08:00'));
  assert.equal(await stock(), 0);

  await person.patch(`/medicines/${id}`, { unitsPerDose: 3 });
  await undo(at(1, '08:00'));
  assert.equal(await stock(), 0.5);
});

test('five tablets that log one dose at once make one row and one deduction', async () => {
  const { log, stock, statuses } = await patientOn();
  await Promise.all(Array.from({ length: 5 }, () => log(at(1, '08:00'))));
  assert.deepEqual([await stock(), await statuses()], [19, ['taken']]);
});

test('between taken and skipped, the one logged last wins, whichever arrives last', async () => {
  const { log, stock, statuses } = await patientOn();
  await log(at(-1, '08:00'), 'taken', { loggedAt: at(-1, '09:00') });
  await log(at(-1, '08:00'), 'skipped', { loggedAt: at(-1, '08:00') });
  assert.deepEqual([await stock(), await statuses()], [19, ['taken']]);

  await log(at(-1, '08:00'), 'skipped');
  assert.deepEqual([await stock(), await statuses()], [20, ['skipped']]);
});

test('a dose taken offline at 08:05 and marked missed at 10:00 ends as one taken row, deducted once', async () => {
  const { log, stock, statuses } = await patientOn({ addedAt: at(1, '07:00') });
  await markAllMissed(at(1, '09:59'));
  assert.deepEqual(await statuses(), []);
  await markAllMissed(at(1, '10:00'));
  assert.deepEqual(await statuses(), ['missed']);

  await log(at(1, '08:00'), 'taken', { loggedAt: at(1, '08:05') });
  await log(at(1, '08:00'), 'missed');
  assert.deepEqual([await stock(), await statuses()], [19, ['taken']]);
});

test('the job marks doses missed with no app open, none from before the medicine was added, and undo restores that', async () => {
  const { log, undo, statuses } = await patientOn({
    addedAt: at(-3, '08:01'),
    startDate: addDays(today, -9),
    endDate: addDays(today, -1),
  });
  await runJob('mark-missed-doses');
  await eventually(async () => (await statuses()).length > 0);
  await log(at(-2, '08:00'));
  assert.deepEqual(await statuses(), ['taken', 'missed']);

  await undo(at(-2, '08:00'));
  assert.deepEqual(await statuses(), ['missed', 'missed']);
});

test('after three days taken at 09:00, moving to 11:00 leaves 3 taken, 0 missed and one reminder a day', async () => {
  const { person, log, editAt } = await patientOn({ times: ['09:00'], addedAt: at(1, '07:00') });
  for (const day of [1, 2, 3]) {
    await log(at(day, '09:00'));
  }
  const moved = await editAt(at(3, '09:30'), { times: ['11:00'] });
  await markAllMissed(at(4, '11:30'));

  const [{ taken, missed }] = await adherenceOf(person.profile, today, addDays(today, 4));
  assert.deepEqual({ taken, missed }, { taken: 3, missed: 0 });
  assert.deepEqual(
    planReminders([moved], at(3, '09:30'))
      .slice(0, 3)
      .map(reminder => reminder.at),
    [4, 5, 6].map(day => at(day, '11:00')),
  );
});

test('doses missed before a stop stay missed, and none is missed until it resumes', async () => {
  const { person, editAt } = await patientOn({ addedAt: at(1, '07:00') });
  await editAt(at(2, '08:30'), { active: false });
  await editAt(at(5, '07:00'), { active: true });
  await markAllMissed(at(6, '12:00'));

  const missedIn = async dates =>
    (await person.get(`/dose-logs${dates}`)).items.map(log => log.scheduledAt);
  assert.deepEqual(
    await missedIn(''),
    [6, 5, 1].map(day => at(day, '08:00')),
  );
  assert.deepEqual(await missedIn(`?from=${addDays(today, 2)}&to=${addDays(today, 5)}`), [
    at(5, '08:00'),
  ]);
});

test('a new zone on the profile moves the doses to come and no log', async () => {
  const { person, id, log } = await patientOn();
  await log(at(-1, '08:00'));
  await person.patch('/me', { timeZone: 'Africa/Nairobi' });
  const medicine = await person.get(`/medicines/${id}`);

  assert.deepEqual(
    medicine.logs.map(({ scheduledAt }) => scheduledAt),
    [at(-1, '08:00')],
  );
  assert.deepEqual(dosesBetween(medicine, at(2, '00:00'), at(3, '00:00')), [at(2, '05:00')]);
});

test('added stock counts once however often it is sent, and never passes its bounds', async () => {
  const { person, id, stock } = await patientOn();
  const addition = { id: randomUUID(), units: '27,5' };
  await person.post(`/medicines/${id}/stock-additions`, addition);
  await person.post(`/medicines/${id}/stock-additions`, addition);
  await assertRefused(
    person.attempt.post(`/medicines/${id}/stock-additions`, { units: 99999 }),
    422,
    'medicines.tooMuchStock',
  );

  assert.equal(await stock(), 47.5);
  assert.equal(await changeHomeStock(id, -56), -47.5);
});

test('a medicine is tied only to a listed pharmacy’s product', async () => {
  const { person, id } = await patientOn();
  const listed = await createProduct(await createPharmacy());
  const unlisted = await createProduct(await createPharmacy({ approvedAt: null }));

  await assertRefused(person.attempt.patch(`/medicines/${id}`, { productId: unlisted.id }), 404);
  assert.equal(
    (await person.patch(`/medicines/${id}`, { productId: listed.id })).productId,
    listed.id,
  );
});
