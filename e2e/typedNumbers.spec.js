import { createPharmacy } from '../server/test/support/people.js';
import { field, fillIn, openTab, press, words } from './support/actions.js';
import { patientAtNoon, savedFor } from './support/doses.js';
import { expect, test } from './support/fixtures.js';

test('in English, a comma in an amount or a stock marks thousands', async ({ openTablet }) => {
  const { finance } = await createPharmacy();
  const office = await openTablet(finance);
  await openTab(office, 'Finance');
  await press(office, 'Set float');
  await field(office, 'Opening float').pressSequentially('1,200');
  await press(office, 'Save');
  await expect.poll(async () => (await finance.get('/till')).openingFloat).toBe('1200.00');

  const patient = await patientAtNoon();
  const home = await openTablet(patient);
  await openTab(home, 'Medicines');
  await press(home, 'Add medicine');
  await fillIn(home, { Name: 'Insulin', 'Stock at home': '1,500' });
  await press(home, 'Save');
  await expect.poll(async () => (await savedFor(patient)).stock).toEqual([1500]);
});

test('in French, a space marks thousands, and what could be either is refused', async ({
  openTablet,
}) => {
  const { finance } = await createPharmacy({ currency: 'XOF' });
  await finance.patch('/me', { language: 'fr' });
  const page = await openTablet(finance);
  await openTab(page, 'Finances');
  await press(page, 'Définir le fond');

  await fillIn(page, { 'Fond de caisse': '25,000' });
  await press(page, 'Enregistrer');
  await expect(words(page, 'Cela peut se lire 25000 ou 25.')).toBeVisible();

  await fillIn(page, { 'Fond de caisse': '25 000' });
  await press(page, 'Enregistrer');
  await expect.poll(async () => (await finance.get('/till')).openingFloat).toBe('25000');
});
