import { readFile } from 'node:fs/promises';
import { createPatient } from '../server/test/support/patients.js';
import { pdfText } from '../server/test/support/pdfText.js';
import { createBranch, createPharmacy } from '../server/test/support/people.js';
import {
  backdateSupply,
  dispense,
  drawOf,
  handOver,
  openDispensary,
  reloadItem,
} from '../server/test/support/prescriptions.js';
import {
  createBatch,
  createProduct,
  createStockedProduct,
} from '../server/test/support/products.js';
import { sell } from '../server/test/support/sales.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { loseReply, muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';
import { charge, pay } from './support/till.js';

const [BARCODE, GENERIC_BARCODE, STRONGER_BARCODE] = [
  '5012345678900',
  '4006381333931',
  '5901234123457',
];

const card = (page, name) => page.getByRole('group', { name });

const openRecord = async page => {
  await openTab(page, 'Patients');
  await press(page, /^Samuel/);
};

const addMedicine = async (page, name) => {
  await press(page, 'Add a medicine');
  await press(dialog(page), new RegExp(`^${name}`));
};

const labelsAfter = async (page, act) => {
  const [download] = await Promise.all([page.waitForEvent('download'), act()]);
  return pdfText(await readFile(await download.path()));
};

const prescriptionsOf = async ({ pharmacist }, patient) =>
  (await pharmacist.get(`/patients/${patient.id}/prescriptions`)).items;

test('a paper prescription is entered, checked, labelled and paid for', async ({ openTablet }) => {
  const pharmacy = await createPharmacy();
  const patient = await createPatient(pharmacy, { allergies: ['Penicillin'] });
  await createStockedProduct(pharmacy, {
    name: 'Amoxicillin',
    form: 'Capsules',
    packSize: 21,
    price: '4.20',
    barcode: BARCODE,
  });
  const metformin = await createStockedProduct(pharmacy, { name: 'Metformin', qty: 2 });
  const riverside = await createBranch(pharmacy.tenant, { name: 'Riverside' });
  await createBatch({ branch: riverside }, metformin, { qty: 19 });
  const page = await openTablet(pharmacy.pharmacist);
  await openRecord(page);
  await press(page, 'New prescription');

  await fillIn(page, { Prescriber: 'Dr Amara Sesay' });
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await field(page, 'Prescriber').focus();
  await page.keyboard.type(`${BARCODE}\n`);
  await expect(words(card(page, 'Amoxicillin'), 'Pack checked')).toBeVisible();
  await press(page, /^Directions/);
  await choose(dialog(page), '3 times a day');
  await choose(dialog(page), '5 days');
  await fillIn(page, { 'Your own words': 'with food' });
  await press(page, 'Done');
  await expect(field(page, 'Capsules')).toHaveValue('15');

  await addMedicine(page, 'Metformin');
  await choose(page, 'One twice a day');
  await fillIn(card(page, 'Metformin'), { Days: 28, Repeats: 5 });
  await expect(words(page, '40 now, 16 owed')).toBeVisible();
  await expect(words(page, 'Riverside has 19 boxes.')).toBeVisible();
  await press(page, 'Remove Amoxicillin 500 mg');
  await expect(field(page, 'Tablets')).toHaveValue('56');
  await press(page, 'Undo');

  await press(page, 'Photo');
  await press(page, 'Use camera');
  await press(page, 'Take photo');
  await expect(button(page, 'Remove')).toBeVisible();
  await press(dialog(page), 'Close');

  await press(page, 'Label and take payment');
  await dialog(page).getByRole('textbox').fill('Has taken it since without a reaction');
  await press(page, 'Use this reason');
  const labels = await labelsAfter(page, () => tapQuickly(button(page, 'Label and take payment')));
  expect(labels).toMatch(/with\s+food/i);
  await press(page, 'Charge $7.80');
  await pay(page, ['Card']);

  await expect
    .poll(() => prescriptionsOf(pharmacy, patient))
    .toMatchObject([
      {
        prescriber: 'Dr Amara Sesay',
        photos: [{}],
        items: [
          { units: 56, suppliedUnits: 40, owedUnits: 16, repeatsLeft: 5, waitingUnits: 0 },
          { units: 15, daysSupply: 5, status: 'used_up' },
        ],
      },
    ]);
});

test('a repeat takes five taps from the search to the label and the till’s payment', async ({
  openTablet,
}) => {
  const pharmacy = await openDispensary({ repeats: 5 });
  const { pharmacist, patient, item } = pharmacy;
  const first = await dispense(pharmacist, patient, [drawOf(item)]);
  await handOver(pharmacist, first);
  await backdateSupply(first, 26);
  const page = await openTablet(pharmacist);
  await openTab(page, 'Patients');
  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate(() => window.addEventListener('pointerdown', () => window.countTap(), true));

  await field(page, 'Name, phone or birth date').click();
  await page.keyboard.type('oconnor');
  await press(page, /^Samuel/);
  await press(page, 'Repeat');
  const labels = await labelsAfter(page, () => press(page, 'Label and take payment'));
  await charge(page);

  await expect(dialog(page).getByRole('radio', { name: 'Cash' })).toBeVisible();
  expect(taps).toBe(5);
  expect(labels).toContain('Amlodipine');
  expect(await reloadItem(pharmacy, patient, item)).toMatchObject({ repeatsLeft: 4 });
});

