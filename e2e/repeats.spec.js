import { readFile } from 'node:fs/promises';
import { createPatient } from '../server/test/support/patients.js';
import { pdfText } from '../server/test/support/pdfText.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { medicinesOf, stockTablets } from '../server/test/support/repeats.js';
import { button, choose, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { expectRemindersAt } from './support/reminders.js';
import {
  addToCart,
  handOver,
  item,
  openAsStaff,
  photographPrescription,
  submitOrder,
  todayCard,
} from './support/shopping.js';
import { charge, pay } from './support/till.js';

const approveWithReason = async (desk, reason) => {
  await expect(button(desk, 'Give a reason')).toBeVisible();
  await press(desk, /^Approve/);
  await dialog(desk).getByRole('textbox').fill(reason);
  await press(desk, 'Use this reason');
  await press(desk, /^Approve/);
};

test('a mother’s order is checked against her child’s record, and its photo goes on that file', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const mother = await createPerson({ homeBranchId: pharmacy.branch.id });
  const child = await createPatient(pharmacy, {
    fullName: 'Mateo Cruz',
    dob: '2019-05-30',
    allergies: ['Penicillin'],
  });
  await stockTablets(pharmacy, { name: 'Amoxicillin', strength: '250 mg', packSize: 14 });
  const [home, desk] = await Promise.all([openTablet(mother), openTablet(pharmacy.pharmacist)]);

  await openTab(home, 'Pharmacy');
  await addToCart(home, 'Amoxicillin');
  await press(home, 'Checkout');
  await photographPrescription(home);
  await choose(home, 'Someone else');
  await fillIn(home, { 'Their full name': 'Mateo Cruz' });
  await press(home, 'Submit order');
  await expect(words(home, /^Give the birth date/)).toBeVisible();
  await fillIn(home, { 'Their birth date': '30/5/2019' });
  const orderTitle = await submitOrder(home);

  await openAsStaff(desk, ['Rx review'], orderTitle);
  await expect(button(desk, /^Approve/)).toBeDisabled();
  await press(desk, 'Choose the record');
  await item(dialog(desk), 'Mateo Cruz').click();
  await press(desk, 'Put on file');
  await fillIn(desk, { Prescriber: 'Dr Priya Raman' });
  await choose(desk, 'One twice a day');
  await press(desk, 'Save');
  await expect(words(desk, /^On file: Dr Priya Raman/)).toBeVisible();
  await approveWithReason(desk, 'The rash was viral');

  await expect(words(home, 'Ready for pickup')).toBeVisible();
  expect(
    (await pharmacy.pharmacist.get(`/patients/${child.id}/prescriptions`)).items,
  ).toMatchObject([{ photos: [{}], items: [{ units: 14, daysSupply: 7, status: 'used_up' }] }]);
  expect((await mother.get('/me/prescriptions')).items).toEqual([]);
});

test('a walk-in’s paper leads to a label, a sale, a linked app, a reminder and a repeat', async ({
  openTablet,
}) => {
  test.slow();
  const pharmacy = await createPharmacy();
  const person = await createPerson();
  await stockTablets(pharmacy);
  const [home, desk] = await Promise.all([openTablet(person), openTablet(pharmacy.pharmacist)]);

  await test.step('the paper is dispensed, labelled and sold', async () => {
    await openTab(desk, 'Patients');
    await item(desk, 'Add patient').click();
    await fillIn(desk, { 'Full name': person.profile.fullName });
    await press(desk, 'Save');
    await press(desk, 'New prescription');
    await fillIn(desk, { Prescriber: 'Dr Amara Sesay' });
    await press(desk, 'Add a medicine');
    await press(dialog(desk), /^Amlodipine/);
    await choose(desk, 'One in the morning');
    await fillIn(desk, { Repeats: 1 });
    const [labels] = await Promise.all([
      desk.waitForEvent('download'),
      press(desk, 'Label and take payment'),
    ]);
    expect(await pdfText(await readFile(await labels.path()))).toMatch(
      /1\s+tablet\s+in\s+the\s+morning/i,
    );
    await charge(desk);
    await pay(desk, ['Cash']);
  });

  await test.step('her code links the record', async () => {
    await openTab(home, 'Account');
    await press(home, /My pharmacy records/);
    await press(home, 'Show a code');
    const code = await home.getByText(/^\d{3} \d{3} \d{3}$/).textContent();
    await openTab(desk, 'Patients');
    await item(desk, person.profile.fullName).click();
    await press(desk, 'Link to their app');
    await fillIn(dialog(desk), { 'Code from their app': code });
    await press(dialog(desk), 'Link');
    await expect(words(home, `In the name of ${person.profile.fullName}`)).toBeVisible();
  });

  await test.step('one tap sets the reminders and the stock', async () => {
    await openTab(home, 'Today');
    const offer = todayCard(home, 'Add Amlodipine 5 mg to your medicines?');
    await expect(offer).toContainText('1 tablet in the morning');
    expect(await medicinesOf(person)).toEqual([]);
    await press(offer, 'Add');
    await expectRemindersAt(home, person, ['08:00']);
    expect(await medicinesOf(person)).toMatchObject([{ times: ['08:00'], stockCount: 28 }]);
  });

  await test.step('the repeat is ordered without a photo, reviewed and handed over', async () => {
    await openTab(home, 'Medicines');
    await openTab(home, 'Prescriptions');
    await expect(words(home, '1 repeat left')).toBeVisible();
    await press(home, 'Refill');
    await expect(words(home, /^No photo is needed/)).toBeVisible();
    const orderTitle = await submitOrder(home);
    await openAsStaff(desk, ['Rx review'], orderTitle);
    await approveWithReason(desk, 'Going abroad');
    await handOver(desk, orderTitle);
  });

  await openTab(home, 'Today');
  await press(todayCard(home, 'Top up your stock of Amlodipine 5 mg?'), 'Top up');
  await expect.poll(() => medicinesOf(person)).toMatchObject([{ stockCount: 56 }]);
  await press(todayCard(home, 'You have used the last repeat of Amlodipine 5 mg'), 'View');
  await expect(words(home, 'Used up')).toBeVisible();
});
