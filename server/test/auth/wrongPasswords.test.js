import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { KnownSource } from '../../src/db/models/index.js';
import { assertRefused, createClient } from '../support/client.js';
import { createPerson } from '../support/people.js';
import { letMinutesPass, repeat, untilHeldBack, visitorAs } from '../support/signingIn.js';
import { daysAgo } from '../support/time.js';
import { codeMailedTo, runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const createOwner = async () => {
  const owner = await createPerson();
  return { owner, email: owner.profile.email, password: owner.password };
};
const guessFromEverywhere = email => untilHeldBack(() => visitorAs(email).tryWrongPassword());
const assertSignsIn = async (visitor, secret) =>
  assert.equal((await visitor.signIn(secret)).status, 200);

test('wrong passwords at sign-in leave every password check of a session open', async () => {
  const { owner, email, password } = await createOwner();
  await untilHeldBack(visitorAs(email, { address: '127.0.0.1' }).tryWrongPassword);
  await guessFromEverywhere(email);

  await owner.post('/me/unlock', { password });
  await owner.put('/me/pin', { password, pin: owner.pin });
  await owner.put('/me/password', { password, newPassword: password });
  assert.ok((await owner.post('/me/deletion-request', { password })).deletionRequestedAt);
});

test('wrong passwords in one session hold back only that session', async () => {
  const { owner, email, password } = await createOwner();
  const unlock = () => owner.attempt.post('/me/unlock', { password: 'not it' });
  assert.equal(await untilHeldBack(unlock), 5);

  const elsewhere = createClient((await visitorAs(email).signIn({ password })).body);
  await elsewhere.post('/me/unlock', { password });
});

test('a stranger at another address leaves the password open on a new tablet', async () => {
  const { email, password } = await createOwner();
  const stranger = visitorAs(email);
  await repeat(50, stranger.tryWrongPassword);

  await assertRefused(stranger.signIn({ password }), 429, 'auth.tooManyTries');
  await assertSignsIn(visitorAs(email), { password });
});

test('strangers everywhere leave the password open at an address where she has signed in', async () => {
  const { email, password } = await createOwner();
  const home = visitorAs(email);
  await assertSignsIn(home, { password });
  await guessFromEverywhere(email);

  await assertSignsIn(home, { password });
});

test('a colleague at her address leaves the password open on a tablet where she has signed in', async () => {
  const [{ email, password }, colleague] = [await createOwner(), await createOwner()];
  const { address, signIn } = visitorAs(email);
  const { deviceKey } = (await signIn({ password })).body;
  const his = (await visitorAs(colleague.email, { address }).signIn({ password })).body;
  await untilHeldBack(visitorAs(email, { address, deviceKey: his.deviceKey }).tryWrongPassword);
  await guessFromEverywhere(email);

  await assertSignsIn(visitorAs(email, { address, deviceKey }), { password });
  await assertSignsIn(visitorAs(email, { deviceKey }), { password });
});

test('a shared tablet keeps one key for everyone who signs in on it', async () => {
  const [{ email, password }, colleague] = [await createOwner(), await createOwner()];
  const { deviceKey } = (await visitorAs(email).signIn({ password })).body;
  const next = await visitorAs(colleague.email, { deviceKey }).signIn({ password });

  assert.match(deviceKey, /^[\w-]{43}$/);
  assert.equal(next.body.deviceKey, deviceKey);
});

test('where the password is held back, the answer points to a code, and a reset opens it', async () => {
  const { email, password } = await createOwner();
  const shared = visitorAs(email);
  await untilHeldBack(shared.tryWrongPassword);
  const { message } = await assertRefused(shared.signIn({ password }), 429);
  assert.match(message, /emailed code.*15 min/);

  await shared.askForCode();
  const anew = { password: randomUUID() };
  await shared.resetPassword({ code: await codeMailedTo(email), ...anew });
  await assertSignsIn(shared, anew);
});

test('one address gets 15 guesses a day, whatever keys it makes up', async () => {
  const { email } = await createOwner();
  const { address } = visitorAs(email);
  const guess = () => visitorAs(email, { address, deviceKey: randomUUID() }).tryWrongPassword();

  const rounds = await repeat(4, () => letMinutesPass(15).then(() => untilHeldBack(guess)));
  assert.deepEqual(rounds, [5, 5, 5, 0]);
  assert.match((await guess()).body.message, /24 h/);
  await letMinutesPass(24 * 60);
  assert.equal(await untilHeldBack(guess), 5);
});

test('all addresses together get 40 guesses a day, with or without an account', async () => {
  const answersFor = async email => {
    const replies = await Promise.all(
      Array.from({ length: 45 }, () => visitorAs(email).tryWrongPassword()),
    );
    return replies.map(({ status, body }) => `${status} ${body.message}`).sort();
  };
  const answers = await answersFor((await createOwner()).email);

  assert.equal(answers.filter(answer => answer.startsWith('422')).length, 40);
  assert.deepEqual(await answersFor(`${randomUUID()}@example.test`), answers);
});

test('her right password gives a guesser beside her no new tries', async () => {
  const { email, password } = await createOwner();
  const shared = visitorAs(email);
  await assertSignsIn(shared, { password });
  await repeat(4, shared.tryWrongPassword);
  await assertSignsIn(shared, { password });

  assert.equal(await untilHeldBack(shared.tryWrongPassword), 1);
});

test('a tablet and its address are strangers again after a reset elsewhere, or after a year', async () => {
  const resetElsewhere = async ({ email, password }) => {
    const visitor = visitorAs(email);
    await visitor.askForCode();
    await visitor.resetPassword({ code: await codeMailedTo(email), password });
  };
  const waitAYear = async ({ owner: { profileId } }) => {
    await KnownSource.update({ signedInAt: daysAgo(366) }, { where: { profileId } });
    await runJob('forget-expired-sign-ins');
  };

  for (const forget of [resetElsewhere, waitAYear]) {
    const account = await createOwner();
    const { email, password } = account;
    const { address, signIn } = visitorAs(email);
    const { deviceKey } = (await signIn({ password })).body;
    await forget(account);
    await guessFromEverywhere(email);

    await assertRefused(visitorAs(email, { address, deviceKey }).signIn({ password }), 429);
  }
});

test('wrong passwords do not tell whether an email has signed in on this tablet or network', async () => {
  const { email, password } = await createOwner();
  const { address, signIn } = visitorAs(email);
  const { deviceKey } = (await signIn({ password })).body;
  const answersFor = async typed => {
    await guessFromEverywhere(typed);
    return [
      (await visitorAs(typed, { address }).tryWrongPassword()).body,
      (await visitorAs(typed, { deviceKey }).tryWrongPassword()).body,
    ];
  };

  assert.deepEqual(await answersFor(email), await answersFor(`${randomUUID()}@example.test`));
});

test('a known tablet gets five tries of its own, and no more', async () => {
  const { email, password } = await createOwner();
  const { deviceKey } = (await visitorAs(email).signIn({ password })).body;
  await guessFromEverywhere(email);
  const tablet = visitorAs(email, { deviceKey });

  await repeat(4, tablet.tryWrongPassword);
  await assertSignsIn(tablet, { password });
  await tablet.tryWrongPassword();
  await assertRefused(tablet.signIn({ password }), 429);
});
