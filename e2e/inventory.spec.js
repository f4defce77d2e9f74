import { createPharmacy } from '../server/test/support/people.js';
import {
  createBatch,
  createProduct,
  createStockedProduct,
} from '../server/test/support/products.js';
import { sell, units } from '../server/test/support/sales.js';
import { levelOf, secondBranch } from '../server/test/support/stock.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const BARCODE = '9506000111117';
const PACK_CODE = `010${BARCODE}10K17<GS>17450630`;

const scan = async (page, scope = page) => {
  await setSurroundings(page, { heldCode: PACK_CODE });
  await press(scope, 'Scan a barcode');
};

const openInventory = async (openTablet, staff, tab) => {
  const page = await openTablet(staff);
  await openTab(page, 'Inventory');
  await openTab(page, tab);
  return page;
};

test('expired stock is written off, a scanned lot is booked in, damage leaves it low, and some is quarantined', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createBatch(pharmacy, await createProduct(pharmacy, { barcode: BARCODE }), {
    qty: 40,
    expiresInDays: -1,
  });
  const page = await openInventory(openTablet, pharmacy.inventory, 'Expiring');
  await press(page, 'Write off all');
  await press(dialog(page), 'Write off');
  await expect(words(page, 'Nothing expires soon')).toBeVisible();

  await openTab(page, 'All stock');
  await scan(page);
  await press(page, 'Add stock');
  await scan(page, dialog(page));
  await expect(field(page, 'Lot')).toHaveValue('K17');
  await expect(words(page, 'Sells through 30 Jun 2045')).toBeVisible();
  await fillIn(page, { Quantity: 12, 'Unit cost': '1,25' });
  await press(dialog(page), 'Add stock');

  await press(page, /^Reorder level/);
  await fillIn(dialog(page), { 'Reorder level': 10 });
  await press(page, 'Save');
  await press(page, 'Adjust');
  await choose(page, 'Damaged');
  await fillIn(page, { 'Quantity to remove': 13 });
  await press(page, 'Save');
  await expect(words(page, 'This batch allows 12 at most.')).toBeVisible();
  await fillIn(page, { 'Quantity to remove': 2 });
  await press(page, 'Save');

  await expect(words(page, '−2')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Low stock (1)' })).toBeVisible();

  await press(page, /^K17/);
  await press(page, 'Quarantine');
  await fillIn(page, { Quantity: 4, Reason: 'Wet box' });
  await press(dialog(page), 'Quarantine');
  await expect(words(page, '4 in quarantine')).toBeVisible();
});

test('a shelf is counted by scan while the till sells, and the difference is reviewed before posting', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const product = await createProduct(pharmacy, { barcode: BARCODE });
  await createBatch(pharmacy, product, { batchNo: 'K17', expiry: '2045-06-30' });
  const page = await openInventory(openTablet, pharmacy.inventory, 'Stocktakes');
  await press(page, 'Start a stocktake');
  await sell(pharmacy.cashier, [units(product, 5)]);

  await scan(page);
  await press(page, 'Save count');
  await expect(words(page, 'Enter a count for at least one lot.')).toBeVisible();
  await fillIn(page, { 'Lot K17, exp. 30 Jun 2045': 44 });
  await press(page, 'Save count');
  await expect(words(page, 'Nothing is left to count here')).toBeVisible();
  await sell(pharmacy.cashier, [units(product, 2)]);

  await press(page, 'Review differences');
  await expect(words(page, 'Expected 45, counted 44')).toBeVisible();
  await press(page, 'Post stocktake');
  await press(dialog(page), 'Post stocktake');
  await expect(words(page, 'Posted')).toBeVisible();
  expect((await levelOf(pharmacy.inventory, product)).onHand).toBe(42);
});

test('a transfer shows live at the other branch, which books in what arrived', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const hillside = await secondBranch(pharmacy);
  const product = await createStockedProduct(pharmacy);
  const sender = await openInventory(openTablet, pharmacy.inventory, 'Transfers');
  const receiver = await openInventory(openTablet, hillside.inventory, 'Transfers');

  await press(sender, 'Send stock');
  await choose(sender, 'Hillside');
  await press(sender, 'Add a product');
  await press(sender, /^Paracetamol/);
  await fillIn(sender, { Quantity: 8 });
  await press(sender, 'Send');
  await expect(words(sender, 'On its way to Hillside')).toBeVisible();

  await press(receiver, /From High Street/);
  await press(receiver, 'Receive');
  await fillIn(receiver, { 'Paracetamol 500 mg': 7 });
  await press(receiver, 'Book in');

  await expect(button(sender, /Received short/)).toBeVisible();
  await expect(words(sender, '1 missing')).toBeVisible();
  expect((await levelOf(hillside.inventory, product)).onHand).toBe(7);
});
