import { openCounter, sell } from '../server/test/support/sales.js';
import { button, field, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, charge, pay } from './support/till.js';

test('the sign-off warns of a reference used before, and a second Enter does not pass it', async ({
  openTablet,
}) => {
  const { pharmacist, branch, lines } = await openCounter({ rxRequired: true });
  const { receiptNo } = await sell(pharmacist, lines, { prescriptionRef: 'RX-204' });
  const page = await openTablet(pharmacist);
  await addToCart(page, 'Paracetamol');
  await charge(page);

  await field(page, 'Prescription reference').fill('rx 204');
  await page.keyboard.press('Enter');
  await expect(words(page, `${branch.name} · receipt ${receiptNo}`)).toBeVisible();
  await expect(field(page, 'Prescription reference')).not.toBeFocused();
  await page.keyboard.press('Enter');

  await field(page, 'Prescription reference').fill('rx 205');
  await expect(button(page, 'Approve')).toBeVisible();
  await field(page, 'Prescription reference').fill('rx 204');
  await press(page, 'Approve anyway');
  await pay(page, ['Cash']);
});
