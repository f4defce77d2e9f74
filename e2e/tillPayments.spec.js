import { randomUUID } from 'node:crypto';
import { openCounter } from '../server/test/support/sales.js';
import { button, dialog, field, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { CARD_AND_CASH, enterCard, paymentsTo } from './support/payments.js';
import { addToCart, charge, pay, signOff } from './support/till.js';

const startSale = async (openTablet, details) => {
  const pharmacy = await openCounter({ price: '40.00', ...details });
  const page = await openTablet(pharmacy.cashier);
  await addToCart(page, 'Paracetamol');
  await charge(page);
  return { ...pharmacy, page };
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
