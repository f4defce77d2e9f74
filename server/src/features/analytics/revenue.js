import { wholeMonthsOf } from '@ambervial/domain/finance/periods';
import { sumOf, toMoney } from '@ambervial/domain/money';
import { queryRows, sql } from '../../db/query.js';

const TOP_PRODUCTS = 8;

const withMoney = (rows, currency) =>
  rows.map(row => ({ ...row, revenue: toMoney(row.revenue, currency) }));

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
    days: withMoney(days, currency),
  };
};

/** Whole months come from their own totals, and only the days at either end are read one by one. */
export const readTopProducts = async ({ inPeriod, currency, ...period }) => {
  const { start, end } = wholeMonthsOf(period);
  const products = await queryRows(sql`
    SELECT p.id, p.name, p.strength, top.qty, top.revenue
    FROM (
      SELECT product_id, sum(qty)::float8 AS qty, sum(total - tax) AS revenue
      FROM (
        SELECT * FROM monthly_product_sales WHERE ${inPeriod} AND date >= ${start} AND date < ${end}
        UNION ALL SELECT * FROM daily_product_sales WHERE ${inPeriod} AND date < ${start}
        UNION ALL SELECT * FROM daily_product_sales WHERE ${inPeriod} AND date >= ${start} AND date >= ${end}
      ) sold
      GROUP BY product_id HAVING sum(total - tax) > 0 ORDER BY revenue DESC, product_id LIMIT ${TOP_PRODUCTS}
    ) top JOIN products p ON p.id = top.product_id
    ORDER BY top.revenue DESC, p.id`);
  return withMoney(products, currency);
};
