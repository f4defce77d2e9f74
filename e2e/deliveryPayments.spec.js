import { deliveryNear, readyOrder } from '../server/test/support/orders.js';
import { createPerson } from '../server/test/support/people.js';
import { openCounter } from '../server/test/support/sales.js';
import { button, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { CARD_AND_CASH, enterCard, paymentsTo } from './support/payments.js';

const dispatchOrder = async () => {
  const shop = await openCounter({ price: '40.00' }, { deliveryEnabled: true });
  const { id } = await readyOrder(await createPerson(), shop, shop.lines, deliveryNear(shop));
  await shop.cashier.post(`/orders/${id}/dispatch`);
  return { shop, path: `/orders/${id}` };
};

const openDeliveries = async (openTablet, client) => {
  const page = await openTablet(client);
  await openTab(page, 'Orders');
  await openTab(page, 'Out for delivery');
  return page;
};

test('a delivery’s card part outlasts a closed dialog, a restart and a lost reply', async ({
  openTablet,
}) => {
  const { shop } = await dispatchOrder();
  const page = await openTablet(shop.cashier);
  const openPayment = async () => {
    await openTab(page, 'Orders');
    await fillIn(page, { 'Search name or order number': 'lind' });
    await press(page, /^Maya Lindgren/);
    await press(page, 'Delivered');
  };
  await openPayment();
  await enterCard(page, 25);
  await press(dialog(page), 'Close');
  await expect(words(page, '$25.00 paid')).toBeVisible();
  await page.reload();
  await openPayment();
  await page.route('**/deliver', route => route.abort(), { times: 1 });
  await press(page, 'Complete sale');
  await expect(button(page, 'Remove the payment of $15.00')).toBeVisible();
  await page.route('**/deliver', route => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Complete sale');

  await expect(button(page, /^Maya Lindgren/)).toContainText('Completed');
  expect(await paymentsTo(shop.cashier)).toEqual(CARD_AND_CASH);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('OK71');
});

test('every tablet knows what was paid for a delivery, and pays it back if that fails', async ({
  openTablet,
}) => {
  const { shop, path } = await dispatchOrder();
  const page = await openDeliveries(openTablet, shop.cashier);
  const other = await openDeliveries(openTablet, shop.admin);
  await press(page, 'Delivered');
  await enterCard(page, 25);
  await press(dialog(page), 'Close');
  await press(other, 'Delivered');
  await expect(button(other, 'Remove the payment of $25.00')).toBeVisible();

  await shop.admin.post(`${path}/fail-delivery`, { reason: 'Refused at the door' });
  await expect(words(page, 'Pay back $25.00')).toBeVisible();
  await expect(words(other, 'Card · $25.00 · OK71')).toBeVisible();
  await press(other, 'I have paid back $25.00');
  await expect(words(page, 'Pay back $25.00')).toBeHidden();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('OK71');
});

test('a delivery’s payment on another tablet is not overlooked, and can be taken off', async ({
  openTablet,
}) => {
  const { shop, path } = await dispatchOrder();
  const page = await openDeliveries(openTablet, shop.cashier);
  await press(page, 'Delivered');
  await expect(button(page, 'Complete sale')).toBeVisible();

  await shop.admin.put(`${path}/door-payments`, { payments: [{ method: 'card', amount: '25' }] });
  await press(page, 'Complete sale');
  await expect(words(page, /Another tablet has entered a payment/)).toBeVisible();
  await press(dialog(page), 'Close');
  await expect(words(page, '$65.00 paid')).toBeVisible();
  await press(page, 'Delivered');
  await press(page, 'Remove the payment of $25.00');
  await press(page, 'Complete sale');

  await expect.poll(async () => (await shop.admin.get(path)).status).toBe('completed');
});

test('a payment entered offline is pointed out if a colleague completed the delivery without it', async ({
  openTablet,
}) => {
  const { shop, path } = await dispatchOrder();
  const page = await openDeliveries(openTablet, shop.cashier);
  await press(page, 'Delivered');
  await page.route('**/door-payments', route => route.abort());
  await enterCard(page, 25);
  await expect(button(page, 'Remove the payment of $25.00')).toBeVisible();

  await shop.admin.post(`${path}/deliver`, { payments: [{ method: 'cash', amount: '40' }] });
  await page.unroute('**/door-payments');
  await expect(words(page, /was completed without a payment that you entered/)).toBeVisible();
});
