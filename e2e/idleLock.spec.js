import { MINUTE_MS } from '@ambervial/domain/time';
import { createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import {
  button,
  dialog,
  field,
  fillIn,
  heading,
  openTab,
  press,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { scan } from './support/till.js';

/** Opens a tablet whose clock the test moves. */
const openWithClock = async (openTablet, client) => {
  const page = await openTablet(client);
  await page.clock.install();
  await page.reload();
  return page;
};

const wait = (page, minutes) => page.clock.fastForward(minutes * MINUTE_MS);

const unlock = async (scope, secret) => {
  await fillIn(scope, secret);
  await press(scope, 'Unlock');
};

test('a scanner’s typing keeps the till open; left alone it locks, across a restart, and keeps the cart', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const { barcode } = await createStockedProduct(pharmacy, { barcode: '042100007770' });
  const page = await openWithClock(openTablet, pharmacy.cashier);

  for (const total of ['2.40', '4.80', '7.20']) {
    await scan(page, barcode);
    await expect(button(page, `Charge $${total}`)).toBeVisible();
    await wait(page, 7);
  }
  await wait(page, 4);
  await expect(heading(page, 'Locked')).toBeVisible();
  await page.reload();
  await unlock(page, { PIN: '0000' });
  await expect(words(page, 'That is not your PIN.')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await unlock(page, { PIN: pharmacy.cashier.pin });
  await scan(page, barcode);
  await expect(button(page, 'Charge $9.60')).toBeVisible();
});

test('touches in a dialog count, and the lock covers it without losing what was typed', async ({
  openTablet,
}) => {
  const { procurement } = await createPharmacy({ idleLockMinutes: 5 });
  const page = await openWithClock(openTablet, procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Add supplier');
  await fillIn(page, { Name: 'Northline' });
  for (const minutes of [3, 3, 3]) {
    await wait(page, minutes);
    await heading(page, 'Add supplier').click();
  }

  await wait(page, 5);
  await expect(heading(dialog(page), 'Locked')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveCount(0);
  await page.keyboard.press('Escape');
  await press(dialog(page), 'Use my password');
  await unlock(dialog(page), { Password: procurement.password });
  await expect(field(page, 'Name')).toHaveValue('Northline');
});

test('time asleep counts, the personal space is no way round the lock, and a new sign-in lifts it', async ({
  openTablet,
}) => {
  const { cashier } = await createPharmacy();
  const page = await openWithClock(openTablet, cashier.with({ membershipId: null }));
  await openTab(page, 'Account');
  await page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await press(page, /^Switch workspace/);
  await expect(heading(page, 'Locked')).toBeVisible();

  await cashier.post('/auth/sign-out');
  await page.reload();
  await fillIn(page, { Email: cashier.profile.email, Password: cashier.password });
  await press(page, 'Sign in');
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
});
