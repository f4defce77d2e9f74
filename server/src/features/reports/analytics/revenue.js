import { sumOf, toMoney } from '@ambervial/domain/money';
import { queryRows, sql } from '../../../db/query.js';

export const readRevenue = async ({ from, to, inPeriod, currency }) => {
  const days = await queryRows(sql`
    SELECT date, coalesce(revenue, 0) AS revenue
    FROM (SELECT generate_series(${from}::timestamp, ${to}::timestamp, '1 day')::date AS date) calendar
    LEFT JOIN (SELECT date, sum(total - tax) AS revenue FROM daily_sales WHERE ${inPeriod} GROUP BY date) sold USING (date)
    ORDER BY date`);
  return {
    from,
    to,
    revenue: toMoney(sumOf(days.map(day => day.revenue)), currency),
    days: days.map(day => ({ ...day, revenue: toMoney(day.revenue, currency) })),
  };
};
