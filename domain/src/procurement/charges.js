import Big from 'big.js';
import { sumOf } from '../money.js';

/** Adds up rows of the same tax rate and the same value in `owner`, and drops those that come to nothing. */
const sumByRate = (owner, rows) => {
  const keyOf = row => `${row[owner]} ${Number(row.taxRate)}`;
  return [...new Map(rows.map(row => [keyOf(row), row]))]
    .map(([key, last]) => {
      const alike = rows.filter(row => keyOf(row) === key);
      const sum = name => sumOf(alike.map(row => row[name])).toFixed();
      return { [owner]: last[owner], taxRate: last.taxRate, net: sum('net'), tax: sum('tax') };
    })
    .filter(({ net, tax }) => Number(net) !== 0 || Number(tax) !== 0)
    .sort((one, other) => one.taxRate - other.taxRate);
};

const reversed = row => ({ ...row, net: Big(row.net).neg(), tax: Big(row.tax).neg() });

export const sumCharges = charges => sumByRate('supplierId', charges);

/** The charges that take what was `charged` so far to what the delivery now comes to. */
export const chargesToAdd = (charged, { supplierId, taxes }) =>
  sumCharges([...charged.map(reversed), ...taxes.map(rate => ({ ...rate, supplierId }))]);

/** The same for a return: what takes the `credited` to what its `lines` now give each branch. */
export const creditsToAdd = (credited, lines) =>
  sumByRate('branchId', [...credited.map(reversed), ...lines]);