test('a wrong pack is refused, and a generic is supplied once although the reply is lost', async ({
  openTablet,
}) => {
  const pharmacy = await openDispensary(
    { repeats: 5 },
    { name: 'Istin', genericName: 'Amlodipine' },
  );
  const generic = { name: 'Amlodipine', packSize: 28 };
  await createStockedProduct(pharmacy, {
    ...generic,
    strength: '10 mg',
    barcode: STRONGER_BARCODE,
  });
  const product = await createStockedProduct(pharmacy, {
    ...generic,
    strength: '5 mg',
    barcode: GENERIC_BARCODE,
  });
  await createBatch(pharmacy, product, { batchNo: 'K9', expiresInDays: 600 });
  const page = await openTablet(pharmacy.pharmacist);
  await openRecord(page);
  await press(page, 'Dispense');
  await expect(button(page, 'Label and set aside')).toBeEnabled();

  await page.keyboard.type(`${STRONGER_BARCODE}\n`);
  await expect(words(page, /^Wrong strength/)).toBeVisible();
  await expect(button(page, 'Label and set aside')).toBeDisabled();
  await press(page, 'Leave it out');
  await page.keyboard.type(`010${GENERIC_BARCODE}10K9\n`);
  await expect(words(page, 'In place of Istin 5 mg')).toBeVisible();
  await expect(words(page, /lot K9/)).toBeVisible();

  const mend = await loseReply(page, /dispensings$/);
  await press(page, 'Label and set aside');
  await expect(words(page, /^Not confirmed yet/)).toBeVisible();
  await press(page, 'Label and take payment');
  expect(await labelsAfter(page, mend)).toContain('Amlodipine');
  await expect(words(page, '28 set aside')).toBeVisible();
  expect((await pharmacy.pharmacist.get('/orders')).items).toHaveLength(1);
});

test('a repeat that another tablet has just supplied is not supplied unseen', async ({
  openTablet,
}) => {
  const pharmacy = await openDispensary({ repeats: 5, daysSupply: null });
  const { pharmacist, patient, item } = pharmacy;
  const page = await openTablet(pharmacist);
  await muteLiveUpdates(page);
  await openRecord(page);
  await press(page, 'Dispense');
  await expect(button(page, 'Label and set aside')).toBeEnabled();

  await dispense(pharmacist, patient, [drawOf(item)]);
  await press(page, 'Label and set aside');
  await expect(words(page, '28 are already set aside in Orders.')).toBeVisible();
  await expect(button(page, 'Label and set aside')).toBeDisabled();
  expect(await reloadItem(pharmacy, patient, item)).toMatchObject({ suppliedUnits: 28 });

  await press(page, 'I have checked');
  await press(page, /^More for Amlodipine/);
  await press(page, 'Supply another quantity now');
  await fillIn(page, { 'Quantity to supply now': 7 });
  await press(page, 'Label and set aside');
  await expect(words(page, /^21 owed/)).toBeVisible();
});

test('stock that was sold meanwhile is owed, and nothing typed is lost', async ({ openTablet }) => {
  const pharmacy = await openDispensary();
  const product = await createStockedProduct(pharmacy, { qty: 1 });
  const page = await openTablet(pharmacy.pharmacist);
  await muteLiveUpdates(page);
  await openRecord(page);
  await press(page, 'New prescription');
  await addMedicine(page, 'Paracetamol');
  await press(page, 'Label and set aside');
  await expect(words(page, 'Finish the fields marked in red.')).toBeVisible();
  await choose(page, 'Dr Amara Sesay');
  await choose(page, 'One as needed');
  await expect(words(page, 'Finish the fields marked in red.')).toBeHidden();

  await sell(pharmacy.cashier, [{ productId: product.id, qty: 1 }]);
  await press(page, 'Label and set aside');
  await expect(words(page, 'None in stock, 20 owed')).toBeVisible();
  await press(page, /^Owe/);
  await expect(words(page, /^20 owed/)).toBeVisible();
});

test('a prescription is put on file, corrected and cancelled, and an admin only reads it', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createPatient(pharmacy);
  await createProduct(pharmacy, { name: 'Ramipril', strength: '5 mg', packSize: 28 });
  const page = await openTablet(pharmacy.pharmacist);
  await openRecord(page);
  await press(page, 'New prescription');
  await press(page, 'None known');
  await expect(words(page, 'No known allergies')).toBeVisible();
  await fillIn(page, { Prescriber: 'Dr Okoye' });
  await addMedicine(page, 'Ramipril');
  await choose(page, 'One in the morning');
  await tapQuickly(button(page, 'Only put on file'));

  await press(page, /^More for Dr Okoye/);
  await press(page, 'Correct prescription');
  await fillIn(page, { Repeats: 2, 'Reason for the correction': 'Missed the repeats' });
  await press(page, 'Save');
  await expect(words(page, /2 repeats left/)).toBeVisible();

  const office = await openTablet(pharmacy.admin);
  await openRecord(office);
  await expect(words(office, 'Corrected: Missed the repeats')).toBeVisible();
  await expect(button(office, /^(New prescription|Dispense|More for|Ramipril)/)).toHaveCount(0);

  await press(page, /^More for Dr Okoye/);
  await press(page, 'Cancel prescription');
  await choose(page, 'Stopped by the prescriber');
  await press(page, 'Cancel prescription');
  await press(office, 'Past prescriptions');
  await expect(words(office, 'Cancelled: Stopped by the prescriber')).toBeVisible();
});
