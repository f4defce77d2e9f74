import Big from 'big.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from './partOf.js';

export const grossOf = ({ unitPrice, qty }, currency) =>
  toMoney(Big(unitPrice).times(qty), currency);

/** What lines cost before any discount, in a sale or an order. */
export const subtotalOf = (lines, currency) => sumOf(lines.map(line => grossOf(line, currency)));

const payable = (subtotal, { discount, discountPercent }) => {
  const rest = subtotal.minus(subtotal.times(discountPercent ?? 0).div(100)).minus(discount ?? 0);
  return rest.lt(0) ? 0 : rest;
};

/** Totals for `{unitPrice, qty, taxRate}` lines. Prices include tax, and the amount payable is rounded once. */
export const priceSale = ({ lines, ...reduction }, currency) => {
  const subtotal = subtotalOf(lines, currency);
  const total = toMoney(payable(subtotal, reduction), currency);
  const discount = toMoney(subtotal.minus(total), currency);

  let before = Big(0);
  const priced = lines.map(line => {
    const size = grossOf(line, currency);
    const off = partOf(discount, { before, size, whole: subtotal }, placesOf(currency));
    const paid = Big(size).minus(off);
    const tax = paid.times(line.taxRate).div(Big(line.taxRate).plus(100));
    before = before.plus(size);
    return { ...line, discount: off, tax: toMoney(tax, currency), total: toMoney(paid, currency) };
  });

  return {
    lines: priced,
    subtotal: toMoney(subtotal, currency),
    discount,
    tax: toMoney(sumOf(priced.map(line => line.tax)), currency),
    total,
  };
};
