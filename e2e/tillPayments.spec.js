import { randomUUID } from 'node:crypto';
import { deliveryNear, readyOrder } from '../server/test/support/orders.js';
import { createPerson } from '../server/test/support/people.js';
import { openCounter } from '../server/test/support/sales.js';
import { button, choose, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, charge, pay, signOff } from './support/till.js';

const CARD_AND_CASH = [
  ['card', '25.00', 'OK71'],
  ['cash', '15.00', null],
];

const paymentsTo = async cashier => {
  const { items } = await cashier.get('/sales');
  expect(items).toHaveLength(1);
  const { payments } = await cashier.get(`/sales/${items[0].id}`);
  return payments.map(({ method, amount, paymentRef }) => [method, amount, paymentRef]);
};

const startSale = async (openTablet, details) => {
  const pharmacy = await openCounter({ price: '40.00', ...details });
  const page = await openTablet(pharmacy.cashier);
  await addToCart(page, 'Paracetamol');
  await charge(page);
  return { ...pharmacy, page };
};

const dispatchOrder = async () => {
  const shop = await openCounter({ price: '40.00' }, { deliveryEnabled: true });
  const { id } = await readyOrder(await createPerson(), shop, shop.lines, deliveryNear(shop));
  await shop.cashier.post(`/orders/${id}/dispatch`);
  return { shop, path: `/orders/${id}` };
};

const enterCard = async (page, amount) => {
  await choose(dialog(page), 'Card');
  await fillIn(page, { Amount: amount, 'Reference (optional)': 'OK71' });
  await press(page, /^(Add payment|Complete sale)$/);
};

const complete = async page => {
  await press(page, 'Complete sale');
  await expect(words(page, 'Sale complete')).toBeVisible();
};

const cutOffSignedSale = async openTablet => {
  const till = await startSale(openTablet, { rxRequired: true });
  const { page, pharmacist } = till;
  await signOff(page, { prescriptionRef: 'RX-204', approver: pharmacist });
  await expect(words(page, 'To pay')).toBeVisible();
  await enterCard(page, 25);
  await page.route('**/sales', route => route.abort(), { times: 1 });
  await press(page, 'Complete sale');
  await expect(words(page, 'Not confirmed yet')).toBeVisible();
  return till;
};

test('trying again after a cut connection keeps the sign-off and the card part', async ({
  openTablet,
}) => {
  const { page, cashier } = await cutOffSignedSale(openTablet);
  await press(page, 'Try again');

  await expect(words(page, 'Sale complete')).toBeVisible();
  expect(await paymentsTo(cashier)).toEqual(CARD_AND_CASH);
});

test('after a restart only the PIN, which is never stored, is asked for again', async ({
  openTablet,
}) => {
  const { page, cashier, pharmacist } = await cutOffSignedSale(openTablet);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toMatch(new RegExp(`"(pin|${pharmacist.pin})\\\\*"`));
  await page.reload();
  await press(page, 'Try again');

  await expect(field(page, 'Prescription reference')).toHaveValue('RX-204');
  await signOff(page, { approver: pharmacist });
  await complete(page);
  expect(await paymentsTo(cashier)).toEqual(CARD_AND_CASH);
});

test('a card part outlasts a closed dialog, a hold, a restart and a refusal', async ({
  openTablet,
}) => {
  const { page, cashier, product } = await startSale(openTablet);
  await enterCard(page, 25);
  await press(page, 'Close');
  await expect(button(page, 'Charge $15.00')).toBeVisible();
  await press(page, 'Hold');
  await press(page, 'Held sales (1)');
  await press(dialog(page), /\$25\.00 paid/);
  await page.reload();

  await product.update({ archived: true });
  await charge(page);
  await press(page, 'Complete sale');
  await expect(words(dialog(page), 'is no longer sold')).toBeVisible();
  await press(page, 'Close');
  await product.update({ archived: false });
  await press(page, 'Finish sale');
  await complete(page);
  expect(await paymentsTo(cashier)).toEqual(CARD_AND_CASH);
});

