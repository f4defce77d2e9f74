import { collect, medicinesOf, openRepeats } from '../server/test/support/repeats.js';
import { choose, fillIn, getSurroundings, openTab, press, words } from './support/actions.js';
import { loseReply } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';
import { expectRemindersAt } from './support/reminders.js';
import { photographPrescription, submitOrder, todayCard } from './support/shopping.js';

const placedBy = async customer => {
  const { items } = await customer.get('/orders?placed=true');
  return Promise.all(items.map(({ id }) => customer.get(`/orders/${id}`)));
};

const repeatAtCheckout = async openTablet => {
  const scene = await openRepeats();
  const page = await openTablet(scene.customer);
  await openTab(page, 'Medicines');
  await openTab(page, 'Prescriptions');
  await press(page, 'Order');
  await expect(words(page, /^No photo is needed/)).toBeVisible();
  return { ...scene, page };
};

test('a repeat whose reply is lost is ordered once, and opens when that is known', async ({
  openTablet,
}) => {
  const { page, customer, item } = await repeatAtCheckout(openTablet);
  const mend = await loseReply(page, /submit$/);
  await press(page, 'Submit order');
  await expect(words(page, /^Not confirmed yet/)).toBeVisible();
  await press(page, 'Submit order');
  await mend();

  await expect(page.getByRole('heading', { name: /^Order \d+$/ })).toBeVisible();
  expect(await placedBy(customer)).toMatchObject([{ lines: [{ prescriptionItemId: item.id }] }]);
});

test('a recipient that is taken back after a lost reply is not on the order', async ({
  openTablet,
}) => {
  const { page, customer, item } = await repeatAtCheckout(openTablet);
  await choose(page, 'Someone else');
  await photographPrescription(page);
  await fillIn(page, { 'Their full name': 'Mateo Cruz', 'Their birth date': '30/5/2019' });
  await expect(page.getByRole('progressbar')).toBeHidden();
  const mend = await loseReply(page, /\/orders\/[\w-]+$/);
  await press(page, 'Submit order');
  await expect(words(page, 'Your order was not sent')).toBeVisible();
  await mend();

  await choose(page, 'Me');
  await submitOrder(page);
  expect(await placedBy(customer)).toMatchObject([
    { recipient: 'self', recipientName: null, lines: [{ productId: item.productId }] },
  ]);
});

test('a label accepted without a reply is added once, and still asks to remind', async ({
  openTablet,
}) => {
  const scene = await openRepeats();
  const { customer, patient, item } = scene;
  await collect(scene, patient, item);
  const page = await openTablet(customer, { surroundings: { reminderPermission: 'unasked' } });
  const offer = todayCard(page, 'Add Amlodipine 5 mg to your medicines?');
  await expect(offer).toBeVisible();
  const mend = await loseReply(page, /accept$/);
  await press(offer, 'Add');
  await expect(words(page, /^Not confirmed yet/)).toBeVisible();
  await mend();

  await expect(offer).toBeHidden();
  expect(await medicinesOf(customer)).toMatchObject([{ stockCount: 28 }]);
  await expect.poll(() => getSurroundings(page)).toMatchObject({ reminderPermission: 'granted' });
  await expectRemindersAt(page, customer, ['08:00']);
});
