import { addPressure } from '../server/test/support/health.js';
import { addMedicine } from '../server/test/support/medicines.js';
import { createPerson } from '../server/test/support/people.js';
import { daysAgo, zoneAtNoon } from '../server/test/support/time.js';
import { choose, dialog, openTab, press, setSurroundings, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { todayCard } from './support/shopping.js';

const banner = (page, text) => page.getByRole('alert').filter({ hasText: text });

const logGlucose = async (page, value) => {
  await press(page, 'Log reading');
  await choose(page, 'Glucose');
  await page.getByRole('textbox', { name: 'Glucose' }).fill(value);
  await press(page, 'Save');
};

test('glucose of 2.4 gets the urgent banner even offline, whose advice changes once it is back up', async ({
  openTablet,
}) => {
  const person = await createPerson();
  await addPressure(person, 200, 125, 26 / 24);
  const page = await openTablet(person);
  await expect(banner(page, '200/125')).toContainText('Seek urgent care now.');

  await setSurroundings(page, { offline: true });
  await logGlucose(page, '2.4');
  const low = banner(page, 'Very low glucose: 2.4 mmol/L');
  await expect(low).toContainText('something sugary now');

  await setSurroundings(page, { offline: false });
  await logGlucose(page, '5.6');
  await expect(low).toContainText('Tell your clinician about this low today.');
  await expect(banner(page, '200/125')).toBeVisible();
});

test('advice to act now stands above advice about an old reading', async ({ openTablet }) => {
  const person = await createPerson();
  await addPressure(person, 200, 125, 9);
  await person.post('/measurements', { type: 'glucose', value1: 2.4 });

  await expect(banner(await openTablet(person), 'urgent care')).toHaveText([
    /2\.4 mmol\/L/,
    /200\/125.*Measure again now/,
  ]);
});

test('a glucose card comes before a refill below 3.9 and from 16.7, and after it otherwise', async ({
  openTablet,
}) => {
  const person = await createPerson({ timeZone: zoneAtNoon() });
  await addMedicine(person, { stockCount: 2, times: ['20:00'] });
  const page = await openTablet(person);
  const cards = todayCard(page, /Glucose|runs out/);

  for (const [value1, order] of [
    [3.8, [/Glucose is low/, /Amlodipine/]],
    [16.6, [/Amlodipine/, /16\.6/]],
    [16.7, [/16\.7/, /Amlodipine/]],
  ]) {
    await person.post('/measurements', { type: 'glucose', value1 });
    await expect(cards).toHaveText(order);
  }
});

test('a correction in the full history shows the advice there, and keeps what changed meanwhile', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const path = `/measurements/${(await addPressure(person, 120, 85, 3)).id}`;
  const page = await openTablet(person);
  await openTab(page, 'Health');
  await press(page, 'All readings');
  await press(page, /^Edit 120\/85/);
  const takenAt = daysAgo(2);
  await person.patch(path, { takenAt });

  await dialog(page).getByRole('textbox', { name: 'Systolic' }).fill('210');
  await press(page, 'Save');
  await expect(words(page, 'This reading needs attention now')).toBeVisible();
  await expect(banner(page, '210/85')).toContainText('Seek urgent care now.');
  expect(await person.get(path)).toMatchObject({ value1: 210, takenAt });
});
