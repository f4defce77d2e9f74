import Big from 'big.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from './partOf.js';
import { pricingOf } from './pricingOf.js';
import { withAddedTax, withIncludedTax } from './taxLines.js';

const priceOfLoose = ({ looseQty, loosePrice, unitPrice, packSize }) =>
  loosePrice ? Big(loosePrice).times(looseQty) : Big(unitPrice).times(looseQty).div(packSize);

/** Before rounding. `unitPrice` is a pack's, and a loose unit without a `loosePrice` costs its share of that. */
export const exactGrossOf = line =>
  Big(line.unitPrice)
    .times(line.qty ?? 0)
    .plus(line.looseQty ? priceOfLoose(line) : 0);

/** What a `{qty, looseQty, packSize, unitPrice, loosePrice}` line costs, rounded once. */
export const grossOf = (line, currency) => toMoney(exactGrossOf(line), currency);

/** What lines cost before any discount or added tax. */
export const subtotalOf = (lines, currency) => sumOf(lines.map(line => grossOf(line, currency)));

const afterDiscount = (subtotal, { discount, discountPercent }) => {
  const rest = subtotal.minus(subtotal.times(discountPercent ?? 0).div(100)).minus(discount ?? 0);
  return rest.lt(0) ? 0 : rest;
};

/**
 * Prices a cart, an order or a dispensing from such lines, each with its `taxRate`. A refund pays back parts of these.
 * Every `total` includes tax. The subtotal and the discount include it only where `pricesIncludeTax`.
 */
export const priceSale = ({ lines, ...terms }, currency) => {
  const subtotal = subtotalOf(lines, currency);
  const discounted = toMoney(afterDiscount(subtotal, terms), currency);
  const discount = toMoney(subtotal.minus(discounted), currency);
  const pricing = pricingOf(terms);

  let before = Big(0);
  const reduced = lines.map(line => {
    const size = grossOf(line, currency);
    const off = partOf(discount, { before, size, whole: subtotal }, placesOf(currency));
    before = before.plus(size);
    return { ...line, discount: off, total: toMoney(Big(size).minus(off), currency) };
  });
  const priced = (pricing.pricesIncludeTax ? withIncludedTax : withAddedTax)(reduced, currency);
  const sum = field => toMoney(sumOf(priced.map(line => line[field])), currency);

  return {
    ...pricing,
    lines: priced,
    subtotal: toMoney(subtotal, currency),
    discount,
    tax: sum('tax'),
    total: sum('total'),
  };
};
