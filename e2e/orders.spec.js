import { openShop } from '../server/test/orders/openShop.js';
import { deliveryNear, placeOrder, readyOrder } from '../server/test/support/orders.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { units } from '../server/test/support/sales.js';
import { recall } from '../server/test/support/stock.js';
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
import { charge, pay } from './support/till.js';

const openAsCustomer = async (openTablet, client) => {
  const page = await openTablet(client);
  await openTab(page, 'Pharmacy');
  await press(page, /^My orders/);
  await press(page, /^Order 1/);
  return page;
};

const openAsStaff = async (openTablet, client, section) => {
  const page = await openTablet(client);
  await openTab(page, section);
  await press(page, /^Maya Lindgren/);
  return page;
};

/** Places an order, and opens it on the customer's tablet and on that of whoever must answer it. */
const sideBySide = async (openTablet, shop, lines) => {
  const { status } = await placeOrder(shop.customer, shop, lines);
  return Promise.all([
    openAsCustomer(openTablet, shop.customer),
    status === 'in_review'
      ? openAsStaff(openTablet, shop.pharmacist, 'Rx review')
      : openAsStaff(openTablet, shop.cashier, 'Orders'),
  ]);
};

test('check 6: rejecting the only line rejects the order, and the customer sees it live', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const [customer, pharmacist] = await sideBySide(openTablet, shop, [units(shop.rx)]);
  await expect(words(customer, 'A pharmacist will review')).toBeVisible();

  await press(pharmacist, 'Reject Amlodipine 5 mg');
  await fillIn(pharmacist, { Reason: 'It is not signed' });
  await setSurroundings(pharmacist, { offline: true });
  await press(pharmacist, 'Reject this item');
  await expect(words(pharmacist, 'Offline – try again')).toBeVisible();
  await expect(field(pharmacist, 'Reason')).toHaveValue('It is not signed');
  await setSurroundings(pharmacist, { offline: false });
  await press(pharmacist, 'Reject this item');

  await expect(words(customer, 'The pharmacy cannot supply this order')).toBeVisible();
  await expect(words(customer, 'It is not signed')).toBeVisible();
  await press(pharmacist, 'Back to the queue');
  await expect(words(pharmacist, 'No prescriptions to review')).toBeVisible();
});

test('a shortfall is accepted, picked and handed over through POS', async ({ openTablet }) => {
  const shop = await openShop();
  const [customer, cashier] = await sideBySide(openTablet, shop, [units(shop.plain, 12)]);

  await press(cashier, 'Confirm order');
  await expect(words(customer, 'Only 10 of 12 available')).toBeVisible();
  await press(customer, 'Accept for $24.00');

  await expect(words(cashier, /^Lot A1/)).toBeVisible();
  await press(cashier, 'Hand over');
  await expect(button(cashier, 'Charge $24.00')).toBeVisible();
  await charge(cashier);
  await pay(cashier, ['Cash']);
  await expect(words(customer, 'You have received this order')).toBeVisible();
});

test('a substitute of the same generic name is offered and accepted', async ({ openTablet }) => {
  const shop = await openShop();
  await createStockedProduct(shop, {
    name: 'Vasorin',
    genericName: 'Amlodipine',
    strength: '2.5 mg',
    price: '4.00',
    rxRequired: true,
  });
  const [customer, pharmacist] = await sideBySide(openTablet, shop, [units(shop.rx)]);

  await press(pharmacist, 'Substitute Amlodipine 5 mg');
  await press(pharmacist, /^Vasorin/);
  await expect(words(pharmacist, 'The strength, form or pack size differs')).toBeVisible();
  await fillIn(pharmacist, { Quantity: 2, 'Note to the customer': 'Half the strength' });
  await press(pharmacist, 'Offer substitute');

  await expect(words(customer, 'In place of 1 × Amlodipine 5 mg')).toBeVisible();
  await expect(words(customer, 'Half the strength')).toBeVisible();
  await press(customer, 'Accept for $8.00');
  await expect(words(pharmacist, /^Ready$/)).toBeVisible();
});

