import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { dialog, field, fillIn, heading, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const todayTab = page => page.getByRole('tab', { name: 'Today' });

const confirm = async (page, secret) => {
  await fillIn(dialog(page), secret);
  await press(dialog(page), 'Unlock');
};

const signIn = async (page, { profile, password }) => {
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');
};

test('going from work to the personal space takes the PIN or password, each time and after a restart', async ({
  openTablet,
}) => {
  const { cashier } = await createPharmacy();
  const page = await openTablet(cashier);
  await press(page, 'Switch workspace');
  await press(page, /^Personal space/);
  await confirm(page, { PIN: '4071' });
  await expect(words(page, 'That is not your PIN.')).toBeVisible();

  await page.reload();
  await press(page, /^Personal space/);
  await confirm(page, { PIN: cashier.pin });
  await expect(todayTab(page)).toBeVisible();

  await openTab(page, 'Account');
  await press(page, /^Switch workspace/);
  await press(page, /Cashier/);
  await press(page, 'Switch workspace');
  await press(page, /^Personal space/);
  await press(page, 'Use my password');
  await confirm(page, { Password: cashier.password });
  await expect(todayTab(page)).toBeVisible();
});

test('at work, Account keeps the person’s details and devices behind the PIN', async ({
  openTablet,
}) => {
  const { cashier } = await createPharmacy();
  await cashier.patch('/me', { phone: '020 7946 0018' });
  const page = await openTablet(cashier);
  await openTab(page, 'Account');
  await press(page, /^Sam the cashier/);
  await expect(page.getByText('020 7946 0018')).toHaveCount(0);
  await confirm(page, { PIN: cashier.pin });
  await expect(field(page, 'Phone')).toHaveValue('020 7946 0018');
  await press(page, 'Cancel');

  await press(page, 'Signed-in devices');
  await confirm(page, { PIN: cashier.pin });
  await expect(words(page, 'This device')).toBeVisible();
});

test('a role that ends says so, and leaves the personal space behind the PIN', async ({
  openTablet,
}) => {
  const { admin, cashier } = await createPharmacy();
  const page = await openTablet(cashier);
  await openTab(page, 'Account');
  await admin.patch(`/memberships/${cashier.membershipId}`, { active: false });
  await expect(words(page, 'Your role has ended')).toBeVisible();

  await page.reload();
  await press(page, /^Personal space/);
  await confirm(page, { PIN: cashier.pin });
  await expect(todayTab(page)).toBeVisible();
});

test('on a tablet that a colleague has worked on, the personal space of staff locks, and a customer’s does not', async ({
  openTablet,
}) => {
  const { cashier, pharmacist } = await createPharmacy();
  const page = await openTablet(cashier, { prepare: tablet => tablet.clock.install() });
  await openTab(page, 'Account');
  await press(page, 'Sign out');
  await signIn(page, pharmacist);
  await press(page, /^Personal space/);
  await expect(todayTab(page)).toBeVisible();
  await page.clock.fastForward('11:00');
  await expect(heading(page, 'Locked')).toBeVisible();

  await press(page, 'Sign out');
  await signIn(page, await createPerson());
  await expect(todayTab(page)).toBeVisible();
  await page.clock.fastForward('11:00');
  await openTab(page, 'Account');
  await expect(heading(page, 'Account')).toBeVisible();
});
