import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Invite, Membership } from '../../src/db/models/index.js';
import { inviteCodeMailedTo } from '../support/admin.js';
import { assertRefused } from '../support/client.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { listenAs } from '../support/sockets.js';
import { mailTo } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';

withServer();

const invite = (admin, { profile }, grant) =>
  admin.post('/invites', { email: profile.email, role: 'cashier', ...grant });
const accept = (person, { id }) => person.attempt.post(`/me/invites/${id}/accept`);
const change = (admin, { membershipId }, changes) =>
  admin.attempt.patch(`/memberships/${membershipId}`, changes);
const leave = person => person.attempt.post('/me/deletion-request', { password: person.password });

test('a mailed code works once, only for its address, and comes in the invitee’s language', async () => {
  const { admin, branch } = await createPharmacy();
  const [invitee, other] = [await createPerson({ language: 'fr' }), await createPerson()];
  await invite(admin, invitee, { email: invitee.profile.email.toUpperCase(), branchId: branch.id });
  const code = (await inviteCodeMailedTo(invitee.profile.email)).toLowerCase();
  const enter = person => person.attempt.post('/me/invites/accept', { code });
  assert.match((await mailTo(invitee.profile.email)).text, /Caissier/);

  await assertRefused(enter(other), 422, 'admin.wrongInviteCode');
  const { role, branchId } = (await enter(invitee)).body;
  assert.deepEqual([role, branchId], ['cashier', branch.id]);
  await assertRefused(enter(invitee), 422, 'admin.wrongInviteCode');
});

test('an invite accepted several times at once gives one membership', async () => {
  const { admin } = await createPharmacy();
  const invitee = await createPerson();
  await invite(admin, invitee);
  const [shown] = (await invitee.get('/me')).invites;

  const replies = await Promise.all([1, 2, 3].map(() => accept(invitee, shown)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404, 404]);
  assert.equal((await invitee.get('/me')).memberships.length, 1);
});

test('an invite ends when it is replaced, withdrawn, expired, or its sender loses the role', async () => {
  const { admin, tenant } = await createPharmacy();
  const deputy = await createStaff({ tenant }, 'admin');
  const invitee = await createPerson();

  const replaced = await invite(admin, invitee);
  const withdrawn = await invite(admin, invitee);
  await admin.delete(`/invites/${withdrawn.id}`);
  const orphaned = await invite(deputy, invitee, { role: 'admin' });
  await change(admin, deputy, { active: false });
  const expired = await invite(admin, invitee);
  await Invite.update({ expiresAt: new Date() }, { where: { id: expired.id } });

  for (const gone of [replaced, withdrawn, orphaned]) {
    await assertRefused(accept(invitee, gone), 404);
  }
  await assertRefused(accept(invitee, expired), 422, 'admin.inviteExpired');
  const { invites, memberships } = await invitee.get('/me');
  assert.deepEqual([invites, memberships], [[], []]);
});

test('an owner can also be a pharmacist, but nobody holds one role twice', async () => {
  const { admin } = await createPharmacy();
  const { body: second } = await accept(admin, await invite(admin, admin, { role: 'pharmacist' }));

  await assertRefused(
    admin.attempt.post('/invites', { email: admin.profile.email, role: 'pharmacist' }),
    409,
    'admin.holdsRole',
  );
  await assertRefused(
    change(admin, { membershipId: second.id }, { role: 'admin' }),
    409,
    'admin.holdsRole',
  );
});

test('a new role and a deactivation hold from the next call, and the tablet is told', async () => {
  const { admin, cashier } = await createPharmacy();
  const events = await listenAs(cashier);
  const status = async () => (await cashier.attempt.get('/suppliers')).status;

  await change(admin, cashier, { role: 'procurement' });
  assert.equal(await status(), 200);
  await events.drain();
  await change(admin, cashier, { active: false });
  assert.equal(await status(), 403);
  assert.deepEqual(await events.drain(), [{ type: 'me.updated' }]);
  await change(admin, cashier, { active: true });
  assert.equal(await status(), 200);
});

test('the last admin of all branches cannot step down, narrow the role or delete the account', async () => {
  const pharmacy = await createPharmacy();
  const { admin, branch } = pharmacy;
  await createStaff(pharmacy, 'admin');

  for (const changes of [{ active: false }, { role: 'finance' }, { branchId: branch.id }]) {
    await assertRefused(change(admin, admin, changes), 409, 'admin.lastAdmin');
  }
  await assertRefused(leave(admin), 409, 'admin.lastAdmin');
  assert.equal((await admin.get('/me')).profile.deletionRequestedAt, null);
});

test('one admin remains when two go at the same moment', async () => {
  const ways = [
    (self, other) => change(self, other, { active: false }),
    self => change(self, self, { role: 'cashier' }),
    leave,
  ];

  for (const [first, second] of ways.flatMap(one => ways.map(other => [one, other]))) {
    const { admin, tenant } = await createPharmacy();
    const partner = await createStaff({ tenant }, 'admin');
    await Promise.all([first(admin, partner), second(partner, admin)]);
    assert.equal(
      await Membership.count({ where: { tenantId: tenant.id, role: 'admin', active: true } }),
      1,
    );
  }
});

test('an admin of one branch neither reaches nor grants beyond it', async () => {
  const pharmacy = await createPharmacy();
  const { admin: owner, cashier, tenant, branch } = pharmacy;
  const local = await createStaff(pharmacy, 'admin');
  const elsewhere = await createBranch(tenant, { name: 'Quay' });
  const inviteTo = branchId =>
    local.attempt.post('/invites', { email: 'new@example.test', role: 'admin', branchId });
  await invite(owner, await createPerson());

  await assertRefused(local.attempt.patch('/tenant', { locationSecurity: false }), 403);
  await assertRefused(local.attempt.post('/branches', { name: 'Mine' }), 403);
  await assertRefused(local.attempt.post('/tenant/closure', { password: local.password }), 403);
  await assertRefused(change(local, local, { branchId: null }), 403);
  await assertRefused(change(local, cashier, { branchId: elsewhere.id }), 404);
  await assertRefused(change(local, owner, { active: false }), 404);
  await assertRefused(inviteTo(null), 403);
  await assertRefused(inviteTo(elsewhere.id), 404);
  assert.equal((await inviteTo(undefined)).body.branchId, branch.id);

  for (const list of ['/memberships', '/invites', '/audit-logs']) {
    const { items } = await local.get(list);
    assert.deepEqual([...new Set(items.map(item => item.branchId))], [branch.id], list);
  }
});

test('the staff list pages with active people first, and holds no secrets', async () => {
  const { admin, cashier } = await createPharmacy();
  await change(admin, cashier, { active: false });
  const first = await admin.get('/memberships?limit=4');
  const { items } = await admin.get(`/memberships?cursor=${first.nextCursor}`);

  assert.deepEqual(
    items.map(({ role, hasPin }) => [role, hasPin]),
    [
      ['procurement', true],
      ['cashier', true],
    ],
  );
  assert.doesNotMatch(JSON.stringify(first), /argon2/);
});
