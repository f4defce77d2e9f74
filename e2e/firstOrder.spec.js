import { createPharmacy } from '../server/test/support/people.js';
import { createSupplier } from '../server/test/support/procurement.js';
import { createProduct } from '../server/test/support/products.js';
import { field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a new pharmacy orders what is suggested, and is asked for the cost when it arrives', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createSupplier(pharmacy);
  const product = await createProduct(pharmacy);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await openTab(page, 'Suggested');
  await expect(words(page, 'above the reorder level of 5. You have 0 to sell')).toBeVisible();
  await press(page, 'Make drafts');
  await press(page, 'Northline Wholesale');
  await expect(words(page, '6 × cost to enter on delivery')).toBeVisible();

  await press(page, 'Edit');
  await expect(field(page, 'Unit cost')).toHaveValue('');
  await fillIn(page, { Quantity: 10 });
  await press(page, 'Save draft');
  await expect(words(page, '10 × cost to enter on delivery')).toBeVisible();
  await press(page, 'Submit');

  await press(page, 'Receive delivery');
  await fillIn(page, { Lot: 'K17', Expiry: '06/2040' });
  await press(page, 'Book into stock');
  await expect(words(page, 'This is required.')).toBeVisible();
  await fillIn(page, { 'Unit cost': '1.10' });
  await press(page, 'Book into stock');

  await expect(words(page, '10 × $1.10')).toBeVisible();
  expect(await pharmacy.procurement.get(`/stock-levels/${product.id}`)).toMatchObject({
    onHand: 10,
    lastCost: '1.10',
  });
});
