import assert from 'node:assert/strict';
import { test } from 'node:test';
import { converse, openOrderThread, say } from '../support/messaging.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const deleteAccount = async person => {
  await person.post('/me/deletion-request', { password: person.password });
  await runJob('erase-accounts');
};

const transcriptFor = async (client, thread) => {
  const { items } = await client.get(`/threads/${thread.id}/messages`);
  return items.reverse().map(({ senderName, body }) => `${senderName}: ${body}`);
};

test('a pharmacist’s answers outlive their account, under the name that they were written in', async () => {
  const { customer, pharmacist, admin, thread } = await converse();
  await say(customer, thread, 'Can I take this with warfarin?');
  await say(pharmacist, thread, 'No, do not take them together.');
  await say(customer, thread, 'Can I collect at 5?');
  await say(admin, thread, 'Yes that is fine');
  await pharmacist.patch('/me', { fullName: 'Nobody' });
  await deleteAccount(pharmacist);

  for (const reader of [customer, admin]) {
    assert.deepEqual(await transcriptFor(reader, thread), [
      'Maya Lindgren: Can I take this with warfarin?',
      'Sam the pharmacist: No, do not take them together.',
      'Maya Lindgren: Can I collect at 5?',
      'Sam the admin: Yes that is fine',
    ]);
  }
});

test('an answer still waits for the customer after its writer’s account is deleted', async () => {
  const { customer, pharmacist, thread } = await converse();
  await say(pharmacist, thread, 'Stop taking it.');
  await deleteAccount(pharmacist);

  const { unread, preview } = await customer.get(`/threads/${thread.id}`);
  assert.deepEqual([unread, preview], [1, 'Stop taking it.']);
});

test('a team conversation keeps the words and the name of a colleague whose account is deleted', async () => {
  const { cashier, finance, inventory } = await converse();
  const thread = await cashier.post('/threads', {
    members: [finance.profileId, inventory.profileId],
  });
  await say(cashier, thread, 'The float is short.');
  await deleteAccount(cashier);

  assert.deepEqual(await transcriptFor(finance, thread), ['Sam the cashier: The float is short.']);
  assert.deepEqual((await finance.get(`/threads/${thread.id}`)).otherNames, [
    'Sam the inventory',
    'Sam the cashier',
  ]);
  const pair = await finance.post('/threads', { members: [inventory.profileId] });
  assert.notEqual(pair.id, thread.id);
});

test('an employee’s download and deletion cover their conversations as a customer, and none from work', async () => {
  const pharmacy = await converse();
  const { pharmacist, admin, thread } = pharmacy;
  const atHome = pharmacist.with({ membershipId: undefined });
  const own = await openOrderThread(atHome, pharmacy);
  const team = await pharmacist.post('/threads', {
    members: [admin.profileId],
    subject: 'Maya’s warfarin',
  });
  await say(pharmacist, thread, 'Not with your warfarin.');
  await say(pharmacist, team, 'I told her about the warfarin.');
  await say(atHome, own, 'Is mine ready?');
  await say(admin, own, 'It is.');
  await admin.patch(`/memberships/${pharmacist.membershipId}`, { active: false });

  const data = await atHome.get('/me/data');
  assert.doesNotMatch(JSON.stringify(data), new RegExp(`warfarin|${thread.id}|${team.id}`));
  assert.deepEqual(
    data.messages.map(({ body }) => body),
    ['Is mine ready?', 'It is.'],
  );

  await deleteAccount(atHome);
  assert.deepEqual(
    (await admin.get('/threads')).items.map(({ id }) => id),
    [team.id, thread.id],
  );
});
