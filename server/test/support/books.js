import assert from 'node:assert/strict';
import { sumOf } from '@ambervial/domain/money';
import Big from 'big.js';
import { BalanceEntry } from '../../src/db/models/index.js';

export const ALL_TIME = 'from=2000-01-01&to=2100-01-01';

// Written out here, apart from the product's own lists.
const IN_PROFIT = /^(sales|cost_of_goods|\w+_written_off|rounding|cash_differences|expense_\w+)$/;
const PARTY_OF = { suppliers: 'supplier', customers: 'patient', insurers: 'insurer' };

export const readEveryRow = async (client, path, cursor = '') => {
  const { items, nextCursor } = await client.get(`${path}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readEveryRow(client, path, nextCursor))] : items;
};

export const readJournal = (client, query = ALL_TIME) =>
  readEveryRow(client, `/reports/journal?${query}&limit=100`);

export const groupsOf = (lines, field) =>
  [...new Set(lines.map(line => line[field]))].map(key =>
    lines.filter(line => line[field] === key),
  );

/** Debits less credits. */
export const netOf = lines => sumOf(lines.map(line => Big(line.debit).minus(line.credit)));

/** Each account's debits less credits, as a number, leaving out those that come to nothing. */
export const byAccount = lines =>
  Object.fromEntries(
    groupsOf(lines, 'account')
      .map(own => [own[0].account, netOf(own).toNumber()])
      .filter(([, net]) => net !== 0),
  );

/** Checks the journal of one branch, or of all, against the other reports and the balances. Gives it `byAccount`. */
export const checkBooks = async (admin, branchIds) => {
  const query = `${ALL_TIME}&branchId=${branchIds.length > 1 ? '' : branchIds[0]}`;
  const totalsOf = async report => (await admin.get(`/reports/${report}?${query}`)).totals;
  const [lines, cashiers, ...totals] = await Promise.all([
    readJournal(admin, query),
    readEveryRow(admin, `/reports/sales-by-cashier?${query}`),
    ...['stock-valuation', 'profit', 'tax', 'sales'].map(totalsOf),
  ]);
  const [stock, profit, tax, sales] = totals;
  const netIn = account => netOf(lines.filter(line => line.account === account));
  const same = (name, one, other) => assert.ok(Big(one).eq(other), `${name}: ${one} ≠ ${other}`);

  for (const entry of groupsOf(lines, 'entryId')) {
    same(JSON.stringify(entry), netOf(entry), 0);
  }
  same('stock', netIn('stock'), Big(stock.value).plus(stock.inTransit));
  for (const [account, party] of Object.entries(PARTY_OF)) {
    const entries = await BalanceEntry.findAll({ where: { party, branchId: branchIds } });
    const owed = sumOf(entries.map(entry => entry.openAmount));
    same(account, netIn(account), party === 'supplier' ? owed.neg() : owed);
  }
  same('profit', netOf(lines.filter(line => IN_PROFIT.test(line.account))).neg(), profit.profit);
  same('margin', profit.margin, sales.margin);
  same('tax on sales', netIn('tax_on_sales').neg(), tax.onSales);
  same('tax on purchases', netIn('tax_on_purchases'), tax.onPurchases);
  same('cashiers', sumOf(cashiers.map(cashier => cashier.revenue)), sales.revenue);
  if (branchIds.length > 1) {
    same('between branches', netIn('between_branches'), 0);
  }
  return byAccount(lines);
};
