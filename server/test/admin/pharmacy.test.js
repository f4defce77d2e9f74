import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { setListed } from '../../src/features/pharmacy/directory/listing.js';
import { runOperatorCommand } from '../support/admin.js';
import { assertRefused } from '../support/client.js';
import { openOrderThread } from '../support/messaging.js';
import { deliveryNear, readyOrder } from '../support/orders.js';
import { createBranch, createPerson, createPharmacy } from '../support/people.js';
import { createStockedProduct } from '../support/products.js';
import { listenAs } from '../support/sockets.js';
import { withServer } from '../support/withServer.js';

withServer();

const foundPharmacy = async more => {
  const owner = await createPerson();
  const details = {
    id: randomUUID(),
    name: 'Lakeside',
    country: 'UG',
    currency: 'UGX',
    branch: { name: 'Main', timeZone: 'Africa/Kampala' },
    ...more,
  };
  const { membershipId } = await owner.post('/tenants', details);
  const admin = owner.with({ membershipId });
  const [branch] = (await admin.get('/branches')).items;
  return { details, admin, branch, tenant: details };
};

const actionsIn = async (admin, filters = '') =>
  (await admin.get(`/audit-logs?${filters}`)).items.map(({ action }) => action);

test('creating a pharmacy makes its founder the admin, once however often it is sent', async () => {
  const { admin, details } = await foundPharmacy();
  assert.equal((await admin.post('/tenants', details)).membershipId, admin.membershipId);

  const { memberships } = await admin.get('/me');
  assert.deepEqual(
    memberships.map(({ role, branchId, branches }) => [role, branchId, branches.length]),
    [['admin', null, 1]],
  );
});

test('a founder who is the pharmacist gets both roles once, and still has staff to invite', async () => {
  const { admin, details } = await foundPharmacy({ isPharmacist: true });
  assert.equal((await admin.post('/tenants', details)).membershipId, admin.membershipId);

  const { memberships } = await admin.get('/me');
  assert.deepEqual(
    memberships.map(({ id, role, branchId }) => [role, branchId, id === admin.membershipId]).sort(),
    [
      ['admin', null, true],
      ['pharmacist', null, false],
    ],
  );
  assert.equal((await admin.get('/tenant')).checklist.staff, false);
});

test('the checklist follows products, stock and staff', async () => {
  const pharmacy = await foundPharmacy();
  const checklist = async () => (await pharmacy.admin.get('/tenant')).checklist;
  assert.deepEqual(await checklist(), { products: false, stock: false, staff: false });

  await createStockedProduct(pharmacy);
  await pharmacy.admin.post('/invites', { email: 'first@example.test', role: 'cashier' });
  assert.deepEqual(await checklist(), { products: true, stock: true, staff: true });
});

test('individuals see a pharmacy only while the operator lists it', async () => {
  const { admin, branch, tenant } = await foundPharmacy();
  const customer = await createPerson();
  const look = async () => (await customer.attempt.get(`/pharmacies/${branch.id}`)).status;

  await admin.patch('/tenant', { approvedAt: new Date() });
  assert.equal(await look(), 404);
  assert.match(
    await runOperatorCommand('list'),
    new RegExp(`${tenant.id}.*Lakeside.*false.*${admin.profile.email}`),
  );
  await runOperatorCommand('approve', tenant.id);
  assert.equal(await look(), 200);
  await runOperatorCommand('unlist', tenant.id);
  assert.equal(await look(), 404);
  await assert.rejects(runOperatorCommand('approve', 'Lakeside'), /No open pharmacy has that id/);
});

test('individuals see a listed pharmacy’s new name only once the operator has approved it', async () => {
  const pharmacy = await createPharmacy({ name: 'Harbour' });
  const { admin, branch, tenant } = pharmacy;
  const customer = await createPerson();
  const thread = await openOrderThread(customer, pharmacy);
  const namesSeen = async () => [
    (await customer.get(`/pharmacies/${branch.id}`)).tenantName,
    (await customer.get(`/orders/${thread.orderId}`)).branch.tenantName,
    ...(await customer.get(`/threads/${thread.id}`)).otherNames,
  ];

  for (const name of ['Quayside', 'City Hospital']) {
    assert.equal((await admin.patch('/tenant', { name })).name, name);
  }
  assert.deepEqual(await namesSeen(), Array(3).fill('Harbour'));
  assert.deepEqual((await customer.get('/pharmacies?q=Hospital')).items, []);

  await setListed(tenant.id, true);
  assert.deepEqual(await namesSeen(), Array(3).fill('City Hospital'));
});

