import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@ambervial/domain/time';
import { todayAt } from '../../src/features/pharmacy/branches/todayAt.js';
import { prescriptionForm } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { handOver, itemOf, openDispensary, prescribe } from '../support/prescriptions.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { withServer } from '../support/withServer.js';
import { attemptSupply, correct, leftOf, sellableOf, supply } from './oneItem.js';

withServer();

const fileAnother = (shop, details, product = shop.product) =>
  prescribe(shop, shop.patient, [itemOf(product)], details);

const attempting = shop => ({ ...shop, pharmacist: shop.pharmacist.attempt });

const statusOf = async ({ cashier }, order) => (await cashier.get(`/orders/${order.id}`)).status;

test('a prescription lasts six months, or 28 days if controlled, until the admin says otherwise', async () => {
  const shop = await openDispensary();
  const morphine = await createProduct(shop, {
    controlled: true,
    rxRequired: true,
    counterOnly: true,
  });
  const lastDayOf = async (product, validUntil) =>
    (await fileAnother(shop, { issuedOn: '2023-08-31', validUntil }, product)).validUntil;

  assert.equal(await lastDayOf(shop.product), '2024-02-29');
  assert.equal(await lastDayOf(morphine), '2023-09-28');
  assert.equal(await lastDayOf(shop.product, '2023-12-01'), '2023-12-01');

  await shop.admin.patch('/tenant', { prescriptionMonths: 12, controlledPrescriptionDays: 7 });
  assert.equal(await lastDayOf(shop.product), '2024-08-31');
  assert.equal(await lastDayOf(morphine), '2023-09-07');
});

test('a prescription supplies on its last day, and not after it', async () => {
  const shop = await openDispensary();
  const today = todayAt(shop.branch);
  const refusalIfItEnds = async validUntil => {
    const { items } = await fileAnother(shop, { issuedOn: addDays(today, -9), validUntil });
    return (await attemptSupply({ ...shop, item: items[0] })).body.code;
  };

  assert.equal(await refusalIfItEnds(addDays(today, -1)), 'prescriptions.refusal.expired');
  assert.equal(await refusalIfItEnds(today), undefined);
});

test('a paper from the future, or one that ends before it was written, is refused', async () => {
  const shop = attempting(await openDispensary());
  const later = await fileAnother(shop, { issuedOn: addDays(todayAt(shop.branch), 2) });
  assert.equal(later.body.code, 'prescriptions.refusal.issuedLater');
  const backwards = await fileAnother(shop, { validUntil: '2020-01-01' });
  assert.match(JSON.stringify(backwards.body), /cannot end before/);
});

test('a paper sent twice is filed once, and one typed in twice is pointed out', async () => {
  const shop = await openDispensary();
  const again = { id: randomUUID(), prescriber: 'dr. SESAY' };
  const [one, other] = await Promise.all([fileAnother(shop, again), fileAnother(shop, again)]);

  assert.deepEqual(one, other);
  assert.equal(one.twinId, shop.prescription.id);
});

test('the days of supply follow from the regimen', async () => {
  const regimen = { times: ['08:00', '20:00'] };
  const { item } = await openDispensary({ regimen, daysSupply: undefined });
  assert.equal(item.daysSupply, 14);
});

test('prescribers are remembered, the last used first, and found by any word', async () => {
  const shop = await openDispensary();
  for (const prescriber of ['Dr Hélène Roux', 'J.O’Neill', 'Dr Hélène Roux']) {
    await fileAnother(shop, { prescriber });
  }
  const namesFor = async query =>
    (await shop.pharmacist.get(`/prescribers${query}`)).items.map(({ name }) => name);

  assert.deepEqual(await namesFor(''), ['Dr Hélène Roux', 'J.O’Neill', 'Dr Amara Sesay']);
  assert.deepEqual(await namesFor('?q=oneill'), ['J.O’Neill']);
  assert.deepEqual(await namesFor('?q=hele'), ['Dr Hélène Roux']);
});

