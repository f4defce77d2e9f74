import { createPharmacy } from '../server/test/support/people.js';
import { createSupplier, draftPurchaseOrder } from '../server/test/support/procurement.js';
import { createProduct } from '../server/test/support/products.js';
import { openCounter, sell, units } from '../server/test/support/sales.js';
import { button, choose, dialog, field, fillIn, openTab, press, words } from './support/actions.js';
import { loseReply, loseRequest, muteLiveUpdates } from './support/faultyNetwork.js';
import { expect, test } from './support/fixtures.js';

const expectUnconfirmed = page => expect(words(page, 'Not confirmed yet')).toBeVisible();

const refundWithoutReply = async openTablet => {
  const { pharmacist, product } = await openCounter();
  const sale = await sell(pharmacist, [units(product, 3)]);
  const page = await openTablet(pharmacist);
  await press(page, 'Receipts');
  await press(page, 'Refund');
  await press(page, /^One more/);
  await fillIn(page, { Reason: 'Bought by mistake' });
  const mend = await loseReply(page, /refunds$/);
  await press(dialog(page), /^Refund /);
  await expectUnconfirmed(page);
  return { page, mend, refunds: async () => (await pharmacist.get(`/sales/${sale.id}`)).refunds };
};

const openInvite = async openTablet => {
  const { admin } = await createPharmacy();
  const page = await openTablet(admin);
  await openTab(page, 'Admin');
  await openTab(page, 'Invites');
  await press(page, 'Invite staff');
  await fillIn(page, { Email: 'ama@example.con' });
  const invited = async () => (await admin.get('/invites')).items.map(({ email }) => email).sort();
  return { page, invited };
};

test('a refund whose reply is lost is not confirmed, and then ends as any refund does', async ({
  openTablet,
}) => {
  const { page, mend, refunds } = await refundWithoutReply(openTablet);

  await mend();
  await expect(words(page, 'Refund recorded')).toBeVisible();
  expect(await refunds()).toHaveLength(1);
});

test('a refund that is closed before it is confirmed is never called unsaved, and its outcome follows', async ({
  openTablet,
}) => {
  const { page, mend, refunds } = await refundWithoutReply(openTablet);
  await press(page, 'Cancel');
  await expect(dialog(page)).toContainText('may have been saved');
  await press(page, 'Close anyway');

  await mend();
  await expect(words(page, /^Refund .*: saved\.$/)).toBeVisible();
  await expect(words(page, '−$2.40')).toBeVisible();
  expect(await refunds()).toHaveLength(1);
});

test('an invite that is corrected after a lost reply is sent, once the first is known to be saved', async ({
  openTablet,
}) => {
  const { page, invited } = await openInvite(openTablet);
  const mend = await loseReply(page, /invites$/);
  await press(page, 'Send invite');
  await expectUnconfirmed(page);
  await fillIn(page, { Email: 'ama@example.com' });

  await mend();
  await expect(words(page, 'What you sent first was saved')).toBeVisible();
  expect(await invited()).toEqual(['ama@example.con']);
  await press(page, 'Add as a second one');
  await expect(words(page, 'on its way to ama@example.com')).toBeVisible();
  expect(await invited()).toEqual(['ama@example.com', 'ama@example.con']);
});

test('an invite that never arrived is said to be unsaved, and only its correction is sent', async ({
  openTablet,
}) => {
  const { page, invited } = await openInvite(openTablet);
  const mend = await loseRequest(page, /invites$/);
  await press(page, 'Send invite');
  await expectUnconfirmed(page);

  await mend();
  await expect(words(page, 'This was not saved')).toBeVisible();
  await fillIn(page, { Email: 'ama@example.com' });
  await press(page, 'Send invite');
  await expect(words(page, 'on its way to ama@example.com')).toBeVisible();
  expect(await invited()).toEqual(['ama@example.com']);
});

test('an expense that is typed again while the first is not confirmed is not booked twice', async ({
  openTablet,
}) => {
  const { finance } = await createPharmacy();
  await finance.patch('/till', { openingFloat: '100' });
  const page = await openTablet(finance);
  const addExpense = async () => {
    await press(page, 'Add expense');
    await fillIn(page, { Amount: 40 });
    await choose(page, 'Rent');
    await press(dialog(page), 'Save');
    await expectUnconfirmed(page);
  };
  await openTab(page, 'Finance');
  const mend = await loseReply(page, /expenses$/);
  await addExpense();
  await press(page, 'Cancel');
  await press(page, 'Close anyway');
  await addExpense();

  await mend();
  await expect(button(page, 'Add as a second one')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await field(page, 'Note').press('Enter');
  await press(page, 'Cancel');
  await expect(dialog(page)).toContainText('What you sent first was saved');
  expect((await finance.get('/expenses')).items).toMatchObject([{ amount: '40.00' }]);
});

test('an edit that is taken back after a lost reply is taken back on the server too', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  const { id, name } = await createSupplier(pharmacy);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Edit');
  await fillIn(page, { Name: 'Southline' });
  const mend = await loseReply(page, /suppliers/);
  await press(page, 'Save');
  await expectUnconfirmed(page);
  await fillIn(page, { Name: name });

  await mend();
  await expect(words(page, 'What you sent first was saved')).toBeVisible();
  await press(page, 'Save');
  await expect(field(page, 'Name')).toBeHidden();
  expect(await pharmacy.procurement.get(`/suppliers/${id}`)).toMatchObject({ name });
});

test('a decision whose reply is lost is not confirmed, and then is told to be saved', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await draftPurchaseOrder(pharmacy, [units(await createProduct(pharmacy), 10)]);
  const page = await openTablet(pharmacy.procurement);
  await muteLiveUpdates(page);
  await openTab(page, 'Procurement');

  const mendSubmit = await loseReply(page, /submit$/);
  await press(page, 'Submit');
  await expectUnconfirmed(page);
  await mendSubmit();
  await expect(words(page, 'Your unconfirmed change: saved.')).toBeVisible();
  await expect(button(page, 'Receive delivery')).toBeVisible();

  const mendCancel = await loseReply(page, /cancel$/);
  await press(page, 'Cancel order');
  await press(dialog(page), 'Cancel order');
  await expectUnconfirmed(page);
  await mendCancel();
  await expect(words(page, 'Cancel order: saved.')).toBeVisible();
  await expect(dialog(page)).toBeHidden();
});

test('a form on a screen of its own leaves, without a question, once its edit is found saved', async ({
  openTablet,
}) => {
  const pharmacy = await createPharmacy();
  await draftPurchaseOrder(pharmacy, [units(await createProduct(pharmacy), 10)]);
  const page = await openTablet(pharmacy.procurement);
  await openTab(page, 'Procurement');
  await press(page, 'Edit');
  await fillIn(page, { Quantity: 12 });
  const mend = await loseReply(page, /purchase-orders/);
  await press(page, 'Save draft');
  await expectUnconfirmed(page);

  await mend();
  await expect(words(page, 'Edit draft: saved.')).toBeVisible();
  await expect(words(page, /^12 × /)).toBeVisible();
  await expect(button(page, 'Save draft')).toBeHidden();
});
