import { createPharmacy } from '../server/test/support/people.js';
import { recall } from '../server/test/support/stock.js';
import { openAccount } from '../server/test/support/suppliers.js';
import {
  button,
  choose,
  dialog,
  field,
  fillIn,
  openTab,
  press,
  tapQuickly,
  words,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('a supplier is added and edited, and typed text is not lost without a question', async ({
  openTablet,
}) => {
  const page = await openTablet((await createPharmacy()).procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Add supplier');
  await fillIn(page, { Terms: '30 days' });
  await press(page, 'Save');
  await expect(words(page, 'This is required.')).toBeVisible();

  await press(page, 'Cancel');
  await press(page, 'Keep editing');
  await expect(field(page, 'Terms')).toHaveValue('30 days');
  await fillIn(page, { Name: 'Northline' });
  await press(page, 'Save');

  await press(page, /^Northline/);
  await press(page, 'Edit');
  await fillIn(page, { Name: 'Northline Wholesale' });
  await press(page, 'Save');
  await expect(button(page, /^Northline Wholesale/)).toBeVisible();
});

test('goods go back for a credit note, an invoice is paid from the drawer, and a slip is cancelled', async ({
  openTablet,
}) => {
  const { admin, finance, buy, pay, owed } = await openAccount();
  await finance.patch('/till', { openingFloat: '500' });
  await buy({ invoiceNo: 'N-1', line: { costPrice: '55', freeQty: 1 } });
  const page = await openTablet(admin);
  await openTab(page, 'Suppliers');

  await press(page, 'Send back');
  await press(page, 'Add a product');
  await press(page, /^Paracetamol/);
  await press(page, /^Lot D1/);
  await fillIn(page, { Quantity: '2' });
  await choose(page, 'Damaged');
  await expect(words(page, 'Credit $100.00')).toBeVisible();
  await press(page, 'Send back');
  await expect(button(page, /Credit note 1.*\$450\.00/)).toBeVisible();

  await openTab(page, 'Invoices to pay');
  await press(page, 'Pay Invoice N-1');
  await expect(field(page, 'Amount')).toHaveValue('450.00');
  await fillIn(page, { Amount: '300' });
  await choose(page, 'Cash');
  await pay('20', { reference: 'Slip' });
  await press(page, 'Record payment');
  await expect(words(page, 'The balance has just changed')).toBeVisible();
  await press(page, 'Record payment');
  await expect(button(page, /^Invoice N-1.*\$130\.00/)).toBeVisible();

  await openTab(page, 'Statement');
  await press(page, /^Payment Slip/);
  await press(page, 'Cancel payment');
  await fillIn(page, { Reason: 'Meant for Southline' });
  await press(dialog(page), 'Cancel payment');
  await expect(words(page, 'Cancelled: Meant for Southline')).toBeVisible();
  await press(page, 'Done');
  expect(await owed()).toBe('150.00');

  await openTab(page, 'Finance');
  await expect(words(page, 'Cash paid to suppliers')).toBeVisible();
  await expect(words(page, '$200.00')).toBeVisible();
});

test('an archived supplier is not offered for an order until it is restored', async ({
  openTablet,
}) => {
  const page = await openTablet((await openAccount()).procurement);
  await openTab(page, 'Suppliers');
  await press(page, 'Archive');
  await press(dialog(page), 'Archive');

  await openTab(page, 'Procurement');
  await press(page, 'New purchase order');
  await press(page, 'Supplier: Choose');
  await expect(words(dialog(page), 'No suppliers yet')).toBeVisible();
  await press(page, 'Close');

  await openTab(page, 'Suppliers');
  await openTab(page, 'Archived');
  await press(page, 'Restore');
  await press(page, 'New order');
  await expect(button(page, 'Supplier: Northline Wholesale')).toBeVisible();
});

test('a recalled batch is sent back from Inventory, whole and to the supplier that brought it', async ({
  openTablet,
}) => {
  const { inventory, pharmacist, buy, owed } = await openAccount();
  await recall(pharmacist, (await buy()).lines[0]);
  const page = await openTablet(inventory);
  await press(page, /^D1/);
  await press(page, 'Send back');

  await expect(field(page, 'Quantity')).toHaveValue('10');
  await press(page, /^Supplier: /);
  await expect(dialog(page).locator('[aria-current=true]')).toHaveCount(1);
  await press(dialog(page), 'Close');
  await choose(page, 'Recalled');
  await tapQuickly(button(page, 'Send back'));
  await expect(button(page, /^Credit note 1/)).toBeVisible();
  expect(await owed()).toBe('0.00');
});