test('a photo on file is shown to the pharmacy’s pharmacists and admins alone, and each look is audited', async () => {
  const { pharmacist, admin, cashier, patient, prescription } = await openDispensary();
  const photos = `/filed-prescriptions/${prescription.id}/photos`;
  await pharmacist.post(photos, await prescriptionForm());
  const { items } = await pharmacist.get(`/patients/${patient.id}/prescriptions`);
  const [{ id, path }] = items[0].photos;
  const person = await createPerson();
  const callers = [pharmacist, admin, cashier, (await createPharmacy()).pharmacist, person];

  const replies = await Promise.all(callers.map(client => client.attempt.get(path)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200, 403, 404, 404],
  );
  const log = await admin.get('/audit-logs');
  assert.equal(log.items.filter(({ action }) => action === 'patient.photoViewed').length, 2);

  assert.equal((await person.attempt.delete(path)).status, 404);
  await pharmacist.delete(`${photos}/${id}`);
  assert.equal((await pharmacist.attempt.get(path)).status, 404);
});

test('an export has a patient’s prescriptions and photos, and erasure leaves neither', async () => {
  const shop = await openDispensary();
  const { admin, pharmacist, patient, prescription } = shop;
  const photo = await pharmacist.post(
    `/filed-prescriptions/${prescription.id}/photos`,
    await prescriptionForm(),
  );
  const order = await supply(shop);
  await handOver(shop.cashier, order);

  const { prescriptions, prescriptionPhotos } = await admin.get(`/patients/${patient.id}/data`);
  assert.equal(prescriptions[0].items[0].directions, 'One tablet in the morning');
  assert.deepEqual(
    Buffer.from(prescriptionPhotos[0].jpegBase64, 'base64'),
    await admin.get(photo.path),
  );

  await admin.post(`/patients/${patient.id}/erasure`, { password: admin.password });
  assert.equal((await admin.attempt.get(photo.path)).status, 404);
  const { customerName, lines } = await admin.get(`/orders/${order.id}`);
  assert.deepEqual([customerName, lines[0].prescriptionItemId], [null, null]);
});

test('a cancelled prescription supplies nothing, and its waiting bag goes back to stock', async () => {
  const shop = await openDispensary({ units: 84 });
  const collected = await supply(shop, 28);
  await handOver(shop.cashier, collected);
  const waiting = await supply(shop, 28);
  await shop.pharmacist.post(`/filed-prescriptions/${shop.prescription.id}/cancel`, {
    reason: 'Swollen ankles',
  });

  assert.equal(await statusOf(shop, collected), 'completed');
  assert.equal(await statusOf(shop, waiting), 'cancelled');
  assert.doesNotMatch(JSON.stringify(await shop.cashier.get(`/orders/${waiting.id}`)), /ankles/);
  assert.deepEqual(await sellableOf(shop), [49, 0]);
  assert.equal((await attemptSupply(shop)).body.code, 'prescriptions.refusal.cancelled');
});

test('corrected repeats keep what was supplied and its bag, and a corrected quantity takes the bag back', async () => {
  const shop = await openDispensary();
  const order = await supply(shop);

  await correct(shop, { repeats: 2 });
  assert.deepEqual([await statusOf(shop, order), (await leftOf(shop)).unitsLeft], ['ready', 56]);
  await correct(shop, { units: 14 });
  assert.deepEqual(
    [await statusOf(shop, order), (await leftOf(shop)).unitsLeft],
    ['cancelled', 14],
  );
});

test('what was handed over of the wrong product does not count against the right one', async () => {
  const shop = await openDispensary();
  await handOver(shop.cashier, await supply(shop));
  const { items } = await correct(shop, { productId: (await createStockedProduct(shop)).id });

  assert.deepEqual(
    items.map(({ name, status, suppliedUnits }) => [name, status, suppliedUnits]),
    [
      ['Paracetamol 500 mg', 'active', 0],
      ['Amlodipine 5 mg', 'cancelled', 28],
    ],
  );
});

test('a correction sent twice counts once, and one made on an older version is refused', async () => {
  const shop = await openDispensary();
  const first = { id: randomUUID(), version: 1 };
  await correct(shop, { repeats: 2 }, first);
  assert.equal((await correct(shop, { repeats: 2 }, first)).version, 2);

  const { body } = await correct(attempting(shop), { repeats: 5 }, { version: 1 });
  assert.equal(body.code, 'prescriptions.refusal.changed');
});
