import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Profile } from '../server/src/db/models/index.js';
import { inviteCodeMailedTo, runOperatorCommand } from '../server/test/support/admin.js';
import { codeMailedTo } from '../server/test/support/waiting.js';
import { button, fillIn, openTab, press, select, words } from './support/actions.js';
import { test as base, expect } from './support/fixtures.js';
import { addToCart, handOver, item, openAsStaff, submitOrder } from './support/shopping.js';
import { charge, pay, scan } from './support/till.js';

// A worker fixture that no other file has gives this one a worker, and so a database, of its own.
const test = base.extend({ ownDatabase: [true, { scope: 'worker' }] });

const EXPIRY = `06/${new Date().getFullYear() + 2}`;
const PRICE_LIST = `Name,Price,Prescription,Barcode,Quantity,Lot,Expiry,Unit cost
Paracetamol,2500,no,042100007770,40,P1,${EXPIRY},1000
Zinc,9000,no,,10,Z1,${EXPIRY},6000`;

const signUp = async (page, email, fullName) => {
  await press(page, 'Create account');
  await fillIn(page, { Email: email });
  await press(page, 'Send code');
  await expect(words(page, 'Check your email')).toBeVisible();
  await fillIn(page, { 'Six-digit code': await codeMailedTo(email) });
  await press(page, 'Continue');
  await fillIn(page, { 'Full name': fullName, Password: randomUUID() });
  await press(page, 'Get started');
};

test('an owner goes from an empty database to a closed day and its exported report', async ({
  openTablet,
}) => {
  test.slow();
  expect(await Profile.count()).toBe(0);
  const [office, till, home] = [await openTablet(), await openTablet(), await openTablet()];

  await test.step('the owner signs up and creates the pharmacy', async () => {
    await signUp(office, 'owner@example.test', 'Ruth Nakato');
    await press(office, /^Opening a pharmacy/);
    await fillIn(office, { 'Pharmacy name': 'Lakeside', 'Branch name': 'Port Road' });
    await select(office, 'Country', 'Uganda');
    await select(office, 'Time zone', 'Kampala');
    await press(office, 'Create pharmacy');
    await expect(words(office, 'Waiting for approval')).toBeVisible();
  });

  await test.step('the checklist leads to products, stock and staff', async () => {
    await press(office, /^Add your products/);
    const [chooser] = await Promise.all([
      office.waitForEvent('filechooser'),
      press(office, 'Choose a file'),
    ]);
    await chooser.setFiles({
      name: 'prices.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(PRICE_LIST),
    });
    await press(office, 'Review 2 rows');
    await press(office, 'Import');
    await expect(words(office, 'Every row was imported')).toBeVisible();

    await openTab(office, 'Admin');
    await press(office, /^Invite your staff/);
    await fillIn(office, { Email: 'cashier@example.test' });
    await press(office, 'Send invite');
    await expect(words(office, '3 of 4 done')).toBeVisible();
  });

  await test.step('the cashier joins with the mailed code and sells', async () => {
    const code = await inviteCodeMailedTo('cashier@example.test');
    await signUp(till, 'cashier@example.test', 'Ivan Okello');
    await openTab(till, 'Account');
    await press(till, /^Enter an invite code/);
    await fillIn(till, { 'Invite code': code });
    await press(till, 'Join');
    await scan(till, '042100007770');
    await charge(till);
    await pay(till, ['Cash']);
  });

  await test.step('the operator lists it, and a customer’s order is handed over', async () => {
    const [id] = (await runOperatorCommand('list')).match(/[\da-f-]{36}/);
    await runOperatorCommand('approve', id);
    await expect(words(office, 'Listed for customers')).toBeVisible();

    await signUp(home, 'customer@example.test', 'Ada Obi');
    await press(home, 'Skip');
    await openTab(home, 'Pharmacy');
    await item(home, 'Lakeside').click();
    await addToCart(home, 'Zinc');
    await press(home, 'Checkout');
    const order = await submitOrder(home);
    await openAsStaff(till, ['Orders'], order);
    await press(till, 'Confirm order');
    await handOver(till, order);
  });

  await test.step('the owner closes the day and exports the report', async () => {
    await openTab(office, 'Finance');
    await press(office, 'Close the day');
    await fillIn(office, { 'Counted cash': 11500 });
    await press(office, 'Close with this count');
    await expect(button(office, /counted UGX\s11,500.*No difference/)).toBeVisible();

    await openTab(office, 'Reports');
    const [download] = await Promise.all([
      office.waitForEvent('download'),
      press(office, 'Export CSV'),
    ]);
    const report = await readFile(await download.path(), 'utf8');
    // Discount, total, tax, revenue, cost and margin, in whole shillings.
    expect(report).toContain('Port Road,Sale,1,Cash,0,2500,0,2500,1000,1500');
    expect(report).toContain('Port Road,Sale,2,Cash,0,9000,0,9000,6000,3000');
  });
});
