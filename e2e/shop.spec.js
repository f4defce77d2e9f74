import { prescriptionImage, readyOrder } from '../server/test/support/orders.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  getSurroundings,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import {
  addToCart,
  item,
  openAsStaff,
  photographPrescription,
  submitOrder,
  todayCard,
} from './support/shopping.js';

const AMOXICILLIN = { name: 'Amoxicillin', rxRequired: true };

const stockedShop = async details => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const product = await createStockedProduct(pharmacy, details);
  const customer = await createPerson({ homeBranchId: pharmacy.branch.id, allergies: 'Latex' });
  return { pharmacy, product, customer };
};

const atCheckout = async (openTablet, details) => {
  const shop = await stockedShop(details);
  const page = await openTablet(shop.customer);
  await openTab(page, 'Pharmacy');
  await addToCart(page, shop.product.name);
  await press(page, 'Checkout');
  await expect(words(page, 'Draft')).toBeVisible();
  return { ...shop, page, orders: async () => (await shop.customer.get('/orders')).items };
};

test('check 5: an Rx product cannot be submitted without a prescription, whose failed pages can be sent again or removed', async ({
  openTablet,
}) => {
  const { page, orders } = await atCheckout(openTablet, AMOXICILLIN);
  await press(page, 'Submit order');

  await expect(page.getByRole('alert')).toContainText(
    'Add a photo of your prescription for Amoxicillin 500 mg.',
  );
  expect(await orders()).toMatchObject([{ status: 'draft' }]);

  const [library] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose photos'),
  ]);
  await library.setFiles(
    [await prescriptionImage(), Buffer.from('a shopping list')].map((buffer, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await expect(words(page, 'not a photo that we can read')).toBeVisible();
  await press(page, 'Remove page 2');

  await setSurroundings(page, { offline: true });
  await press(page, 'Use camera');
  await press(page, 'Take photo');
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await setSurroundings(page, { offline: false });
  await press(page, 'Send page 2 again');

  await submitOrder(page);
  await expect(button(page, 'View prescription (2 pages)')).toBeVisible();
});

test('a delivery asks for location only when chosen, and is followed live to the door', async ({
  openTablet,
}) => {
  const { page, pharmacy } = await atCheckout(openTablet);
  const counter = await openTablet(pharmacy.cashier);
  expect((await getSurroundings(page)).locationRequests).toBe(0);

  await setSurroundings(page, { locationDenied: true });
  await choose(page, 'Delivery');
  await expect(words(page, 'Location is off for Ambervial')).toBeVisible();
  await press(page, 'Submit order');
  await expect(words(page, 'Share where to deliver, or choose pickup.')).toBeVisible();
  await choose(page, 'Pickup');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await setSurroundings(page, { locationDenied: false, position: { lat: 52, lng: -0.12 } });
  await choose(page, 'Delivery');
  await expect(words(page, 'delivers within 5 km')).toBeVisible();
  await setSurroundings(page, { position: { lat: 51.51, lng: -0.12 } });
  await press(page, 'Use my current position');
  await expect(words(page, 'Latitude 51.51, longitude −0.12')).toBeVisible();
  await fillIn(page, { 'Address and directions': '4 Mill Lane, blue door' });

  await openAsStaff(counter, ['Orders'], await submitOrder(page));
  await expect(words(counter, '4 Mill Lane, blue door')).toBeVisible();
  await press(counter, 'Confirm order');
  await expect(words(page, 'Ready to be sent out')).toBeVisible();
  await press(counter, 'Dispatch');
  await press(dialog(counter), 'Dispatch');
  await expect(words(page, 'On its way to you')).toBeVisible();
  await expect(button(page, 'Cancel order')).toBeHidden();
  await press(counter, 'Delivered');
  await press(dialog(counter), 'Complete sale');
  await expect(words(page, 'Delivered and paid')).toBeVisible();
});

test('the catalogue and the cart outlast a restart offline, and an order whose reply is lost is placed once', async ({
  openTablet,
}) => {
  const { page, orders } = await atCheckout(openTablet);
  await setSurroundings(page, { offline: true, position: { lat: 51.51, lng: -0.12 } });
  await choose(page, 'Delivery');
  await fillIn(page, {
    'Quantity of Paracetamol 500 mg': 3,
    'Address and directions': '4 Mill Lane',
  });
  await press(page, 'Submit order');
  await expect(words(page, 'Offline – try again')).toBeVisible();

  await page.reload();
  await openTab(page, 'Pharmacy');
  await expect(words(page, 'possibly stale')).toBeVisible();
  await expect(item(page, 'Paracetamol')).toContainText('3 in cart');
  await press(page, 'Checkout');
  await setSurroundings(page, { offline: false });
  await page.route('**/submit', route => route.fetch().then(() => route.abort()));
  await submitOrder(page);
  await press(page, 'Back');
  await expect(words(page, 'Your cart is empty')).toBeVisible();
  expect(await orders()).toMatchObject([
    { status: 'submitted', total: '7.20', deliveryNote: '4 Mill Lane' },
  ]);
});

test('health details are shared only after a preview, show who looked, and can be withdrawn', async ({
  openTablet,
}) => {
  const { page, pharmacy } = await atCheckout(openTablet, AMOXICILLIN);
  const desk = await openTablet(pharmacy.pharmacist);
  const sharing = page.getByRole('switch', { name: 'Share health details' });
  await expect(sharing).not.toBeChecked();
  await sharing.click();
  await expect(words(dialog(page), 'Latex')).toBeVisible();
  await press(page, 'Share for this order');
  await photographPrescription(page);

  const orderTitle = await submitOrder(page);
  await expect(words(page, 'Nobody has looked yet.')).toBeVisible();
  await openAsStaff(desk, ['Rx review'], orderTitle);
  await press(desk, 'View shared health details');
  await expect(words(desk, 'Latex')).toBeVisible();
  await expect(words(page, 'Sam the pharmacist')).toBeVisible();

  await sharing.click();
  await expect(words(desk, 'Latex')).toBeHidden();
});

test('an offer is answered from Today, and a cancelled order is made again, but never at an unseen price', async ({
  openTablet,
}) => {
  const { pharmacy, product, customer } = await stockedShop({ qty: 1 });
  const page = await openTablet(customer);
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
  await readyOrder(customer, pharmacy, [{ productId: product.id, qty: 2 }]);

  await expect(todayCard(page, 'needs your reply')).toContainText(
    '1 of 2 packs of Paracetamol 500 mg is available',
  );
  await press(todayCard(page, 'needs your reply'), 'View');
  await press(page, 'Accept for $2.40');
  await expect(words(page, 'Ready for pickup')).toBeVisible();
  await press(page, 'Cancel order');
  await press(dialog(page), 'Cancel order');

  await product.update({ price: '3.00' });
  await press(page, 'Order again');
  await expect(field(page, 'Quantity of Paracetamol 500 mg')).toHaveValue('2');
  await expect(words(page, '$6.00')).toBeVisible();

  await product.update({ price: '3.50' });
  await press(page, 'Submit order');
  await expect(words(page, 'A price has just changed')).toBeVisible();
  await expect(words(page, '$7.00')).toBeVisible();
  await submitOrder(page);
});
