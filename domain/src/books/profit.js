import Big from 'big.js';
import { sumOf, toCost } from '../money.js';
import { ACCOUNT_GROUPS, PROFIT_ACCOUNTS } from './accounts.js';

const MARGIN_ACCOUNTS = ['sales', 'cost_of_goods'];

/**
 * The profit in each account's `{account, amount}`, where a debit is positive.
 * The `items` are signed, so that they add up to it. In the `totals`, a cost is positive.
 */
export const profitOf = (changes, currency) => {
  const costIn = accounts =>
    sumOf(changes.filter(({ account }) => accounts.includes(account)).map(({ amount }) => amount));
  const spent = (...accounts) => toCost(costIn(accounts), currency);
  const gained = (...accounts) => toCost(Big(0).minus(costIn(accounts)), currency);

  return {
    items: PROFIT_ACCOUNTS.map(account => ({ account, amount: gained(account) })).filter(
      ({ account, amount }) => MARGIN_ACCOUNTS.includes(account) || Number(amount) !== 0,
    ),
    totals: {
      revenue: gained('sales'),
      cost: spent('cost_of_goods'),
      margin: gained(...MARGIN_ACCOUNTS),
      stockWrittenOff: spent('stock_written_off'),
      debtsWrittenOff: spent('debts_written_off'),
      expenses: spent(...ACCOUNT_GROUPS.expenses),
      rounding: gained('rounding'),
      cashDifferences: gained('cash_differences'),
      profit: gained(...PROFIT_ACCOUNTS),
    },
  };
};

/** The steps from revenue to profit, for the screen and the export. */
export const profitSteps = ({ items, totals }, t) => {
  const steps = items.map(item => ({ ...item, name: t(`books.account.${item.account}`) }));
  const result = (name, amount) => ({ name: t(name), amount, isResult: true });
  return [
    ...steps.slice(0, MARGIN_ACCOUNTS.length),
    result('reports.column.margin', totals.margin),
    ...steps.slice(MARGIN_ACCOUNTS.length),
    result('books.profit', totals.profit),
  ];
};
