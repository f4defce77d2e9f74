import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { converse, say } from '../support/messaging.js';
import { createBranch, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a message sent again is posted once, and history comes in pages from the latest', async () => {
  const { customer, thread } = await converse();
  const path = `/threads/${thread.id}/messages`;
  const message = { id: randomUUID(), body: 'one' };
  await Promise.all([customer.post(path, message), customer.post(path, message)]);
  await say(customer, thread, 'two');
  await say(customer, thread, 'three');

  const first = await customer.get(`${path}?limit=2`);
  const second = await customer.get(`${path}?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ body }) => body),
    ['three', 'two', 'one'],
  );
});

test('a customer’s thread is closed to cashiers and to other branches', async () => {
  const { customer, cashier, tenant, thread } = await converse();
  const elsewhere = await createStaff({ tenant, branch: await createBranch(tenant) }, 'pharmacist');
  const listener = await listenAs(cashier);
  await say(customer, thread, 'About my prescription');

  await assertRefused(cashier.attempt.get(`/threads/${thread.id}/messages`), 404);
  await assertRefused(cashier.attempt.post('/threads', { orderId: thread.orderId }), 403);
  await assertRefused(elsewhere.attempt.post('/threads', { orderId: thread.orderId }), 404);
  assert.deepEqual([(await cashier.get('/threads')).items, await listener.drain()], [[], []]);
});
