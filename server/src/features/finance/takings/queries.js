import { queryRow, queryRows, sql } from '../../../db/query.js';

/** What was taken, refunded and spent by each method, on a period's business dates. */
export const sumPeriodFlows = ({ branchIds, from, to }) =>
  queryRows(sql`
    SELECT method, sum(taken) AS taken, sum(refunded) AS refunded, sum(spent) AS spent,
      sum(paid_to_suppliers) AS paid_to_suppliers, sum(repaid) AS repaid
    FROM money_flows WHERE branch_id = ANY(${branchIds}) AND date BETWEEN ${from} AND ${to} GROUP BY method`);

export const sumDailySales = ({ branchIds, from, to }) =>
  queryRow(sql`
    SELECT coalesce(sum(sale_count), 0)::int AS sale_count, coalesce(sum(discount), 0) AS discount,
      coalesce(sum(refunded), 0) AS refunded, coalesce(sum(total), 0) AS total,
      coalesce(sum(rounding), 0) AS rounding, coalesce(sum(tax), 0) AS tax, coalesce(sum(cost), 0) AS cost
    FROM daily_sales WHERE branch_id = ANY(${branchIds}) AND date BETWEEN ${from} AND ${to}`);
