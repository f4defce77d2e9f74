import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AuditLog } from '../../src/db/models/index.js';
import { kindsOf, openChecks } from '../support/checks.js';
import { dispense, drawOf } from '../support/prescriptions.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a list brings its first order’s new alerts only to a pharmacist who asks, and records the look', async () => {
  const { pharmacist, cashier, patient, stock, file } = await openChecks();
  await dispense(pharmacist, patient, [drawOf(await file(await stock('Amoxicillin')))]);
  await pharmacist.patch(`/patients/${patient.id}`, { allergies: ['Penicillin'] });
  const looks = { where: { action: 'patient.opened', entityId: patient.id } };
  const looksBefore = await AuditLog.count(looks);
  const firstFor = async (client, more = '') =>
    (await client.get(`/orders?status=ready&withFirst=true${more}`)).first;

  assert.equal((await firstFor(pharmacist)).newAlerts, undefined);
  assert.equal((await firstFor(cashier, '&withAlerts=true')).newAlerts, undefined);
  assert.equal(await AuditLog.count(looks), looksBefore);

  const { newAlerts } = await firstFor(pharmacist, '&withAlerts=true');
  assert.deepEqual(kindsOf({ alerts: newAlerts }), ['allergy avoid']);
  assert.equal(await AuditLog.count(looks), 1);
});
