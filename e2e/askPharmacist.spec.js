import { linkByCode } from '../server/test/support/patientLinks.js';
import { createPatient } from '../server/test/support/patients.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { button, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const QUESTION = 'It was 150/95 today. Should I come in?';

const send = async (page, text) => {
  await expect(words(page, 'this is not an emergency service')).toBeVisible();
  await fillIn(page, { Message: text });
  await press(page, 'Send');
};

test('someone links their record, asks, finds the answer on Today, and loses sight of it when unlinked', async ({
  openTablet,
}) => {
  const [pharmacy, person] = [await createPharmacy(), await createPerson()];
  const patient = await createPatient(pharmacy, { fullName: 'Maya Lindgren' });
  const [home, counter] = [await openTablet(person), await openTablet(pharmacy.pharmacist)];
  await openTab(home, 'Pharmacy');
  await press(home, 'Ask my pharmacist');
  await press(home, 'Link my record');
  await expect(button(home, 'Show a code')).toBeVisible();
  await linkByCode(pharmacy, patient, person);
  await press(home, 'Back');
  await send(home, QUESTION);
  await openTab(home, 'Today');

  await counter.getByRole('tab', { name: 'Messaging, 1 waiting' }).click();
  await press(counter, /Maya Lindgren/);
  await press(counter, 'View record');
  await press(counter, 'Message');
  await send(counter, 'Yes, and bring your monitor.');

  await expect(words(home, 'A message from your pharmacist')).toBeVisible();
  await press(home, 'Read');
  await expect(words(home, 'Yes, and bring your monitor.')).toBeVisible();

  await pharmacy.pharmacist.delete(`/patients/${patient.id}/link`);
  await expect(words(home, 'This conversation is no longer available')).toBeVisible();
  await expect(words(counter, 'no message can be sent')).toBeVisible();
  await expect(words(counter, QUESTION)).toBeVisible();
});
