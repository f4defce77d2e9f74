import { openOrderThread, say } from '../server/test/support/messaging.js';
import { placeOrder } from '../server/test/support/orders.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { units } from '../server/test/support/sales.js';
import { button, field, fillIn, openTab, press, words } from './support/actions.js';
import { loseReply, loseRequest } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const send = async (page, text) => {
  await fillIn(page, { Message: text });
  await press(page, 'Send');
};
const writeTo = async (page, name) => {
  await press(page, 'Write to colleagues');
  await page.getByRole('checkbox', { name }).click();
  await press(page, 'Continue');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
const openWithColleague = async openTablet => {
  const { cashier, finance } = await createPharmacy();
  const page = await openTablet(cashier);
  await openTab(page, 'Messaging');
  await writeTo(page, 'Sam the finance');
  await expect(words(page, 'No messages yet')).toBeVisible();
  return { page, received: async () => (await finance.get('/threads')).items };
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

test('a message whose reply is lost is not confirmed at first, and leaves the box once it is', async ({
  openTablet,
}) => {
  const { page, received } = await openWithColleague(openTablet);
  const mend = await loseReply(page, /messages$/);
  await send(page, 'We need coins.');
  await expect(words(page, 'Not confirmed yet')).toBeVisible();
  await mend();

  await expect(field(page, 'Message')).toHaveValue('');
  await expect(words(page, 'Not confirmed yet')).toBeHidden();
  expect(await received()).toMatchObject([{ preview: 'We need coins.', unread: 1 }]);
});

test('a message that never arrived says so, keeps its text, and posts once when sent again', async ({
  openTablet,
}) => {
  const { page, received } = await openWithColleague(openTablet);
  const mend = await loseRequest(page, /messages$/);
  await send(page, 'We need coins.');
  await expect(words(page, 'Not confirmed yet')).toBeVisible();
  await mend();
  await expect(words(page, 'Not sent. Send it again.')).toBeVisible();
  await press(page, 'Send');

  await expect(field(page, 'Message')).toHaveValue('');
  expect(await received()).toMatchObject([{ preview: 'We need coins.', unread: 1 }]);
});

test('a message has several lines, and writing to a colleague again opens the same conversation', async ({
  openTablet,
}) => {
  const { page, received } = await openWithColleague(openTablet);
  const box = field(page, 'Message');
  await box.pressSequentially('We need:\ncoins\ntill rolls');
  await expect(box).toHaveValue('We need:\ncoins\ntill rolls');
  expect(await box.evaluate(input => input.scrollHeight - input.clientHeight)).toBe(0);
  await press(page, 'Send');
  await expect(box).toHaveValue('');
  await press(page, /^Close/);

  await writeTo(page, 'Sam the finance');
  await expect(words(page, /^You · /)).toBeVisible();
  expect(await received()).toMatchObject([{ preview: 'We need:\ncoins\ntill rolls' }]);
});

test('Rx review shows a customer’s unread message, in the queue and above the decisions', async ({
  openTablet,
}) => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  const product = await createStockedProduct(pharmacy, { rxRequired: true });
  const order = await placeOrder(customer, pharmacy, [units(product)]);
  const thread = await customer.post('/threads', { orderId: order.id });
  const page = await openTablet(pharmacy.pharmacist);
  await openTab(page, 'Rx review');
  await expect(button(page, /Maya Lindgren/)).toBeVisible();

  await say(customer, thread, 'I am allergic to penicillin.');
  await press(page, /Maya Lindgren.*1 new message/);
  await expect(words(page, 'Read it before you decide.')).toBeVisible();
  await press(page, 'Read');
  await expect(words(page, 'I am allergic to penicillin.')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, 'Message')).toBeVisible();
  await expect(words(page, '1 new message')).toBeHidden();
});
