import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createPharmacy, createStaff } from '../support/people.js';
import { openCounter, sell } from '../support/sales.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

const rename = (client, fullName) => client.patch('/me', { fullName });

const nameInStaff = async (admin, { membershipId }) =>
  (await admin.get('/memberships')).items.find(({ id }) => id === membershipId).staffName;

const invite = (admin, details) =>
  admin.post('/invites', { id: randomUUID(), role: 'cashier', ...details });

test('a corrected name reaches Staff at once, new receipts and new invites', async () => {
  const { admin, lines } = await openCounter();
  const { next } = await listenAs(admin);
  await rename(admin, 'Samira Okafor');

  assert.equal(await nameInStaff(admin, admin), 'Samira Okafor');
  await next('staff.updated');
  const sale = await sell(admin, lines);
  assert.equal((await admin.get(`/sales/${sale.id}`)).cashierName, 'Samira Okafor');
  assert.equal((await invite(admin, { email: 'new@example.test' })).inviterName, 'Samira Okafor');
});

test('receipts, day closes and the audit log keep the name of their time, and the log tells of the change', async () => {
  const { admin, lines } = await openCounter();
  const first = await sell(admin, lines);
  const close = await admin.post('/day-closes', { id: randomUUID(), countedCash: '0' });
  await rename(admin, 'Samira Okafor');
  const second = await sell(admin, lines);
  await Promise.all([rename(admin, 'Samira Bello'), rename(admin, 'Samira Bello')]);

  assert.equal((await admin.get(`/sales/${first.id}`)).cashierName, 'Sam the admin');
  assert.equal((await admin.get(`/sales/${second.id}`)).cashierName, 'Samira Okafor');
  assert.equal((await admin.get(`/day-closes/${close.id}`)).staffName, 'Sam the admin');
  const { items } = await admin.get('/audit-logs?topic=staff');
  assert.deepEqual(
    items.map(({ actorName, action, details }) => [actorName, action, details.name]),
    [
      ['Samira Okafor', 'membership.renamed', 'Samira Bello'],
      ['Sam the admin', 'membership.renamed', 'Samira Okafor'],
    ],
  );
});

test('a role that has ended keeps its name until it is given back, by an admin or by an invite', async () => {
  const { tenant, admin, cashier } = await createPharmacy();
  const finance = await createStaff({ tenant }, 'finance', cashier);
  const setActive = ({ membershipId }, active) =>
    admin.patch(`/memberships/${membershipId}`, { active });
  await Promise.all([setActive(cashier, false), setActive(finance, false)]);
  await rename(cashier, 'Samira Okafor');
  assert.equal(await nameInStaff(admin, cashier), 'Sam the cashier');

  assert.equal((await setActive(cashier, true)).staffName, 'Samira Okafor');
  const { id } = await invite(admin, { email: cashier.profile.email, role: 'finance' });
  await cashier.post(`/me/invites/${id}/accept`);
  assert.equal(await nameInStaff(admin, finance), 'Samira Okafor');
});
