import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import { assertRefused, createClient } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { createPerson } from '../support/people.js';
import { withServer } from '../support/withServer.js';

withServer();

const signIn = ({ profile: { email }, password }, deviceName) =>
  createClient().attempt.post('/auth/sign-in', { email, password, deviceName });
const onAnotherDevice = async person => createClient((await signIn(person, 'Kitchen tablet')).body);

test('a change of password needs the old one, and signs only the other devices out', async () => {
  const person = await createPerson();
  const other = await onAnotherDevice(person);
  const newPassword = `${person.password} anew`;

  await assertRefused(
    person.attempt.put('/me/password', { password: 'not it', newPassword }),
    422,
    'account.wrongPassword',
  );
  await person.put('/me/password', { password: person.password, newPassword });
  await person.get('/me');
  await assertRefused(other.attempt.get('/me'), 401);
  await assertRefused(signIn(person), 422);
  assert.equal((await signIn({ ...person, password: newPassword })).status, 200);
});

test('the device list starts with this one, and another can be signed out', async () => {
  const person = await createPerson();
  const other = await onAnotherDevice(person);
  const { items } = await person.get('/me/sessions');
  assert.deepEqual(
    items.map(({ isCurrent, deviceName }) => [isCurrent, deviceName]),
    [
      [true, null],
      [false, 'Kitchen tablet'],
    ],
  );

  await person.delete(`/me/sessions/${items[1].id}`);
  await assertRefused(other.attempt.get('/me'), 401);
});

test('a PIN is set with the password and backs off after wrong tries, while the password still unlocks', async () => {
  const person = await createPerson({ pinHash: null });
  const { password, pin } = person;
  const unlock = secret => person.attempt.post('/me/unlock', secret);

  await assertRefused(unlock({}), 422, 'account.pinOrPassword');
  await assertRefused(unlock({ pin }), 422, 'account.wrongPin');
  await assertRefused(
    person.attempt.put('/me/pin', { password: 'not it', pin }),
    422,
    'account.wrongPassword',
  );
  await assertRefused(
    person.attempt.put('/me/pin', { password, pin: '12' }),
    422,
    'account.pinFormat',
  );
  await person.put('/me/pin', { password, pin });
  assert.equal((await unlock({ pin })).status, 204);

  for (let tries = 0; tries < LIMITS.wrongSecrets; tries += 1) {
    await assertRefused(unlock({ pin: '0000' }), 422, 'account.wrongPin');
  }
  await assertRefused(unlock({ pin }), 429);
  assert.equal((await unlock({ password })).status, 204);

  await person.put('/me/pin', { password, pin });
  assert.equal((await unlock({ pin })).status, 204);
});

test('a birth date in the future is refused, and a cleared field is emptied', async () => {
  const person = await createPerson({ phone: '555 0100', dob: '1961-04-12' });
  await assertRefused(
    person.attempt.patch('/me', { dob: '2199-01-01' }),
    422,
    'account.bornInFuture',
  );

  const { profile } = await person.patch('/me', { phone: '' });
  assert.deepEqual([profile.phone, profile.dob], [null, '1961-04-12']);
});

test('medicines follow the person to a new time zone', async () => {
  const person = await createPerson();
  const { id } = await addMedicine(person);
  await person.patch('/me', { timeZone: 'Asia/Tokyo' });
  assert.equal((await person.get(`/medicines/${id}`)).timeZone, 'Asia/Tokyo');
});
