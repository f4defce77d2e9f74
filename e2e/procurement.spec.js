import { createPharmacy } from '../server/test/support/people.js';
import { createSupplier, submitPurchaseOrder } from '../server/test/support/procurement.js';
import { createProduct, createStockedProduct } from '../server/test/support/products.js';
import { sell, units } from '../server/test/support/sales.js';
import { zoneAtNoon } from '../server/test/support/time.js';
import { button, field, fillIn, heading, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('check 9: receiving 12 of 20 leaves the order partially received and raises stock by 12', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const product = await createStockedProduct(pharmacy, { qty: 5 });
  await createSupplier(pharmacy);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await press(page, 'New purchase order');
  await press(page, 'Supplier: Choose');
  await press(page, 'Northline Wholesale');
  await press(page, 'Add a product');
  await press(page.getByRole('dialog'), /^Paracetamol/);
  await fillIn(page, { Quantity: 20, 'Unit cost': '1,10' });
  await press(page, 'Save draft');
  await expect(words(page, '20 × $1.10')).toBeVisible();
  await press(page, 'Submit');

  await press(page, 'Receive delivery');
  await fillIn(page, { Lot: 'K17', Expiry: '06/2040', Quantity: 12 });
  await press(page, 'Book into stock');

  await expect(words(page, '12 of 20 received')).toBeVisible();
  await expect(words(page, 'Partially received')).toBeVisible();
  expect(
    (await pharmacy.procurement.get(`/products/${product.id}?branchId=${pharmacy.branch.id}`))
      .onHand,
  ).toBe(17);
});

test('a delivery takes scanned and typed lots, skips a line left blank, and shows a refusal at its row', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await submitPurchaseOrder(pharmacy, [
    units(await createProduct(pharmacy, { name: 'Iron' }), 3),
    units(await createProduct(pharmacy, { barcode: '9506000111117' }), 8),
    units(await createProduct(pharmacy, { name: 'Zinc' }), 5),
  ]);
  const page = await openTablet(pharmacy.procurement, {
    surroundings: { heldCode: '010950600011111710K17<GS>17400630' },
  });
  const line = name => page.getByRole('group', { name });

  await openTab(page, 'Suppliers');
  await press(page, 'Purchase orders');
  await press(page, /No\. 1/);
  await press(page, 'Receive delivery');
  await button(page, 'Scan a barcode').first().click();
  await expect(field(line('Paracetamol'), 'Lot')).toHaveValue('K17');
  await fillIn(line('Zinc'), { Lot: 'Z1', Expiry: '06/2020', 'Unit cost': '0,75' });
  await press(page, 'Book into stock');
  await expect(line('Zinc')).toContainText('Lot Z1 has already expired');
  await fillIn(line('Zinc'), { Expiry: '06/2041' });
  await press(page, 'Book into stock');

  await expect(words(page, '0 of 3 received')).toBeVisible();
  const { items: batches } = await pharmacy.procurement.get('/stock-batches');
  expect(batches.sort((one, other) => other.qty - one.qty)).toMatchObject([
    { batchNo: 'K17', expiry: '2040-06-30', qty: 8 },
    { batchNo: 'Z1', qty: 5 },
  ]);

  await test.step('Reorder starts from that delivery’s supplier and cost', async () => {
    await openTab(page, 'Inventory');
    await press(page, /^Zinc/);
    await press(page, 'Reorder');
    await expect(button(page, 'Supplier: Northline Wholesale')).toBeVisible();
    await fillIn(page, { Quantity: 10 });
    await expect(words(page, '$7.50')).toBeVisible();
  });
});

test('a suggestion shows its reasoning and becomes a draft', async ({ openTablet }) => {
  const pharmacy = await createPharmacy({ branch: { timeZone: zoneAtNoon() } });
  await createSupplier(pharmacy);
  await sell(pharmacy.cashier, [units(await createStockedProduct(pharmacy, { qty: 22 }), 14)]);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await openTab(page, 'Suggested');
  await expect(
    words(page, 'Spread over 7 days, that is 2 a day, or 56 in 28 days. You have 8 to sell'),
  ).toBeVisible();
  await press(page, 'Make drafts');
  await press(page, 'Northline Wholesale');

  await expect(heading(page, 'Purchase order 1')).toBeVisible();
  await expect(words(page, '48 × $1.00')).toBeVisible();
});
