import { createPharmacy } from '../server/test/support/people.js';
import { button, field, fillIn, openTab, press } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const openNewBranch = async openTablet => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await openTab(page, 'Admin');
  await openTab(page, 'Branches');
  await press(page, 'Add branch');
  await fillIn(page, { 'Branch name': 'Quay' });
  return { admin, page };
};

test('a pair typed key by key into Latitude saves that very point', async ({ openTablet }) => {
  const { admin, page } = await openNewBranch(openTablet);
  await field(page, 'Latitude').pressSequentially('5.6037, -0.1879');
  await press(page, 'Save');

  await expect(button(page, /^Quay/)).toBeVisible();
  expect((await admin.get('/branches')).items[1]).toMatchObject({ lat: 5.6037, lng: -0.1879 });
});

test('a pasted pair fills both fields, and one that is rubbed out gives the other field back', async ({
  openTablet,
}) => {
  const { page } = await openNewBranch(openTablet);
  await fillIn(page, { Longitude: '48,8566, 2,3522' });
  await field(page, 'Latitude').focus();
  await expect(field(page, 'Latitude')).toHaveValue('48.8566');
  await expect(field(page, 'Longitude')).toHaveValue('2.3522');

  await fillIn(page, { Latitude: '5.6037, -0.1' });
  await page.keyboard.press('Backspace');
  await expect(field(page, 'Longitude')).toHaveValue('2.3522');
});
