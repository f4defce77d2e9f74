import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const addBranch = (client, name, id = randomUUID()) => client.post('/branches', { id, name });

test('a branch cannot take another’s name, whatever its capitals and spaces', async () => {
  const { admin } = await createPharmacy();
  const quay = await addBranch(admin, 'Quay');

  const { fields } = await assertRefused(addBranch(admin.attempt, ' high  STREET'), 409);
  assert.deepEqual(fields, { name: 'You already have a branch named High Street.' });
  await assertRefused(admin.attempt.patch(`/branches/${quay.id}`, { name: 'High street' }), 409);
});

test('a branch may repeat its own name, or have that of another pharmacy’s', async () => {
  const [{ admin }, other] = await Promise.all([createPharmacy(), createPharmacy()]);
  await addBranch(other.admin, 'Quay');
  const { id } = await addBranch(admin, 'Quay');

  assert.equal((await addBranch(admin, 'Quay', id)).id, id);
  assert.equal((await admin.patch(`/branches/${id}`, { name: 'QUAY' })).name, 'QUAY');
});

test('of two tablets that add the same name at once, one succeeds', async () => {
  const { admin } = await createPharmacy();
  const replies = await Promise.all([1, 2].map(() => addBranch(admin.attempt, 'Quay')));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
});
