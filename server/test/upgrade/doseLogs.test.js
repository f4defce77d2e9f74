import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personNamed, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

const storedLogs = async person => (await person.get('/dose-logs?to=2027-01-07')).items;

test('stored logs keep the strength that their medicine had at the upgrade', async () => {
  const anna = await personNamed('Anna Dvořák');
  const [{ medicineId }] = await storedLogs(anna);
  await anna.patch(`/medicines/${medicineId}`, { strength: '1 mg', unit: 'ml' });

  assert.deepEqual(
    (await storedLogs(anna)).map(log => `${log.name} ${log.strength}, ${log.units} ${log.unit}`),
    Array(4).fill('Warfarin 5 mg, 1 tablet'),
  );
});

test('a stored take is answered when sent again, outranks an older skip, and can be undone', async () => {
  const anna = await personNamed('Anna Dvořák');
  const { id, medicineId, scheduledAt } = (await storedLogs(anna)).find(
    log => log.status === 'taken',
  );
  const send = async log =>
    (await anna.post('/dose-logs', { medicineId, scheduledAt, ...log })).status;
  const stock = async () => (await anna.get(`/medicines/${medicineId}`)).stockCount;

  assert.equal(await send({ id, status: 'taken' }), 'taken');
  assert.equal(await send({ status: 'skipped', loggedAt: scheduledAt }), 'taken');
  assert.equal(await stock(), 47);

  await anna.delete(`/dose-logs?${new URLSearchParams({ medicineId, scheduledAt, entryIds: id })}`);
  assert.equal(await stock(), 48);
});

test('a stored medicine is still counted, and a dose queued by 0.2.0 takes its one amount', async () => {
  const anna = await personNamed('Anna Dvořák');
  const [{ id, stockCount, steps, unitsByTime, refillAtDoses }] = (await anna.get('/medicines'))
    .items;
  assert.deepEqual([steps, unitsByTime, refillAtDoses], [[], {}, null]);

  const now = new Date().toISOString();
  await anna.post('/dose-logs', {
    medicineId: id,
    scheduledAt: now,
    status: 'taken',
    loggedAt: now,
  });
  assert.equal((await anna.get(`/medicines/${id}`)).stockCount, stockCount - 1);
});
