import { readFile } from 'node:fs/promises';
import { addPressure, createPatient, valuesOf } from '../server/test/support/health.js';
import { addMedicine } from '../server/test/support/medicines.js';
import { pdfText } from '../server/test/support/pdfText.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { daysAgo, zoneAtNoon } from '../server/test/support/time.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  heading,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { todayCard } from './support/shopping.js';

const save = async (page, values) => {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).fill(String(value));
  }
  await press(page, 'Save');
};

test('check 2: 150/95 and 148/92 are above target, and the evidence shows an average of 149/94', async ({
  openTablet,
}) => {
  const patient = await createPatient(['bp'], { timeZone: zoneAtNoon() });
  await addPressure(patient, 150, 95, 2);
  const page = await openTablet(patient);
  await press(todayCard(page, 'Blood pressure reading due'), /^Log/);
  await save(page, { Systolic: 148, Diastolic: 92 });
  await expect(todayCard(page, 'Blood pressure reading due')).toBeHidden();

  await press(page, 'Open Blood pressure');
  await expect(words(page, 'Today’s reading is done')).toBeVisible();
  await expect(words(page, 'Above target')).toBeVisible();
  await press(page, 'How is this worked out?');
  for (const text of [
    '149/94',
    'Diastolic: 187 ÷ 2 = 93.5',
    '150/95',
    '148/92',
    'Below 130/80',
    '2025 AHA/ACC Guideline',
  ]) {
    await expect(dialog(page)).toContainText(text);
  }
});

test('check 3: a diastolic of 130 with a systolic of 120 cannot be saved', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Health');
  await press(page, 'Add reading');
  await save(page, { Systolic: 120, Diastolic: 130 });
  await expect(words(page, 'Diastolic must be lower than systolic.')).toBeVisible();

  await save(page, { Systolic: 270, Diastolic: 150 });
  await expect(dialog(page)).toContainText('Enter a value from 60 to 260.');
  await expect(dialog(page)).toContainText('Seek urgent care now.');
  expect(await valuesOf(person, 'bp')).toEqual([]);
});

test('check 12: syncing twice makes no duplicates, and revoked access stops sync and keeps the readings', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const healthLog = Array.from({ length: 25 }, (_, day) => ({
    type: 'weight',
    externalId: `scale-${day}`,
    value1: 81,
    takenAt: daysAgo(day),
  }));
  const healthDays = [{ type: 'steps', date: daysAgo(2).slice(0, 10), value1: 6400 }];
  const page = await openTablet(person, { surroundings: { healthLog, healthDays } });
  const expectSaved = async weights =>
    expect([await valuesOf(person, 'weight'), await valuesOf(person, 'steps')]).toEqual([
      weights,
      [6400],
    ]);

  await openTab(page, 'Health');
  await press(page, 'Sync');
  await press(page, 'Yes, they are mine');
  await expect(dialog(page)).toContainText('25 new');
  await press(page, 'Done');
  await press(page, 'Sync');
  await expect(dialog(page)).toContainText('No new records were found.');
  await expectSaved(Array(25).fill(81));

  await setSurroundings(page, { healthDenied: true });
  await press(page, 'Sync again');
  await expect(dialog(page)).toContainText('sync has stopped');
  await expectSaved(Array(25).fill(81));

  // Connecting again reads the whole period once more.
  await setSurroundings(page, { healthDenied: false });
  await press(page, 'Yes, they are mine');
  await expect(dialog(page)).toContainText('No new records were found.');
  await expectSaved(Array(25).fill(81));

  await setSurroundings(page, {
    healthLog: [...healthLog, { ...healthLog[0], value1: 80 }, { ...healthLog[1], deleted: true }],
  });
  await press(page, 'Sync again');
  await expect(dialog(page)).toContainText('1 updated, 1 removed');
  await expectSaved([80, ...Array(23).fill(81)]);
});

test('connected health asks for consent on each tablet, and can be turned off in Account', async ({
  openTablet,
}) => {
  const person = await createPerson({ healthConnectOn: true });
  const page = await openTablet(person);
  const toggle = page.getByRole('switch', { name: 'Connected health' });
  await openTab(page, 'Account');
  await toggle.click();
  await press(page, 'Yes, they are mine');
  await expect(dialog(page)).toContainText('Last sync');
  await press(page, 'Done');
  await expect(toggle).toBeChecked();

  await toggle.click();
  await expect.poll(async () => (await person.get('/me')).profile.healthConnectOn).toBe(false);
});

