import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { deliveryNear, draftOrder, placeOrder, shareSnapshot } from '../support/orders.js';
import { createBranch, createPerson, createPharmacy, createStaff } from '../support/people.js';
import { units } from '../support/sales.js';
import { runJob } from '../support/waiting.js';
import { withServer } from '../support/withServer.js';
import { openShop } from './openShop.js';

withServer();

const orderInReview = async () => {
  const shop = await openShop();
  await shop.customer.patch('/me', { allergies: 'Penicillin' });
  const order = await placeOrder(shop.customer, shop, [units(shop.rx)]);
  return { ...shop, order, path: `/orders/${order.id}/snapshot` };
};

test('the pharmacist reads nothing until it is shared, and then exactly what was previewed, for that order only', async () => {
  const shop = await orderInReview();
  const { customer, pharmacist, order, path } = shop;
  await addMedicine(customer);
  await customer.post('/measurements', {
    type: 'bp',
    value1: 150,
    value2: 95,
    takenAt: new Date(),
  });
  await assertRefused(pharmacist.attempt.get(path), 404);

  const previewed = await shareSnapshot(customer, order);
  await addMedicine(customer, { name: 'Sertraline' });
  const { content } = await pharmacist.get(path);
  assert.deepEqual(content, previewed);
  assert.deepEqual(
    [content.allergies, content.medicines.map(({ name }) => name), content.results.bp.value1],
    ['Penicillin', ['Amlodipine'], 150],
  );

  const next = await placeOrder(customer, shop, [units(shop.rx)]);
  await assertRefused(pharmacist.attempt.get(`/orders/${next.id}/snapshot`), 404);
});

test('details that changed after the preview are not shared', async () => {
  const { customer, pharmacist, path } = await orderInReview();
  const { fingerprint } = await customer.get('/me/snapshot');
  await addMedicine(customer);

  await assertRefused(
    customer.attempt.put(path, { fingerprint }),
    409,
    'orders.refusal.snapshotChanged',
  );
  await assertRefused(pharmacist.attempt.get(path), 404);
});

test('an admin, a cashier, another branch, another tenant and another person cannot read it', async () => {
  const { customer, admin, cashier, tenant, order, path } = await orderInReview();
  await shareSnapshot(customer, order);
  const otherBranch = await createStaff(
    { tenant, branch: await createBranch(tenant) },
    'pharmacist',
  );

  for (const staff of [admin, cashier]) {
    await assertRefused(staff.attempt.get(path), 403);
    assert.doesNotMatch(
      JSON.stringify(await staff.get(`/orders/${order.id}`)),
      /snapshot|Penicillin/,
    );
  }
  for (const stranger of [otherBranch, (await createPharmacy()).pharmacist, await createPerson()]) {
    await assertRefused(stranger.attempt.get(path), 404);
  }
  assert.deepEqual((await customer.get(`/orders/${order.id}`)).snapshotViews, []);
});

test('details shared on a draft stay private until it is sent', async () => {
  const shop = await openShop();
  const draft = await draftOrder(shop.customer, shop, [units(shop.rx)]);
  await shareSnapshot(shop.customer, draft);
  await assertRefused(shop.pharmacist.attempt.get(`/orders/${draft.id}/snapshot`), 404);
});

test('after withdrawal the pharmacist cannot read it, and the patient still sees who looked', async () => {
  const { customer, pharmacist, order, path } = await orderInReview();
  await shareSnapshot(customer, order);
  await pharmacist.get(path);
  await customer.delete(path);

  await assertRefused(pharmacist.attempt.get(path), 404);
  const { snapshotSharedAt, snapshotViews } = await customer.get(`/orders/${order.id}`);
  assert.deepEqual(
    [snapshotSharedAt, snapshotViews.map(view => view.name)],
    [null, ['Sam the pharmacist']],
  );
});

test('the shared copy is deleted when the order closes', async () => {
  const { customer, pharmacist, order, path } = await orderInReview();
  await shareSnapshot(customer, order);
  await pharmacist.post(`/order-lines/${order.lines[0].id}/review`, {
    reviewStatus: 'rejected',
    reviewNote: 'Expired',
  });

  await assertRefused(pharmacist.attempt.get(path), 404);
  assert.deepEqual(
    await queryRows(sql`SELECT order_id FROM consents WHERE order_id = ${order.id}`),
    [],
  );
});

test('a person’s download holds their side of an order, and deletion leaves the pharmacy none of it', async () => {
  const shop = await openShop();
  const { customer, pharmacist } = shop;
  const order = await placeOrder(customer, shop, [units(shop.rx)], deliveryNear(shop));
  const path = `/orders/${order.id}`;
  await shareSnapshot(customer, order);
  await pharmacist.get(`${path}/snapshot`);
  await pharmacist.post(`/order-lines/${order.lines[0].id}/review`, {
    reviewStatus: 'approved',
    reviewNote: 'Spoke to Maya',
  });

  const download = await customer.get('/me/data');
  const parts = [
    'orders',
    'orderLines',
    'orderEvents',
    'prescriptions',
    'snapshots',
    'snapshotViews',
  ];
  assert.deepEqual(
    parts.map(part => download[part].length),
    [1, 1, 2, 1, 1, 1],
  );

  await customer.post('/me/deletion-request', { password: customer.password });
  await runJob('erase-accounts');
  const kept = await pharmacist.get(path);
  assert.deepEqual(
    [kept.status, kept.profileId, kept.deliveryLat, kept.prescriptions],
    ['cancelled', null, null, []],
  );
  assert.doesNotMatch(JSON.stringify(kept), /Maya|Mill Lane/);
});
