import Big from 'big.js';
import { toCost } from '../money.js';
import { ACCOUNTS } from './accounts.js';

/** Turns signed `{account, amount}` rows into `{account, debit, credit}` lines, in the order of the accounts. */
export const asLines = (rows, currency) =>
  rows
    .map(({ account, amount }) => {
      const side = signed => toCost(signed.gt(0) ? signed : 0, currency);
      return { account, debit: side(Big(amount)), credit: side(Big(amount).neg()) };
    })
    .sort((one, other) => ACCOUNTS.indexOf(one.account) - ACCOUNTS.indexOf(other.account));

export const debitsFirst = lines => [
  ...lines.filter(line => Number(line.debit) > 0),
  ...lines.filter(line => Number(line.credit) > 0),
];

/** Gathers the journal's items into entries, each with its `lines`. */
export const entriesOf = items =>
  items
    .filter(item => item.position === 0)
    .map(first => ({ ...first, lines: items.filter(item => item.entryId === first.entryId) }));
