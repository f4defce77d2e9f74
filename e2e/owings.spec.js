import { readFile } from 'node:fs/promises';
import { supply } from '../server/test/dispensing/oneItem.js';
import { createLinkedPatient } from '../server/test/support/patients.js';
import { pdfText } from '../server/test/support/pdfText.js';
import { createPerson } from '../server/test/support/people.js';
import {
  handOver,
  itemOf,
  openDispensary,
  prescribe,
} from '../server/test/support/prescriptions.js';
import { createBatch } from '../server/test/support/products.js';
import { button, choose, heading, openTab, press, tapQuickly, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const printedBy = async (page, name) => {
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return pdfText(await readFile(await download.path()));
};

test('an owing is closed by mistake, put back, announced and supplied', async ({ openTablet }) => {
  const shop = await openDispensary({}, { packSize: 40, qty: 1 });
  const person = await createPerson({ fullName: 'Ruth Adeyemi' });
  const patient = await createLinkedPatient(shop, person, { allergies: [] });
  const { items } = await prescribe(shop, patient, [itemOf(shop.product, { units: 56 })]);
  await handOver(shop.cashier, await supply({ ...shop, patient, item: items[0] }));

  const page = await openTablet(shop.pharmacist);
  await openTab(page, 'Patients');
  await page.getByRole('searchbox').filter({ visible: true }).fill('ruth');
  await press(page, /^Ruth Adeyemi/);
  expect(await printedBy(page, 'Print the labels of Amlodipine 5 mg')).toMatch(/^40 × Amlodipine/);

  await openTab(page, 'Owings');
  expect(await printedBy(page, 'Print the slip')).toContain('We owe you 16');
  await press(page, 'No longer wanted');
  await tapQuickly(button(page, 'Close the owing'));
  await expect(words(page, 'Nothing is owed')).toBeVisible();
  await press(page, 'Undo');
  await expect(heading(page, 'Ruth Adeyemi')).toBeVisible();

  await createBatch(shop, shop.product, { batchNo: 'B2' });
  await expect(words(page, 'Owings (1 to supply)')).toBeVisible();
  await expect(words(page, 'The patient has been told in their app.')).toBeVisible();
  await expect(words(await openTablet(person), 'Your Amlodipine 5 mg is in stock')).toBeVisible();

  await press(page, 'Supply the rest');
  await press(page, /^This branch’s label size/);
  await choose(page, '89 × 36 mm');
  await expect(button(page, /label size: 89 × 36 mm/)).toBeVisible();
  expect(await printedBy(page, 'Label and set aside')).toMatch(/^16 × Amlodipine/);
  expect((await shop.pharmacist.get('/owings')).items).toEqual([]);
});
