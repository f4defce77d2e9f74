import { flowsByMethod } from '@ambervial/domain/finance/flowsByMethod';
import { splitTakings } from '@ambervial/domain/finance/takings';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { sumCostCorrections } from '../../sales/costCorrections/queries.js';
import { periodScope } from '../periods/periodScope.js';
import { sumDailySales, sumPeriodFlows } from './queries.js';

/** A period's sales from the running totals, with its cost corrections. Finance, Reports and Analytics all read this. */
export const sumSales = async ({ currency, ...period }) => {
  const [{ saleCount, discount, refunded, rounding, ...takings }, corrections] = await Promise.all([
    sumDailySales(period),
    sumCostCorrections(period),
  ]);
  return {
    saleCount,
    discount: toMoney(discount, currency),
    refunded: toMoney(refunded, currency),
    rounding: toMoney(rounding, currency),
    ...splitTakings({ ...takings, cost: sumOf([takings.cost, corrections.cost]) }, currency),
  };
};

export const summarisePeriod = async (staff, query) => {
  const scope = periodScope(staff, query);
  const [totals, flows] = await Promise.all([sumSales(scope), sumPeriodFlows(scope)]);
  return { from: scope.from, to: scope.to, totals, methods: flowsByMethod(flows, scope.currency) };
};
