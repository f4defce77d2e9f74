import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sequelize } from '../../src/db/connection.js';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { openCounter, sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const merge = (client, kept, duplicate) =>
  client.post(`/patients/${kept.id}/merges`, { duplicateId: duplicate.id });

test('two records of one person are merged, and everything is on the one that stays', async () => {
  const pharmacy = await openCounter();
  const { pharmacist, cashier, lines } = pharmacy;
  const kept = await createPatient(pharmacy, { allergies: ['Pénicilline'], notes: 'Deaf' });
  const duplicate = await createLinkedPatient(pharmacy, await createPerson(), {
    fullName: 'Sam Connor',
    phone: '207 555 0163',
    allergies: ['penicilline', 'Latex'],
  });
  const before = await sell(cashier, lines, { patientId: duplicate.id });

  const merged = await merge(pharmacist, kept, duplicate);
  assert.deepEqual(merged, {
    ...kept,
    phone: duplicate.phone,
    profileId: duplicate.profileId,
    usesApp: true,
    account: { name: 'Maya Lindgren', differs: true },
    allergies: ['Pénicilline', 'Latex'],
    notes: 'Deaf\nA merged record had: Sam Connor',
    version: 2,
  });
  assert.deepEqual(await merge(pharmacist, kept, duplicate), merged);
  assert.deepEqual(await pharmacist.get(`/patients/${duplicate.id}`), merged);

  const after = await sell(cashier, lines, { patientId: duplicate.id });
  const idsAt = async path => (await pharmacist.get(path)).items.map(({ id }) => id);
  assert.deepEqual(await idsAt(`/patients/${kept.id}/history`), [after.id, before.id]);
  assert.deepEqual(await idsAt('/patients?q=2075550163'), [kept.id]);
  assert.deepEqual(await idsAt('/patients?q=sam'), [kept.id]);
});

test('a merge moves the rows of every table that points at patients', async () => {
  const pharmacy = await createPharmacy();
  const pair = [await createPatient(pharmacy), await createPatient(pharmacy)];
  const statements = [];
  sequelize.addHook('afterQuery', 'merge', (options, query) => statements.push(query.sql));
  await merge(pharmacy.pharmacist, ...pair);
  sequelize.removeHook('afterQuery', 'merge');

  const tables = await queryRows(sql`
    SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = 'patients'::regclass`);
  const untouched = tables.filter(
    ({ name }) => !new RegExp(`UPDATE "?${name}\\b`).test(statements),
  );
  assert.deepEqual(untouched, [{ name: 'patient_words' }]);
});

test('records of two accounts are not merged, nor is one with itself or another pharmacy’s', async () => {
  const pharmacy = await createPharmacy();
  const { attempt } = pharmacy.pharmacist;
  const one = await createLinkedPatient(pharmacy, await createPerson());
  const other = await createLinkedPatient(pharmacy, await createPerson());

  await assertRefused(merge(attempt, one, other), 409, 'patients.linkedToTwoAccounts');
  await assertRefused(merge(attempt, one, one), 422, 'patients.mergeWithItself');
  await assertRefused(merge(attempt, one, await createPatient(await createPharmacy())), 404);
});

test('opposite merges and sales at once leave one record with all of it, and ids follow a later merge', async () => {
  const pharmacy = await openCounter();
  const { pharmacist, cashier, lines } = pharmacy;
  const one = await createPatient(pharmacy, { allergies: ['Latex'] });
  const other = await createPatient(pharmacy, { allergies: ['Codeine'] });
  await Promise.all([
    merge(pharmacist, one, other),
    merge(pharmacist, other, one),
    ...[one, other].map(({ id }) => sell(cashier, lines, { patientId: id })),
  ]);
  const last = await merge(pharmacist, await createPatient(pharmacy), one);

  assert.deepEqual(last.allergies.sort(), ['Codeine', 'Latex']);
  for (const { id } of [one, other]) {
    assert.equal((await pharmacist.get(`/patients/${id}`)).id, last.id);
  }
  assert.equal((await pharmacist.get(`/patients/${last.id}/history`)).items.length, 2);
});
