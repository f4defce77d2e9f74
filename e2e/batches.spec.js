import { createPharmacy } from '../server/test/support/people.js';
import { createBatch, createProduct } from '../server/test/support/products.js';
import { openCounter, sell, units } from '../server/test/support/sales.js';
import { button, choose, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const addStock = async (page, name, fields) => {
  await words(page, name).first().click();
  await press(page, 'Add stock');
  await fillIn(page, fields);
};

test('an open box is booked with slips, corrected and adjusted, and a walking stick needs no lot', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createProduct(pharmacy, { sellLoose: true, shelf: 'B4' });
  await createProduct(pharmacy, { name: 'Walking stick', strength: '', tracking: 'count' });
  const page = await openTablet(pharmacy.inventory);
  await openTab(page, 'Inventory');

  await addStock(page, 'Paracetamol 500 mg', {
    Lot: 'V8',
    Expiry: '06/2092',
    'Quantity (boxes)': 19,
    'Loose units': 12,
    'Cost of a box': 50,
  });
  await expect(page.getByText(/years away. Is the year right/)).toBeVisible();
  await press(dialog(page), 'Add stock');

  await press(page, /^V8/);
  await press(page, 'Correct');
  await expect(field(page, 'Expiry')).toHaveValue('06/2092');
  await fillIn(page, { Lot: 'V3', Expiry: '06/2029', 'Cost of a box': 5, Reason: 'Misread' });
  await press(page, 'Save');
  await expect(button(page, /^V3/)).toContainText('30 Jun 2029');
  await expect(words(page, '−$882.00')).toBeVisible();

  await press(page, 'Adjust');
  await choose(page, 'Damaged');
  await fillIn(page, { 'Loose units': 15 });
  await press(page, 'Save');
  await expect(words(page, '−15 loose')).toBeVisible();
  await expect(button(page, /^V3/)).toContainText('18 boxes + 17');

  await addStock(page, 'Walking stick', { Quantity: 4, 'Unit cost': 8 });
  await expect(field(page, 'Expiry')).toHaveCount(0);
  await press(dialog(page), 'Add stock');
  await expect(button(page, /^Received /)).toBeVisible();
});

test('the lot of a batch that has sold out is corrected', async ({ openTablet }) => {
  const pharmacy = await openCounter({ qty: 1 });
  await sell(pharmacy.cashier, [units(pharmacy.product, 1)]);
  await createBatch(pharmacy, pharmacy.product, { batchNo: 'B2' });
  const page = await openTablet(pharmacy.inventory);

  await press(page, 'Sold-out batches');
  await press(dialog(page), /^A1/);
  await expect(button(dialog(page), /^(B2|Send back)/)).toHaveCount(0);
  await press(dialog(page), 'Correct');
  await fillIn(page, { Lot: 'A7', Reason: 'Misread' });
  await press(page, 'Save');
  await expect(button(dialog(page), /^A7/)).toBeVisible();
});
