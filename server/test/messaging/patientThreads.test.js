import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../support/client.js';
import { openPatientThread, say } from '../support/messaging.js';
import { linkByCode } from '../support/patientLinks.js';
import { createLinkedPatient, createPatient } from '../support/patients.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { tablesThatHold } from '../support/tablesThatHold.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const QUESTION = 'It was 186/104 this morning.';
const ANSWER = 'Please come in today.';

const ask = async (question = QUESTION) => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const thread = await openPatientThread(person, pharmacy);
  await say(person, thread, question);
  return { ...pharmacy, person, thread, patientId: thread.patientId };
};
const unreadOf = async client => (await client.get('/threads/unread')).customers;
const contactsOf = async person => (await person.get('/me/pharmacy-contacts')).items;
const textsIn = async (client, { id }) =>
  (await client.get(`/threads/${id}/messages`)).items.map(({ body }) => body).reverse();
const downloadedBy = async person =>
  (await person.get('/me/data')).messages.map(({ body }) => body);

test('both sides open the same conversation, also at once, and each has its own unread count', async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const { pharmacist } = pharmacy;
  const { id: patientId } = await createLinkedPatient(pharmacy, person, {
    fullName: 'M. Lindgren',
  });
  const [thread, ...others] = await Promise.all(
    [pharmacist, person, person].map(client => client.post('/threads', { patientId })),
  );
  assert.deepEqual(
    others.map(({ id }) => id),
    [thread.id, thread.id],
  );
  assert.deepEqual(thread.otherNames, ['M. Lindgren']);
  assert.deepEqual((await pharmacist.get('/threads')).items, []);

  await say(pharmacist, thread, 'How are the new tablets?');
  assert.deepEqual([await unreadOf(person), await unreadOf(pharmacist)], [1, 0]);
  assert.equal((await contactsOf(person))[0].thread.unread, 1);
  await say(person, thread, 'Fine.');
  assert.deepEqual([await unreadOf(person), await unreadOf(pharmacist)], [0, 1]);
});

test('no other role, branch, pharmacy or person finds it in a list, a count, an event or an export', async () => {
  const { tenant, admin, cashier, pharmacist, person, thread, patientId } = await ask();
  const outsiders = [
    admin,
    cashier,
    await createStaff(
      { tenant, branch: await createBranch(tenant, { name: 'Quay' }) },
      'pharmacist',
    ),
    (await createPharmacy()).pharmacist,
    await createPerson(),
  ];
  const [own, ...sockets] = await Promise.all([pharmacist, ...outsiders].map(listenAs));
  await say(person, thread, QUESTION);
  assert.equal((await own.next('message.created')).threadId, thread.id);

  for (const [index, outsider] of outsiders.entries()) {
    assert.deepEqual(await sockets[index].drain(), []);
    assert.deepEqual((await outsider.get('/threads')).items, []);
    assert.deepEqual(await outsider.get('/threads/unread'), { customers: 0, staff: 0 });
    await assertRefused(outsider.attempt.get(`/threads/${thread.id}/messages`), 404);
    await assertRefused(say(outsider.attempt, thread, ANSWER), 404);
    await assertRefused(
      outsider.attempt.post('/threads', { patientId, branchId: thread.branchId }),
      [admin, cashier].includes(outsider) ? 403 : 404,
    );
  }
  assert.ok(!JSON.stringify(await admin.get(`/patients/${patientId}/data`)).includes(QUESTION));
});

test('a person is offered their own branch and those that wrote, or else every branch', async () => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const quay = await createBranch(pharmacy.tenant, { name: 'Quay' });
  const offered = async () => (await contactsOf(person)).map(({ branchName }) => branchName);
  assert.deepEqual(await offered(), []);

  const { id: patientId } = await createLinkedPatient(pharmacy, person);
  assert.deepEqual(await offered(), ['High Street', 'Quay']);
  await person.patch('/me', { homeBranchId: quay.id });
  assert.deepEqual(await offered(), ['Quay']);
  assert.equal((await person.post('/threads', { patientId })).branchId, quay.id);
  await say(pharmacy.pharmacist, await pharmacy.pharmacist.post('/threads', { patientId }), ANSWER);
  assert.deepEqual(await offered(), ['High Street', 'Quay']);

  const branchId = (await createPharmacy()).branch.id;
  await assertRefused(person.attempt.post('/threads', { patientId, branchId }), 404);
});

test('unlinking ends it, another account starts afresh, and the same account takes it up again', async () => {
  const { pharmacist, person, thread, patientId } = await ask();
  const unlink = () => pharmacist.delete(`/patients/${patientId}/link`);
  const linkTo = async someone => {
    await linkByCode({ pharmacist }, { id: patientId }, someone);
    return someone.post('/threads', { patientId });
  };
  await say(pharmacist, thread, ANSWER);
  await unlink();

  await assertRefused(person.attempt.get(`/threads/${thread.id}/messages`), 404);
  assert.deepEqual([await unreadOf(person), await downloadedBy(person)], [0, [QUESTION]]);
  assert.deepEqual(await textsIn(pharmacist, thread), [QUESTION, ANSWER]);
  await assertRefused(say(pharmacist.attempt, thread, ANSWER), 409, 'messaging.ended.unlinked');
  await assertRefused(pharmacist.attempt.post('/threads', { patientId }), 409);

  const other = await createPerson();
  assert.deepEqual(await textsIn(other, await linkTo(other)), []);
  assert.deepEqual(await downloadedBy(other), []);
  await unlink();
  assert.deepEqual(await textsIn(person, await linkTo(person)), [QUESTION, ANSWER]);
});

test('it follows a merge', async () => {
  const { pharmacist, person, thread, patientId } = await ask();
  const kept = await createPatient({ pharmacist });
  await pharmacist.post(`/patients/${kept.id}/merges`, { duplicateId: patientId });

  assert.equal((await person.post('/threads', { patientId: kept.id })).id, thread.id);
  assert.equal((await pharmacist.post('/threads', { patientId })).id, thread.id);
  assert.deepEqual(await textsIn(person, thread), [QUESTION]);
});

test('once the pharmacy has closed, the person reads it and cannot write', async () => {
  const { admin, person, thread } = await ask();
  await admin.post('/tenant/closure', { password: admin.password });

  assert.equal((await contactsOf(person))[0].thread.ended, 'closed');
  assert.deepEqual(await textsIn(person, thread), [QUESTION]);
  await assertRefused(say(person.attempt, thread, 'Hello?'), 409, 'messaging.ended.closed');
});

for (const isLinked of [true, false]) {
  test(`it is downloaded, and deleted with an account that is ${isLinked ? 'still' : 'no longer'} linked`, async () => {
    const question = `A rash, ${isLinked}`;
    const { pharmacist, person, thread, patientId } = await ask(question);
    await say(pharmacist, thread, ANSWER);
    assert.deepEqual(await downloadedBy(person), [question, ANSWER]);
    if (!isLinked) {
      await person.delete(`/me/patient-links/${patientId}`);
    }

    await person.post('/me/deletion-request', { password: person.password });
    await runJob('erase-accounts');
    assert.deepEqual(await tablesThatHold([question]), []);
    assert.deepEqual((await pharmacist.get('/threads')).items, []);
  });
}
