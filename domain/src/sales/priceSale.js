import Big from 'big.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from './partOf.js';

const priceOfLoose = ({ looseQty, loosePrice, unitPrice, packSize }) =>
  loosePrice ? Big(loosePrice).times(looseQty) : Big(unitPrice).times(looseQty).div(packSize);

/** Before rounding. `unitPrice` is a pack's, and a loose unit without a `loosePrice` costs its share of that. */
export const exactGrossOf = line =>
  Big(line.unitPrice)
    .times(line.qty ?? 0)
    .plus(line.looseQty ? priceOfLoose(line) : 0);

/** What a `{qty, looseQty, packSize, unitPrice, loosePrice}` line costs, rounded once. */
export const grossOf = (line, currency) => toMoney(exactGrossOf(line), currency);

/** What lines cost before any discount, in a sale or an order. */
export const subtotalOf = (lines, currency) => sumOf(lines.map(line => grossOf(line, currency)));

const payable = (subtotal, { discount, discountPercent }) => {
  const rest = subtotal.minus(subtotal.times(discountPercent ?? 0).div(100)).minus(discount ?? 0);
  return rest.lt(0) ? 0 : rest;
};

/** Totals for such lines, each with its `taxRate`. Prices include tax, and the amount payable is rounded once. */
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
