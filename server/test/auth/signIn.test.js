import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Session } from '../../src/db/models/index.js';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused, createClient } from '../support/client.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { codeMailedTo } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const visitor = createClient();
const newEmail = () => `${randomUUID()}@example.test`;
const trySignIn = body => visitor.attempt.post('/auth/sign-in', body);
const requestCode = email => visitor.post('/auth/codes', { email }).then(() => codeMailedTo(email));

test('a code for a new email creates the profile, which then takes a name and password once', async () => {
  const email = newEmail();
  const password = randomUUID();
  const person = createClient(
    await visitor.post('/auth/sign-in', {
      email,
      code: await requestCode(email),
      timeZone: 'Africa/Nairobi',
    }),
  );
  await person.post('/auth/sign-up', { fullName: 'Ada Obi', password });

  const { profile, memberships } = await person.get('/me');
  assert.deepEqual(
    [profile.fullName, profile.timeZone, memberships],
    ['Ada Obi', 'Africa/Nairobi', []],
  );
  assert.equal(
    (await trySignIn({ email: ` ${email.toUpperCase()} `, password })).body.profileId,
    profile.id,
  );
  await assertRefused(
    person.attempt.post('/auth/sign-up', { fullName: 'Eve', password: randomUUID() }),
    409,
  );
});

test('the name given at sign-up reaches a role taken before it, and a refused one does not', async () => {
  const { cashier } = await createPharmacy();
  const signUpAs = fullName =>
    cashier.attempt.post('/auth/sign-up', { fullName, password: cashier.password });
  await cashier.profile.update({ passwordHash: null });

  await signUpAs('Ada Obi');
  await assertRefused(signUpAs('Eve'), 409);
  assert.equal((await cashier.membership.reload()).staffName, 'Ada Obi');
});

test('a code works once', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  const replies = await Promise.all([trySignIn({ email, code }), trySignIn({ email, code })]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 422]);
});

test('a code dies after five wrong tries', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  for (let tries = 0; tries < 5; tries++) {
    await assertRefused(trySignIn({ email, code: code === '000000' ? '000001' : '000000' }), 422);
  }
  await assertRefused(trySignIn({ email, code }), 422, 'auth.wrongCode');
});

test('a code dies after ten minutes', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  await queryRows(sql`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
  await assertRefused(trySignIn({ email, code }), 422, 'auth.wrongCode');
});

test('the sixth code in an hour is refused', async () => {
  const email = newEmail();
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));
  const { message } = await assertRefused(visitor.attempt.post('/auth/codes', { email }), 429);
  assert.match(message, /at most 5 codes an hour/);
});

test('wrong passwords get the same answers with or without an account, and back off after five', async () => {
  const answersFor = async email => {
    const answers = [];
    for (let tries = 0; tries < 6; tries++) {
      answers.push((await trySignIn({ email, password: 'not it' })).body.code);
    }
    return answers;
  };
  const expected = [...Array(5).fill('auth.wrongPassword'), 'auth.tooManyTries'];
  assert.deepEqual(await answersFor((await createPerson()).profile.email), expected);
  assert.deepEqual(await answersFor(newEmail()), expected);
});

test('many right passwords at once all sign in', async () => {
  const { profile, password } = await createPerson();
  const replies = await Promise.all(
    Array.from({ length: 8 }, () => trySignIn({ email: profile.email, password })),
  );
  assert.deepEqual(
    replies.map(reply => reply.status),
    Array(8).fill(200),
  );
});

test('a password reset ends every session', async () => {
  const person = await createPerson();
  const { email } = person.profile;
  const password = randomUUID();
  await visitor.post('/auth/password-resets', { email, code: await requestCode(email), password });

  await assertRefused(person.attempt.get('/me'), 401);
  await assertRefused(trySignIn({ email, password: person.password }), 422);
  assert.equal((await trySignIn({ email, password })).status, 200);
});

test('a session ends at sign-out or when it expires', async () => {
  const [leaver, lapsed] = [await createPerson(), await createPerson()];
  await leaver.post('/auth/sign-out');
  await Session.update(
    { expiresAt: Date.now() - 1000 },
    { where: { profileId: lapsed.profileId } },
  );

  await assertRefused(leaver.attempt.get('/me'), 401);
  await assertRefused(lapsed.attempt.get('/me'), 401);
});

test('secrets are stored hashed and never given out', async () => {
  const person = await createPerson();
  const session = await Session.unscoped().findOne({ where: { profileId: person.profileId } });

  assert.match(person.profile.passwordHash, /^\$argon2id\$/);
  assert.ok(!session.tokenHash.includes(person.token));
  assert.doesNotMatch(JSON.stringify(await person.get('/me')), /argon2/);
});

test('a sign-in brings the new session’s account, only if asked', async () => {
  const { profile, password } = (await createPharmacy()).cashier;
  const login = { email: profile.email, password };
  const { token, account } = await visitor.post('/auth/sign-in', { ...login, withAccount: true });

  assert.deepEqual(account, await createClient({ token }).get('/me'));
  assert.equal((await visitor.post('/auth/sign-in', login)).account, undefined);
});
