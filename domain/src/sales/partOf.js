import Big from 'big.js';

/**
 * The part of `amount` that falls on `size` out of `whole`, once `before` has had its part.
 * Rounding the running total, rather than each part, makes the parts add up exactly.
 */
export const partOf = (amount, { before, size, whole }, places) => {
  const upTo = point =>
    Big(whole).eq(0) ? Big(0) : Big(amount).times(point).div(whole).round(places, Big.roundHalfUp);
  return upTo(Big(before).plus(size)).minus(upTo(before)).toFixed(places);
};
