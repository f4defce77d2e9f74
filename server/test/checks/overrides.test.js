import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AlertOverride, AuditLog } from '../../src/db/models/index.js';
import { assertNeedsReason, openChecks, reasonsFor, serving } from '../support/checks.js';
import { assertRefused } from '../support/client.js';
import { createPatient } from '../support/patients.js';
import { withServer } from '../support/withServer.js';

withServer();

const REASON = 'Took it last spring without a rash';

const overrideAllergy = async () => {
  const counter = await openChecks(['Penicillin']);
  const product = await counter.stock('Amoxicillin');
  const item = await counter.file(product);
  const request = { id: randomUUID(), ...reasonsFor(await counter.check(product), REASON) };
  const send = () => counter.attempt(item, request);
  assert.equal((await send()).status, 201);
  return { ...counter, product, send };
};

const loggedBy = async admin =>
  (await admin.get('/audit-logs?topic=patients')).items
    .filter(({ action }) => action === 'patient.allergyOverridden')
    .map(({ actorId, details }) => ({ actorId, ...details }));

test('an override is audited once with its reason, however often it is sent', async () => {
  const { admin, pharmacist, send } = await overrideAllergy();
  assert.equal((await send()).status, 201);

  assert.deepEqual(await loggedBy(admin), [
    { actorId: pharmacist.membershipId, name: 'Amoxicillin 500 mg', reason: REASON },
  ]);
});

test('a reason follows a merge, is offered and asked for next time, and is erased with the record', async () => {
  const counter = await overrideAllergy();
  const { admin, pharmacist, product } = counter;
  const { patient, check, file, attempt } = serving(counter, await createPatient(counter));
  await pharmacist.post(`/patients/${patient.id}/merges`, { duplicateId: counter.patient.id });

  const { alerts } = await check(product);
  assert.equal(alerts.find(({ kind }) => kind === 'allergy').lastReason, REASON);
  const others = { alerts: alerts.filter(({ kind }) => kind !== 'allergy') };
  await assertNeedsReason(attempt(await file(product), reasonsFor(others)));

  await admin.post(`/patients/${patient.id}/erasure`, { password: admin.password });
  assert.equal(await AlertOverride.count({ where: { patientId: patient.id } }), 0);
  assert.equal((await loggedBy(admin))[0].reason, null);
  assert.ok(!JSON.stringify(await AuditLog.findAll()).includes(REASON));
});

test('a blank reason, or one for another alert, overrides nothing', async () => {
  const { stock, check, file, attempt } = await openChecks(['Penicillin']);
  const [amoxicillin, ampicillin] = [await stock('Amoxicillin'), await stock('Ampicillin')];
  const item = await file(amoxicillin);

  await assertRefused(attempt(item, reasonsFor(await check(amoxicillin), '  ')), 422);
  await assertNeedsReason(attempt(item, reasonsFor(await check(ampicillin))));
});

test('an alert that appears between looking and dispensing needs its own reason', async () => {
  const { pharmacist, patient, stock, check, file, attempt, supplied } = await openChecks();
  await supplied(await stock('Warfarin'), 3);
  const clarithromycin = await stock('Clarithromycin');
  const item = await file(clarithromycin);
  const seen = await check(clarithromycin);
  await pharmacist.patch(`/patients/${patient.id}`, { allergies: ['Macrolides'] });

  const { alerts } = await assertNeedsReason(attempt(item, reasonsFor(seen)));
  assert.deepEqual(
    alerts.map(alert => alert.kind),
    ['allergy'],
  );
  const all = reasonsFor({ alerts: [...seen.alerts, ...alerts] });
  assert.equal((await attempt(item, all)).status, 201);
});

test('of two tablets that each dispense half of a serious pair at once, one is stopped', async () => {
  const { stock, file, attempt } = await openChecks();
  const items = [await file(await stock('Warfarin')), await file(await stock('Fluconazole'))];
  const replies = await Promise.all(items.map(item => attempt(item)));

  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 409]);
});

test('a substitute is checked by its own substances', async () => {
  const { pharmacist, stock, file, attempt } = await openChecks(['Lanolin']);
  const item = await file(await stock('Hydrocortisone'));
  const brand = await stock('Dermacort', { genericName: 'Hydrocortisone' });
  await pharmacist.put(`/products/${brand.id}/substances`, {
    substances: ['hydrocortisone', 'lanolin'],
  });

  const lines = [{ prescriptionItemId: item.id, substituteProductId: brand.id }];
  await assertNeedsReason(attempt(item, { lines }));
  assert.equal((await attempt(item)).status, 201);
});
