import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AuditLog, Expense } from '../../src/db/models/index.js';
import {
  ALL_TIME,
  byAccount,
  checkBooks,
  groupsOf,
  readEveryRow,
  readJournal,
} from '../support/books.js';
import { assertRefused } from '../support/client.js';
import { openBooks } from '../support/finance.js';
import { refund, sell, units } from '../support/sales.js';
import { sellAt } from '../support/sellAt.js';
import { openAccount } from '../support/suppliers.js';
import { daysAgo } from '../support/time.js';
import { withServer } from '../support/withServer.js';

withServer();

const reason = 'A slip';

const entriesOf = async (client, query) =>
  groupsOf(await readJournal(client, query), 'entryId').map(lines => [
    lines[0].kind,
    byAccount(lines),
  ]);

const rowsOf = async (client, report) =>
  (await client.get(`/reports/${report}?format=csv`)).toString().trim().split('\r\n');

/** Ten packs bought at 4.00 plus 20%: three sold at 12.00, one of them refunded, one broken and one sent back. */
const tradeForADay = async () => {
  const shop = await openAccount({ price: '12.00', taxRate: '20' });
  const { pharmacist, inventory, finance, product, supplier } = shop;
  const delivery = await shop.buy({ line: { qty: 10, costPrice: '4', taxRate: '20' } });
  const [{ batchId }] = delivery.lines;

  await refund(pharmacist, await sell(pharmacist, [units(product, 3)]), [units(product)]);
  await inventory.post(`/stock-batches/${batchId}/adjustments`, { qty: 1, kind: 'damaged' });
  const supplierId = supplier.id;
  await inventory.post('/supplier-returns', { supplierId, reason, lines: [{ batchId, qty: 1 }] });
  await finance.post('/supplier-payments', { supplierId, amount: '30', method: 'bank' });
  await finance.post('/expenses', { category: 'rent', amount: '5', method: 'cash' });
  await finance.post('/day-closes', { countedCash: '18.50' });
  return shop;
};

test('each document makes the entry that an accountant would write', async () => {
  const { admin, branch } = await tradeForADay();

  assert.deepEqual(await entriesOf(admin), [
    ['sales', { cash: 24, cost_of_goods: 8, stock: -8, tax_on_sales: -4, sales: -20 }],
    ['invoice', { stock: 40, tax_on_purchases: 8, suppliers: -48 }],
    ['credit_note', { suppliers: 4.8, stock: -4, tax_on_purchases: -0.8 }],
    ['stock_loss', { stock_written_off: 4, stock: -4 }],
    ['payment', { suppliers: 30, bank: -30 }],
    ['expense', { expense_rent: 5, cash: -5 }],
    ['cash_count', { cash_differences: 0.5, cash: -0.5 }],
  ]);
  await checkBooks(admin, [branch.id]);
});

test('profit and tax are those worked out by hand, and paying for stock is no second cost', async () => {
  const { finance } = await tradeForADay();
  await finance.post('/expenses', { category: 'stock', amount: '100', method: 'bank' });

  assert.deepEqual(await rowsOf(finance, 'profit'), [
    'Code,Account,Amount',
    ',Revenue,20.00',
    ',Cost of goods sold,-8.00',
    ',Margin,12.00',
    ',Stock written off,-4.00',
    ',Cash over or short,-0.50',
    ',Rent,-5.00',
    ',Profit,2.50',
  ]);
  const { totals } = await finance.get('/reports/profit');
  assert.deepEqual(
    [totals.expenses, totals.stockBought, totals.profit],
    ['5.00', '100.00', '2.50'],
  );

  assert.deepEqual((await rowsOf(finance, 'tax')).slice(1), [
    'Sales,20,20.00,4.00,24.00',
    'Purchases,20,36.00,7.20,43.20',
  ]);
  assert.equal((await finance.get('/reports/tax')).totals.due, '-3.20');
});

