import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkByCode } from '../support/patientLinks.js';
import { createPatient } from '../support/patients.js';
import { createPerson } from '../support/people.js';
import { openCounter, sell } from '../support/sales.js';
import { recall, secondBranch } from '../support/stock.js';
import { withServer } from '../support/withServer.js';

withServer();

const soldToWalkIns = async () => {
  const counter = await openCounter();
  const { cashier, pharmacist, lines } = counter;
  const ruth = await createPatient(counter, { fullName: 'Ruth Adeyemi', phone: '207 555 0142' });
  const samuel = await createPatient(counter);
  await createPatient(counter, { fullName: 'Walter Kowalski' });
  for (const patientId of [ruth.id, ruth.id, samuel.id, undefined]) {
    await sell(cashier, lines, { patientId });
  }
  const startRecall = async () => {
    const { id } = await recall(pharmacist, { productId: lines[0].productId, batchNo: 'A1' });
    const path = `/recalls/${id}/patients`;
    return {
      id,
      path,
      tick: (patient, reached = true) => pharmacist.patch(`${path}/${patient.id}`, { reached }),
      ticks: async () =>
        (await pharmacist.get(path)).items.map(one => [one.fullName, Boolean(one.reachedAt)]),
    };
  };
  return { ...counter, ruth, samuel, startRecall };
};

test('a recall lists each walk-in once, and staff tick and untick them', async () => {
  const counter = await soldToWalkIns();
  const { pharmacist, ruth, samuel } = counter;
  const { id, path, tick, ticks } = await counter.startRecall();

  await Promise.all([tick(ruth), tick(ruth), tick(samuel)]);
  await tick(samuel, false);
  assert.deepEqual(await ticks(), [
    [ruth.fullName, true],
    [samuel.fullName, false],
  ]);
  const { items, total, reached } = await pharmacist.get(`${path}?limit=1`);
  assert.deepEqual(
    [items[0].phone, items[0].reachedByName, total, reached],
    [ruth.phone, 'Sam the pharmacist', 2, 1],
  );
  assert.equal((await (await secondBranch(counter)).pharmacist.get(path)).total, 0);

  await pharmacist.post(`/recalls/${id}/lift`, { reason: 'The wrong lot was typed' });
  assert.deepEqual(await ticks(), [[ruth.fullName, false]]);
});

test('a tick follows a merge', async () => {
  const { pharmacist, ruth, samuel, startRecall } = await soldToWalkIns();
  const { tick, ticks } = await startRecall();
  await Promise.all([tick(ruth), tick(samuel)]);

  await pharmacist.post(`/patients/${samuel.id}/merges`, { duplicateId: ruth.id });
  assert.deepEqual(await ticks(), [[samuel.fullName, true]]);
});

test('whoever bought at the counter is told in the app, whether they link before the recall or after', async () => {
  const counter = await soldToWalkIns();
  const [early, late] = [await createPerson(), await createPerson()];
  await linkByCode(counter, counter.ruth, early);
  const { ticks } = await counter.startRecall();
  await linkByCode(counter, counter.samuel, late);

  for (const person of [early, late]) {
    assert.deepEqual(
      (await person.get('/me/data')).notices.map(({ kind }) => kind),
      ['recall'],
    );
  }
  assert.deepEqual(await ticks(), []);

  await late.delete(`/me/patient-links/${counter.samuel.id}`);
  assert.deepEqual(await ticks(), [[counter.samuel.fullName, false]]);
});
