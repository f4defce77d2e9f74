import { createStockedProduct } from '../server/test/support/products.js';
import { northOf, openCounter } from '../server/test/support/sales.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  heading,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, charge, pay } from './support/till.js';

const MINUTE_MS = 60000;
const WITH_CLOCK = { prepare: page => page.clock.install() };

const method = (page, name) => page.getByRole('radio', { name, exact: true });

const signIn = async (page, { profile, password }) => {
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');
  await press(page, /High Street/);
  await expect(heading(page, 'Point of sale')).toBeVisible();
};

test('held and unconfirmed sales wait for their cashier after a sign-out from the lock', async ({
  openTablet,
}) => {
  const { cashier, pharmacist } = await openCounter();
  const page = await openTablet(cashier, WITH_CLOCK);
  await addToCart(page, 'Paracetamol');
  await press(page, 'Hold');
  await addToCart(page, 'Paracetamol');
  await page.route('**/sales', route => route.abort(), { times: 1 });
  await charge(page);
  await press(page, /^\$5\.00/);
  await expect(words(page, 'Not confirmed yet')).toBeVisible();

  await page.clock.fastForward(30 * MINUTE_MS);
  await press(page, 'Sign out');
  await expect(dialog(page)).toContainText('Money was entered for a sale');
  await press(page, 'Sign out anyway');
  await signIn(page, pharmacist);
  await expect(words(page, 'Ready for the next customer')).toBeVisible();
  await addToCart(page, 'Paracetamol');
  await press(page, 'Switch workspace');
  await press(page, 'Sign out');
  await expect(words(page, 'Your unfinished sale stays on this tablet')).toBeVisible();

  await signIn(page, cashier);
  await press(page, 'Try again');
  await expect(words(page, 'Change $2.60')).toBeVisible();
  await expect(button(page, 'Held sales (1)')).toBeVisible();
});

const startAtBranch = async openTablet => {
  const { cashier, branch } = await openCounter({}, { locationSecurity: true });
  const page = await openTablet(cashier, {
    ...WITH_CLOCK,
    surroundings: { position: northOf(branch, 20) },
  });
  await addToCart(page, 'Paracetamol');
  await expect(words(page, 'Branch verified')).toBeVisible();
  const walkTo = async metres => {
    await setSurroundings(page, { position: northOf(branch, metres) });
    await page.clock.fastForward(MINUTE_MS);
  };
  return { page, cashier, walkTo };
};

test('a stale fix is renewed before the customer is asked to pay', async ({ openTablet }) => {
  const { page, walkTo } = await startAtBranch(openTablet);
  await walkTo(500);
  await charge(page);

  await expect(words(page, '500 m from High Street')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
});

test('a fix that goes stale in the payment dialog is renewed before the sale', async ({
  openTablet,
}) => {
  const { page, cashier, walkTo } = await startAtBranch(openTablet);
  await charge(page);
  await expect(words(page, 'To pay')).toBeVisible();
  await walkTo(500);
  await press(page, 'Complete sale');
  await expect(words(dialog(page), 'Outside branch area')).toBeVisible();
  expect((await cashier.get('/sales')).items).toEqual([]);

  await walkTo(20);
  await press(page, 'Complete sale');
  await expect(words(page, 'Sale complete')).toBeVisible();
});

test('the payment method is held with its sale, and the next customer starts with cash', async ({
  openTablet,
}) => {
  const page = await openTablet((await openCounter()).cashier);
  await addToCart(page, 'Paracetamol');
  await choose(page, 'Insurance');
  await press(page, 'Hold');
  await addToCart(page, 'Paracetamol');
  await expect(method(page, 'Cash')).toBeChecked();

  await press(page, 'Held sales (1)');
  await press(dialog(page), /Paracetamol/);
  await expect(method(page, 'Insurance')).toBeChecked();
});

test('a discount goes with the items that it was given for, and takes no PIN', async ({
  openTablet,
}) => {
  const pharmacy = await openCounter();
  await createStockedProduct(pharmacy, { name: 'Monitor', price: '60.00' });
  const page = await openTablet(pharmacy.cashier);
  await addToCart(page, 'Paracetamol');
  await addToCart(page, 'Monitor');
  await press(page, 'Add discount');
  await choose(page, 'Amount');
  await fillIn(page, { 'Take off': 5 });
  await press(page, 'Apply');
  await press(page, /^One fewer Monitor/);

  await expect(words(page, '$5.00 discount left off')).toBeVisible();
  await press(page, 'Charge $2.40');
  await pay(page, ['Cash']);
});
