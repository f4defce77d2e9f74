import { openShop } from '../server/test/orders/openShop.js';
import { openLooseCount } from '../server/test/support/looseCounts.js';
import { createPharmacy } from '../server/test/support/people.js';
import { secondBranch } from '../server/test/support/stock.js';
import { dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { handOver, item, openAsStaff, submitOrder } from './support/shopping.js';

test('a customer orders 1 box + 12, and orders it again once only whole boxes are sold', async ({
  openTablet,
}) => {
  const shop = await openShop();
  await shop.plain.update({ sellLoose: true, shelf: 'B4' });
  await shop.customer.patch('/me', { homeBranchId: shop.branch.id });
  const [page, till] = await Promise.all(
    [shop.customer, shop.cashier].map(client => openTablet(client)),
  );

  await openTab(page, 'Pharmacy');
  await item(page, 'Paracetamol').click();
  await fillIn(page, { 'Quantity of loose Paracetamol 500 mg': 12 });
  await expect(words(dialog(page), '3.84')).toBeVisible();
  await press(page, 'Add to cart');
  await press(page, 'Checkout');
  const title = await submitOrder(page);

  await openAsStaff(till, ['Orders'], title);
  await press(till, 'Confirm order');
  await openAsStaff(till, ['Ready'], title);
  await expect(words(till, 'Shelf B4')).toBeVisible();
  await expect(words(till, 'Open a new box')).toBeVisible();
  await handOver(till, title);

  await press(page, 'Order again');
  await expect(words(page, 'Draft')).toBeVisible();
  await shop.plain.update({ sellLoose: false });
  await press(page, 'Submit order');
  await expect(words(page, 'is sold only in whole packs')).toBeVisible();
  await press(page, 'Take whole boxes');
  await expect(words(page, 'is sold only in whole packs')).toBeHidden();
  await submitOrder(page);
  await expect(words(page, /^2 × .2\.40/)).toBeVisible();
});

test('loose units are counted, sent to another branch and received short', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const hillside = await secondBranch(pharmacy);
  const shelf = await openLooseCount(pharmacy, { A: [3, 0] });
  const [page, other] = await Promise.all(
    [pharmacy, hillside].map(({ inventory }) => openTablet(inventory)),
  );

  await openTab(page, 'Stocktakes');
  await press(page, 'Continue counting');
  await item(page, 'Paracetamol').click();
  await fillIn(page, { 'Sealed boxes': 2, 'Loose units': 7 });
  await press(page, 'Save count');
  await press(page, 'Review differences');
  await expect(words(page, 'Expected 3, counted 2 boxes + 7')).toBeVisible();
  await press(page, 'Post stocktake');
  await expect(words(page, 'This takes 3 loose out of stock and adds 0.')).toBeVisible();
  await press(dialog(page), 'Post stocktake');
  await expect(words(page, 'Posted')).toBeVisible();

  await press(page, 'Back');
  await openTab(page, 'Transfers');
  await press(page, 'Send stock');
  await press(page, 'Add a product');
  await item(dialog(page), 'Paracetamol').click();
  await fillIn(page, { 'Loose units': 5 });
  await press(page, 'Send');
  await expect(words(page, '1 box + 5')).toBeVisible();

  await openTab(other, 'Transfers');
  await press(other, 'Receive');
  await fillIn(other, { 'Loose: Paracetamol 500 mg': 3 });
  await press(other, 'Book in');
  await expect(words(other, '2 loose missing')).toBeVisible();
  expect(await shelf.inBooks()).toEqual([1, 2]);
});
