import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOGINS } from '../../../dev/seed/logins.js';
import { hashSecret } from '../../src/features/identity/signIn/secrets.js';
import { assertRefused } from '../support/client.js';
import { createPerson } from '../support/people.js';
import { visitorAs } from '../support/signingIn.js';
import { withServer } from '../support/withServer.js';

withServer();

test('a new PIN may not be a repeat or a run', async () => {
  const person = await createPerson();
  const easy = '0000 77777 1234 4321 0123 7890 12345678 1212 12121 408408 1122 112233 2580';

  for (const pin of easy.split(' ')) {
    const { body } = await person.attempt.put('/me/pin', { password: person.password, pin });
    assert.match(body.fields?.pin ?? '', /too easy to guess/, pin);
  }
});

test('other PINs can be set, and the demo’s too', async () => {
  const person = await createPerson();
  const demoPins = Object.values(LOGINS).flatMap(({ pin }) => pin ?? []);

  for (const pin of ['0042', '1235', '90417263', ...demoPins]) {
    await person.put('/me/pin', { password: person.password, pin });
    assert.equal((await person.attempt.post('/me/unlock', { pin })).status, 204);
  }
});

test('no call sets a password of spaces, or one that anyone would try first', async () => {
  const [person, newcomer] = [await createPerson(), await createPerson({ passwordHash: null })];
  const blank = [' '.repeat(8), '\t\u00a0\u3000  \u2003\t ', '   ab   '];

  for (const password of [...blank, 'aaaaaaaa', '123456789', 'Password', 'azertyuiop']) {
    const replies = await Promise.all([
      person.attempt.put('/me/password', { password: person.password, newPassword: password }),
      newcomer.attempt.post('/auth/sign-up', { fullName: 'Ada Obi', password }),
      visitorAs(person.profile.email).resetPassword({ code: '123456', password }),
    ]);
    assert.deepEqual(
      replies.flatMap(({ body }) => Object.keys(body.fields ?? {})),
      ['newPassword', 'password', 'password'],
      `“${password}”`,
    );
  }
});

test('a password keeps the spaces that were typed in and around it', async () => {
  const person = await createPerson();
  const { signIn } = visitorAs(person.profile.email);
  const password = ' a walk by the sea ';
  await person.put('/me/password', { password: person.password, newPassword: password });

  assert.equal((await signIn({ password })).status, 200);
  await assertRefused(signIn({ password: password.trim() }), 422);
});

test('a weak PIN or password that is already stored still works', async () => {
  const [pin, password] = ['1234', ' '.repeat(8)];
  const person = await createPerson({
    pinHash: await hashSecret(pin),
    passwordHash: await hashSecret(password),
  });

  await person.post('/me/unlock', { pin });
  await person.post('/me/unlock', { password });
  assert.equal((await visitorAs(person.profile.email).signIn({ password })).status, 200);
});
