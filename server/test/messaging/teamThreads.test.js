import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { converse, say } from '../support/messaging.js';
import { createPharmacy, createStaff } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const threadIdFor = async (writer, colleagues, details) => {
  const members = colleagues.map(colleague => colleague.profileId);
  return (await writer.post('/threads', { members, ...details })).id;
};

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

test('writing to the same colleagues again continues the conversation, whoever began it', async () => {
  const { cashier, finance, inventory } = await createPharmacy();
  const pair = await threadIdFor(cashier, [finance]);
  const group = await threadIdFor(cashier, [finance, inventory], { subject: 'Rota' });

  assert.equal(await threadIdFor(cashier, [finance]), pair);
  assert.equal(await threadIdFor(finance, [cashier, cashier, finance], { subject: ' ' }), pair);
  assert.equal(await threadIdFor(inventory, [finance, cashier], { subject: 'rota' }), group);
});

test('other people, another subject or another pharmacy make another conversation', async () => {
  const [{ cashier, finance, admin }, other] = [await createPharmacy(), await createPharmacy()];
  const cashierElsewhere = await createStaff(other, 'cashier', cashier);
  await createStaff(other, 'finance', finance);

  const ids = [
    await threadIdFor(cashier, [finance, admin]),
    await threadIdFor(cashier, [finance], { subject: 'Rota' }),
    await threadIdFor(cashier, [finance]),
    await threadIdFor(admin, [finance]),
    await threadIdFor(cashierElsewhere, [finance]),
  ];
  assert.equal(new Set(ids).size, 5);
});

test('colleagues who write to each other at the same moment share one conversation', async () => {
  const { cashier, finance } = await createPharmacy();
  const ids = await Promise.all(
    [1, 2, 3].flatMap(() => [threadIdFor(cashier, [finance]), threadIdFor(finance, [cashier])]),
  );
  assert.equal(new Set(ids).size, 1);
});

test('a request that is sent again gives the conversation that it gave at first', async () => {
  const { cashier, finance, admin } = await createPharmacy();
  const [starting, continuing] = [{ id: randomUUID() }, { id: randomUUID() }];

  for (const request of [starting, continuing, continuing]) {
    assert.equal(await threadIdFor(cashier, [finance], request), starting.id);
  }
  await say(admin, starting, 'I have joined you.');
  assert.equal(await threadIdFor(cashier, [finance], starting), starting.id);
});
