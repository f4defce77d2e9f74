import { addDays, dateIn } from '@ambervial/domain/time';
import { zoneAtNoon } from '../server/test/support/time.js';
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

const today = () => dateIn(Date.now(), zoneAtNoon());

test('a dose is corrected to the amount and time really taken, then to a skip with its reason', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({
    name: 'Insulin',
    strength: null,
    unit: 'unit',
    unitsPerDose: 18,
    stockCount: 300,
  });
  const page = await openTablet(patient);
  const row = group(page, 'Insulin, 11:30');
  await press(page, 'Take');
  await press(row, 'Correct this dose');
  await fillIn(page, { 'Amount taken': 14 });
  await pickDate(page, 'Taken at', `${today()}T11:05`);
  await press(page, 'Save');
  await expect(row).toContainText(/14 units.*In place of 18 units.*Taken at 11:05/);
  await expect.poll(() => savedFor(patient)).toEqual({ logs: ['taken'], stock: [286] });

  await press(row, 'Correct this dose');
  await choose(page, 'Skipped');
  await choose(page, 'Felt unwell');
  await press(page, 'Save');
  await expect(row).toContainText(/18 units.*Felt unwell.*Skipped/);
  await expect.poll(() => savedFor(patient)).toEqual({ logs: ['skipped'], stock: [300] });
});

test('an inhaler is one tap from Today, warns when low, and asks before passing its maximum', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({
    name: 'Salbutamol',
    strength: null,
    unit: 'puff',
    schedule: 'as_needed',
    unitsPerDose: 2,
    maxPerDay: 3,
    stockCount: 12,
    refillAtDoses: 5,
  });
  const page = await openTablet(patient);
  await press(page, 'Log a dose');
  await expect(words(page, /Last at \d\d:\d\d/)).toBeVisible();
  await expect(group(page, 'Salbutamol is running low')).toContainText('10 puffs left');

  await press(page, 'Log a dose');
  await expect(dialog(page)).toContainText('2 puffs in the last 24 hours');
  await press(dialog(page), 'I took it');
  await expect.poll(() => savedFor(patient)).toEqual({ logs: ['taken', 'taken'], stock: [8] });
});

test('drops that are not counted have a card only until a new bottle is opened', async ({
  openTablet,
}) => {
  const drops = {
    unit: 'drop',
    times: ['21:00'],
    stockCount: null,
    discardOn: addDays(today(), 2),
  };
  const page = await openTablet(await patientAtNoon(drops));
  await press(page, 'Opened a new one');
  await press(page, '28 days from today');
  await press(page, 'Save');
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
});

test('reminders name a medicine only while the person has that turned on', async ({
  openTablet,
}) => {
  const page = await openTablet(await patientAtNoon({ times: ['18:00'] }));
  const firstBody = async () => (await getSurroundings(page)).reminders?.[0]?.body;
  const flip = () => page.getByRole('switch', { name: 'Name medicines in reminders' }).click();
  await openTab(page, 'Medicines');

  await expect.poll(firstBody).toBe('One dose is due at 18:00.');
  await flip();
  await expect.poll(firstBody).toContain('Amlodipine 5 mg: 1 tablet');
  await flip();
  await expect.poll(firstBody).toBe('One dose is due at 18:00.');
});
