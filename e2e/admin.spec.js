import { createPerson, createPharmacy } from '../server/test/support/people.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  heading,
  openTab,
  press,
  select,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const toggle = (page, name) => page.getByRole('switch', { name });

test('an admin changes settings and a geofence, and the log tells it in sentences', async ({
  openTablet,
}) => {
  const { admin, tenant } = await createPharmacy();
  const page = await openTablet(admin);
  await openTab(page, 'Admin');
  await toggle(page, 'Workout').click();
  await toggle(page, 'Kidney protection').click();
  await press(page, /^Discount limit/);
  await fillIn(dialog(page), { 'Largest discount': '12,5' });
  await press(page, 'Save');
  await expect(words(page, 'Up to 12.5% without approval')).toBeVisible();
  expect((await tenant.reload()).programsEnabled).toEqual(['bp']);

  await openTab(page, 'Branches');
  await press(page, 'Add branch');
  await fillIn(page, {
    'Branch name': 'Quay',
    Latitude: '51.5072, -0.1276',
    'Branch area radius': 80,
  });
  await expect(words(page, 'Latitude 51.5072, longitude −0.1276 · radius 80 m')).toBeVisible();
  await page
    .getByTestId('map')
    .last()
    .click({ position: { x: 20, y: 20 } });
  await expect(field(page, 'Latitude')).toHaveValue(/^51\.50[78]\d{3}$/);
  await press(page, 'Save');
  await expect(button(page, /^Quay/)).toBeVisible();

  await openTab(page, 'Audit log');
  await expect(words(page, 'Sam the admin turned the Workout program off')).toBeVisible();
  await select(page, 'Branch', 'Quay');
  await expect(page.getByText(/^Sam the admin /)).toHaveText([
    'Sam the admin added the branch Quay',
  ]);
});

test('an invite shows to a signed-in invitee, and a new role or a deactivation reaches their tablet at once', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  const invitee = await createPerson();
  const [office, tablet] = [await openTablet(admin), await openTablet(invitee)];
  await openTab(tablet, 'Account');
  await openTab(office, 'Admin');
  await press(office, 'Invite staff');
  await fillIn(office, { Email: invitee.profile.email });
  await press(office, 'Send invite');
  await press(tablet, 'Accept');
  await expect(tablet.getByRole('tab', { name: 'POS' })).toBeVisible();

  await openTab(office, 'Staff');
  await press(office, /^Maya Lindgren/);
  await press(office, 'Change role');
  await choose(office, 'Finance officer');
  await press(office, 'Save');
  await expect(tablet.getByRole('tab', { name: 'Finance' })).toBeVisible();

  await press(office, 'Deactivate');
  await press(dialog(office), 'Deactivate');
  await expect(heading(tablet, 'Choose a workspace')).toBeVisible();
  await expect(button(tablet, /Finance officer/)).toHaveCount(0);
});

test('the last admin must close the pharmacy before deleting the account, and Account shows no health at work', async ({
  openTablet,
}) => {
  const { admin } = await createPharmacy();
  await admin.patch('/me', { allergies: 'Penicillin' });
  const page = await openTablet(admin);
  await openTab(page, 'Account');
  await press(page, 'Delete my account and data');
  await expect(page.getByText(/Penicillin|Date of birth|Download my data/)).toHaveCount(0);
  await fillIn(page, { 'Your password': admin.password });
  await press(page, 'Delete my account');
  await expect(words(page, /needs one active admin/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Admin');
  await press(page, 'Close this pharmacy');
  await fillIn(page, { 'Your password': admin.password });
  await press(page, 'Close for good');
  await expect(heading(page, 'Choose a workspace')).toBeVisible();
});
