import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { button, choose, field, fillIn, press, words } from './support/actions.js';
import { loseReply, loseRequest } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';
import { item, photographPrescription, submitOrder } from './support/shopping.js';

const ADDRESS = 'Address and directions';
const ORDER_URL = /\/orders\/[\w-]+$/;

const refillAtCheckout = async (openTablet, details) => {
  const pharmacy = await createPharmacy({ deliveryEnabled: true });
  const { id: homeBranchId, lat, lng } = pharmacy.branch;
  const customer = await createPerson({ homeBranchId });
  const product = await createStockedProduct(pharmacy, { name: 'Amlodipine', ...details });
  await addMedicine(customer, { productId: product.id, stockCount: 2 });

  const page = await openTablet(customer, { surroundings: { position: { lat, lng } } });
  await press(page, 'Refill');
  await expect(words(page, 'Draft')).toBeVisible();
  return { pharmacy, page, placed: async () => (await customer.get('/orders?placed=true')).items };
};

test('when delivery is turned off during checkout, only the customer makes the order a pickup', async ({
  openTablet,
}) => {
  const { pharmacy, page, placed } = await refillAtCheckout(openTablet);
  await choose(page, 'Delivery');
  await fillIn(page, { [ADDRESS]: '4 Mill Lane' });
  await pharmacy.tenant.update({ deliveryEnabled: false });

  await press(page, 'Submit order');
  await expect(field(page, ADDRESS)).toBeHidden();
  await expect(words(page, 'does not deliver at the moment')).toBeVisible();
  await expect(button(page, 'Submit order')).toBeDisabled();

  await press(page, 'Choose pickup');
  await submitOrder(page);
  expect(await placed()).toMatchObject([{ fulfilment: 'pickup' }]);
});

test('a delivery without an address is stopped at that field', async ({ openTablet }) => {
  const { page } = await refillAtCheckout(openTablet);
  await choose(page, 'Delivery');
  await expect(field(page, ADDRESS)).toBeVisible();

  await press(page, 'Submit order');
  await expect(words(page, 'Enter the address to deliver to.')).toBeVisible();
  await expect(field(page, ADDRESS)).toHaveAttribute('aria-invalid', 'true');
  await fillIn(page, { [ADDRESS]: '4 Mill Lane' });
  await expect(words(page, 'Enter the address to deliver to.')).toBeHidden();
  await submitOrder(page);
});

test('choosing a refill’s product again keeps the prescription photo, and going back keeps the cart', async ({
  openTablet,
}) => {
  const { pharmacy, page, placed } = await refillAtCheckout(openTablet, { rxRequired: true });
  const right = await createStockedProduct(pharmacy, {
    name: 'Amlodipine',
    strength: '5 mg',
    rxRequired: true,
  });
  await photographPrescription(page);

  await press(page, 'Not your Amlodipine? Choose again');
  await item(page, 'Amlodipine 5 mg').click();
  await press(page, 'This is my medicine');
  await expect(words(page, 'Attached')).toBeVisible();

  await press(page, 'Not your Amlodipine? Choose again');
  await press(page, 'Back');
  await submitOrder(page);
  expect(await placed()).toMatchObject([{ status: 'in_review', lines: [{ productId: right.id }] }]);
});

test('an order never shows as a draft once it is submitted, however slowly it loads', async ({
  openTablet,
}) => {
  const { page } = await refillAtCheckout(openTablet);
  await page.route(ORDER_URL, route => route.request().method() === 'GET' || route.fallback());

  await press(page, 'Submit order');
  await expect(words(page, 'The pharmacy has your order')).toBeVisible();
  await expect(words(page, 'Draft')).toBeHidden();
});

for (const [fault, spoil, url] of [
  ['the reply to its last save is lost', loseReply, ORDER_URL],
  ['Submit never reaches the server', loseRequest, /submit$/],
]) {
  test(`the checkout says that the order was not sent when ${fault}`, async ({ openTablet }) => {
    const { page, placed } = await refillAtCheckout(openTablet);
    const mend = await spoil(page, url);
    await press(page, 'Submit order');
    await expect(page.getByRole('alert')).toBeVisible();
    await mend();

    await expect(words(page, 'Your order was not sent')).toBeVisible();
    await submitOrder(page);
    expect(await placed()).toHaveLength(1);
  });
}
