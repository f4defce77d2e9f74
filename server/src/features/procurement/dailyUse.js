import { dailyUseOf, USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { addDays, startOfDate } from '@ambervial/domain/time';
import { queryRows, sql, when } from '../../db/query.js';
import { todayAt } from '../stock/sellable.js';

/**
 * Selects product_id, sold and in_stock_days for what a branch sold lately. A day is in stock when some batch
 * was in date and above zero, which is worked out backwards from today's quantities through the moves.
 */
export const recentUse = (branch, productIds) => {
  const today = todayAt(branch);
  const from = addDays(today, 1 - USE_WINDOW_DAYS);
  const start = startOfDate(from, branch.timeZone);
  const here = sql`branch_id = ${branch.id} ${when(productIds, sql`AND product_id = ANY(${productIds})`)}`;

  return sql`
    WITH sold AS (
      SELECT product_id, sum(qty)::int AS sold FROM daily_product_sales
      WHERE ${here} AND date >= ${from} GROUP BY product_id HAVING sum(qty) > 0
    ), batches AS (
      SELECT id, product_id, qty, expiry FROM stock_batches JOIN sold USING (product_id)
      WHERE ${here} AND expiry >= ${from}
    ), moves AS (
      SELECT batch_id, (at AT TIME ZONE ${branch.timeZone})::date AS day, sum(delta) AS delta
      FROM stock_moves WHERE ${here} AND at >= ${start} GROUP BY 1, 2
    ), spans AS (
      -- A batch had stock on the day of each move, and since its previous move if that left any.
      SELECT product_id, least(day, expiry) AS last_day,
        CASE WHEN qty > sum(delta) OVER later THEN coalesce(lead(day) OVER later, ${from}) ELSE day END AS first_day
      FROM batches JOIN (
        TABLE moves UNION ALL SELECT id, ${today}::date, 0 FROM batches WHERE qty > 0
      ) changes ON batch_id = id
      WINDOW later AS (PARTITION BY id ORDER BY day DESC)
    )
    SELECT product_id, sold, coalesce((SELECT sum(upper(span) - lower(span))::int FROM unnest(days) span), 0) AS in_stock_days
    FROM sold LEFT JOIN (
      SELECT product_id, range_agg(daterange(first_day, last_day, '[]')) AS days
      FROM spans WHERE first_day <= last_day GROUP BY product_id
    ) stocked USING (product_id)`;
};

/** A Map from product id to the units sold on an average day in stock. */
export const dailyUse = async (branch, productIds) =>
  new Map(
    (await queryRows(recentUse(branch, productIds))).map(use => [use.productId, dailyUseOf(use)]),
  );
