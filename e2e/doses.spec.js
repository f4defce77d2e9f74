import { instantOf } from '@ambervial/domain/medicines/schedule';
import { addDays, dateIn, DAY_MS, inZone } from '@ambervial/domain/time';
import {
  choose,
  dialog,
  fillIn,
  openTab,
  pickDate,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { group, patientAtNoon, savedFor } from './support/doses.js';
import { expect, test } from './support/fixtures.js';

const ROW = 'Amlodipine 5 mg, 11:30';

const expectSaved = (patient, saved) => expect.poll(() => savedFor(patient)).toEqual(saved);

const dayOf = ({ profile }, days) => inZone(Date.now() + days * DAY_MS, profile.timeZone);

test('a dose taken offline keeps the strength and amount that the tablet showed', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await expect(group(page, 'Amlodipine 5 mg is overdue')).toBeVisible();
  await setSurroundings(page, { offline: true });
  await patient.patch(`/medicines/${patient.medicines[0].id}`, {
    strength: '1 mg',
    unitsPerDose: 3,
  });
  await press(page, 'Take');
  await setSurroundings(page, { offline: false });
  await expectSaved(patient, { logs: ['taken'], stock: [19] });

  await openTab(page, 'Medicines');
  await expect(group(page, ROW)).toContainText('Amlodipine 5 mg1 tablet');
  await openTab(page, 'Calendar');
  await expect(group(page, ROW)).toContainText('Amlodipine 5 mg1 tablet');
});

test('an Undo made offline leaves the Take that another tablet logged since', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await press(page, 'Take');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
  await setSurroundings(page, { offline: true });
  await press(group(page, ROW), 'Undo');

  const other = await openTablet(patient);
  await press(group(other, ROW), 'Undo');
  await expectSaved(patient, { logs: [], stock: [20] });
  await press(other, 'Take');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });

  await setSurroundings(page, { offline: false });
  await expect(group(page, ROW)).toContainText('Taken');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
});

test('two as-needed doses in one minute are both logged, and a double tap is one', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({ schedule: 'as_needed' });
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  await page.getByRole('button', { name: 'Log a dose now' }).dblclick({ delay: 80 });
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
  await press(page, 'Log a dose now');
  await expect(words(page, '18 tablets')).toBeVisible();

  for (const left of ['17 tablets', '16 tablets']) {
    await press(page, 'Log an earlier dose');
    await pickDate(page, 'Taken at', `${patient.medicines[0].startDate}T07:00`);
    await press(page, 'Save');
    await expect(words(page, left)).toBeVisible();
  }
  await expectSaved(patient, { logs: Array(4).fill('taken'), stock: [16] });
});

test('yesterday’s dose, logged today, says that it was yesterday’s', async ({ openTablet }) => {
  const atNight = { times: ['22:00'], addedAt: Date.now() - DAY_MS };
  const page = await openTablet(await patientAtNoon(atNight, { ...atNight, name: 'Bisoprolol' }));
  await press(page, 'I took all 2 due yesterday at 22:00');

  await expect(group(page, 'Amlodipine 5 mg, Yesterday, 22:00')).toContainText(/Yesterday.*Taken/);
  await expect(group(page, 'Amlodipine 5 mg, 22:00')).not.toContainText('Taken');
});

test('this morning’s dose of a medicine added at noon can be logged, and is not called missed', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon();
  const page = await openTablet(patient);
  await openTab(page, 'Medicines');
  await press(page, 'Add medicine');
  await fillIn(page, { Name: 'Ramipril', 'Stock at home': 28 });
  await press(page, 'Save');
  await expect(group(page, 'Ramipril, 08:00')).toContainText('Not logged');

  await openTab(page, 'Today');
  await expect(words(page, 'Nothing needs attention')).toBeVisible();
  await press(group(page, 'Ramipril, 08:00'), 'I took it');
  await expectSaved(patient, { logs: ['taken'], stock: [27] });
});

for (const [answer, days] of [
  ['by default next week', 7],
  ['today if that is chosen', 0],
]) {
  test(`moving a weekly dose from yesterday to today asks, and starts ${answer}`, async ({
    openTablet,
  }) => {
    const patient = await patientAtNoon();
    const { timeZone } = patient.profile;
    const [yesterday, today] = [dayOf(patient, -1), dayOf(patient, 0)];
    const { id } = await patient.post('/medicines', {
      name: 'Methotrexate',
      schedule: 'weekdays',
      weekdays: [yesterday.weekday],
      times: ['20:00'],
      stockCount: 20,
    });
    const scheduledAt = instantOf(yesterday.toISODate(), '20:00', timeZone);
    await patient.post('/dose-logs', { medicineId: id, scheduledAt, status: 'taken' });

    const page = await openTablet(patient);
    await openTab(page, 'Medicines');
    await press(page, 'Edit');
    for (const day of [today, yesterday]) {
      await page.getByRole('checkbox', { name: day.toFormat('ccc') }).click();
    }
    await press(page, 'Save');
    await expect(dialog(page)).toContainText('only 1 day after');
    if (days === 0) {
      await choose(dialog(page), today.toFormat('cccc d MMMM'));
    }
    await press(dialog(page), 'Save');

    await expect(
      days === 0
        ? group(page, 'Methotrexate, 20:00')
        : words(page, `${dayOf(patient, days).toFormat('cccc d MMMM')}, 20:00`),
    ).toBeVisible();
  });
}

test('Today warns of a weekly dose that the stock cannot cover, and not of a course two months off', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon();
  const startDate = addDays(dateIn(Date.now(), patient.profile.timeZone), 60);
  await patient.post('/medicines', { name: 'Prednisolone', times: ['08:00'], startDate });
  await patient.post('/medicines', {
    name: 'Methotrexate',
    schedule: 'weekdays',
    weekdays: [dayOf(patient, 1).weekday],
    times: ['08:00'],
    unitsPerDose: 6,
    stockCount: 5,
  });
  const page = await openTablet(patient);

  await expect(group(page, 'Methotrexate runs out in 1 day')).toContainText('5 tablets left');
  await expect(words(page, 'Prednisolone')).toBeHidden();
  await openTab(page, 'Medicines');
  await expect(words(page, `From ${dayOf(patient, 60).day} `)).toBeVisible();
  await expect(words(page, 'Starts later')).toBeVisible();
});
