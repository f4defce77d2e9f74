import { readFile } from 'node:fs/promises';
import { openCounter, sell, units } from '../server/test/support/sales.js';
import { choose, fillIn, openTab, press, words } from './support/actions.js';
import { expect, test } from './support/fixtures.js';

test('an owner reads the profit and the tax, and exports the journal with the accountant’s codes', async ({
  openTablet,
}) => {
  const shop = await openCounter({ price: '12.00', taxRate: '20' });
  const page = await openTablet(shop.admin);
  await openTab(page, 'Reports');
  await openTab(page, 'Profit');
  await expect(words(page, 'Nothing was booked in this period')).toBeVisible();

  await sell(shop.cashier, [units(shop.product, 3)]);
  await shop.finance.post('/expenses', { category: 'rent', amount: '15', method: 'bank' });
  await openTab(page, 'Admin');
  await press(page, /^Account codes/);
  await fillIn(page, { Revenue: '4000' });
  await press(page, 'Save');
  await expect(words(page, 'Your accountant’s numbers, for the journal')).toBeVisible();

  await openTab(page, 'Reports');
  await openTab(page, 'Profit');
  await expect(words(page, '40% of revenue, before any tax on profit')).toBeVisible();
  await openTab(page, 'Tax');
  await expect(words(page, /^on .*30\.00$/)).toBeVisible();
  await openTab(page, 'Journal');
  await press(page, /By account/);
  await choose(page, 'By entry');
  await expect(words(page, 'Sales and refunds')).toBeVisible();
  await expect(words(page, '4000 · Revenue')).toBeVisible();

  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(',Sales and refunds,,4000,Revenue,0.00,30.00');
});
