import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@ambervial/domain/limits';
import { DAY_MS } from '@ambervial/domain/time';
import { AuditLog, Order, PrescriptionPhoto } from '../../src/db/models/index.js';
import { assertRefused } from '../support/client.js';
import { draftOrder, prescriptionForm } from '../support/orders.js';
import { createPerson, createStaff } from '../support/people.js';
import { openDispensary } from '../support/prescriptions.js';
import { photograph } from '../support/productPhotos.js';
import { createStockedProduct } from '../support/products.js';
import { copies, statusesOf, storeOrders } from '../support/quotas.js';
import { openCounter } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

const storeAudits = ({ id, tenantId }, action, count, at) =>
  AuditLog.bulkCreate(
    copies(count, () => ({
      tenantId,
      actorId: id,
      action,
      entity: action.split('.')[0],
      entityId: randomUUID(),
      details: {},
      at,
    })),
  );

test('at the limit of drafts, a new one takes the place of the oldest', async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];
  const daysAgo = days => new Date(Date.now() - days * DAY_MS);
  const [sent] = await storeOrders(customer, counter, 1, () => ({
    status: 'submitted',
    submittedAt: daysAgo(9),
    statusAt: daysAgo(9),
    number: 1000,
  }));
  const stored = await storeOrders(customer, counter, LIMITS.unsentOrders - 1, index => ({
    statusAt: daysAgo(index < 2 ? 5 : 1),
  }));

  const started = await Promise.all(copies(3, () => draftOrder(customer, counter, counter.lines)));

  const idsOf = orders => orders.map(({ id }) => id).sort();
  assert.deepEqual(
    idsOf(await Order.findAll({ where: { profileId: customer.profileId } })),
    idsOf([sent, ...stored.slice(2), ...started]),
  );
});

test('an account creates only so many pharmacies in 30 days', async () => {
  const { admin } = await openCounter();
  await storeAudits(admin.membership, 'tenant.created', LIMITS.newPharmaciesPerMonth - 1);
  await storeAudits(admin.membership, 'tenant.created', 5, Date.now() - 31 * DAY_MS);
  const create = (id = randomUUID()) =>
    admin.attempt.post('/tenants', {
      id,
      name: 'Riverside Pharmacy',
      country: 'US',
      currency: 'USD',
      branch: { name: 'Quay', address: '1 Quay Road', timeZone: 'UTC', lat: 51.5, lng: -0.12 },
    });

  const replies = await Promise.all(copies(3, () => create()));
  assert.deepEqual(statusesOf(replies), [201, 422, 422]);
  const refusal = await assertRefused(create(), 422, 'quotas.newPharmacies');
  assert.match(refusal.message, /20 pharmacies in 30 days/);
  assert.equal((await create(replies.find(({ status }) => status === 201).body.id)).status, 201);
});

test('a customer adds only so many photos in 30 days, over all their orders', async () => {
  const [counter, customer] = [await openCounter(), await createPerson()];
  const [earlier, ...drafts] = await storeOrders(customer, counter, 4);
  await PrescriptionPhoto.bulkCreate(
    copies(LIMITS.orderPhotosPerMonth + 4, index => ({
      orderId: earlier.id,
      profileId: customer.profileId,
      image: Buffer.from('page'),
      width: 1,
      height: 1,
      createdAt: Date.now() - (index < 5 ? 31 : 29) * DAY_MS,
    })),
  );
  const upload = async ({ id }) =>
    customer.attempt.post(
      `/orders/${id}/prescriptions`,
      await prescriptionForm(undefined, { id: photoIds[id] }),
    );
  const photoIds = Object.fromEntries(drafts.map(({ id }) => [id, randomUUID()]));

  const replies = await Promise.all(drafts.map(upload));
  assert.deepEqual(statusesOf(replies), [201, 422, 422]);
  assert.match(replies.find(({ status }) => status === 422).body.fields.image, /300 prescription/);
  assert.deepEqual(
    await Promise.all(drafts.map(async draft => (await upload(draft)).status)),
    replies.map(({ status }) => status),
  );
});

test('a pharmacist files only so many photos a day, and a colleague can go on', async () => {
  const dispensary = await openDispensary();
  const { pharmacist, prescription } = dispensary;
  await storeAudits(pharmacist.membership, 'patient.photoAdded', LIMITS.filedPhotosPerDay - 1);
  const upload = async (client, id = randomUUID()) =>
    client.post(
      `/filed-prescriptions/${prescription.id}/photos`,
      await prescriptionForm(undefined, { id }),
    );

  const last = await upload(pharmacist);
  await assertRefused(upload(pharmacist.attempt), 422, 'quotas.filedPhotos');
  await upload(pharmacist, last.id);
  await upload(await createStaff(dispensary, 'pharmacist'));
});

test('a pharmacy with all the product photos that it may have can replace one, or make room', async context => {
  // Storing that many products would take longer than the rest of this file.
  const { productPhotos } = LIMITS;
  LIMITS.productPhotos = 1;
  context.after(() => Object.assign(LIMITS, { productPhotos }));
  const counter = await openCounter();
  const { admin, product } = counter;
  const other = await createStockedProduct(counter, { name: 'Zinc' });
  await photograph(admin, product);

  await assertRefused(photograph(admin.attempt, other), 422, 'quotas.productPhotos');
  await photograph(admin, product);
  await admin.delete(`/products/${product.id}/photo`);
  await photograph(admin, other);
});
