import { readyOrder } from '../server/test/support/orders.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createProduct, createStockedProduct } from '../server/test/support/products.js';
import { sell, units } from '../server/test/support/sales.js';
import { button, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { item, todayCard } from './support/shopping.js';

test('a recall reaches the customer on Today, and the pharmacist sees them read it', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const customer = await createPerson();
  const order = await readyOrder(customer, pharmacy, [
    units(await createStockedProduct(pharmacy), 2),
  ]);
  await sell(pharmacy.cashier, undefined, { orderId: order.id });
  const [home, counter] = [await openTablet(customer), await openTablet(pharmacy.pharmacist)];

  await openTab(counter, 'Inventory');
  await openTab(counter, 'Recalls');
  await press(counter, 'Recall a lot');
  await press(dialog(counter), /^Paracetamol/);
  await fillIn(counter, { 'Lot number': 'A7', Reason: 'Wrong leaflet in the box' });
  await expect(words(counter, 'No branch has booked in lot A7.')).toBeVisible();
  await fillIn(counter, { 'Lot number': 'A1' });
  await press(counter, 'Recall this lot');
  await expect(words(counter, '50 received, 2 sold')).toBeVisible();
  await expect(words(counter, 'Not read yet')).toBeVisible();

  await press(todayCard(home, 'Recall: Paracetamol 500 mg'), /^View/);
  await expect(words(home, 'Wrong leaflet in the box')).toBeVisible();
  await expect(words(counter, 'Read by 1 of 1')).toBeVisible();
  await press(home, 'I’ve dealt with this');
  await expect(words(home, 'Recall: Paracetamol 500 mg')).toBeHidden();
});

test('a customer who waits for a product is told live when staff book it in', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createProduct(pharmacy);
  const home = await openTablet(await createPerson({ homeBranchId: pharmacy.branch.id }));
  await openTab(home, 'Pharmacy');
  await item(home, 'Paracetamol').click();
  await press(home, 'Tell me when it’s back');
  await expect(button(home, 'Stop waiting')).toBeVisible();
  await press(home, /^Close/);
  await openTab(home, 'Today');

  const store = await openTablet(pharmacy.inventory);
  await openTab(store, 'Out of stock');
  await press(store, /^Paracetamol/);
  await expect(words(store, '1 customer is waiting for this.')).toBeVisible();
  await press(store, 'Add stock');
  await fillIn(store, { Lot: 'B2', Expiry: '06/2045', Quantity: 30, 'Unit cost': 1 });
  await press(dialog(store), 'Add stock');

  await press(todayCard(home, 'Paracetamol 500 mg is back in stock'), /^View/);
  await expect(button(home, 'Add to cart')).toBeEnabled();
  await expect(words(home, 'Out of stock')).toBeHidden();
});
