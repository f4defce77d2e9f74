import { createPharmacy } from '../server/test/support/people.js';
import { createSupplier } from '../server/test/support/procurement.js';
import { createProduct } from '../server/test/support/products.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  heading,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const saveTwin = async (page, values) => {
  await fillIn(page, values);
  await press(page, 'Save');
  await expect(heading(page, 'This name is already listed')).toBeVisible();
};

const countAt = async ({ admin }, path) => (await admin.get(path)).items.length;

test('a supplier’s twin is warned of, and is saved once if that is meant', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createSupplier(pharmacy);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Add supplier');
  await saveTwin(page, { Name: 'north-line wholesale', Terms: '45 days' });
  await press(page, 'Keep editing');
  await expect(field(page, 'Terms')).toHaveValue('45 days');
  expect(await countAt(pharmacy, '/suppliers')).toBe(1);

  await press(page, 'Save');
  await tapQuickly(button(page, 'Save anyway'));
  await expect(heading(page, 'north-line wholesale')).toBeVisible();
  expect(await countAt(pharmacy, '/suppliers')).toBe(2);

  await press(page, 'Edit');
  await fillIn(page, { Terms: '60 days' });
  await press(page, 'Save');
  await expect(words(page, '60 days')).toBeVisible();
});

test('an order takes the listed supplier in place of its twin', async ({ openTablet }) => {
  const pharmacy = await createPharmacy();
  await createSupplier(pharmacy);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await press(page, 'New purchase order');
  await press(page, 'Supplier: Choose');
  await press(page, 'Add supplier');
  await saveTwin(page, { Name: 'NORTHLINE WHOLESALE' });
  await press(dialog(page), 'Northline Wholesale');

  await expect(button(page, 'Supplier: Northline Wholesale')).toBeVisible();
  expect(await countAt(pharmacy, '/suppliers')).toBe(1);
});

test('a product’s archived twin can be looked at, and what was typed is still there to save', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createProduct(pharmacy, { archived: true });
  const page = await openTablet(pharmacy.admin);
  await openTab(page, 'Inventory');
  await press(page, 'Add product');
  await choose(page, 'Over the counter');
  await saveTwin(page, { Name: 'paracetamol 500mg', Price: '3' });
  await press(page, /Paracetamol 500 mg.*Archived/);
  await expect(button(page, 'Restore')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Save');
  await press(page, 'Save anyway');
  await expect(button(page, 'Add product')).toBeVisible();
  expect(await countAt(pharmacy, '/products')).toBe(1);
});
