import { openShop } from '../server/test/orders/openShop.js';
import { deliveryNear, placeOrder, readyOrder } from '../server/test/support/orders.js';
import { createBatch } from '../server/test/support/products.js';
import { units } from '../server/test/support/sales.js';
import { recall } from '../server/test/support/stock.js';
import { button, dialog, fillIn, press, setSurroundings, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openAsStaff, todayCard } from './support/shopping.js';

test('Today names the medicine that was rejected from an order that is otherwise ready', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const { lines } = await placeOrder(shop.customer, shop, [units(shop.rx), units(shop.plain)]);
  const page = await openTablet(shop.customer);
  await shop.pharmacist.post(`/order-lines/${lines[0].id}/review`, {
    reviewStatus: 'rejected',
    reviewNote: 'The prescription has expired',
  });

  const badNews = todayCard(page, 'Amlodipine 5 mg cannot be supplied');
  await expect(badNews).toBeVisible();
  await expect(todayCard(page, 'ready to collect')).toBeHidden();
  await press(badNews, 'View');
  await expect(page.getByRole('alert')).toContainText('Amlodipine 5 mg cannot be supplied');

  await press(page, 'Back');
  await expect(todayCard(page, 'Part of order 1 is ready to collect')).toContainText(
    'Without Amlodipine 5 mg',
  );
  await expect(badNews).toBeHidden();
});

test('a rejected or cancelled order has a card on Today until it is opened', async ({
  openTablet,
}) => {
  const shop = await openShop();
  for (const step of ['reject', 'cancel']) {
    const { id } = await placeOrder(shop.customer, shop, [units(shop.plain)]);
    await shop.cashier.post(`/orders/${id}/${step}`, { reason: 'We cannot get these items' });
  }
  const page = await openTablet(shop.customer);

  for (const title of ['Order 1 was rejected', 'Order 2 was cancelled']) {
    await expect(todayCard(page, title)).toContainText('Paracetamol 500 mg');
    await press(todayCard(page, title), 'View');
    await expect(words(page, 'We cannot get these items')).toBeVisible();
    await press(page, 'Back');
  }
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
});

test('a message that comes with an offer has its own card, and leads the order', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const { id: orderId } = await readyOrder(shop.customer, shop, [units(shop.plain, 12)]);
  const thread = await shop.pharmacist.post('/threads', { orderId });
  await shop.pharmacist.post(`/threads/${thread.id}/messages`, { body: 'More arrive on Monday' });
  const page = await openTablet(shop.customer);

  await expect(todayCard(page, 'wrote to you')).toContainText('1 new message');
  await press(todayCard(page, 'needs your reply'), 'View');
  await press(page, 'Read');
  await expect(words(page, 'More arrive on Monday')).toBeVisible();
});

test('a pharmacist changes only the quantity, and the customer is told just that', async ({
  openTablet,
}) => {
  const shop = await openShop();
  await placeOrder(shop.customer, shop, [units(shop.rx, 3)]);
  const [home, desk] = await Promise.all([openTablet(shop.customer), openTablet(shop.pharmacist)]);

  await openAsStaff(desk, ['Rx review'], 'Order 1');
  await press(desk, 'Substitute Amlodipine 5 mg');
  await expect(button(dialog(desk), /^Amlodipine/)).toBeVisible();
  await press(dialog(desk), /^Amlodipine/);
  await press(desk, 'Offer this quantity');
  await expect(words(desk, 'That is the quantity ordered')).toBeVisible();
  await fillIn(desk, { Quantity: 1 });
  await press(desk, 'Offer this quantity');

  const offer = todayCard(home, 'needs your reply');
  await expect(offer).toContainText('1 pack of Amlodipine 5 mg is offered instead of 3');
  await press(offer, 'View');
  await expect(words(home, 'Quantity changed from 3')).toBeVisible();
  await expect(words(home, 'Substitute')).toBeHidden();
  await expect(words(home, /new message/)).toBeHidden();
  await expect(button(home, 'Accept for $6.50')).toBeVisible();
});

test('both sides are told when a product of a ready order has become prescription-only', async ({
  openTablet,
}) => {
  const shop = await openShop();
  await readyOrder(shop.customer, shop, [units(shop.plain)]);
  await shop.admin.patch(`/products/${shop.plain.id}`, { rxRequired: true });
  const [home, till] = await Promise.all([openTablet(shop.customer), openTablet(shop.cashier)]);

  await expect(todayCard(home, /^Order 1/)).toContainText('Order 1 needs a prescription');
  await press(todayCard(home, /^Order 1/), 'View');
  await expect(words(home, 'Paracetamol 500 mg now needs a prescription')).toBeVisible();
  await expect(words(home, 'Ready for pickup')).toBeHidden();
  await openAsStaff(till, ['Orders', 'Ready'], 'Order 1');
  await expect(words(till, 'Paracetamol 500 mg now needs a prescription')).toBeVisible();
  await expect(button(till, 'Hand over')).toBeHidden();
});

test('a delivery that shrinks behind the Dispatch question is not sent out', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const { customer, plain } = shop;
  await createBatch(shop, plain, { batchNo: 'B2', qty: 2 });
  const { id } = await readyOrder(customer, shop, [units(plain, 5)], deliveryNear(shop));
  const till = await openTablet(shop.cashier);
  await openAsStaff(till, ['Orders', 'Ready'], 'Order 1');
  await press(till, 'Dispatch');

  await setSurroundings(till, { offline: true });
  await recall(shop.pharmacist, { productId: plain.id, batchNo: 'A1' });
  await customer.post(`/orders/${id}/accept`, await customer.get(`/orders/${id}`));
  await shop.pharmacist.post(`/orders/${id}/repack`);
  await setSurroundings(till, { offline: false });
  await expect(words(till, 'Only 2 of 5 available')).toBeVisible();

  await press(dialog(till), 'Dispatch');
  await expect(words(till, 'This order has changed since you looked')).toBeVisible();
});
