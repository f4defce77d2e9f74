import { queryRows, sql } from '../server/src/db/query.js';
import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import {
  createBatch,
  createProduct,
  createStockedProduct,
} from '../server/test/support/products.js';
import { supplyProduct } from '../server/test/support/refills.js';
import { button, choose, field, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { runRefillJourney } from './support/refillJourney.js';
import {
  handOver,
  item,
  openAsStaff,
  photographPrescription,
  submitOrder,
  todayCard,
} from './support/shopping.js';

const AMLODIPINE = {
  name: 'Amlodipine',
  strength: '5 mg',
  packSize: 28,
  price: '6.50',
  rxRequired: true,
};

const regularAt = async () => {
  const pharmacy = await createPharmacy();
  const patient = await createPerson({ homeBranchId: pharmacy.branch.id });
  const takes = async (name, stockCount) => {
    const product = await createStockedProduct(pharmacy, { name, strength: null, packSize: 30 });
    await addMedicine(patient, { name, strength: null, stockCount, productId: product.id });
    return product;
  };
  const stockAtHome = async () =>
    Object.fromEntries(
      (await patient.get('/medicines')).items.map(({ name, stockCount }) => [name, stockCount]),
    );
  return { pharmacy, patient, takes, stockAtHome };
};

test('a refill runs from the patient’s tablet to the counter, and the batch that expires first falls', async ({
  openTablet,
}) => {
  test.slow();
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, AMLODIPINE);
  const late = await createBatch(pharmacy, product, {
    batchNo: 'LATE',
    expiresInDays: 400,
    qty: 10,
  });
  const early = await createBatch(pharmacy, product, {
    batchNo: 'EARLY',
    expiresInDays: 90,
    qty: 10,
  });

  const sale = await runRefillJourney({
    openTablet,
    patient: await createPerson(),
    pharmacy,
    product,
  });

  expect(sale.total).toBe('6.50');
  expect([(await early.reload()).qty, (await late.reload()).qty]).toEqual([9, 10]);
  expect(
    await queryRows(sql`SELECT batch_id, delta, reason FROM stock_moves WHERE ref_id = ${sale.id}`),
  ).toEqual([{ batchId: early.id, delta: -1, reason: 'sale' }]);
});

test('a known refill takes three taps, brings another medicine along and tops both up, with Undo', async ({
  openTablet,
}) => {
  const { pharmacy, patient, takes, stockAtHome } = await regularAt();
  await Promise.all([takes('Cetirizine', 3), takes('Aspirin', 12), takes('Zinc', 40)]);
  const [home, till] = await Promise.all([openTablet(patient), openTablet(pharmacy.cashier)]);

  await press(home, 'Refill');
  // The person's own medicines must not go on another patient's record.
  await choose(home, 'Someone else');
  await expect(home.getByText('Also running out soon')).toBeHidden();
  await choose(home, 'Me');
  await press(home, 'Add Aspirin');
  await expect(field(home, 'Quantity of Aspirin')).toHaveValue('1');
  await expect(button(home, 'Add Zinc')).toBeHidden();
  const orderTitle = await submitOrder(home);

  await press(home, 'Back');
  await openAsStaff(till, ['Orders'], orderTitle);
  await press(till, 'Confirm order');
  await expect(todayCard(home, `${orderTitle} is ready to collect`)).toBeVisible();
  await handOver(till, orderTitle);
  await expect(todayCard(home, 'Cetirizine is topped up')).toContainText('30 tablets added');
  expect(await stockAtHome()).toEqual({ Aspirin: 42, Cetirizine: 33, Zinc: 40 });

  await press(todayCard(home, 'Aspirin is topped up'), 'Undo');
  await expect(todayCard(home, 'Aspirin is topped up')).toBeHidden();
  expect(await stockAtHome()).toEqual({ Aspirin: 12, Cetirizine: 33, Zinc: 40 });
});

test('a substitute is counted only once the person agrees, and a new medicine comes filled in', async ({
  openTablet,
}) => {
  const { pharmacy, patient, takes, stockAtHome } = await regularAt();
  const substitute = await createProduct(pharmacy, { name: 'Zyrtec', packSize: 14 });
  await supplyProduct(pharmacy, patient, await takes('Cetirizine', 20), { substitute });
  await supplyProduct(pharmacy, patient, await createProduct(pharmacy, AMLODIPINE));
  const home = await openTablet(patient);

  await press(todayCard(home, 'You received a substitute'), 'Decide');
  expect(await stockAtHome()).toEqual({ Cetirizine: 20 });
  await choose(home, 'Cetirizine');
  await press(home, 'Add to stock');

  await press(todayCard(home, 'Add Amlodipine 5 mg to Medicines?'), 'Add');
  await press(home, 'Continue');
  await expect(field(home, 'Strength')).toHaveValue('5 mg');
  await press(home, 'Save');
  await expect(todayCard(home, 'Cetirizine is topped up')).toBeVisible();
  await expect(todayCard(home, 'to Medicines?')).toBeHidden();
  expect(await stockAtHome()).toEqual({ Amlodipine: 28, Cetirizine: 34 });
});

test('at checkout, a wrong match is put right and another medicine is matched for the first time', async ({
  openTablet,
}) => {
  const { pharmacy, patient, takes } = await regularAt();
  await takes('Cetirizine', 3);
  const [syrup, amlodipine] = await Promise.all(
    [{ name: 'Cetirizine syrup' }, AMLODIPINE].map(details =>
      createStockedProduct(pharmacy, details),
    ),
  );
  await addMedicine(patient, { stockCount: 10 });
  const home = await openTablet(patient);

  await press(home, 'Refill');
  await press(home, 'Not your Cetirizine? Choose again');
  await item(home, 'Cetirizine syrup').click();
  await press(home, 'This is my medicine');

  await press(home, 'Add Amlodipine 5 mg');
  await item(home, 'Amlodipine 5 mg Tablets').click();
  await press(home, 'This is my medicine');
  await photographPrescription(home);
  await submitOrder(home);

  const matched = [{ productId: syrup.id }, { productId: amlodipine.id }];
  expect((await patient.get('/orders?placed=true')).items).toMatchObject([{ lines: matched }]);
  expect((await patient.get('/medicines')).items).toMatchObject(matched.toReversed());
  await press(home, 'Back');
  await expect(words(home, 'A refill is on order')).toBeVisible();
});
