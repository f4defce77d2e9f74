import assert from 'node:assert/strict';
import { test } from 'node:test';
import { converse, say } from '../support/messaging.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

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

test('an order counts its unread messages for the staff who may read them', async () => {
  const { customer, pharmacist, admin, cashier, thread } = await converse();
  const countsFor = async client => [
    (await client.get(`/orders/${thread.orderId}`)).unread,
    (await client.get('/orders')).items[0].unread,
  ];
  const { number } = await say(customer, thread, 'My lips are swelling.');

  assert.deepEqual(await countsFor(pharmacist), [1, 1]);
  assert.deepEqual(await countsFor(cashier), [undefined, undefined]);
  await admin.post(`/threads/${thread.id}/read`, { number });
  assert.deepEqual(await countsFor(pharmacist), [0, 0]);
});

test('a message that crosses a reply stays unread', async () => {
  const { customer, pharmacist, thread } = await converse();
  const { number: readNumber } = await say(customer, thread, 'Can I collect at 5?');
  await say(customer, thread, 'My lips are swelling.');

  for (const body of ['Yes, that is fine.', 'See you then.']) {
    await pharmacist.post(`/threads/${thread.id}/messages`, { body, readNumber });
  }
  assert.deepEqual(await unreadOf(customer, pharmacist), [2, 1]);
  await pharmacist.post(`/threads/${thread.id}/read`, { number: 4 });
  assert.deepEqual(await unreadOf(pharmacist), [0]);
});

test('a reply that names no read number answers everything before it', async () => {
  const { customer, pharmacist, thread } = await converse();
  await say(customer, thread, 'Can I collect at 5?');
  await say(pharmacist, thread, 'Yes, that is fine.');

  assert.deepEqual(await unreadOf(customer, pharmacist), [1, 0]);
});