test('offline from a cold start, Health opens and a new reading counts at once, then arrives once', async ({
  openTablet,
}) => {
  const patient = await createPatient(['bp'], { timeZone: zoneAtNoon() });
  await addPressure(patient, 126, 78, 2);
  const page = await openTablet(patient);
  await expect(todayCard(page, 'Blood pressure reading due')).toBeVisible();
  await openTab(page, 'Health');
  await expect(heading(page, 'Recent readings')).toBeVisible();
  await setSurroundings(page, { offline: true });
  await page.reload();

  await openTab(page, 'Health');
  await expect(page.getByRole('img', { name: 'from 126/78 to 126/78' })).toBeVisible();
  await press(page, 'Add reading');
  await save(page, { Systolic: 180, Diastolic: 80 });
  await expect(words(page, 'Waiting to send')).toBeVisible();
  await expect(page.getByRole('img', { name: 'from 126/78 to 180/80' })).toBeVisible();

  await page.reload();
  await expect(words(page, 'Very high blood pressure: 180/80')).toBeVisible();
  await expect(words(page, '153/79')).toBeVisible();
  await expect(todayCard(page, 'Blood pressure reading due')).toBeHidden();
  await press(todayCard(page, 'Blood pressure is high'), /^View/);
  await expect(words(page, 'Waiting to send')).toBeVisible();

  await setSurroundings(page, { offline: false });
  await expect(words(page, 'Waiting to send')).toBeHidden();
  expect(await valuesOf(patient, 'bp')).toEqual([180, 126]);
  await press(page, 'Back');
  await expect(words(page, '153/79')).toBeVisible();
  await expect(todayCard(page, 'Blood pressure is high')).toBeHidden();
});

test('a reading is typed with a comma, read off the chart, corrected and deleted', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person);
  await openTab(page, 'Health');
  await press(page, 'Add reading');
  await choose(page, 'Weight');
  await save(page, { Weight: '38,5' });
  await page.getByRole('img', { name: 'Weight over 30 days' }).click();
  await expect(words(page, /: 38\.5 kg$/)).toBeVisible();

  await press(page, /^Edit 38\.5 kg/);
  await save(page, { Weight: 83.5 });
  await press(page, /^Delete 83\.5 kg/);
  await press(dialog(page), 'Delete');
  await expect(words(page, 'Add your first reading')).toBeVisible();
  expect(await valuesOf(person, 'weight')).toEqual([]);
});

test('a person chooses a pharmacy, joins a program that it offers, and can still read it after leaving', async ({
  openTablet,
}) => {
  const { tenant } = await createPharmacy({ programsEnabled: ['workout'] });
  const page = await openTablet(await createPerson());
  await openTab(page, 'Health');
  await openTab(page, 'Programs');
  await press(page, 'Choose my pharmacy');
  await dialog(page).getByRole('searchbox').fill(tenant.name);
  await press(page, new RegExp(tenant.name));
  await expect(button(page, /^Join /)).toHaveCount(1);
  await press(page, 'Join Workout');
  await fillIn(page, { 'Active minutes a week': 90 });
  await press(page, 'Join');

  await press(page, 'Log');
  await save(page, { 'Active minutes': 95 });
  await expect(words(page, 'You have reached this week’s target')).toBeVisible();

  await press(page, 'Leave');
  await press(dialog(page), 'Leave');
  await press(page, 'Earlier programs');
  await choose(page, 'Workout');
  await expect(words(page, 'You have left this program.')).toBeVisible();
  await expect(words(page, 'of 90 active minutes this week')).toBeVisible();
});

test('the summary for a clinician is shared as a PDF of the chosen period', async ({
  openTablet,
}) => {
  const patient = await createPatient(['bp'], { fullName: 'Hélène Müller' });
  await Promise.all([
    addPressure(patient, 150, 95, 1),
    addPressure(patient, 172, 99, 45),
    addMedicine(patient, { name: 'Ramipril' }),
  ]);
  const page = await openTablet(patient);
  await openTab(page, 'Health');
  await press(page, 'Share summary');
  await choose(dialog(page), '30 days');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Share PDF')]);

  const text = await pdfText(await readFile(await download.path()));
  expect(text).toMatch(/Hélène Müller.*150\/95.*Above target.*Ramipril/s);
  expect(text).not.toContain('172');
});
