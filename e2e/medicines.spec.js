import { inZone } from '@ambervial/domain/time';
import { createPharmacy, createStaff } from '../server/test/support/people.js';
import {
  choose,
  dialog,
  fillIn,
  getSurroundings,
  openTab,
  pickDate,
  press,
  words,
} from './support/actions.js';
import { group, patientAtNoon, savedFor } from './support/doses.js';
import { expect, test } from './support/fixtures.js';
import { expectRemindersAt } from './support/reminders.js';

test('saving a first medicine asks to remind, and its reminders are then set', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon();
  const page = await openTablet(patient, { surroundings: { reminderPermission: 'unasked' } });
  await openTab(page, 'Medicines');
  await press(page, 'Add medicine');
  await fillIn(page, { Name: 'Warfarin', Dose: '.25', 'Stock at home': 12 });
  await choose(page, 'On chosen days');
  await press(page, 'Save');
  await expect(words(page, 'Choose at least one day.')).toBeVisible();
  expect((await getSurroundings(page)).reminderPermission).toBe('unasked');

  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await press(page, 'Save');

  const daysToMonday = 8 - inZone(Date.now(), patient.profile.timeZone).weekday;
  await expect(words(page, `${daysToMonday + 48 * 7} days left`)).toBeVisible();
  await expectRemindersAt(page, patient, ['08:00']);
});

test('refusing notifications is explained', async ({ openTablet }) => {
  const page = await openTablet(await patientAtNoon({}), {
    surroundings: { reminderPermission: 'unasked', refusesReminders: true },
  });
  await openTab(page, 'Medicines');
  await press(page, 'Turn on reminders');
  await expect(words(page, 'Reminders are off')).toBeVisible();
});

test('reminders follow an edit, a stop and a resume, and the edit keeps a dose logged meanwhile', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({ times: ['18:00'] });
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  await press(page, 'Edit');
  await pickDate(page, 'Time 1', '19:15');
  await patient.post('/dose-logs', {
    medicineId: patient.medicines[0].id,
    scheduledAt: new Date(),
    status: 'taken',
  });
  await press(page, 'Save');
  await expectRemindersAt(page, patient, ['19:15']);
  expect((await savedFor(patient)).stock).toEqual([19]);

  await press(page, 'Stop taking');
  await press(dialog(page), 'Stop taking');
  await expectRemindersAt(page, patient, []);
  await openTab(page, 'Stopped');
  await press(page, 'Resume');
  await expectRemindersAt(page, patient, ['19:15']);
});

test('reminders follow an edit made elsewhere while a staff workspace is open, and end at sign-out', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({ times: ['18:00'] });
  const page = await openTablet(await createStaff(await createPharmacy(), 'procurement', patient));
  await expectRemindersAt(page, patient, ['18:00']);
  await patient.patch(`/medicines/${patient.medicines[0].id}`, { times: ['20:00'] });
  await expectRemindersAt(page, patient, ['20:00']);

  await openTab(page, 'Account');
  await press(page, 'Sign out');
  await expectRemindersAt(page, patient, []);
});

test('a reminder’s Take logs the dose, and the calendar can undo it', async ({ openTablet }) => {
  const patient = await patientAtNoon({ times: ['18:00'] });
  const page = await openTablet(patient);
  const drawer = page.locator('#drawer');
  await drawer.getByText('Dev', { exact: true }).click();
  await drawer.getByRole('button', { name: 'Take' }).first().click();
  await drawer.getByText('Dev', { exact: true }).click();
  await expect.poll(() => savedFor(patient)).toEqual({ logs: ['taken'], stock: [19] });

  await openTab(page, 'Medicines');
  await openTab(page, 'Calendar');
  await expect(words(page, '1 of 1 dose taken (100%)')).toBeVisible();
  await press(group(page, 'Amlodipine 5 mg, 18:00'), 'Undo');
  await expect.poll(() => savedFor(patient)).toEqual({ logs: [], stock: [20] });
});

test('an as-needed dose and added stock both change what is at home', async ({ openTablet }) => {
  const patient = await patientAtNoon({ schedule: 'as_needed', unitsPerDose: 2 });
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  await press(page, 'Log a dose now');
  await expect(words(page, '18 tablets')).toBeVisible();

  await press(page, 'Log an earlier dose');
  await pickDate(page, 'Taken at', '2099-01-01T08:00');
  await press(page, 'Save');
  await expect(words(page, 'Choose a time that has already passed.')).toBeVisible();
  await pickDate(page, 'Taken at', `${patient.medicines[0].startDate}T07:00`);
  await press(page, 'Save');
  await expect(group(page, 'Amlodipine 5 mg, 07:00')).toContainText('Taken');

  await press(page, 'Add stock');
  await fillIn(page, { 'Amount to add': 28 });
  await press(page, 'Add');
  await expect(words(page, '44 tablets')).toBeVisible();
});
