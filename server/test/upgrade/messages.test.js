import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Profile } from '../../src/db/models/index.js';
import { runJob } from '../support/waiting.js';
import { staffAs, withRelease } from './support/withRelease.js';

withRelease('0.2.0');

test('colleagues who have two conversations keep both, and continue the later one', async () => {
  const pharmacist = await staffAs('pharmacist');
  const { items } = await pharmacist.get('/threads?kind=staff');
  const continued = await pharmacist.post('/threads', { members: items[1].members });

  assert.deepEqual(
    [...items, continued].map(({ preview }) => preview),
    ['The courier is here.', 'Is the fridge log done?', 'The courier is here.'],
  );
});

test('a stored answer keeps its writer’s name when their account is deleted', async () => {
  const admin = await staffAs('admin');
  const [thread] = (await admin.get('/threads?kind=customers')).items;
  const latestMessage = async () => (await admin.get(`/threads/${thread.id}/messages`)).items[0];
  const answer = await latestMessage();
  assert.equal(answer.senderName, 'Sam the pharmacist');

  await Profile.update({ deletionRequestedAt: new Date() }, { where: { id: answer.senderId } });
  await runJob('erase-accounts');
  assert.deepEqual(await latestMessage(), { ...answer, senderId: null });
});
