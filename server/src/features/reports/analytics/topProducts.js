import { lengthOf, wholeMonthsOf } from '@ambervial/domain/finance/periods';
import { toMoney } from '@ambervial/domain/money';
import { daysBetween, lastDays } from '@ambervial/domain/time';
import { queryRows, raw, sql, when } from '../../../db/query.js';

const TOP_PRODUCTS = 8;
const MONTHS_WORTH_A_SHORTLIST = 3;
const SAMPLE_DAYS = 5;
const SAMPLE_PRODUCTS = 3 * TOP_PRODUCTS;

/** Whole months come from their own totals, and only the days at either end are read one by one. */
const partsOf = ({ branchIds, from, to }) => {
  const { months, start, end } = wholeMonthsOf({ from, to });
  const totals = table =>
    sql`SELECT product_id, qty, total - tax AS revenue FROM ${raw(table)} WHERE branch_id = ANY(${branchIds}::uuid[])`;
  const days = sql`${totals('daily_product_sales')} AND date BETWEEN ${from} AND ${to}`;
  return {
    byMonth: sql`${totals('monthly_product_sales')} AND date = ANY(${months}::date[])`,
    byDay: sql`${days} AND date < ${start} UNION ALL ${days} AND date >= ${start} AND date >= ${end}`,
    monthCount: months.length,
    dayCount: lengthOf({ from, to }) - Math.max(daysBetween(start, end), 0),
  };
};

const bestSellers = (scope, limit, among) => {
  const { byMonth, byDay } = partsOf(scope);
  return queryRows(sql`
    SELECT p.id, p.name, p.strength, top.qty, top.revenue
    FROM (
      SELECT product_id, sum(qty)::float8 AS qty, sum(revenue) AS revenue FROM (${byMonth} UNION ALL ${byDay}) sold
      ${when(among, sql`WHERE product_id = ANY(${among?.map(product => product.id)}::uuid[])`)}
      GROUP BY product_id HAVING sum(revenue) > 0 ORDER BY revenue DESC, product_id LIMIT ${limit}
    ) top JOIN products p ON p.id = top.product_id
    ORDER BY top.revenue DESC, p.id`);
};

/** To earn `revenue`, a product must earn half of it in the months or in the days, and its share of that in one of them. */
const contendersFor = (scope, revenue) => {
  const { byMonth, byDay, monthCount, dayCount } = partsOf(scope);
  const shareOf = count =>
    sql`trunc(${revenue}::numeric / ${2 * scope.branchIds.length * Math.max(count, 1)}, 2)`;
  return queryRows(sql`
    SELECT product_id AS id FROM (${byMonth} AND revenue_digits >= digits_of(${shareOf(monthCount)})) months
    WHERE revenue >= ${shareOf(monthCount)}
    UNION SELECT product_id FROM (${byDay}) days WHERE revenue >= ${shareOf(dayCount)}`);
};

/** The best sellers of a few days set a bar, and only the products that could pass it are added up. */
const shortlistFor = async scope => {
  if (partsOf(scope).monthCount < MONTHS_WORTH_A_SHORTLIST) {
    return undefined;
  }
  const lastFewDays = lastDays(SAMPLE_DAYS, [scope.to, scope.today].sort()[0]);
  const sample = await bestSellers({ ...scope, ...lastFewDays }, SAMPLE_PRODUCTS);
  const bar = (await bestSellers(scope, TOP_PRODUCTS, sample))[TOP_PRODUCTS - 1];
  return bar && contendersFor(scope, bar.revenue);
};

export const readTopProducts = async scope => {
  const products = await bestSellers(scope, TOP_PRODUCTS, await shortlistFor(scope));
  return products.map(product => ({
    ...product,
    revenue: toMoney(product.revenue, scope.currency),
  }));
};
