import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { supplyState } from '@ambervial/domain/refills/supplies';
import { recordTopUps } from '../../src/features/care/homeTopUps/recordTopUps.js';
import { assertRefused } from '../support/client.js';
import { addMedicine } from '../support/medicines.js';
import { deliveryNear, placeOrder, readyOrder } from '../support/orders.js';
import { createBranch, createPerson, createPharmacy } from '../support/people.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { supplyProduct } from '../support/refills.js';
import { sell } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

/** A person with 4 tablets at home of a product that comes in packs of 28. Two packs are in stock. */
const patientOnAmlodipine = async () => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const patient = await createPerson({ homeBranchId: pharmacy.branch.id });
  const product = await createStockedProduct(pharmacy, {
    name: 'Amlodipine',
    packSize: 28,
    qty: 2,
  });
  const medicine = await addMedicine(patient, { productId: product.id, stockCount: 4 });
  const stock = async ({ id } = medicine) => (await patient.get(`/medicines/${id}`)).stockCount;
  const list = async path => (await patient.get(path)).items;
  return { pharmacy, patient, product, medicine, stock, list };
};

test('only participating branches of approved, open pharmacies are listed', async () => {
  const name = `Cedar ${randomUUID()}`;
  const { tenant, branch } = await createPharmacy({ name });
  const hidden = [
    await createBranch(tenant, { participating: false }),
    (await createPharmacy({ name, approvedAt: null })).branch,
    (await createPharmacy({ name, closedAt: new Date() })).branch,
  ];
  const person = await createPerson();

  const { items } = await person.get(`/pharmacies?q=${name.toUpperCase()}`);
  assert.deepEqual(
    items.map(({ id }) => id),
    [branch.id],
  );
  for (const { id } of hidden) {
    await assertRefused(person.attempt.get(`/pharmacies/${id}`), 404);
  }
});

test('a pharmacy is found without its accents', async () => {
  const { branch } = await createPharmacy({ name: 'Pharmacie de l’Église' });
  const { items } = await (await createPerson()).get('/pharmacies?q=eglise');
  assert.equal(items[0].id, branch.id);
});

test('a completed order raises the stock at home by what was supplied, once', async () => {
  const { pharmacy, patient, product, stock } = await patientOnAmlodipine();
  const order = await readyOrder(
    patient,
    pharmacy,
    [{ productId: product.id, qty: 3 }],
    deliveryNear(pharmacy),
  );
  await patient.post(`/orders/${order.id}/accept`, { version: order.version });
  await pharmacy.cashier.post(`/orders/${order.id}/dispatch`);
  assert.equal(await stock(), 4);

  await pharmacy.cashier.post(`/orders/${order.id}/deliver`, {
    id: randomUUID(),
    payments: [{ method: 'cash', amount: order.total }],
  });
  assert.equal(await stock(), 60);
  await recordTopUps(order, [{ productId: product.id, orderedProductId: product.id, qty: 2 }]);
  assert.equal(await stock(), 60);
});

test('a handover and a change of zone never deadlock over the same medicines', async () => {
  const [pharmacy, patient] = [await createPharmacy(), await createPerson()];
  const lines = await Promise.all(
    Array.from({ length: 12 }, async () => {
      const { id: productId } = await createStockedProduct(pharmacy);
      await addMedicine(patient, { productId });
      return { productId, qty: 1 };
    }),
  );
  const order = await readyOrder(patient, pharmacy, lines);

  await Promise.all([
    sell(pharmacy.cashier, undefined, { orderId: order.id }),
    patient.patch('/me', { timeZone: 'Asia/Tokyo' }),
  ]);

  const { items } = await patient.get('/medicines');
  assert.deepEqual(
    items.map(({ stockCount, timeZone }) => [stockCount, timeZone]),
    Array(12).fill([40, 'Asia/Tokyo']),
  );
});

