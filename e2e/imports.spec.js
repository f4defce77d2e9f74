import { csv, importFile, listed, STOCK_HEADER } from '../server/test/support/imports.js';
import { createPharmacy } from '../server/test/support/people.js';
import { sell, units } from '../server/test/support/sales.js';
import {
  button,
  choose,
  fillIn,
  openTab,
  press,
  select,
  tapQuickly,
  words,
} from './support/actions.js';
import { loseReply } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const STOCK_LIST = [
  'Stock list',
  'Item;Shelf tag;Barcode;Qty;Batch;Expiry;Cost',
  'Zinc;12,75;00123;40;Z1;30/06/2098;7,10',
  'Saline spray;4,50;;12;;03/04/2098;2',
  'Iron;3,20;3,40094E+12;5;I1;06/2098;1',
].join('\r\n');

const chooseFile = async (page, content) => {
  await openTab(page, 'Inventory');
  await press(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
};

const confirmReview = async page => {
  await expect(words(page, 'Nothing is saved yet')).toBeVisible();
  await tapQuickly(button(page, 'Import'));
};

test('an owner imports a spreadsheet, learns which row was refused and why, and has the rest in stock', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await chooseFile(page, STOCK_LIST);

  await expect(button(page, 'Batch: Lot')).toBeVisible();
  await select(page, 'Shelf tag', 'Price');
  await press(page, 'Review 3 rows');
  await expect(words(page, 'The file has no prescription column.')).toBeVisible();
  await choose(page, 'Over the counter');
  await fillIn(page, { Lot: 'OPENING' });
  await press(page, 'Review 3 rows');
  await confirmReview(page);

  await expect(words(page, 'Finished, with 1 row refused')).toBeVisible();
  await expect(words(page, 'Line 5')).toBeVisible();
  await expect(words(page, 'A spreadsheet rounded this code')).toBeVisible();
  await press(page, 'Go to Inventory');
  await expect(words(page, 'Saline spray')).toBeVisible();
  expect((await admin.get('/products')).items).toMatchObject([
    { price: '4.50', sellable: 12, nextExpiry: '2098-04-03' },
    { price: '12.75', sellable: 40, barcode: '00123' },
  ]);

  await press(page, /^Zinc/);
  await press(page, 'Adjust');
  await choose(page, 'Entered by mistake');
  await fillIn(page, { 'Quantity to remove': 36 });
  await press(page, 'Save');
  await expect(words(page, 'Quantity corrected')).toBeVisible();
  expect(await listed(admin, 'sellable')).toEqual(['12', '4']);
});

test('the price is asked for, and a wrong answer is seen in the review and put right', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  await admin.post('/products', { name: 'Zinc', price: '4', rxRequired: false });
  const page = await openTablet(admin);
  await chooseFile(page, 'Name,MRP,Price,Rx\nZinc,5,3,no');

  await press(page, 'Review 1 row');
  await expect(words(page, 'could be the selling price')).toBeVisible();
  await choose(page, 'Price');
  await press(page, 'Review 1 row');
  await expect(words(page, 'Price: $4.00 → $3.00')).toBeVisible();

  await press(page, 'Change the columns');
  await choose(page, 'MRP');
  await press(page, 'Review 1 row');
  await expect(words(page, 'Price: $4.00 → $5.00')).toBeVisible();
  expect(await listed(admin, 'price')).toEqual(['4.00']);

  await confirmReview(page);
  await expect(words(page, 'Every row was imported')).toBeVisible();
  expect(await listed(admin, 'price')).toEqual(['5.00']);
});

test('a first line that was taken for a header is read as a product once the owner says so', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await chooseFile(page, 'Iodine;ask\nZinc;2,50\nIron;3,10');

  await page.getByRole('switch', { name: 'The file has a header' }).click();
  await select(page, 'Column 1', 'Name');
  await select(page, 'Column 2', 'Price');
  await choose(page, 'Over the counter');
  await press(page, 'Review 3 rows');
  await confirmReview(page);

  await expect(words(page, 'Finished, with 1 row refused')).toBeVisible();
  expect(await listed(admin, 'name', 'price')).toEqual(['Iron|3.10', 'Zinc|2.50']);
});

const WRONG_FILE = csv(STOCK_HEADER, 'I,Iron,3,no,5,I1,05/2098,1', 'Z,Zinc,2,no,10,Z1,06/2098,1');

test('an officer undoes an import from its result, learns what was kept, and imports it again', async ({
  openTablet,
}) => {
  const { inventory, cashier } = await createPharmacy();
  const page = await openTablet(inventory);
  const importTheFile = async () => {
    await chooseFile(page, WRONG_FILE);
    await press(page, 'Review 2 rows');
    await confirmReview(page);
    await expect(button(page, 'Undo the import of stock.csv')).toBeVisible();
  };
  await importTheFile();
  await sell(cashier, [units((await inventory.get('/products')).items[1])]);

  await press(page, 'Undo the import of stock.csv');
  await tapQuickly(button(page, 'Undo the import'));
  await expect(words(page, 'Import undone, apart from 1 product')).toBeVisible();
  await expect(words(page, 'Lot Z1 has been sold from')).toBeVisible();
  expect(await listed(inventory, 'name', 'onHand')).toEqual(['Zinc|9']);

  await press(page, 'Go to Inventory');
  await importTheFile();
  expect(await listed(inventory, 'name', 'onHand')).toEqual(['Iron|5', 'Zinc|9']);
});

test('an Undo from the recent imports whose reply is lost is seen to have worked', async ({
  openTablet,
}) => {
  const { inventory } = await createPharmacy();
  await importFile(inventory, WRONG_FILE);
  const page = await openTablet(inventory);
  await openTab(page, 'Inventory');
  await press(page, 'Import');
  await press(page, 'Undo the import of products.csv');

  const mend = await loseReply(page, /undo$/);
  await press(page, 'Undo the import');
  await expect(words(page, /^Not confirmed yet/)).toBeVisible();
  await mend();
  await press(page, /^products.csv.*Undone/);
  await expect(words(page, 'Import undone')).toBeVisible();
  expect(await listed(inventory, 'name')).toEqual([]);
});
