import Big from 'big.js';
import { Refusal } from '../errors.js';
import { COST_PLACES, exactMoney, placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from '../sales/partOf.js';

/** The packs that a line brings, paid for or free. */
export const packsOf = line => (line.qty ?? 0) + (line.freeQty ?? 0);

const exactAmountOf = ({ qty, costPrice, discountPercent }) =>
  Big(costPrice ?? 0)
    .times(qty ?? 0)
    .times(Big(100).minus(discountPercent ?? 0))
    .div(100);

/** What the invoice shows for a line: after its own discount, and before the invoice's discount and tax. */
export const amountOfLine = (line, currency) => toMoney(exactAmountOf(line), currency);

const shareDiscount = (lines, discount, currency) => {
  const amounts = lines.map(line => amountOfLine(line, currency));
  const whole = sumOf(amounts);
  if (whole.lt(discount)) {
    throw new Refusal('deliveries.discountTooLarge', {}, { field: 'discount' });
  }
  let before = Big(0);
  return lines.map((line, index) => {
    const size = amounts[index];
    const share = partOf(discount, { before, size, whole }, placesOf(currency));
    before = before.plus(size);
    const value = toMoney(Big(size).minus(share), currency);
    // Rounding a line must not turn a cost of 1.2345 into 1.2342.
    const cost = Big(share).gt(0) ? Big(value) : exactAmountOf(line);
    return { ...line, value, unitCost: cost.div(packsOf(line)).toFixed(COST_PLACES) };
  });
};

const rateOf = line => Big(line.taxRate ?? 0).toFixed();

const taxesOf = (lines, currency) =>
  [...new Set(lines.map(rateOf))]
    .sort((one, other) => one - other)
    .map(taxRate => {
      const net = sumOf(lines.filter(line => rateOf(line) === taxRate).map(line => line.value));
      return {
        taxRate,
        net: toMoney(net, currency),
        tax: toMoney(net.times(taxRate).div(100), currency),
      };
    });

/**
 * Works an invoice out. Each line gains its `value`, which add up to the `net` exactly, and the `unitCost` of a pack
 * after free goods and discounts. Tax is rounded once for each rate, and is no part of a cost.
 */
export const priceDelivery = (delivery, currency) => {
  const discount = exactMoney(delivery.discount ?? 0, currency, 'discount');
  const lines = shareDiscount(delivery.lines, discount, currency);
  const taxes = taxesOf(lines, currency);
  const [net, tax] = ['net', 'tax'].map(name => sumOf(taxes.map(rate => rate[name])));
  return {
    lines,
    discount,
    taxes,
    net: toMoney(net, currency),
    tax: toMoney(tax, currency),
    total: toMoney(net.plus(tax), currency),
  };
};
