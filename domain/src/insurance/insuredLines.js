import Big from 'big.js';
import { Refusal } from '../errors.js';
import { placesOf, sumOf, toMoney } from '../money.js';
import { partOf } from '../sales/partOf.js';
import { coveredTotalOf } from './splitSale.js';

/** Gives each priced line its `insured` part of the `amount` that insurance pays for the sale. */
export const insuredLines = ({ lines, amount, uncovered }, currency) => {
  const whole = coveredTotalOf(lines, uncovered);
  if (whole.lt(amount)) {
    throw new Refusal('insurers.beyondCovered', { covered: toMoney(whole, currency), currency });
  }

  let before = Big(0);
  return lines.map(line => {
    const size = coveredTotalOf([line], uncovered);
    const insured = partOf(amount, { before, size, whole }, placesOf(currency));
    before = before.plus(size);
    return { ...line, insured };
  });
};

export const isSplitByLine = sale => Boolean(sale.items?.[0].insured);

/**
 * Insurance's part of a refund's priced `lines`. It follows the money rather than the units, so that rounding never
 * makes it more than the refund.
 */
export const insuredPartOf = ({ items, refunds }, lines, currency) =>
  sumOf(
    lines.map(({ productId, total: size }) => {
      const isSame = line => line.productId === productId;
      const { insured, total: whole } = items.find(isSame);
      const earlier = refunds.flatMap(refund => refund.lines).filter(isSame);
      const before = sumOf(earlier.map(line => line.total));
      return partOf(insured, { before, size, whole }, placesOf(currency));
    }),
  );
