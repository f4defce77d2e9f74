import { assertRefused } from '../server/test/support/client.js';
import { openWithSharing } from '../server/test/support/consents.js';
import { addPressure } from '../server/test/support/health.js';
import { createLinkedPatient, createPatient } from '../server/test/support/patients.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import {
  button,
  dialog,
  fillIn,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

/** All that the app's Redux store holds, found through the React tree of an element on screen. */
const memoryOf = page =>
  page
    .getByRole('tab', { includeHidden: true })
    .first()
    .evaluate(element => {
      let node = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
      while (!node.memoizedProps?.store?.dispatch) {
        node = node.return;
      }
      return JSON.stringify(node.memoizedProps.store.getState());
    });

test('turning sharing off closes the chart that a pharmacist has open, and the tablet forgets it', async ({
  openTablet,
}) => {
  const { pharmacist, branch } = await createPharmacy();
  const person = await createPerson({ homeBranchId: branch.id });
  await person.post('/enrollments', { program: 'bp' });
  await addPressure(person, 163, 97);
  const [home, counter] = [await openTablet(person), await openTablet(pharmacist)];
  const toggle = home.getByRole('switch', { name: 'Share my readings' });

  await press(home, /^Open.*Blood pressure/);
  await toggle.click();
  await expect(words(dialog(home), /not an emergency service/)).toBeVisible();
  await press(dialog(home), 'Share');
  await expect(words(home, 'Nobody has looked yet.')).toBeVisible();

  await openTab(counter, 'Patients');
  await press(counter, /Maya Lindgren/);
  await press(counter, /^Blood pressure.*Shared/);
  await expect(words(counter, '163/97 mmHg')).toBeVisible();
  await expect(words(home, /Opened your chart/)).toBeVisible();

  await setSurroundings(counter, { offline: true });
  await expect(words(counter, /only while you are online/)).toBeVisible();
  await setSurroundings(counter, { offline: false });
  await expect(words(counter, '163/97 mmHg')).toBeVisible();
  expect(await memoryOf(counter)).toContain('"value1":163');

  await toggle.click();
  await expect(words(counter, 'This is no longer shared with you')).toBeVisible();
  await expect(counter.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => memoryOf(counter)).not.toContain('"value1":163');
  const [{ id }] = (await pharmacist.get('/patients')).items;
  await assertRefused(pharmacist.attempt.get(`/patients/${id}/shared-readings?type=bp`), 404);
});

test('a shared medicine list closes when its owner leaves the program', async ({ openTablet }) => {
  const { pharmacist, person, enrollment } = await openWithSharing();
  const counter = await openTablet(pharmacist);
  await openTab(counter, 'Patients');
  await press(counter, /Maya Lindgren/);
  await press(counter, /^Their own medicine list/);
  await expect(words(dialog(counter), 'Warfarin')).toBeVisible();

  await person.delete(enrollment);
  await expect(counter.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => memoryOf(counter)).not.toContain('Warfarin');
});

test('a pharmacist corrects a reading and moves it to the right patient, who finds it in Health', async ({
  openTablet,
}) => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  await createPatient(pharmacy);
  await createLinkedPatient(pharmacy, person);
  const [home, counter] = [await openTablet(person), await openTablet(pharmacy.pharmacist)];

  await openTab(counter, 'Patients');
  await press(counter, /Samuel/);
  await press(counter, 'Add reading');
  await fillIn(dialog(counter), { Systolic: 124, Diastolic: 91 });
  await press(dialog(counter), 'Save');
  await press(counter, /124\/91 mmHg at the counter/);
  await press(counter, /^Edit 124\/91/);
  await fillIn(dialog(counter), { Systolic: 142 });
  await press(dialog(counter), 'Save');
  await press(counter, /^Move 142\/91/);
  await press(dialog(counter), /Maya Lindgren/);
  await press(counter, 'Move');
  await expect(words(counter, 'No readings in this period')).toBeVisible();

  await openTab(home, 'Health');
  await expect(words(home, `Taken at ${pharmacy.tenant.name}`)).toBeVisible();
  await expect(button(home, /^Edit 142\/91/)).toHaveCount(0);
});
