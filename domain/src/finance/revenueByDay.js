import Big from 'big.js';
import { sumOf, toMoney } from '../money.js';
import { datesOf } from '../time.js';

/** Adds up `{date, total, tax}` takings into the `revenue` of a period, and of each of its `days`. */
export const revenueByDay = (takings, period, currency) => {
  const byDate = new Map(datesOf(period).map(date => [date, Big(0)]));
  for (const { date, total, tax } of takings) {
    byDate.set(date, byDate.get(date).plus(total).minus(tax));
  }
  return {
    revenue: toMoney(sumOf([...byDate.values()]), currency),
    days: [...byDate].map(([date, revenue]) => ({ date, revenue: toMoney(revenue, currency) })),
  };
};
