import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { INVITES_PER_DAY } from '@ambervial/domain/admin/rules';
import { LIMITS } from '@ambervial/domain/limits';
import { networkOf } from '../../src/features/identity/quotas/networkOf.js';
import { assertRefused, createClient } from '../support/client.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { leaveAttempts, statusesOf } from '../support/quotas.js';
import { letMinutesPass, newAddress, visitorAs } from '../support/signingIn.js';
import { connectSocket, listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

const testServer = withServer();

const newEmail = () => `${randomUUID()}@example.test`;
const fromNewAddress = () => ({ headers: { 'X-Forwarded-For': newAddress() } });
const newInvite = () => ({ id: randomUUID(), email: newEmail(), role: 'cashier' });

test('an IPv6 address counts as its /64, and any other as itself', () => {
  assert.equal(networkOf('2001:db8:0:1::7'), networkOf('2001:0DB8:0:1:a:b:c:d'));
  assert.notEqual(networkOf('2001:db8:0:1::7'), networkOf('2001:db8:0:2::7'));
  assert.equal(networkOf('fe80::1%eth-0.1'), networkOf('fe80::2'));
  for (const address of ['192.0.2.1', '::ffff:192.0.2.1', 'unknown', undefined]) {
    assert.equal(networkOf(address), address);
  }
});

test('one network gets only so many codes an hour, whatever the emails', async () => {
  const onNetwork = (host, email = newEmail()) =>
    visitorAs(email, { address: `2001:db8:c0de::${host}` });
  const first = onNetwork(1);
  await first.askForCode();
  await leaveAttempts('address-code', 3, LIMITS.addressCodesPerHour);
  testServer.mailbox.refusals.set('nobody@example.test', '550 No such user');
  await assertRefused(onNetwork(1, 'nobody@example.test').askForCode(), 422, 'auth.emailRefused');

  const asked = await Promise.all([2, 3, 4, 5].map(host => onNetwork(host).askForCode()));
  assert.deepEqual(statusesOf(asked), [200, 200, 429, 429]);
  const refusal = await assertRefused(onNetwork(6).askForCode(), 429, 'quotas.addressCodes');
  assert.match(refusal.message, /200 codes an hour.*60 min/);

  await assertRefused(first.askForCode(), 429, 'auth.tooManyCodes');
  const { profile, password } = await createPerson();
  assert.equal((await onNetwork(7, profile.email).signIn({ password })).status, 200);
  assert.equal((await visitorAs(newEmail()).askForCode()).status, 200);
  await letMinutesPass(60);
  assert.equal((await onNetwork(8).askForCode()).status, 200);
});

for (const [counter, limit, code] of [
  ['address-invite', LIMITS.addressInvitesPerDay, 'quotas.addressInvites'],
  ['invite', INVITES_PER_DAY, 'admin.tooManyInvites'],
]) {
  test(`at ${limit} invites a day a new one is refused, and a repeat is not`, async () => {
    const admin = (await createPharmacy()).admin.with(fromNewAddress());
    const last = newInvite();
    await admin.post('/invites', newInvite());
    await leaveAttempts(counter, 1, limit);

    await Promise.all([1, 2, 3].map(() => admin.post('/invites', last)));
    const refusal = await assertRefused(admin.attempt.post('/invites', newInvite()), 429, code);
    assert.match(refusal.message, new RegExp(`${limit} invites a day`));
    assert.equal((await admin.post('/invites', last)).id, last.id);
  });
}

test('bad tokens past the limit are still told to sign in, and keep no neighbour out', async () => {
  const network = fromNewAddress();
  const neighbour = (await createPerson()).with(network);
  const stranger = createClient({ ...network, token: 'made-up' });
  const refusedAs = (code, client = stranger) =>
    assertRefused(client.attempt.get('/me'), 401, code);
  for (let sent = 0; sent < LIMITS.badTokensPerMinute; sent += 20) {
    await Promise.all(Array.from({ length: 20 }, () => refusedAs('errors.signedOut')));
  }

  const [refusal, [closeCode], me] = await Promise.all([
    refusedAs('quotas.badTokens'),
    connectSocket(stranger).then(socket => once(socket, 'close')),
    neighbour.get('/me'),
    listenAs(neighbour),
    refusedAs('errors.signedOut', stranger.with(fromNewAddress())),
  ]);
  assert.match(refusal.message, /sign in again.*600 calls a minute/);
  assert.equal(closeCode, 4401);
  assert.equal(me.profile.id, neighbour.profileId);
});
