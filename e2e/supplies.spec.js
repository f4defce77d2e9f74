import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createProduct } from '../server/test/support/products.js';
import { supplyProduct } from '../server/test/support/refills.js';
import { choose, field, fillIn, press } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { todayCard } from './support/shopping.js';

const RECEIVED = 'You received Paracetamol 500 mg';

const openAfterSupply = async (openTablet, { packSize, medicineNames, ...details }) => {
  const [pharmacy, patient] = [await createPharmacy(), await createPerson()];
  const product = await createProduct(pharmacy, { packSize });
  for (const name of medicineNames) {
    await addMedicine(patient, { name, strength: null, productId: product.id, ...details });
  }
  await supplyProduct(pharmacy, patient, product);
  return openTablet(patient);
};

test('a box with no pack size asks how much it holds, and suggests no amount', async ({
  openTablet,
}) => {
  const page = await openAfterSupply(openTablet, { packSize: 1, medicineNames: ['Panadol'] });

  await expect(todayCard(page, RECEIVED)).toBeVisible();
  await press(todayCard(page, RECEIVED), 'Add');
  await expect(field(page, 'Amount received')).toHaveValue('');
  await fillIn(page, { 'Amount received': 32 });
  await press(page, 'Add to stock');
  await expect(todayCard(page, 'Panadol is topped up')).toContainText('32 tablets added');
});

test('a refill of what is not counted asks for no amount, and speaks of the discard date', async ({
  openTablet,
}) => {
  const page = await openAfterSupply(openTablet, {
    packSize: 1,
    medicineNames: ['Panadol'],
    stockCount: null,
    discardOn: '2099-01-01',
  });

  await expect(todayCard(page, RECEIVED)).toContainText('give it a new discard date');
  await press(todayCard(page, RECEIVED), 'Done');
  await expect(todayCard(page, RECEIVED)).toBeHidden();
});

test('of two medicines that are the same product, either can take the supply', async ({
  openTablet,
}) => {
  const medicineNames = ['Day tablets', 'Night tablets'];
  const page = await openAfterSupply(openTablet, { packSize: 20, medicineNames });

  await press(todayCard(page, RECEIVED), 'Add');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await choose(page, 'Night tablets');
  await press(page, 'Add to stock');
  await expect(todayCard(page, 'Night tablets is topped up')).toContainText('20 tablets added');
});
