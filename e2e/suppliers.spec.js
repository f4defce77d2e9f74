import { createPharmacy } from '../server/test/support/people.js';
import { button, field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a supplier is added and edited, and typed text is not lost without a question', async ({
  openTablet,
}) => {
  const page = await openTablet((await createPharmacy()).procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Add supplier');
  await fillIn(page, { Terms: '30 days' });
  await press(page, 'Save');
  await expect(words(page, 'This is required.')).toBeVisible();

  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await expect(field(page, 'Terms')).toHaveValue('30 days');
  await fillIn(page, { Name: 'Northline' });
  await press(page, 'Save');

  await press(page, 'Northline');
  await press(page, 'Edit');
  await fillIn(page, { Name: 'Northline Wholesale' });
  await press(page, 'Save');
  await expect(button(page, 'Northline Wholesale')).toBeVisible();
});