test('a cash expense recorded after its day was closed explains the shortage, and is not a second loss', async () => {
  const { finance, day } = await openBooks({ takenYesterday: 20 });
  await finance.post('/day-closes', { date: day(-1), countedCash: '15' });
  const paid = { category: 'transport', method: 'cash', date: day(-1) };
  await finance.post('/expenses', { ...paid, amount: '5' });
  await finance.post('/expenses', { ...paid, amount: '2', fromDrawer: false });

  const accounts = byAccount(await readJournal(finance));
  assert.deepEqual(
    [accounts.cash, accounts.expense_transport, accounts.cash_differences],
    [13, 7, undefined],
  );
});

test('cancelling a cash payment that never left explains a closed day’s surplus', async () => {
  const { finance, supplier } = await openAccount();
  await finance.patch('/till', { openingFloat: '50' });
  const { id } = await finance.post('/supplier-payments', {
    supplierId: supplier.id,
    amount: '30',
  });
  await finance.post('/day-closes', { countedCash: '50' });
  assert.equal((await finance.get('/reports/profit')).totals.profit, '30.00');

  await finance.post(`/supplier-payments/${id}/cancel`, { reason });
  assert.deepEqual(byAccount(await readJournal(finance)), {});
});

test('an expense removed on a later day stays in its own day, and one removed at once leaves no trace', async () => {
  const { finance, day } = await openAccount();
  const spend = amount =>
    finance.post('/expenses', { category: 'rent', amount, method: 'bank', date: day(-1) });
  const [old, slip] = [await spend('120'), await spend('1200')];
  await Expense.update({ at: daysAgo(1) }, { where: { id: old.id } });
  await finance.delete(`/expenses/${slip.id}`);
  const yesterday = await readJournal(finance, `to=${day(-1)}`);
  await finance.delete(`/expenses/${old.id}`);

  assert.deepEqual(await readJournal(finance, `to=${day(-1)}`), yesterday);
  assert.deepEqual(await entriesOf(finance), [
    ['expense', { expense_rent: 120, bank: -120 }],
    ['expense_removed', { bank: 120, expense_rent: -120 }],
  ]);
});

test('pages hold whole entries, and skip none across quiet days', async () => {
  const shop = await openBooks();
  for (const days of [40, 39, 38, 37, 20, 3]) {
    await sellAt(shop, daysAgo(days), shop.product, 1);
  }
  const all = await readJournal(shop.finance);
  assert.equal(new Set(all.map(line => line.entryId)).size, 7);

  for (const limit of [1, 2, 3]) {
    const path = `/reports/journal?${ALL_TIME}&limit=${limit}`;
    assert.deepEqual(await readEveryRow(shop.finance, path), all);
  }
  const cursor = Buffer.from('["soon","1","x"]').toString('base64url');
  await assertRefused(shop.finance.attempt.get(`/reports/journal?cursor=${cursor}`), 422);
});

test('the admin’s codes reach the exports as text, and a change leaves the other codes alone', async () => {
  const { admin, finance, tenant, branch, day } = await openAccount();
  await finance.post('/expenses', { category: 'rent', amount: '5', method: 'bank', note: '=May' });
  await admin.patch('/tenant', { accountCodes: { bank: '512', cash: '530' } });
  const changes = { accountCodes: { expense_rent: ' 0613 ', cash: '' } };
  await admin.patch('/tenant', changes);

  const { accountCodes } = await admin.patch('/tenant', changes);
  assert.deepEqual(accountCodes, { bank: '512', expense_rent: '0613' });
  const where = { tenantId: tenant.id, action: 'tenant.accountCodesSet' };
  assert.equal(await AuditLog.count({ where }), 2);
  const [{ entryId }] = await readJournal(finance);
  const entry = `${day(0)},${entryId},${branch.name},Expense,"'=May"`;
  assert.deepEqual(await rowsOf(finance, 'journal'), [
    'Date,Entry,Branch,Type,Reference,Code,Account,Debit,Credit',
    `${entry},0613,Rent,5.00,0.00`,
    `${entry},512,Bank,0.00,5.00`,
  ]);
});
