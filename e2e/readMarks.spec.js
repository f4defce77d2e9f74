import { MINUTE_MS } from '@ambervial/domain/time';
import { openShop } from '../server/test/orders/openShop.js';
import { converse, say } from '../server/test/support/messaging.js';
import { readyOrder } from '../server/test/support/orders.js';
import { createPerson, createPharmacy } from '../server/test/support/people.js';
import { createStockedProduct } from '../server/test/support/products.js';
import { sell, units } from '../server/test/support/sales.js';
import {
  dialog,
  fillIn,
  heading,
  openTab,
  press,
  setSurroundings,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { todayCard } from './support/shopping.js';

const URGENT = 'My lips are swelling.';

/** In a browser, AppState follows the page's visibility. */
const setAppState = (page, state) =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );

/** Gives a function that counts the read marks sent from here on. It first lets the page draw and run its effects. */
const watchReadMarks = page => {
  let count = 0;
  page.on('request', request => {
    count += Number(/\/(read|seen)$/.test(request.url()));
  });
  return async () => {
    await page.evaluate(
      () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    return count;
  };
};

/** A pharmacist's tablet on a customer's conversation, all of it read. The test moves its clock. */
const openConversation = async (openTablet, earlier = ['Is it ready?']) => {
  const { customer, pharmacist, admin, thread } = await converse();
  const branchUnread = async () => (await admin.get('/threads/unread')).customers;
  const expectAllRead = () => expect.poll(branchUnread).toBe(0);
  for (const body of earlier) {
    await say(customer, thread, body);
  }
  const page = await openTablet(pharmacist, { prepare: tablet => tablet.clock.install() });
  await openTab(page, 'Messaging');
  await press(page, /Maya Lindgren · Order/);
  await expectAllRead();
  const countReadMarks = watchReadMarks(page);

  return {
    page,
    pharmacist,
    expectAllRead,
    expectUnread: async () =>
      expect([await countReadMarks(), await branchUnread()]).toEqual([0, 1]),
    receive: async body => {
      await say(customer, thread, body);
      // Once in the list's preview and once in the conversation.
      await expect(page.getByText(body)).toHaveCount(2);
    },
  };
};

test('a message that arrives under the idle lock is read only once the tablet is unlocked', async ({
  openTablet,
}) => {
  const { page, pharmacist, receive, expectUnread, expectAllRead } =
    await openConversation(openTablet);
  await page.clock.fastForward(11 * MINUTE_MS);
  await expect(heading(page, 'Locked')).toBeVisible();
  await receive(URGENT);
  await expectUnread();

  await fillIn(page, { PIN: pharmacist.pin });
  await press(page, 'Unlock');
  await expectAllRead();
});

test('a message that arrives in the background is read only once the app is back', async ({
  openTablet,
}) => {
  const { page, receive, expectUnread, expectAllRead } = await openConversation(openTablet);
  await setAppState(page, 'background');
  await receive(URGENT);
  await expectUnread();

  await setAppState(page, 'active');
  await expectAllRead();
});

test('an app that comes back from the background to its lock reads nothing', async ({
  openTablet,
}) => {
  const { page, receive, expectUnread } = await openConversation(openTablet);
  await setAppState(page, 'background');
  await receive(URGENT);
  await page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);
  await setAppState(page, 'active');

  await expect(heading(page, 'Locked')).toBeVisible();
  await expectUnread();
});

test('a message that arrives behind a dialog is read only once it is closed', async ({
  openTablet,
}) => {
  const { page, receive, expectUnread, expectAllRead } = await openConversation(openTablet);
  await press(page, 'Write to colleagues');
  await receive(URGENT);
  await expectUnread();

  await press(dialog(page), 'Close');
  await expectAllRead();
});

test('a message that arrives below the part being read is read only once it is scrolled to', async ({
  openTablet,
}) => {
  const earlier = Array.from({ length: 14 }, (_, index) => `Question ${index + 1}`);
  const { page, receive, expectUnread, expectAllRead } = await openConversation(
    openTablet,
    earlier,
  );
  await words(page, 'Question 12').hover();
  await page.mouse.wheel(0, -300);
  await expect(words(page, 'Question 13')).not.toBeInViewport();
  await receive(URGENT);
  await expectUnread();

  await page.mouse.wheel(0, 1000);
  await expectAllRead();
});

test('a recall notice is not marked as read from the background', async ({ openTablet }) => {
  const [pharmacy, customer] = [await createPharmacy(), await createPerson()];
  const product = await createStockedProduct(pharmacy);
  const order = await readyOrder(customer, pharmacy, [units(product)]);
  await sell(pharmacy.cashier, undefined, { orderId: order.id });
  await pharmacy.pharmacist.post('/recalls', {
    productId: product.id,
    batchNo: 'A1',
    reason: 'Wrong leaflet',
  });
  const page = await openTablet(customer);
  const card = todayCard(page, 'Recall: Paracetamol 500 mg');
  const countReadMarks = watchReadMarks(page);
  await expect(card).toBeVisible();

  await setSurroundings(page, { offline: true });
  await press(card, /^View/);
  await setAppState(page, 'background');
  const refreshed = page.waitForResponse(/\/notices\?/);
  await setSurroundings(page, { offline: false });
  await refreshed;
  expect(await countReadMarks()).toBe(0);

  await setAppState(page, 'active');
  await expect.poll(async () => (await customer.get('/notices')).items[0].readAt).not.toBeNull();
});

test('an order that is cancelled while the app is in the background is seen only on return', async ({
  openTablet,
}) => {
  const shop = await openShop();
  const { id } = await readyOrder(shop.customer, shop, [units(shop.plain)]);
  const isUnseen = async () => (await shop.customer.get(`/orders/${id}`)).unseenBadNews;
  const page = await openTablet(shop.customer);
  await press(todayCard(page, 'ready to collect'), 'View');
  const countReadMarks = watchReadMarks(page);

  await setAppState(page, 'background');
  await shop.cashier.post(`/orders/${id}/cancel`);
  await expect(words(page, 'This order was cancelled')).toBeVisible();
  expect([await countReadMarks(), await isUnseen()]).toEqual([0, true]);

  await setAppState(page, 'active');
  await expect.poll(isUnseen).toBe(false);
});
