import Big from 'big.js';
import { placesOf, toMoney } from '../money.js';
import { partOf } from './partOf.js';

// Both take lines whose `total` is their price less their discount, and give each its `tax`.

export const withIncludedTax = (lines, currency) =>
  lines.map(line => ({
    ...line,
    tax: toMoney(Big(line.total).times(line.taxRate).div(Big(line.taxRate).plus(100)), currency),
  }));

/** The tax of each rate is rounded once, so that a customer can check it against the receipt. */
export const withAddedTax = (lines, currency) => {
  const taxedSoFar = new Map();
  return lines.map(line => {
    const { total: size, taxRate } = line;
    const before = taxedSoFar.get(Number(taxRate)) ?? Big(0);
    const tax = partOf(taxRate, { before, size, whole: 100 }, placesOf(currency));
    taxedSoFar.set(Number(taxRate), before.plus(size));
    return { ...line, tax, total: toMoney(Big(size).plus(tax), currency) };
  });
};
