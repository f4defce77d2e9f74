import { DAY_MS, MINUTE_MS } from '@ambervial/domain/time';
import { createPerson } from '../server/test/support/people.js';
import {
  button,
  dialog,
  fillIn,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { group, patientAtNoon, savedFor } from './support/doses.js';
import { expect, test } from './support/fixtures.js';

const OVERDUE = 'Amlodipine 5 mg is overdue';
const ROW = 'Amlodipine 5 mg, 11:30';

const expectSaved = (patient, saved) => expect.poll(() => savedFor(patient)).toEqual(saved);

const goOffline = async page => {
  await expect(group(page, OVERDUE)).toBeVisible();
  await setSurroundings(page, { offline: true });
};

test('check 1: a new user signs in and Today says that nothing needs attention', async ({
  openTablet,
}) => {
  const { profile, password } = await createPerson();
  const page = await openTablet();
  await fillIn(page, { Email: profile.email, Password: password });
  await press(page, 'Sign in');

  await expect(words(page, 'Nothing needs attention')).toBeVisible();
  await press(page, 'Log reading');
  await expect(dialog(page)).toBeVisible();
});

test('Today does not say that nothing needs attention when a call fails, or under an urgent banner', async ({
  openTablet,
}) => {
  const person = await createPerson();
  const page = await openTablet(person, {
    prepare: opening =>
      opening.route('**/api/notices?*', route => route.fulfill({ status: 500, json: {} })),
  });
  const expectNoAllClear = async () => {
    await expect(page.getByLabel('Loading')).toBeHidden();
    await expect(words(page, 'Nothing needs attention')).toBeHidden();
  };
  await expect(words(page, 'Could not check what needs attention')).toBeVisible();
  await expectNoAllClear();
  await page.unrouteAll();
  await page.reload();
  await expect(words(page, 'Nothing needs attention')).toBeVisible();

  const takenAgo = minutes => new Date(Date.now() - minutes * MINUTE_MS);
  await person.post('/measurements', {
    type: 'bp',
    value1: 185,
    value2: 95,
    takenAt: takenAgo(60),
  });
  await person.post('/measurements', { type: 'bp', value1: 125, value2: 78, takenAt: takenAgo(5) });
  await expect(page.getByRole('alert')).toContainText('185/95');
  await expectNoAllClear();
});

test('check 4: a medicine with 10 tablets, 2 a day and a threshold of 5 puts a refill card on Today', async ({
  openTablet,
}) => {
  const page = await openTablet(await patientAtNoon());
  await openTab(page, 'Medicines');
  await press(page, 'Add medicine');
  await press(page, 'Add a time');
  await fillIn(page, { Name: 'Metformin', 'Stock at home': 10, 'Remind me to refill at': 5 });
  await press(page, 'Save');
  await expect(words(page, 'Refill due')).toBeVisible();

  await openTab(page, 'Today');
  const card = group(page, 'Metformin runs out in 5 days');
  await expect(card).toContainText('10 tablets left, 2 a day');
  await expect(button(card, 'Refill')).toBeVisible();
});

test('check 10: a dose taken offline reaches the server once', async ({ openTablet }) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await expect(group(page, OVERDUE)).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Take');
  await expect(group(page, ROW)).toContainText('Waiting to send');
  await expectSaved(patient, { logs: [], stock: [20] });

  await page.context().setOffline(false);
  await expect(group(page, ROW)).not.toContainText('Waiting to send');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
});

test('check 10: with a restart while offline, even three days later', async ({ openTablet }) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await goOffline(page);
  await press(page, 'Skip');
  await press(group(page, ROW), 'Undo');
  await press(page, 'Take');
  await expect(group(page, ROW)).toContainText('Taken');
  await page.reload();
  await expect(group(page, ROW)).toContainText('Waiting to send');

  await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await page.reload();
  await expect(group(page, OVERDUE)).toBeVisible();
  await openTab(page, 'Medicines');
  await expect(words(page, '19 tablets')).toBeVisible();

  await setSurroundings(page, { offline: false });
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
});

