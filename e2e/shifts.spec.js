import { createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { zoneAtNoon } from '../server/test/support/time.js';
import { button, choose, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, charge, pay, tillSearch } from './support/till.js';

test('a cashier works a shift and counts it blind, and the owner corrects the count and closes the day', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy({ branch: { timeZone: zoneAtNoon() } });
  const name = pharmacy.cashier.profile.fullName;
  await createStockedProduct(pharmacy, { price: '10.00' });
  const [office, till] = [await openTablet(pharmacy.admin), await openTablet(pharmacy.cashier)];
  await expect(tillSearch(till)).toBeVisible();
  await expect(button(till, 'Start shift')).toBeHidden();
  await openTab(office, 'Admin');
  await office.getByRole('switch', { name: 'Shifts' }).click();

  await press(till, 'Start shift');
  await fillIn(till, { 'Opening float': 50 });
  await choose(dialog(till), 'Fresh from the safe');
  await press(till, 'Start with this float');
  await expect(button(till, 'My shift')).toBeVisible();
  await addToCart(till, 'Paracetamol');
  await charge(till);
  await pay(till, ['Cash']);
  await press(till, 'My shift');
  await press(till, 'Take cash out');
  await fillIn(till, { Amount: 20 });
  await choose(dialog(till), 'To the safe');
  await press(till, 'Save');

  await openTab(office, 'Finance');
  await press(office, 'Add expense');
  await fillIn(office, { Amount: 4 });
  await choose(dialog(office), 'Supplies');
  await expect(dialog(office).getByRole('radio', { name })).toBeChecked();
  await press(office, 'Save');
  await expect(words(office, 'Expense recorded')).toBeVisible();
  await expect(words(office, /still has a shift open/)).toBeVisible();

  await press(till, 'Count and end shift');
  await fillIn(till, { 'Counted cash': 3 });
  await expect(words(till, '$36.00')).toBeHidden();
  await press(till, 'End with this count');
  await expect(words(till, '$33.00 short')).toBeVisible();

  await press(office, new RegExp(`^${name}.*short`));
  await press(office, 'Correct float or count');
  await fillIn(office, { 'Right amount': 35, Reason: 'A digit was missed' });
  await press(office, 'Save');
  await expect(words(till, '$1.00 short')).toBeVisible();

  await press(office, 'Back');
  await press(office, 'Close the day');
  await fillIn(office, { 'Counted cash': 35 });
  await press(office, 'Close with this count');
  await expect(words(office, /Difference outside shifts\s*\$0\.00/)).toBeVisible();
  await expect(words(office, /Difference in shifts\s*−\$1\.00/)).toBeVisible();
});
