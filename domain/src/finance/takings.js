import Big from 'big.js';
import { toCost, toMoney } from '../money.js';

/** Splits what was taken, net of discounts and refunds, into tax and revenue, and revenue into cost and margin. */
export const splitTakings = ({ total, tax, cost }, currency) => {
  const revenue = Big(total).minus(tax);
  return {
    total: toMoney(total, currency),
    tax: toMoney(tax, currency),
    revenue: toMoney(revenue, currency),
    cost: toCost(cost, currency),
    margin: toCost(revenue.minus(cost), currency),
  };
};

/** `part` as a share of `whole`, or null where there is no whole to compare with. */
export const shareOf = (part, whole) => (Big(whole).gt(0) ? Big(part).div(whole).toNumber() : null);

export const growthOf = (amount, before) => shareOf(Big(amount).minus(before), before);
