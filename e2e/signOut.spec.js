import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { fillIn, heading, openTab, press, setSurroundings } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const statusOf = async client => (await client.attempt.get('/me')).status;
const storedOn = page => page.evaluate(() => ({ ...localStorage }));

test('signing out ends the session, and leaves nothing of the person on the tablet', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await press(page, 'Switch workspace');
  await press(page, 'Sign out');

  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect
    .poll(async () => Object.keys(await storedOn(page)).sort())
    .toEqual(['device/printers', 'device/tablet', 'surroundings']);
  expect(await statusOf(admin)).toBe(401);
});

test('a sign-out made offline ends the session once the tablet is back, even after a restart', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Account');
  await setSurroundings(page, { offline: true });
  await press(page, 'Sign out');
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await statusOf(person)).toBe(200);

  await setSurroundings(page, { offline: false });
  await expect.poll(() => statusOf(person)).toBe(401);
  await expect.poll(async () => JSON.stringify(await storedOn(page))).not.toContain(person.token);
});

test('a sign-out that the server missed is sent again, and leaves the next person signed in', async ({
  openTablet,
}) => {
  const [first, second] = [await createPerson(), await createPerson()];
  const page = await openTablet(first, { prepare: tablet => tablet.clock.install() });
  await page.route('**/auth/sign-out', route => route.abort());
  await openTab(page, 'Account');
  await press(page, 'Sign out');
  await fillIn(page, { Email: second.profile.email, Password: second.password });
  await press(page, 'Sign in');
  await openTab(page, 'Account');

  await page.unroute('**/auth/sign-out');
  await page.clock.fastForward('01:00');
  await expect.poll(() => statusOf(first)).toBe(401);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
