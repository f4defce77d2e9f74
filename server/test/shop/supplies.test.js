import assert from 'node:assert/strict';
import { test } from 'node:test';
import { supplyState } from '@ambervial/domain/refills/supplies';
import { addMedicine } from '../support/medicines.js';
import { draftOrder, placeOrder } from '../support/orders.js';
import { createPerson, createPharmacy } from '../support/people.js';
import { createProduct, createStockedProduct } from '../support/products.js';
import { supplyProduct } from '../support/refills.js';
import { units } from '../support/sales.js';
import { withServer } from '../support/withServer.js';

withServer();

/** A person with 4 tablets at home of a product, whose pharmacy also sells `norvasc` in packs of 30. */
const patientTaking = async (details, schedule) => {
  const pharmacy = await createPharmacy();
  const patient = await createPerson({ homeBranchId: pharmacy.branch.id });
  const product = await createStockedProduct(pharmacy, details);
  const norvasc = await createProduct(pharmacy, { name: 'Norvasc', packSize: 30 });
  const list = async path => (await patient.get(path)).items;
  return {
    pharmacy,
    patient,
    product,
    list,
    medicine: await addMedicine(patient, { productId: product.id, stockCount: 4, ...schedule }),
    supplyNorvasc: qty => supplyProduct(pharmacy, patient, product, { substitute: norvasc, qty }),
    addNorvasc: stockCount =>
      addMedicine(patient, { name: 'Norvasc', productId: norvasc.id, stockCount }),
    stocks: async () => (await list('/medicines')).map(medicine => medicine.stockCount),
  };
};

test('a substitute that was added as a new medicine is not asked about again, nor counted twice', async () => {
  const { patient, medicine, supplyNorvasc, addNorvasc, list, stocks } = await patientTaking();
  const { id, orderId } = await supplyNorvasc();
  const added = await addNorvasc(30);
  await patient.patch(`/medicines/${added.id}`, { productId: null });

  assert.deepEqual([await list('/supplies'), await list(`/supplies?orderId=${orderId}`)], [[], []]);
  await patient.post(`/supplies/${id}/add`, { medicineId: medicine.id, units: 30 });
  assert.deepEqual(await stocks(), [4, 30]);
});

test('deleting a medicine that was made from a substitute by mistake brings the question back', async () => {
  const { patient, supplyNorvasc, addNorvasc, list } = await patientTaking();
  await supplyNorvasc();
  await patient.delete(`/medicines/${(await addNorvasc(30)).id}`);
  assert.deepEqual((await list('/supplies')).map(supplyState), ['substitute']);
});

test('a new medicine answers only the supply that it was filled in from, and the next is offered for it', async () => {
  const { supplyNorvasc, addNorvasc, list } = await patientTaking();
  await supplyNorvasc(1);
  await supplyNorvasc(2);
  const { id } = await addNorvasc(30);

  assert.deepEqual(
    (await list('/supplies')).map(supply => [supplyState(supply), supply.units, supply.medicineId]),
    [['known', 60, id]],
  );
});

test('a supply can still be added to a medicine that was made without stock', async () => {
  const { patient, supplyNorvasc, addNorvasc, stocks } = await patientTaking();
  const { id } = await supplyNorvasc();
  await patient.post(`/supplies/${id}/add`, { medicineId: (await addNorvasc(0)).id, units: 30 });
  assert.deepEqual(await stocks(), [4, 30]);
});

test('a box with no pack size is asked about, not counted as one tablet', async () => {
  const { pharmacy, patient, product, list, stocks } = await patientTaking({ packSize: 1 });
  await supplyProduct(pharmacy, patient, product);
  await product.update({ packSize: 28 });

  const [supply] = await list('/supplies');
  assert.deepEqual(
    [await stocks(), supplyState(supply), supply.hasPackSize],
    [[4], 'known', false],
  );
});

test('a course that starts later is topped up like any other', async () => {
  const { pharmacy, patient, product, stocks } = await patientTaking(
    {},
    { startDate: '2199-01-01' },
  );
  await supplyProduct(pharmacy, patient, product);
  assert.deepEqual(await stocks(), [24]);
});

test('a refill takes no quantity from an abandoned draft, a cancelled order or a rejected line', async () => {
  const { pharmacy, patient, product, list } = await patientTaking({ rxRequired: true });
  const refillQty = async () => (await list('/refills'))[0].qty;
  await draftOrder(patient, pharmacy, [units(product, 22)]);
  assert.equal(await refillQty(), 1);

  await placeOrder(patient, pharmacy, [units(product, 2)]);
  await draftOrder(patient, pharmacy, [units(product, 22)]);
  const slip = await placeOrder(patient, pharmacy, [units(product, 33)]);
  await patient.post(`/orders/${slip.id}/cancel`);
  const plasters = await createStockedProduct(pharmacy, { name: 'Plasters' });
  const { lines } = await placeOrder(patient, pharmacy, [units(product, 44), units(plasters)]);
  await pharmacy.pharmacist.post(`/order-lines/${lines[0].id}/review`, {
    reviewStatus: 'rejected',
    reviewNote: 'Too many',
  });
  assert.equal(await refillQty(), 2);
});

test('a refill repeats the quantity as the pharmacist corrected it', async () => {
  const { pharmacy, patient, product, list } = await patientTaking({ rxRequired: true });
  const { lines } = await placeOrder(patient, pharmacy, [units(product, 28)]);
  await pharmacy.pharmacist.post(`/order-lines/${lines[0].id}/review`, {
    reviewStatus: 'substitute_offered',
    substituteProductId: product.id,
    substituteQty: 2,
  });
  assert.equal((await list('/refills'))[0].qty, 2);
});
