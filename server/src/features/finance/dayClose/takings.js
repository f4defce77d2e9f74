import { splitTakings } from '@ambervial/domain/finance/takings';
import { EXPENSE_METHODS } from '@ambervial/domain/finance/till';
import { PAYMENT_METHODS, toMoney } from '@ambervial/domain/money';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { periodScope } from './periodScope.js';

const METHODS = [...new Set([...PAYMENT_METHODS, ...EXPENSE_METHODS])];

/** What was taken, refunded and spent by each method. `condition` may use branch_id, date and till_date. */
export const sumByMethod = async (condition, currency) => {
  const sums = await queryRows(sql`
    SELECT method, sum(taken) AS taken, sum(refunded) AS refunded, sum(spent) AS spent
    FROM money_flows WHERE ${condition} GROUP BY method`);

  return METHODS.map(method => {
    const { taken = 0, refunded = 0, spent = 0 } = sums.find(sum => sum.method === method) ?? {};
    return {
      method,
      taken: toMoney(taken, currency),
      refunded: toMoney(refunded, currency),
      spent: toMoney(spent, currency),
    };
  });
};

/** A period's sales from the running totals. Finance, Reports and Analytics all read this. */
export const sumSales = async ({ inPeriod, currency }) => {
  const { saleCount, discount, refunded, ...takings } = await queryRow(sql`
    SELECT coalesce(sum(sale_count), 0)::int AS sale_count, coalesce(sum(discount), 0) AS discount,
      coalesce(sum(refunded), 0) AS refunded, coalesce(sum(total), 0) AS total,
      coalesce(sum(tax), 0) AS tax, coalesce(sum(cost), 0) AS cost
    FROM daily_sales WHERE ${inPeriod}`);
  return {
    saleCount,
    discount: toMoney(discount, currency),
    refunded: toMoney(refunded, currency),
    ...splitTakings(takings, currency),
  };
};

export const summarisePeriod = async (staff, query) => {
  const scope = periodScope(staff, query);
  const [totals, methods] = await Promise.all([
    sumSales(scope),
    sumByMethod(scope.inPeriod, scope.currency),
  ]);
  return { from: scope.from, to: scope.to, totals, methods };
};
