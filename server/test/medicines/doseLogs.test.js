import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { markAllMissed } from '../../src/features/health/medicines/markMissed.js';
import { assertRefused } from '../support/client.js';
import { at, patientOn, today } from '../support/medicines.js';
import { withServer } from '../support/withServer.js';

withServer();

const DOSE = at(-1, '08:00');

const amountOf = ({ name, strength, units, unit, dose }) => [name, strength, units, unit, dose];

/** Logs yesterday's dose as a tablet did at `time`, and gives the id that it sent. */
const tapAt = async ({ log }, time, status = 'taken') => {
  const id = randomUUID();
  await log(DOSE, status, { id, loggedAt: at(-1, time) });
  return id;
};

const savedFor = async ({ stock, statuses }) => [await stock(), await statuses()];

test('a log keeps what was taken when the medicine is edited', async () => {
  const { person, log, edit } = await patientOn({ name: 'Warfarin', dose: 'with food' });
  await log(DOSE);
  const { logs } = await edit({
    name: 'Coumadin',
    strength: '1 mg',
    unit: 'ml',
    unitsPerDose: 3,
    dose: 'at night',
  });

  for (const [kept] of [
    logs,
    (await person.get('/dose-logs')).items,
    (await person.get('/me/data')).doseLogs,
  ]) {
    assert.deepEqual(amountOf(kept), ['Warfarin', '5 mg', 1, 'tablet', 'with food']);
  }
});

test('a queued dose that names no amount is stored at the one of when it was logged, even over a missed mark', async () => {
  const { log, editAt, stock } = await patientOn({
    addedAt: at(-1, '06:00'),
    endDate: addDays(today, -1),
  });
  await editAt(at(-1, '07:00'), { unitsPerDose: 2 });
  await editAt(at(-1, '09:00'), { unitsPerDose: 3, strength: '10 mg' });
  await markAllMissed();

  const stored = await log(DOSE, 'taken', { loggedAt: at(-1, '08:05') });
  assert.deepEqual([stored.units, stored.strength, await stock()], [2, '5 mg', 18]);
});

test('a dose is stored as the tablet showed it, though the medicine was edited elsewhere before', async () => {
  const { log, edit, stock } = await patientOn();
  await edit({ unitsPerDose: 3, strength: '10 mg', dose: '3 at night' });
  const sent = { id: randomUUID(), units: 1, strength: '5 mg' };

  assert.deepEqual(amountOf(await log(DOSE, 'taken', sent)), [
    'Amlodipine',
    '5 mg',
    1,
    'tablet',
    null,
  ]);
  assert.equal(await stock(), 19);
});

test('a log’s id cannot be sent again with another amount', async () => {
  const { person, id } = await patientOn();
  const sent = { id: randomUUID(), medicineId: id, scheduledAt: DOSE, status: 'taken' };
  await person.post('/dose-logs', { ...sent, units: 1 });
  await assertRefused(person.attempt.post('/dose-logs', { ...sent, units: 2 }), 409);
});

test('a dose missed before an edit and logged after it keeps the amount of its day', async () => {
  const { log, edit } = await patientOn({ addedAt: at(-1, '06:00') });
  await edit({ unitsPerDose: 3, strength: '10 mg' });
  const { units, strength } = await log(DOSE);
  assert.deepEqual([units, strength], [1, '5 mg']);
});

test('an undo that waited offline leaves a take that another tablet logged since', async () => {
  const patient = await patientOn();
  const entryIds = await tapAt(patient, '08:01');
  await tapAt(patient, '08:30');
  await patient.undo(DOSE, { entryIds });
  assert.deepEqual(await savedFor(patient), [19, ['taken']]);
});

test('an undo sent again after a lost reply leaves the take that followed it', async () => {
  const patient = await patientOn();
  const entryIds = await tapAt(patient, '08:01');
  await patient.undo(DOSE, { entryIds });
  await tapAt(patient, '08:30');
  await patient.undo(DOSE, { entryIds });
  assert.deepEqual(await savedFor(patient), [19, ['taken']]);
});

test('a slip that is undone offline leaves the take that it never saw', async () => {
  for (const slip of ['taken', 'skipped']) {
    const patient = await patientOn();
    await tapAt(patient, '08:00');
    await patient.undo(DOSE, { entryIds: await tapAt(patient, '08:30', slip) });
    assert.deepEqual(await savedFor(patient), [19, ['taken']]);
  }
});

test('a queued take and an undo that names no entry leave a later take, which a second undo removes', async () => {
  const patient = await patientOn();
  await tapAt(patient, '08:30');
  await tapAt(patient, '08:01');
  await patient.undo(DOSE);
  assert.deepEqual(await savedFor(patient), [19, ['taken']]);

  await patient.undo(DOSE);
  assert.deepEqual(await savedFor(patient), [20, []]);
});

test('an undo that has seen both tablets’ takes removes the log', async () => {
  const patient = await patientOn();
  const entryIds = [await tapAt(patient, '08:30'), await tapAt(patient, '08:01')];
  await patient.undo(DOSE, { entryIds });
  assert.deepEqual(await savedFor(patient), [20, []]);
});

test('a planned dose taken at a time since moved elsewhere logs the moved dose, and can be undone', async () => {
  const patient = await patientOn({ times: ['08:00', '20:00'] });
  await patient.edit({ times: ['08:00', '21:00'] });
  const { id, scheduledAt } = await patient.log(at(2, '20:00'), 'taken', { planned: true });
  assert.equal(scheduledAt, at(2, '21:00'));

  await patient.undo(at(2, '20:00'), { entryIds: id });
  assert.deepEqual(await savedFor(patient), [20, []]);
});

test('a dose off the schedule keeps its own time unless it was planned and the moved one is still open', async () => {
  const patient = await patientOn({ times: ['21:00'] });
  assert.equal((await patient.log(at(2, '19:00'))).scheduledAt, at(2, '19:00'));

  await patient.log(at(2, '21:00'));
  await patient.log(at(2, '20:00'), 'taken', { planned: true });
  assert.deepEqual(await savedFor(patient), [17, ['taken', 'taken', 'taken']]);
});