test('location security and delivery need every branch to have a position', async () => {
  const { admin, branch } = await foundPharmacy();
  const path = `/branches/${branch.id}`;
  await assertRefused(
    admin.attempt.patch('/tenant', { locationSecurity: true }),
    422,
    'admin.placeBranchFirst',
  );
  await assertRefused(admin.attempt.patch(path, { lat: 0 }), 422, 'admin.bothCoordinates');

  assert.equal((await admin.patch(path, { lat: 0, lng: '32,58' })).lng, 32.58);
  assert.equal((await admin.patch('/tenant', { locationSecurity: true })).locationSecurity, true);
  await assertRefused(
    admin.attempt.patch(path, { lat: null, lng: null }),
    422,
    'admin.positionNeeded',
  );
  await assertRefused(
    admin.attempt.post('/branches', { name: 'Quay' }),
    422,
    'admin.positionNeeded',
  );

  const { timeZone, radiusM } = await admin.post('/branches', {
    name: 'Quay',
    lat: 0.3,
    lng: 32.6,
  });
  assert.deepEqual([timeZone, radiusM], ['Africa/Kampala', 150]);
  assert.equal((await admin.get('/branches')).items.length, 2);
});

test('a changed setting reaches staff live, and only real changes are logged', async () => {
  const { admin, cashier } = await createPharmacy();
  const events = await listenAs(cashier);
  await admin.patch('/tenant', {
    programsEnabled: ['workout', 'bp'],
    discountLimitPercent: 12.5,
    idleLockMinutes: 10,
  });
  await events.next('me.updated');

  const { items } = await admin.get('/audit-logs');
  assert.deepEqual(Object.fromEntries(items.map(({ action, details }) => [action, details])), {
    'tenant.programOff': { program: 'kidney' },
    'tenant.discountLimitSet': { before: 10, percent: 12.5 },
  });
});

test('the audit log filters by person, branch, topic and the branch’s days', async () => {
  const { admin, procurement, tenant, branch } = await createPharmacy({
    branch: { timeZone: 'Africa/Nairobi' },
  });
  await createBranch(tenant, { name: 'Quay' });
  await procurement.post('/suppliers', { name: 'Northline' });
  await admin.patch(`/branches/${branch.id}`, { radiusM: 90 });
  await queryRows(
    sql`UPDATE audit_logs SET at = '2026-03-10T22:30Z' WHERE branch_id = ${branch.id}`,
  );

  assert.deepEqual(await actionsIn(admin), ['supplier.added', 'branch.geofenceChanged']);
  assert.deepEqual(await actionsIn(admin, `actorId=${procurement.membershipId}`), [
    'supplier.added',
  ]);
  assert.deepEqual(await actionsIn(admin, 'topic=settings'), ['branch.geofenceChanged']);
  assert.deepEqual(await actionsIn(admin, `branchId=${branch.id}&from=2026-03-11&to=2026-03-11`), [
    'branch.geofenceChanged',
  ]);
  assert.deepEqual(await actionsIn(admin, `branchId=${branch.id}&to=2026-03-10`), []);
});

test('closing waits for deliveries, then cancels orders, ends every role and unlists', async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const { admin, cashier, branch } = pharmacy;
  const customer = await createPerson({ homeBranchId: branch.id });
  const lines = [{ productId: (await createStockedProduct(pharmacy)).id, qty: 1 }];
  const pickup = await readyOrder(customer, pharmacy, lines);
  const delivery = await readyOrder(customer, pharmacy, lines, deliveryNear(pharmacy));
  const close = (password = admin.password) => admin.attempt.post('/tenant/closure', { password });

  await assertRefused(close('not it'), 422, 'account.wrongPassword');
  await cashier.post(`/orders/${delivery.id}/dispatch`);
  await assertRefused(close(), 409, 'admin.deliveriesUnderWay');
  assert.equal((await customer.get(`/orders/${pickup.id}`)).status, 'ready');

  await cashier.post(`/orders/${delivery.id}/fail-delivery`, { reason: 'Nobody at home' });
  assert.equal((await close()).status, 204);
  assert.equal((await customer.get(`/orders/${pickup.id}`)).status, 'cancelled');
  assert.equal((await customer.get('/me')).profile.homeBranchId, null);
  await assertRefused(customer.attempt.get(`/pharmacies/${branch.id}`), 404);
  await assertRefused(cashier.attempt.get('/branches'), 403);
  await admin.post('/me/deletion-request', { password: admin.password });
});
