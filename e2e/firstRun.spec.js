import { randomUUID } from 'node:crypto';
import { inviteCodeMailedTo } from '../server/test/support/admin.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { button, fillIn, heading, press, select, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { tillSearch } from './support/till.js';

const createNewcomer = () => createPerson({ fullName: null, passwordHash: null, pinHash: null });

const finishSignUp = async (openTablet, person) => {
  const page = await openTablet(person);
  await fillIn(page, { 'Full name': 'Ada Obi', Password: randomUUID() });
  await press(page, 'Get started');
  return page;
};

const invite = async ({ profile: { email } }) => {
  const { admin } = await createPharmacy();
  await admin.post('/invites', { email, role: 'cashier' });
  return inviteCodeMailedTo(email);
};

test('the question outlasts a restart, leads to Medicines once, and leaves Today its links', async ({
  openTablet,
}) => {
  const page = await finishSignUp(openTablet, await createNewcomer());
  await expect(heading(page, 'What brings you here?')).toBeVisible();
  await page.reload();
  await press(page, /^My own medicines/);
  await expect(button(page, 'Add medicine')).toBeVisible();

  await page.reload();
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
  await press(page, 'Add a medicine');
  await expect(heading(page, 'Add medicine')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Bring my readings');
  await expect(heading(page, 'Bring my history')).toBeVisible();
});

test('someone joining a team goes straight to the invite code', async ({ openTablet }) => {
  const newcomer = await createNewcomer();
  const page = await finishSignUp(openTablet, newcomer);
  await press(page, /^Joining a team/);
  await fillIn(page, { 'Invite code': await invite(newcomer) });
  await press(page, 'Join');
  await expect(tillSearch(page)).toBeVisible();
});

test('an owner who is the pharmacist opens a pharmacy with both roles', async ({ openTablet }) => {
  const page = await finishSignUp(openTablet, await createNewcomer());
  await press(page, /^Opening a pharmacy/);
  await fillIn(page, { 'Pharmacy name': 'Lakeside', 'Branch name': 'Port Road' });
  await select(page, 'Country', 'Uganda');
  await page.getByRole('switch', { name: 'I am also the pharmacist' }).click();
  await press(page, 'Create pharmacy');
  await press(page, 'Switch workspace');
  await expect(button(page, /^Lakeside.*Admin/)).toBeVisible();
  await expect(button(page, /^Lakeside.*Pharmacist/)).toBeVisible();
});

test('neither an invited newcomer nor an account that only lacked a password is asked', async ({
  openTablet,
}) => {
  const invited = await createNewcomer();
  await invite(invited);
  for (const person of [invited, await createPerson({ passwordHash: null })]) {
    const page = await finishSignUp(openTablet, person);
    await expect(words(page, 'Nothing needs attention')).toBeVisible();
  }
});
