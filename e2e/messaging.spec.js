import { openOrderThread, say } from '../server/test/support/messaging.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { field, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const send = async (page, text) => {
  await fillIn(page, { Message: text });
  await press(page, 'Send');
};
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

test('a customer and a pharmacist talk live, with unread counts on the tab and the rail', async ({
  openTablet,
}) => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  const thread = await openOrderThread(customer, pharmacy);
  const [home, counter] = [await openTablet(customer), await openTablet(pharmacy.pharmacist)];
  await say(customer, thread, 'Is there a smaller pack?');

  await tab(counter, 'Messaging, 1 waiting').click();
  await press(counter, /Maya Lindgren · Order/);
  await expect(tab(counter, 'Messaging')).toBeVisible();
  await send(counter, 'Yes, of <b>ten</b>.');

  await expect(tab(home, 'Pharmacy, 1 waiting')).toBeVisible();
  await press(home, 'View');
  await expect(words(home, 'Yes, of <b>ten</b>.')).toBeVisible();
  await expect(tab(home, 'Pharmacy')).toBeVisible();
  await send(home, 'Ten, please.');
  await expect(words(counter, 'Ten, please.')).toBeVisible();
});

test('a message whose reply is lost keeps its text, and posts once when sent again', async ({
  openTablet,
}) => {
  const { cashier, finance } = await createPharmacy();
  const page = await openTablet(cashier);
  await openTab(page, 'Messaging');
  await press(page, 'Write to colleagues');
  await page.getByRole('checkbox', { name: 'Sam the finance' }).click();
  await press(page, 'Continue');
  await expect(words(page, 'No messages yet')).toBeVisible();

  await page.route('**/messages', route => route.fetch().then(() => route.abort()), { times: 1 });
  await send(page, 'We need coins.');
  await expect(words(page, 'Offline – try again')).toBeVisible();
  await press(page, 'Send');

  await expect(field(page, 'Message')).toHaveValue('');
  expect((await finance.get('/threads')).items).toMatchObject([
    { preview: 'We need coins.', unread: 1 },
  ]);
});
