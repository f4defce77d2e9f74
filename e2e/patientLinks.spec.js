import { createPatient } from '../server/test/support/patients.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { openCounter, sell } from '../server/test/support/sales.js';
import { recall } from '../server/test/support/stock.js';
import { button, dialog, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const showCode = async (page, label) => {
  await press(page, label);
  return page.getByText(/^\d{3} \d{3} \d{3}$/).textContent();
};

const enterCode = async (page, name, code) => {
  await press(page, name);
  await press(page, 'Link to their app');
  await fillIn(dialog(page), { 'Code from their app': code });
  await press(dialog(page), 'Link');
};

test('a code links a record after a doubt, a second record leads to a merge, and the person ends the link', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await createPatient(pharmacy, { fullName: 'Maya Berg' });
  await createPatient(pharmacy, { fullName: 'Maya Lindgren' });
  const [home, counter] = [
    await openTablet(await createPerson()),
    await openTablet(pharmacy.pharmacist),
  ];
  await openTab(home, 'Account');
  await press(home, /My pharmacy records/);
  await openTab(counter, 'Patients');

  await enterCode(counter, /Maya Berg/, await showCode(home, 'Show a code'));
  await press(counter, 'Link anyway');
  await expect(words(home, 'In the name of Maya Berg')).toBeVisible();

  await enterCode(counter, /Maya Lindgren/, await showCode(home, 'Show a code'));
  await press(dialog(counter), 'Compare');
  await press(counter, 'Merge records');
  await expect(words(home, 'In the name of Maya Lindgren')).toBeVisible();

  await press(home, 'End link');
  await press(dialog(home), 'End link');
  await expect(button(counter, 'Link to their app')).toBeVisible();
});

test('a pharmacist imports a list into an empty pharmacy, and undoes it', async ({
  openTablet,
}) => {
  const { pharmacist } = await createPharmacy();
  const page = await openTablet(pharmacist);
  await openTab(page, 'Patients');
  await press(page, 'Import');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /Choose a file/),
  ]);
  const buffer = Buffer.from(
    'Name;Born;Allergies\nRuth Adeyemi;29/07/54;Latex\nOmar Siddiqui;;NKDA',
  );
  await chooser.setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
  await expect(words(page, 'Allergic to Latex')).toBeVisible();
  await press(page, 'Import');
  await expect(words(page, '2 patients imported')).toBeVisible();

  await press(page, 'Undo the import of list.csv');
  await press(dialog(page), 'Undo the import');
  await expect(words(page, 'Import undone')).toBeVisible();
  expect((await pharmacist.get('/patients')).items).toEqual([]);
});

test('an admin ticks off a walk-in in a recall, then exports and erases their record', async ({
  openTablet,
}) => {
  const counter = await openCounter();
  const { admin, lines } = counter;
  await sell(admin, lines, { patientId: (await createPatient(counter)).id });
  await recall(admin, { productId: lines[0].productId, batchNo: 'A1' });
  const page = await openTablet(admin);
  await openTab(page, 'Inventory');
  await openTab(page, 'Recalls');
  await page.getByRole('checkbox', { name: /Samuel/ }).click();
  await expect(words(page, '1 of 1 reached')).toBeVisible();

  await openTab(page, 'Patients');
  await press(page, /Samuel/);
  await press(page, 'Export this record');
  const [file] = await Promise.all([page.waitForEvent('download'), press(dialog(page), 'Export')]);
  expect(file.suggestedFilename()).toBe('patient-record.json');

  await press(page, 'Erase this record');
  await dialog(page).locator('input').fill(admin.password);
  await press(dialog(page), 'Erase');
  await expect(words(page, 'No patients yet')).toBeVisible();
});