test('the image rotates, zooms and drags, and one of two lines is rejected', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const second = await createStockedProduct(shop, { name: 'Metformin', rxRequired: true });
  const [customer, pharmacist] = await sideBySide(openTablet, shop, [
    units(shop.rx),
    units(second),
  ]);

  const box = () => pharmacist.getByLabel('Prescription, page 1').boundingBox();
  await press(pharmacist, 'Rotate');
  const turned = await box();
  expect(turned.width / turned.height).toBeCloseTo(80 / 60);
  await press(pharmacist, 'Zoom in');
  expect((await box()).width / turned.width).toBeCloseTo(1.5);
  await pharmacist.mouse.move(turned.x + 20, turned.y + 100);
  await pharmacist.mouse.down();
  await pharmacist.mouse.move(turned.x + 400, turned.y + 100, { steps: 5 });
  await pharmacist.mouse.up();
  await expect.poll(async () => (await box()).x).toBeCloseTo(turned.x, 0);

  await press(pharmacist, 'Approve Amlodipine 5 mg');
  await expect(words(pharmacist, 'Rx approved')).toBeVisible();
  await press(pharmacist, 'Reject Metformin 500 mg');
  await choose(pharmacist, 'This is not on the prescription');
  await press(pharmacist, 'Reject this item');

  await expect(words(customer, 'Ready for pickup')).toBeVisible();
  await expect(words(customer, 'This is not on the prescription')).toBeVisible();
  await expect(button(customer, /^Order 1/)).toContainText('$6.50');
});

test('both sides carry on after the server restarts in the middle of an order', async ({
  openTablet,
  server,
}) => {
  const shop = await openShop();
  const [customer, cashier] = await sideBySide(openTablet, shop, [units(shop.plain)]);

  await server.restart(async () => {
    await press(cashier, 'Confirm order');
    await expect(words(cashier, 'Offline – try again')).toBeVisible();
  });
  await press(cashier, 'Confirm order');
  await expect(words(customer, 'Ready for pickup')).toBeVisible();

  await press(customer, 'Cancel order');
  await press(dialog(customer), 'Cancel order');
  await expect(words(cashier, 'At the customer’s request')).toBeVisible();
});

test('a delivery whose lot is recalled on the way completes only once staff say that it had arrived', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)], deliveryNear(shop));
  await shop.cashier.post(`/orders/${id}/dispatch`);
  const page = await openTablet(shop.cashier);
  await openTab(page, 'Orders');
  await fillIn(page, { 'Search name or order number': 'lind' });
  await press(page, /^Maya Lindgren/);
  await expect(button(page, 'Delivered')).toBeVisible();

  await recall(shop.pharmacist, { productId: shop.plain.id, batchNo: 'A1' });
  await press(page, 'Already delivered');
  await press(page, 'The customer has it');
  await press(page, 'Complete sale');
  await expect(button(page, /^Maya Lindgren/)).toContainText('Completed');
});

test('a delivery is found by name, dispatched, and closed when it comes back', async ({
  openTablet,
}) => {
  const shop = await openShop();
  await readyOrder(shop.customer, shop, [units(shop.plain)], deliveryNear(shop));
  const page = await openTablet(shop.cashier);
  await openTab(page, 'Orders');
  await fillIn(page, { 'Search name or order number': 'lind' });
  await press(page, /^Maya Lindgren/);
  await expect(words(page, '4 Mill Lane')).toBeVisible();

  await press(page, 'Dispatch');
  await press(dialog(page), 'Dispatch');
  await press(page, 'Not delivered');
  await choose(page, 'Nobody was home');
  await press(page, 'Return to stock');
  await expect(button(page, /^Maya Lindgren/)).toContainText('Cancelled');
});
