import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FollowUpOutcome, FollowUpReason, ProgramStanding } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { openWithSharing } from '../support/consents.js';
import { recordOutcome } from '../support/followUps.js';
import { addPressure } from '../support/health.js';
import { createBranch, createStaff } from '../support/people.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const stopSharing = ({ person, enrollment }) =>
  person.patch(enrollment, { sharedWithPharmacy: false });

const storedAbout = async ({ patientId }) => {
  const where = { patientId };
  return {
    reasons: await FollowUpReason.count({ where }),
    standings: await ProgramStanding.count({ where }),
    keys: (await FollowUpOutcome.findAll({ where })).flatMap(({ keys }) => keys).length,
  };
};
const NOTHING = { reasons: 0, standings: 0, keys: 0 };

test('a call’s note is for its branch and its patient, and its outcome for the whole pharmacy', async () => {
  const shop = await openWithSharing();
  const { pharmacist, admin, person, patientId, record } = shop;
  const note = 'Was 187/103, rechecking tonight';
  const { id } = await recordOutcome(pharmacist, patientId, { note });
  const branch = await createBranch(shop.tenant);
  const elsewhere = await createStaff({ ...shop, branch }, 'pharmacist');
  const callsSeenBy = async client =>
    (await client.get(`${record}/follow-up-outcomes`)).items.map(call => [call.outcome, call.note]);

  assert.deepEqual(await callsSeenBy(pharmacist), [['reached', note]]);
  assert.deepEqual(await callsSeenBy(elsewhere), [['reached', null]]);
  await assertRefused(elsewhere.attempt.delete(`/follow-up-outcomes/${id}`), 404);
  const exported = JSON.stringify(await admin.get(`${record}/data`));
  assert.match(exported, /reached/);
  assert.doesNotMatch(exported, /rechecking|urgent|above/);
  assert.match(JSON.stringify(await person.get('/me/data')), /rechecking/);
});

test('all that was worked out from readings goes with the consent', async () => {
  const shop = await openWithSharing();
  await recordOutcome(shop.pharmacist, shop.patientId);
  await addPressure(shop.person, 191, 101);
  await runJob('check-follow-ups');
  assert.deepEqual(await storedAbout(shop), { reasons: 1, standings: 1, keys: 2 });

  await stopSharing(shop);
  assert.deepEqual(await storedAbout(shop), NOTHING);
});

test('a list that is being worked out as the consent ends writes nothing back', async () => {
  const shop = await openWithSharing();
  await Promise.all([shop.pharmacist.get('/follow-ups'), stopSharing(shop)]);
  assert.deepEqual(await storedAbout(shop), NOTHING);
});

test('a call that outlasts the consent is saved without its reasons', async () => {
  const shop = await openWithSharing();
  const [{ details }] = (await shop.pharmacist.get('/follow-ups')).items;
  await stopSharing(shop);
  await recordOutcome(shop.pharmacist, shop.patientId, { keys: details.map(({ key }) => key) });
  assert.deepEqual(await storedAbout(shop), NOTHING);
});
