import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openOrderThread, say } from '../support/messaging.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const converse = async () => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  return { ...pharmacy, customer, thread: await openOrderThread(customer, pharmacy) };
};
const unreadOf = (...clients) =>
  Promise.all(clients.map(async client => (await client.get('/threads/unread')).customers));

test('a message arrives live and counts as unread until someone on the other side reads it', async () => {
  const { customer, pharmacist, admin, thread } = await converse();
  const listener = await listenAs(pharmacist);
  await say(customer, thread, 'Is it ready?');
  await say(customer, thread, 'I can come at five.');

  assert.equal((await listener.next('message.created')).threadId, thread.id);
  assert.deepEqual(await unreadOf(customer, pharmacist, admin), [0, 2, 2]);
  await pharmacist.post(`/threads/${thread.id}/read`, { number: 1 });
  assert.deepEqual(await unreadOf(pharmacist, admin), [1, 1]);
});

test('an order awaits its customer while a message from staff is unread', async () => {
  const { customer, pharmacist, thread } = await converse();
  const awaiting = async () => (await customer.get('/orders?awaitingReply=true')).items.length;
  const { number } = await say(pharmacist, thread, 'Tablets or capsules?');

  assert.equal(await awaiting(), 1);
  await customer.post(`/threads/${thread.id}/read`, { number });
  assert.equal(await awaiting(), 0);
});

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

test('a team thread is for its members while they work there, and for the pharmacy’s admin', async () => {
  const { cashier, finance, inventory, admin, customer } = await converse();
  const thread = await cashier.post('/threads', { members: [finance.profileId] });
  await say(cashier, thread, 'The float is short.');
  const statusFor = async client =>
    (await client.attempt.get(`/threads/${thread.id}/messages`)).status;

  assert.deepEqual(await finance.get('/threads/unread'), { customers: 0, staff: 1 });
  assert.deepEqual(
    await Promise.all(
      [finance, admin, inventory, finance.with({ membershipId: undefined })].map(statusFor),
    ),
    [200, 200, 404, 404],
  );
  await assertRefused(cashier.attempt.post('/threads', { members: [customer.profileId] }), 404);
});

test('a message that is erased with its sender’s account no longer counts as unread', async () => {
  const { customer, pharmacist, admin, thread } = await converse();
  await say(customer, thread, 'Is it ready?');
  await say(pharmacist, thread, 'Tomorrow.');
  await pharmacist.post('/me/deletion-request', { password: pharmacist.password });
  await runJob('erase-accounts');

  const { unread, preview } = await customer.get(`/threads/${thread.id}`);
  assert.deepEqual([unread, preview], [0, 'Is it ready?']);
  await say(customer, thread, 'Hello?');
  assert.deepEqual(await unreadOf(customer, admin), [0, 1]);
});