test('check 10: with the first reply lost', async ({ openTablet }) => {
  const patient = await patientAtNoon({});
  const page = await openTablet(patient);
  await goOffline(page);
  await press(page, 'Take');
  await page.route('**/dose-logs', route => route.fetch().then(() => route.abort()), { times: 1 });

  const secondReply = page.waitForResponse('**/dose-logs');
  await setSurroundings(page, { offline: false });
  expect((await secondReply).ok()).toBe(true);
  await expect(group(page, ROW)).not.toContainText('Waiting to send');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
});

test('a dose that arrived just before the connection dropped is not asked for again', async ({
  openTablet,
}) => {
  const page = await openTablet(await patientAtNoon({}));
  await expect(group(page, OVERDUE)).toBeVisible();
  await page.route('**/api/medicines', route => route.abort());
  await press(page, 'Take');
  await expect(group(page, ROW)).not.toContainText('Waiting to send');
  await expect(words(page, 'This list may be incomplete')).toBeVisible();
  await expect(group(page, ROW)).toContainText('Taken');

  await page.reload();
  await expect(group(page, ROW)).toContainText('Taken');
});

test('a double tap on Take does not take the dose that moves into its place', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({}, { name: 'Bisoprolol' }, { name: 'Candesartan' });
  const page = await openTablet(patient);
  await button(group(page, OVERDUE), 'Take').dblclick();

  await expectSaved(patient, { logs: ['taken'], stock: [19, 20, 20] });
  await expect(group(page, 'Bisoprolol 5 mg is overdue')).toBeVisible();
});

test('of three doses taken in one tap offline, the refused one is shown as not saved and the others arrive', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({}, { name: 'Bisoprolol' }, { name: 'Candesartan' });
  const page = await openTablet(patient);
  await goOffline(page);
  await press(page, 'Take all 3 due at 11:30');
  await patient.delete(`/medicines/${patient.medicines[1].id}`);
  await setSurroundings(page, { offline: false });

  await expect(words(page, 'Not saved: Bisoprolol 5 mg')).toBeVisible();
  await expectSaved(patient, { logs: ['taken', 'taken'], stock: [19, 19] });
  await press(page, 'Dismiss');
  await expect(words(page, 'Not saved')).toBeHidden();
});

test('a dose becomes overdue and then missed as time passes, and a missed one offers only "I took it"', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({ times: ['13:30'] });
  const page = await openTablet(patient);
  await page.clock.install();
  await page.reload();
  await expect(words(page, 'Later today')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(group(page, OVERDUE)).toBeVisible();

  await page.clock.fastForward('02:00:00');
  await expect(button(page, 'Take')).toBeHidden();
  await press(group(page, 'Amlodipine 5 mg was missed'), 'I took it');
  await expectSaved(patient, { logs: ['taken'], stock: [19] });
});

test('in another zone Today asks, remembers to keep home times, and moves them only on request', async ({
  openTablet,
}) => {
  const patient = await patientAtNoon({});
  const abroad = { timezoneId: 'Australia/Darwin' };
  const zoneOfDoses = async () => (await patient.get('/medicines')).items[0].timeZone;

  const keeping = await openTablet(patient, abroad);
  await press(keeping, /^Keep .* time$/);
  await expect(words(keeping, 'Darwin time')).toBeHidden();
  expect(await zoneOfDoses()).toBe(patient.profile.timeZone);
  await keeping.reload();
  await expect(group(keeping, OVERDUE)).toBeVisible();
  await expect(words(keeping, 'Darwin time')).toBeHidden();

  await press(await openTablet(patient, abroad), 'Switch to Darwin time');
  await expect.poll(zoneOfDoses).toBe('Australia/Darwin');
});
