import { createPharmacy } from '../server/test/support/people.js';
import { createProduct } from '../server/test/support/products.js';
import { button, choose, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a product is added, archived, restored and repriced', async ({ openTablet }) => {
  const { inventory } = await createPharmacy();
  const page = await openTablet(inventory);
  await openTab(page, 'Inventory');
  await press(page, 'Add product');
  await fillIn(page, { Name: 'Zinc', Price: '1.805' });
  await choose(page, 'Over the counter');
  await press(page, 'Save');
  await expect(words(page, 'USD amounts have 2 decimal places.')).toBeVisible();
  await fillIn(page, { Price: '1,8' });
  await press(page, 'Save');

  await press(page, /^Zinc/);
  await press(page, /^Product details/);
  await expect(field(page, 'Price')).toHaveValue('1.80');
  await press(page, 'Archive');
  await press(dialog(page), 'Archive');
  await expect(button(page, 'Restore')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /^Zinc/)).toHaveCount(0);
  await press(page, 'Filter');
  await page.getByRole('switch', { name: 'Archived products only' }).click();
  await press(page, /^Zinc/);
  await press(page, /^Product details/);
  await press(page, 'Restore');
  await expect(button(page, 'Archive')).toBeVisible();
  await fillIn(page, { Price: '2' });
  await press(page, 'Save');
  await expect(words(page, '$2.00')).toBeVisible();
});

test('a stock keeper is not offered to lift a prescription, and a pharmacist lifts it', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const { id } = await createProduct(pharmacy, { name: 'Loratadine', rxRequired: true });
  const openDetails = async staff => {
    const page = await openTablet(staff);
    await openTab(page, 'Inventory');
    await press(page, /^Loratadine/);
    await press(page, /^Product details/);
    return page;
  };

  const stockroom = await openDetails(pharmacy.inventory);
  await expect(words(stockroom, 'Only a pharmacist or an admin')).toBeVisible();
  await expect(words(stockroom, 'Over the counter')).toHaveCount(0);

  const counter = await openDetails(pharmacy.pharmacist);
  await choose(counter, 'Over the counter');
  await press(dialog(counter), 'Save');
  await expect(dialog(counter)).toHaveCount(0);
  expect((await pharmacy.admin.get(`/products/${id}`)).rxRequired).toBe(false);
});

test('a product is sold loose and given more barcodes in the part of the form that unfolds', async ({
  openTablet,
}) => {
  const { inventory } = await createPharmacy();
  const page = await openTablet(inventory);
  await openTab(page, 'Inventory');
  await press(page, 'Add product');
  await fillIn(page, { Name: 'Zinc', Price: '9' });
  await choose(page, 'Over the counter');
  await expect(field(page, 'Shelf')).toHaveCount(0);

  await press(page, /^Loose sale/);
  await page.getByRole('switch', { name: 'Sold loose' }).click();
  await fillIn(page, { 'Loose price': '0.35', Shelf: 'B4' });
  await field(page, 'Other barcodes').click();
  await page.keyboard.type('5012345678900\n042100007770\n');
  await press(page, 'Save');
  await expect(words(page, 'enter how many units a pack holds')).toBeInViewport();
  await fillIn(page, { 'Pack size': '30' });
  await press(page, 'Save');

  await press(page, /^Zinc/);
  await press(page, /^Product details/);
  await expect(field(page, 'Other barcodes')).toHaveValue('5012345678900, 042100007770');
  await expect(field(page, 'Loose price')).toHaveValue('0.35');
  await field(page, 'Other barcodes').press('End');
  await page.keyboard.type('4006381333931\n');
  await expect(field(page, 'Other barcodes')).toHaveValue(/042100007770, 4006381333931/);
});