test('a price that rises during payment leaves only the difference to pay', async ({
  openTablet,
}) => {
  const { page, cashier, pharmacist, product } = await startSale(openTablet, {
    price: '25.00',
    rxRequired: true,
  });
  await signOff(page, { prescriptionRef: 'RX-204', approver: pharmacist });
  await expect(words(page, 'To pay')).toBeVisible();
  await product.update({ price: '40.00' });
  await enterCard(page, 25);
  await press(page, 'Charge $15.00');

  await pay(page, ['Cash']);
  expect(await paymentsTo(cashier)).toEqual(CARD_AND_CASH);
});

test('a price that falls below what the card paid says how much to pay back', async ({
  openTablet,
}) => {
  const { page, cashier, product } = await startSale(openTablet);
  await product.update({ price: '37.00' });
  await enterCard(page, 40);
  await press(page, 'Finish sale');
  await press(page, 'I have paid back $3.00');

  await complete(page);
  expect(await paymentsTo(cashier)).toEqual([['card', '37.00', 'OK71']]);
});

test('a sign-off does not cover a prescription pack that is added after it', async ({
  openTablet,
}) => {
  const { page, pharmacist } = await startSale(openTablet, { rxRequired: true });
  await signOff(page, { prescriptionRef: 'RX-204', approver: pharmacist });
  await expect(words(page, 'To pay')).toBeVisible();
  await press(page, 'Close');
  await press(page, /^One more/);
  await charge(page);

  await expect(field(page, 'Approver’s PIN')).toHaveValue('');
});

test('a payment outlasts the last line, and Clear asks for it to be paid back', async ({
  openTablet,
}) => {
  const { page } = await startSale(openTablet);
  await enterCard(page, 25);
  await press(page, 'Close');
  await press(page, /^One fewer/);
  await expect(words(page, 'Card · OK71')).toBeVisible();
  await expect(button(page, 'Finish sale')).toBeDisabled();

  await press(page, 'Clear');
  await expect(dialog(page)).toContainText('$25.00');
  await press(page, 'I have paid back $25.00');
  await expect(words(page, 'Ready for the next customer')).toBeVisible();
});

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
  const page = await openTablet(shop.cashier);
  const other = await openTablet(shop.admin);
  for (const tablet of [page, other]) {
    await openTab(tablet, 'Orders');
    await openTab(tablet, 'Out for delivery');
  }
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
  const page = await openTablet(shop.cashier);
  await openTab(page, 'Orders');
  await openTab(page, 'Out for delivery');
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
  const page = await openTablet(shop.cashier);
  await openTab(page, 'Orders');
  await openTab(page, 'Out for delivery');
  await press(page, 'Delivered');
  await page.route('**/door-payments', route => route.abort());
  await enterCard(page, 25);
  await expect(button(page, 'Remove the payment of $25.00')).toBeVisible();

  await shop.admin.post(`${path}/deliver`, { payments: [{ method: 'cash', amount: '40' }] });
  await page.unroute('**/door-payments');
  await expect(words(page, /was completed without a payment that you entered/)).toBeVisible();
});

test('carts saved by 0.2.0 open, and an unconfirmed one keeps its payments when it is refused', async ({
  openTablet,
}) => {
  const { cashier, branch, product } = await openCounter({ price: '40.00' });
  const cart = more => ({
    id: randomUUID(),
    branchId: branch.id,
    startedAt: Date.now(),
    lines: [
      {
        productId: product.id,
        name: 'Paracetamol 500 mg',
        unitPrice: '25.00',
        taxRate: '0',
        rxRequired: false,
        sellable: 50,
        qty: 1,
        scanned: [],
      },
    ],
    ...more,
  });
  const saved = JSON.stringify({
    carts: JSON.stringify([
      cart({ isHeld: true, discount: '2' }),
      cart({ isHeld: false, sentPayments: [{ method: 'card', amount: '25', paymentRef: 'OK71' }] }),
    ]),
    _persist: '{"version":-1,"rehydrated":true}',
  });
  const page = await openTablet(cashier, {
    prepare: tablet =>
      tablet.addInitScript(
        entry => localStorage.setItem(...entry),
        [`accounts/${cashier.profileId}/state/till`, saved],
      ),
  });
  await press(page, 'Try again');
  await press(page, 'Charge $15.00');
  await complete(page);
  expect(await paymentsTo(cashier)).toEqual(CARD_AND_CASH);

  await press(page, 'Held sales (1)');
  await press(dialog(page), /Paracetamol/);
  await expect(button(page, 'Charge $23.00')).toBeVisible();
});
