import { openChecks } from '../server/test/support/checks.js';
import {
  button,
  choose,
  dialog,
  fillIn,
  openTab,
  press,
  select,
  words,
} from './support/actions.js';
import { muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

test('a pharmacist names a substance and adds a pair, and then answers an alert that came meanwhile', async ({
  openTablet,
}) => {
  const { pharmacist, admin, patient, stock, supplied, file } = await openChecks(['strawberries']);
  await supplied(await stock('Clopidogrel', { strength: '75 mg' }), 3);
  await file(await stock('Mopral', { strength: '20 mg' }));
  const page = await openTablet(pharmacist);
  await muteLiveUpdates(page);

  await openTab(page, 'Inventory');
  await press(page, /^Mopral/);
  await press(page, /^Substances.*None recognised/);
  await select(page, 'Add a substance', 'esomeprazole');
  await press(page, 'Save');
  await expect(button(page, /^Substances.*esomeprazole/)).toBeVisible();

  await openTab(page, 'Patients');
  await openTab(page, 'Our interactions');
  await press(page, 'Add a pair');
  await select(page, 'First substance', 'clopidogrel');
  await select(page, 'Second substance', 'esomeprazole');
  await fillIn(page, { 'Advice or source (optional)': 'Offer pantoprazole' });
  await press(page, 'Save');
  await expect(words(page, 'clopidogrel with esomeprazole')).toBeVisible();

  await openTab(page, 'Records');
  await press(page, /^Samuel/);
  await press(page, 'Dispense');
  await expect(words(page, 'Serious interaction with clopidogrel')).toBeVisible();
  await expect(words(page, 'Not checked: allergy to strawberries')).toBeVisible();
  const giveReason = async reason => {
    await press(page, 'Give a reason');
    await choose(dialog(page), reason);
    await press(page, 'Use this reason');
  };
  await giveReason('Prescriber confirmed');

  await pharmacist.patch(`/patients/${patient.id}`, { allergies: ['PPIs'] });
  await press(page, 'Label and set aside');
  await expect(words(page, 'Mopral 20 mg matches an allergy.')).toBeVisible();
  await giveReason('A side effect, not an allergy');
  await press(page, 'Label and set aside');

  const reasons = async () =>
    (await admin.get('/audit-logs?topic=patients')).items
      .flatMap(({ details }) => details.reason ?? [])
      .sort();
  await expect.poll(reasons).toEqual(['A side effect, not an allergy', 'Prescriber confirmed']);
});
