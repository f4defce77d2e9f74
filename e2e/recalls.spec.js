import { openShop } from '../server/test/orders/openShop.js';
import { readyOrder } from '../server/test/support/orders.js';
import { submitPurchaseOrder } from '../server/test/support/procurement.js';
import { createBatch } from '../server/test/support/products.js';
import { openCounter, sell, units } from '../server/test/support/sales.js';
import { lotsIn, recall, secondBranch } from '../server/test/support/stock.js';
import { button, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { todayCard } from './support/shopping.js';
import { charge, pay } from './support/till.js';

const BARCODE = '9506000111117';
const RUN_ON_CODE = `010${BARCODE}1740063010K1721SN993`;

const warningOf = (scope, batchNo) => words(scope, `Lot ${batchNo} is recalled`);

/** A cashier's Orders, with a ready order that holds 2 of the lot `bad`. */
const openOrdersWithBag = async openTablet => {
  const shop = await openShop();
  const bad = await createBatch(shop, shop.plain, { batchNo: 'BAD', expiresInDays: 30 });
  const { id } = await readyOrder(shop.customer, shop, [units(shop.plain, 2)]);
  const page = await openTablet(shop.cashier);
  await openTab(page, 'Orders');
  return { shop, bad, id, page };
};

test('an order whose lot is recalled says Repack, and leaves with the new lot once that is done', async ({
  openTablet,
}) => {
  const { shop, bad, id, page } = await openOrdersWithBag(openTablet);
  await openTab(page, 'Ready');
  await expect(button(page, 'Hand over')).toBeVisible();

  await recall(shop.pharmacist, bad);
  await expect(words(page, 'Take out of the bag')).toBeVisible();
  await expect(words(page, 'Add 2 to the bag')).toBeVisible();
  await expect(button(page, 'Hand over')).toBeHidden();

  await press(page, 'Repack');
  await press(dialog(page), 'It is repacked');
  await press(page, 'Hand over');
  await charge(page);
  await pay(page, ['Cash']);
  const { saleId } = await shop.cashier.get(`/orders/${id}`);
  expect(lotsIn((await shop.cashier.get(`/sales/${saleId}`)).allocations)).toEqual(['2 of A1']);
});

test('the counter is told of recalled packs in the bag of a cancelled order', async ({
  openTablet,
}) => {
  const { shop, bad, id, page } = await openOrdersWithBag(openTablet);
  await recall(shop.pharmacist, bad);
  await shop.customer.post(`/orders/${id}/cancel`, {});

  await press(page, 'Unpack');
  await expect(words(page, 'Recalled: keep off the shelf')).toBeVisible();
  await press(page, 'It is unpacked');
  await expect(dialog(page)).toContainText(`lot ${bad.batchNo}`);
  await press(page, 'They are set aside');
  await expect(words(page, 'Take out of the bag')).toBeHidden();
});

test('a pharmacist lifts a recall, and the customer reads why in place of the warning', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const order = await readyOrder(shop.customer, shop, [units(shop.plain)]);
  await sell(shop.cashier, undefined, { orderId: order.id });
  await recall(shop.pharmacist, { productId: shop.plain.id, batchNo: 'A1' });
  const [home, counter] = [await openTablet(shop.customer), await openTablet(shop.pharmacist)];

  await openTab(counter, 'Inventory');
  await openTab(counter, 'Recalls');
  await press(counter, 'Lift this recall');
  await fillIn(counter, { Reason: 'We typed the wrong lot number' });
  await press(dialog(counter), 'Lift the recall');
  await expect(words(counter, /^Lifted by/)).toBeVisible();
  await expect(button(counter, 'Lift this recall')).toBeHidden();

  await press(todayCard(home, 'Recall lifted: Paracetamol 500 mg'), /^View/);
  await expect(words(home, 'We typed the wrong lot number')).toBeVisible();
  await press(home, 'Got it');
  await expect(words(home, /^Recall/)).toBeHidden();
});

test('a scan without separators leaves the lot to be typed, and a recalled one is pointed out', async ({
  openTablet,
}) => {
  const { inventory, pharmacist, product } = await openCounter({ barcode: BARCODE });
  await recall(pharmacist, { productId: product.id, batchNo: 'K17' });
  const page = await openTablet(inventory, { surroundings: { heldCode: RUN_ON_CODE } });
  await press(page, /^Paracetamol/);
  await press(page, 'Add stock');

  await press(dialog(page), 'Scan a barcode');
  await expect(field(page, 'Expiry')).toHaveValue('06/2040');
  await expect(field(page, 'Lot')).toHaveValue('');
  await expect(words(page, 'Type the lot as it is printed')).toBeVisible();

  await fillIn(page, { Lot: 'k17' });
  await expect(warningOf(dialog(page), 'K17')).toBeVisible();
});

test('whoever books a delivery is told of a recalled lot, before and after', async ({
  openTablet,
}) => {
  const pharmacy = await openCounter({ barcode: BARCODE });
  await submitPurchaseOrder(pharmacy, [{ ...units(pharmacy.product, 8), unitCost: '1' }]);
  await recall(pharmacy.pharmacist, { productId: pharmacy.product.id, batchNo: 'K17' });
  const page = await openTablet(pharmacy.procurement, { surroundings: { heldCode: RUN_ON_CODE } });
  await openTab(page, 'Suppliers');
  await press(page, 'Purchase orders');
  await press(page, /No\. 1/);
  await press(page, 'Receive delivery');

  await button(page, 'Scan a barcode').first().click();
  await expect(field(page, 'Expiry')).toHaveValue('06/2040');
  await expect(field(page, 'Lot')).toHaveValue('');
  await fillIn(page, { Lot: 'K17' });
  await expect(warningOf(page, 'K17')).toBeVisible();

  await press(page, 'Book into stock');
  await expect(words(page, 'Booked, but lot K17 is recalled')).toBeVisible();
});

test('whoever is receiving a transfer is told when one of its lots is recalled', async ({
  openTablet,
}) => {
  const pharmacy = await openCounter();
  const other = await secondBranch(pharmacy);
  await pharmacy.inventory.post('/transfers', {
    toBranchId: other.branch.id,
    lines: pharmacy.lines,
  });
  const page = await openTablet(other.inventory);
  await openTab(page, 'Transfers');
  await press(page, 'Receive');

  await recall(pharmacy.pharmacist, { productId: pharmacy.product.id, batchNo: 'A1' });
  await expect(warningOf(dialog(page), 'A1')).toBeVisible();
});
