import { createPatient } from '../server/test/support/patients.js';
import { createPharmacy } from '../server/test/support/people.js';
import { openCounter } from '../server/test/support/sales.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  heading,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addToCart, charge, pay } from './support/till.js';

const search = (page, typed) => field(page, 'Name, phone or birth date').fill(typed);

test('a pharmacist adds a patient, keeps a colleague’s allergy and merges a twin', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const { pharmacist } = pharmacy;
  const page = await openTablet(pharmacist);
  await openTab(page, 'Patients');
  await search(page, 'ruth adeyemi');
  await press(page, 'Add patient');
  await fillIn(page, { 'Birth date': '3/4/54' });
  await press(page, 'Save');
  await choose(page, '3 Apr 1954');
  await tapQuickly(button(page, 'Save'));
  await expect(heading(page, 'Ruth Adeyemi')).toBeVisible();
  await expect(words(page, 'Not yet asked about allergies')).toBeVisible();

  await press(page, 'Edit allergies');
  await fillIn(page, { 'Allergic to': 'Penicillin' });
  const [{ id }] = (await pharmacist.get('/patients')).items;
  await pharmacist.patch(`/patients/${id}`, { allergies: ['Latex'] });
  await press(page, 'Save');
  await expect(words(page, 'Allergic to Penicillin, Latex')).toBeVisible();

  await press(page, 'Add a note');
  await fillIn(dialog(page), { Notes: 'Needs large print' });
  await press(page, 'Save');
  await expect(button(page, 'Edit notes')).toBeVisible();

  const twin = { fullName: 'R. Adeyemi', dob: '1954-04-03', allergies: ['Codeine'] };
  await createPatient(pharmacy, twin);
  await press(page, 'Compare');
  await expect(words(dialog(page), 'Allergic to Codeine')).toBeVisible();
  await tapQuickly(button(page, 'Merge records'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(words(page, 'Allergic to Penicillin, Latex, Codeine')).toBeVisible();
  expect((await pharmacist.get('/patients')).items).toMatchObject([{ id }]);
});

test('a cashier’s patient stays on a sale through a hold and a restart', async ({ openTablet }) => {
  const { cashier, pharmacist, product } = await openCounter();
  const page = await openTablet(cashier);
  await addToCart(page, product.name);
  await press(page, 'Choose patient');
  await search(page, '207 555 0195');
  await press(page, 'Add patient');
  await expect(field(page, 'Phone')).toHaveValue('207 555 0195');
  await fillIn(page, { 'Full name': 'Omar Siddiqui' });
  await press(page, 'Save');
  await expect(words(page, 'For Omar Siddiqui')).toBeVisible();

  await press(page, 'Hold');
  await page.reload();
  await press(page, /^Held/);
  await press(page, /For Omar Siddiqui/);
  await charge(page);
  await pay(page, ['Cash']);
  await press(page, 'View receipt');
  await expect(words(page, 'For Omar Siddiqui')).toBeVisible();

  const [{ id }] = (await pharmacist.get('/patients')).items;
  expect((await pharmacist.get(`/patients/${id}/history`)).items).toHaveLength(1);
});
