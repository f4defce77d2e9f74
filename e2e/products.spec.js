import { createPharmacy } from '../server/test/support/people.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  press,
  select,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const STOCK_LIST = [
  'Stock list',
  'Item;Shelf tag;Barcode;Qty;Batch;Expiry;Cost',
  'Zinc;12,75;00123;40;Z1;30/06/2098;7,10',
  'Saline spray;4,50;;12;;03/04/2098;2',
  'Iron;3,20;3,40094E+12;5;I1;06/2098;1',
].join('\r\n');

test('an owner imports a spreadsheet, learns which row was refused and why, and has the rest in stock', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await openTab(page, 'Inventory');
  await press(page, 'Import');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(STOCK_LIST) });

  await expect(button(page, 'Batch: Lot')).toBeVisible();
  await select(page, 'Shelf tag', 'Price');
  await press(page, 'Import 3 rows');
  await expect(words(page, 'The file has no prescription column.')).toBeVisible();
  await choose(page, 'Over the counter');
  await fillIn(page, { Lot: 'OPENING' });
  await press(page, 'Import 3 rows');

  await expect(words(page, 'Finished, with 1 row refused')).toBeVisible();
  await expect(words(page, 'Line 5')).toBeVisible();
  await expect(words(page, 'A spreadsheet rounded this code')).toBeVisible();
  await press(page, 'Go to Inventory');
  await expect(words(page, 'Saline spray')).toBeVisible();
  expect((await admin.get('/products')).items).toMatchObject([
    { price: '4.50', sellable: 12, nextExpiry: '2098-04-03' },
    { price: '12.75', sellable: 40, barcode: '00123' },
  ]);
});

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