test('undo takes back what was added, once, and clears the card', async () => {
  const { pharmacy, patient, product, stock, list } = await patientOnAmlodipine();
  const { id } = await supplyProduct(pharmacy, patient, product);
  assert.deepEqual((await list('/supplies')).map(supplyState), ['added']);

  await Promise.all([1, 2, 3].map(() => patient.post(`/supplies/${id}/undo`)));
  assert.equal(await stock(), 4);
  assert.deepEqual(await list('/supplies'), []);
});

test('a substitute waits for the person’s answer, counts once and does not become the usual product', async () => {
  const { pharmacy, patient, product, medicine, stock, list } = await patientOnAmlodipine();
  const substitute = await createProduct(pharmacy, { name: 'Norvasc', packSize: 30 });
  const supply = await supplyProduct(pharmacy, patient, product, { substitute });
  assert.equal(supplyState(supply), 'substitute');
  assert.equal(await stock(), 4);

  const answer = { medicineId: medicine.id, units: supply.units };
  await Promise.all([1, 2, 3].map(() => patient.post(`/supplies/${supply.id}/add`, answer)));
  assert.equal(await stock(), 34);
  assert.equal((await list('/refills'))[0].productId, product.id);
});

test('a medicine with the same name is never guessed, and is remembered once the person says so', async () => {
  const { pharmacy, patient, stock } = await patientOnAmlodipine();
  const details = { name: 'Metformin', strength: '500 mg' };
  const medicine = await addMedicine(patient, { ...details, stockCount: 1 });
  const product = await createProduct(pharmacy, details);
  const { id, units } = await supplyProduct(pharmacy, patient, product);
  assert.equal(await stock(medicine), 1);

  await patient.post(`/supplies/${id}/add`, { medicineId: medicine.id, units });
  await supplyProduct(pharmacy, patient, product);
  assert.equal(await stock(medicine), 41);
});

test('a supply cannot be added to someone else’s medicine', async () => {
  const { pharmacy, patient } = await patientOnAmlodipine();
  const { id, units } = await supplyProduct(pharmacy, patient, await createProduct(pharmacy));
  const { id: medicineId } = await addMedicine(await createPerson());
  await assertRefused(patient.attempt.post(`/supplies/${id}/add`, { medicineId, units }), 404);
});

test('Today offers a new prescription product until it is added to Medicines or dismissed', async () => {
  const { pharmacy, patient, list } = await patientOnAmlodipine();
  const buy = async details =>
    supplyProduct(pharmacy, patient, await createProduct(pharmacy, details));
  await buy({ name: 'Plasters' });
  const ramipril = await buy({ name: 'Ramipril', rxRequired: true });
  const amoxicillin = await buy({ name: 'Amoxicillin', rxRequired: true });
  assert.deepEqual(
    (await list('/supplies')).map(({ name }) => name),
    ['Amoxicillin', 'Ramipril'],
  );

  await addMedicine(patient, { productId: ramipril.productId });
  await patient.post(`/supplies/${amoxicillin.id}/dismiss`);
  assert.deepEqual(await list('/supplies'), []);
});

test('a refill repeats the last quantity, at a branch that still sells the product', async () => {
  const { pharmacy, patient, product, medicine, list } = await patientOnAmlodipine();
  const refill = {
    medicineId: medicine.id,
    productId: product.id,
    branchId: pharmacy.branch.id,
    looseQty: 0,
  };
  assert.deepEqual(await list('/refills'), [{ ...refill, qty: 1 }]);

  await placeOrder(patient, pharmacy, [{ productId: product.id, qty: 2 }]);
  const sister = await createBranch(pharmacy.tenant);
  await patient.patch('/me', { homeBranchId: sister.id });
  assert.deepEqual(await list('/refills'), [{ ...refill, branchId: sister.id, qty: 2 }]);

  await patient.patch('/me', { homeBranchId: (await createPharmacy()).branch.id });
  assert.deepEqual(await list('/refills'), [{ ...refill, qty: 2 }]);
  await product.update({ archived: true });
  assert.deepEqual(await list('/refills'), []);
});
