import { pdfText } from '../server/test/support/pdfText.js';
import { openCounter, sell } from '../server/test/support/sales.js';
import { dialog, fillIn, openTab, pickDate, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('an admin puts a late tax number and a corrected address on an earlier receipt', async ({
  openTablet,
}) => {
  const { admin, cashier, lines } = await openCounter();
  const sale = await sell(cashier, lines);
  const receipt = async () => pdfText(await cashier.get(`/sales/${sale.id}?format=pdf`));
  const page = await openTablet(admin);
  const saveForPastReceipts = async () => {
    await pickDate(page, 'Also on receipts since', '2020-01-01');
    await press(page, 'Save');
  };

  await openTab(page, 'Admin');
  await press(page, /^Tax number/);
  await fillIn(page, { Number: 'C00123' });
  await press(page, 'Save');
  await expect(dialog(page)).toBeHidden();
  await expect(words(page, 'C00123')).toBeVisible();
  expect(await receipt()).not.toContain('C00123');

  await press(page, /^Tax number/);
  await saveForPastReceipts();
  await expect.poll(receipt).toContain('C00123');

  await openTab(page, 'Branches');
  await press(page, 'Edit branch');
  await fillIn(page, { Address: '2 Quay Road' });
  await saveForPastReceipts();
  await expect.poll(receipt).toContain('2 Quay Road');

  await openTab(page, 'Audit log');
  await expect(words(page, /the pharmacy’s details on receipts since 1\sJan\s2020/)).toBeVisible();
  await expect(words(page, /the details of .+ on receipts since 1\sJan\s2020/)).toBeVisible();
});
