import { addDays, dateIn } from '@ambervial/domain/time';
import { TAPER } from '../server/test/support/medicines.js';
import { createLinkedPatient } from '../server/test/support/patients.js';
import { createPharmacy } from '../server/test/support/people.js';
import { createProduct } from '../server/test/support/products.js';
import {
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  pickDate,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { patientAtNoon } from './support/doses.js';
import { expect, test } from './support/fixtures.js';

const BARCODE = '5012345678900';
const PRODUCTS = [
  ['Prednisolone', '5 mg', 'Tablets', 28],
  ['Insulin', '30/70', 'Pens', 5],
  ['Salbutamol', '100 mcg', 'Inhaler', 1],
  ['Latanoprost', '0.005%', 'Eye drops', 1],
  ['Ferrous sulfate', '200 mg', 'Tablets', 28],
  ['Metformin', '500 mg', 'Tablets', 56],
  ['Ramipril', '5 mg', 'Capsules', 28, BARCODE],
];

const openMedicines = async (openTablet, ...medicines) => {
  const [patient, pharmacy] = await Promise.all([patientAtNoon(...medicines), createPharmacy()]);
  for (const [name, strength, form, packSize, barcode] of PRODUCTS) {
    await createProduct(pharmacy, { name, strength, form, packSize, barcode });
  }
  await patient.patch('/me', { homeBranchId: pharmacy.branch.id });
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  const saved = async () => (await patient.get('/medicines')).items;
  return { page, saved, today: dateIn(Date.now(), patient.profile.timeZone) };
};

/** Types where the focus is, after a tap on the field if it has a `label`. */
const type = async (page, text, label) => {
  if (label) {
    await field(page, label).click();
  }
  await page.locator('input:focus').fill(text);
};

// What is left to do for each once its name has been picked.
const SEVEN = {
  Prednisolone: async page => {
    await press(page, 'The dose changes in steps');
    await type(page, '4');
    await type(page, '5', 'Days in step 1');
    for (const tablets of ['3', '2', '1']) {
      await press(page, 'Add a step');
      await type(page, tablets);
    }
    await type(page, '50', 'Stock at home');
  },
  Insulin: async page => {
    await choose(page, 'Twice a day');
    await press(page, 'A different dose at each time');
    await type(page, '18');
    await type(page, '10', 'Dose at 20:00');
    await pickDate(page, 'Time 2', '18:00');
    await type(page, '300', 'Stock at home');
  },
  Salbutamol: async page => {
    await type(page, '2', 'Dose');
    await choose(page, 'As needed');
    await type(page, '8', 'Most in 24 hours');
  },
  Latanoprost: async page => {
    await choose(page, 'Bedtime');
    await type(page, 'Left eye', 'Instructions');
    await press(page, 'Dates and colour');
    await press(page, '28 days from today');
  },
  Ferrous: page => choose(page, 'Every few days'),
  Metformin: async page => {
    await choose(page, 'Twice a day');
    await type(page, 'With food', 'Instructions');
  },
  Ramipril: () => {},
};

test('seven medicines, a taper and insulin among them, are seven rows in under 50 taps', async ({
  openTablet,
}) => {
  const { page, saved, today } = await openMedicines(openTablet);
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps += 1), true),
  );
  const taps = {};

  for (const [name, fillInTheRest] of Object.entries(SEVEN)) {
    await page.evaluate(() => (window.taps = 0));
    await press(page, 'Add medicine');
    await type(page, name.slice(0, 4));
    await page
      .getByRole('group', { name: 'From your pharmacy' })
      .getByRole('button', { name })
      .click();
    await fillInTheRest(page);
    await press(page, 'Save');
    await expect(field(page, 'Name')).toBeHidden();
    taps[name] = await page.evaluate(() => window.taps);
  }

  expect(taps).toEqual({
    Prednisolone: 9,
    Insulin: 9,
    Salbutamol: 6,
    Latanoprost: 7,
    Ferrous: 4,
    Metformin: 5,
    Ramipril: 3,
  });
  expect(await saved()).toMatchObject([
    { name: 'Ferrous sulfate', schedule: 'interval', everyDays: 2, stockCount: 28 },
    { unit: 'unit', unitsByTime: { '08:00': 18, '18:00': 10 }, stockCount: 300 },
    { unit: 'drop', times: ['21:00'], stockCount: null, discardOn: addDays(today, 28) },
    { strength: '500 mg', times: ['08:00', '20:00'], dose: 'With food' },
    { ...TAPER, endDate: addDays(today, 19), runsOutOn: null },
    { unit: 'capsule', productId: expect.any(String) },
    { unit: 'puff', schedule: 'as_needed', unitsPerDose: 2, maxPerDay: 8 },
  ]);
  for (const shown of ['18:00 10 units', '10 days left', 'Step 1 of 4', 'Lasts the course']) {
    await expect(words(page, shown)).toBeVisible();
  }

  const [chart] = await Promise.all([page.waitForEvent('download'), press(page, 'Print my list')]);
  expect(chart.suggestedFilename()).toBe(`my-medicines-${today}.pdf`);
});

test('someone who has only linked their record gets that pharmacy’s suggestions', async ({
  openTablet,
}) => {
  const [patient, pharmacy] = await Promise.all([patientAtNoon(), createPharmacy()]);
  await createProduct(pharmacy, { name: 'Ramipril' });
  await createLinkedPatient(pharmacy, patient);
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  await press(page, 'Add medicine');
  await type(page, 'Rami');
  await expect(page.getByRole('group', { name: 'From your pharmacy' })).toContainText('Ramipril');
});

test('a scanned box fills in the form, and another strength is no longer that product', async ({
  openTablet,
}) => {
  const { page, saved } = await openMedicines(openTablet);
  await press(page, 'Add medicine');
  await page.getByRole('button', { name: 'Scan' }).click();
  await setSurroundings(page, { heldCode: BARCODE });
  await expect(dialog(page)).toBeHidden();
  await expect(field(page, 'Stock at home')).toHaveValue('28');

  await fillIn(page, { Strength: '10 mg' });
  await press(page, 'Save');
  await expect.poll(saved).toMatchObject([{ name: 'Ramipril', unit: 'capsule', productId: null }]);
});

test('a taper’s steps and colour are edited, with a slip shown at its field', async ({
  openTablet,
}) => {
  const { page, saved, today } = await openMedicines(openTablet, TAPER);
  await press(page, 'Edit');
  await press(page, 'Remove step 3');
  await fillIn(page, { 'Days in step 2': 7, 'Dose in step 3': '' });
  await press(page, 'Save');
  await expect(field(page, 'Dose in step 3')).toHaveAttribute('aria-invalid', 'true');

  await fillIn(page, { 'Dose in step 3': '.5' });
  await choose(page, 'Red');
  await press(page, 'Save');
  await expect(words(page, '½ tablet')).toBeVisible();
  expect(await saved()).toMatchObject([{ color: 'red', endDate: addDays(today, 16) }]);
});

test('steps added to a medicine that has been taken for years count from today', async ({
  openTablet,
}) => {
  const { page, saved, today } = await openMedicines(openTablet, { startDate: '2024-01-01' });
  await press(page, 'Edit');
  await press(page, 'The dose changes in steps');
  await fillIn(page, { 'Dose in step 1': 2, 'Days in step 1': 7 });
  await press(page, 'Save');
  await expect.poll(saved).toMatchObject([{ startDate: today, endDate: addDays(today, 6) }]);
});
