import { createPharmacy } from '../server/test/support/people.js';
import { createBatch, createProduct } from '../server/test/support/products.js';
import {
  button,
  dialog,
  fillIn,
  openTab,
  press,
  select,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a price below cost is flagged and mended, and a repricing is applied and put back', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, { price: '120.00', category: 'Pain' });
  await createBatch(pharmacy, product, { costPrice: '70' });
  await createBatch(pharmacy, product, { batchNo: 'B2', costPrice: '125' });
  const priceNow = async () => (await pharmacy.inventory.get(`/products/${product.id}`)).price;
  const page = await openTablet(pharmacy.inventory);

  await openTab(page, 'Inventory');
  await expect(words(page, 'Paracetamol 500 mg sells below cost.')).toBeVisible();
  await press(page, 'Review prices');
  await press(page, 'Set another price');
  await expect(words(dialog(page), 'a pack costs you $125.00')).toBeVisible();
  await press(dialog(page), 'Cancel');
  await tapQuickly(button(page, 'Keep the margin: $215.00'));
  await expect(words(page, 'Every price covers the cost of its stock.')).toBeVisible();
  expect(await priceNow()).toBe('215.00');

  await press(page, 'Reprice');
  await select(page, 'Category', 'Pain');
  await fillIn(page, { Percent: '50' });
  await press(page, 'Preview');
  await expect(words(page, '$322.50')).toBeVisible();
  await press(page, 'Change the rule');
  await fillIn(page, { Percent: '5' });
  await select(page, 'Round up to', '$0.50');
  await press(page, 'Preview');
  await press(page, 'Apply');
  await expect(words(page, '1 price was changed')).toBeVisible();
  expect(await priceNow()).toBe('226.00');

  await press(page, 'Put prices back');
  await press(dialog(page), 'Put prices back');
  await expect(words(page, '1 price was put back')).toBeVisible();
  expect(await priceNow()).toBe('215.00');
});
