import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { createPharmacy } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a create sent many times at once makes one row, and its id with other details is a conflict', async () => {
  const { admin } = await createPharmacy();
  const body = { id: randomUUID(), name: 'Northline' };
  const replies = await Promise.all(
    Array.from({ length: 5 }, () => admin.post('/suppliers', body)),
  );

  const { items } = await admin.get('/suppliers');
  assert.deepEqual([items.length, replies], [1, Array(5).fill(items[0])]);
  await assertRefused(admin.attempt.post('/suppliers', { ...body, name: 'Southline' }), 409);
  await assertRefused((await createPharmacy()).admin.attempt.post('/suppliers', body), 409);
});

test('bad input names its field, in the language asked for or else the profile’s', async () => {
  const { admin } = await createPharmacy();
  const fieldsFor = async client =>
    (await assertRefused(client.attempt.post('/suppliers', { name: ' ' }), 422)).fields;

  assert.deepEqual(await fieldsFor(admin), { name: 'This is required.' });
  assert.deepEqual(await fieldsFor(admin.with({ headers: { 'Accept-Language': 'fr-CA' } })), {
    name: 'Ce champ est obligatoire.',
  });
  await admin.patch('/me', { language: 'fr' });
  assert.deepEqual(await fieldsFor(admin), { name: 'Ce champ est obligatoire.' });
});

test('a malformed id is not found, and a made-up cursor is refused', async () => {
  const { admin } = await createPharmacy();
  const wrongKey = Buffer.from('["a","b"]').toString('base64url');

  await assertRefused(admin.attempt.get('/suppliers/nonsense'), 404);
  await assertRefused(admin.attempt.get('/suppliers?cursor=nonsense'), 422);
  await assertRefused(admin.attempt.get(`/suppliers?cursor=${wrongKey}`), 422);
});
