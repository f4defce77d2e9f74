import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { AuditLog } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { createPatient } from '../support/patients.js';
import { createPharmacy, createStaff } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const CLINICAL = { allergies: ['Penicillin'], notes: 'On dialysis' };

test('a record is made once, and "none known" differs from "not asked"', async () => {
  const pharmacy = await createPharmacy();
  const id = randomUUID();
  const [first, second] = await Promise.all([1, 2].map(() => createPatient(pharmacy, { id })));
  assert.deepEqual(second, first);
  assert.equal(first.allergies, null);

  const asked = await pharmacy.pharmacist.patch(`/patients/${id}`, { allergies: [] });
  assert.deepEqual(asked, { ...first, allergies: [], version: 2 });
});

test('a future birth date, a name of marks alone and a stale version are refused', async () => {
  const pharmacy = await createPharmacy();
  const { id } = await createPatient(pharmacy);
  const change = body => pharmacy.pharmacist.attempt.patch(`/patients/${id}`, body);

  await assertRefused(change({ dob: '2150-01-01' }), 422, 'patients.bornLater');
  await assertRefused(change({ fullName: '--' }), 422);
  await change({ notes: 'First', version: 1 });
  await assertRefused(change({ notes: 'Second', version: 1 }), 409, 'patients.changed');
});

test('two pharmacists who edit allergies at once lose none', async () => {
  const pharmacy = await createPharmacy();
  const colleague = await createStaff(pharmacy, 'pharmacist');
  const seenAllergies = ['Latex'];
  const path = `/patients/${(await createPatient(pharmacy, { allergies: seenAllergies })).id}`;

  await Promise.all([
    pharmacy.pharmacist.patch(path, { seenAllergies, allergies: ['Latex', 'Penicillin'] }),
    colleague.patch(path, { seenAllergies, allergies: ['Latex', 'Codeine'] }),
  ]);
  assert.deepEqual((await colleague.get(path)).allergies.sort(), [
    'Codeine',
    'Latex',
    'Penicillin',
  ]);
});

test('a cashier finds and adds a name and a phone, and gets nothing else', async () => {
  const pharmacy = await createPharmacy();
  const { cashier } = pharmacy;
  const { id, fullName } = await createPatient(pharmacy, CLINICAL);
  const shown = { id, fullName, phone: null };
  const noCredit = { creditLimit: null, balance: '0.00' };

  assert.deepEqual(await cashier.get(`/patients/${id}`), { ...shown, ...noCredit });
  for (const path of ['/patients', '/patients?q=sam', '/patient-twins?fullName=Sam+Connor']) {
    assert.deepEqual((await cashier.get(path)).items, [shown]);
  }
  const ruth = { id: randomUUID(), fullName: 'Ruth Adeyemi', phone: '207 555 0142' };
  assert.deepEqual(await cashier.post('/patients', ruth), { ...ruth, ...noCredit });
  await assertRefused(cashier.attempt.post('/patients', { fullName, ...CLINICAL }), 403);
});

test('an opening is audited once however often it is refreshed, and the log stores no detail', async () => {
  const pharmacy = await createPharmacy();
  const { admin, pharmacist } = pharmacy;
  const { id, fullName } = await createPatient(pharmacy, CLINICAL);
  const open = client =>
    Promise.all(['', '', '/history'].map(part => client.get(`/patients/${id}${part}`)));
  const where = { entityId: id };
  const countOpenings = () => AuditLog.count({ where: { ...where, action: 'patient.opened' } });

  await open(pharmacist);
  await open(pharmacist);
  await open(admin);
  assert.equal(await countOpenings(), 2);

  await AuditLog.update({ at: new Date(Date.now() - 11 * 60000) }, { where });
  await open(pharmacist);
  assert.equal(await countOpenings(), 3);

  await pharmacist.patch(`/patients/${id}`, CLINICAL);
  assert.doesNotMatch(
    JSON.stringify(await AuditLog.findAll({ where })),
    /Samuel|Penicillin|dialysis/,
  );
  const { items } = await admin.get('/audit-logs?topic=patients');
  assert.deepEqual([items[0].action, items[0].patientName], ['patient.changed', fullName]);
});
