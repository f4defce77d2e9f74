import { collectedAgo, createSharer } from '../server/test/support/followUps.js';
import { addPressure } from '../server/test/support/health.js';
import { createPatient } from '../server/test/support/patients.js';
import { openDispensary } from '../server/test/support/prescriptions.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a pharmacist calls a late walk-in, undoes the outcome, and loses a row when sharing stops', async ({
  openTablet,
}) => {
  const shop = await openDispensary();
  const patient = await createPatient(shop, { fullName: 'Victor Hale', phone: '+1 207 555 0163' });
  await collectedAgo({ ...shop, patient }, 40);
  const person = await createSharer(shop, 'bp', { fullName: 'Gloria Tembo' });
  await addPressure(person, 186, 104);

  const page = await openTablet(shop.pharmacist);
  await openTab(page, 'Patients');
  await openTab(page, 'Follow-up');
  await expect(words(page, 'Pressure was 186/104')).toBeVisible();
  await press(page, /^Victor Hale/);
  await expect(words(page, 'Call +1 207 555 0163')).toBeVisible();
  await press(page, /28 of 41 days/);
  await expect(words(dialog(page), '28 ÷ 41 = 68%')).toBeVisible();
  await press(dialog(page), 'Close');

  await press(page, 'Record the outcome');
  await choose(page, 'Coming in');
  await choose(page, '30 days');
  await fillIn(page, { 'Note (optional)': 'On Friday' });
  await tapQuickly(button(page, 'Save'));
  await expect(button(page, /^Victor Hale/)).toBeHidden();
  await expect(words(page, 'On Friday')).toBeVisible();
  await button(page, 'Undo this outcome').click();
  await press(dialog(page), 'Undo the outcome');
  await expect(button(page, /^Victor Hale/)).toBeVisible();

  await press(page, /^Gloria Tembo/);
  await press(page, 'Record the outcome');
  await person.patch(`/enrollments/${person.enrollment.id}`, { sharedWithPharmacy: false });
  await expect(words(page, '186/104')).toBeHidden();
});
