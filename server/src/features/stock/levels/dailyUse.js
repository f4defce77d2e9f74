import { USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { addDays, startOfDate } from '@ambervial/domain/time';
import { queryRows, sql } from '../../../db/query.js';
import { todayAt } from '../ledger/sellable.js';

/**
 * A lateral join, aliased `used`, with what a branch lately `sold` of product `p`, and on how many in_stock_days.
 * A day is in stock when some batch was in date and above zero, which is worked out backwards from today's
 * quantities through the moves. most_sold leaves out the days on which more came back than was sold.
 */
export const joinRecentUse = branch => {
  const today = todayAt(branch);
  const from = addDays(today, 1 - USE_WINDOW_DAYS);
  const here = sql`branch_id = ${branch.id} AND product_id = p.id`;

  const inStockDays = sql`
    WITH batches AS (
      SELECT id, qty, expiry FROM stock_batches WHERE ${here} AND expiry >= ${from}
    ), changes AS MATERIALIZED (
      SELECT batch_id, (at AT TIME ZONE ${branch.timeZone})::date AS day, delta
      FROM stock_moves WHERE ${here} AND at >= ${startOfDate(from, branch.timeZone)}
      UNION ALL SELECT id, ${today}::date, 0 FROM batches WHERE qty > 0
    ), spans AS (
      -- A batch had stock on the day of each move, and since its previous move if that left any.
      SELECT least(day, expiry) AS last_day,
        CASE WHEN qty > sum(delta) OVER later THEN coalesce(lead(day) OVER later, ${from}) ELSE day END AS first_day
      FROM batches JOIN changes ON batch_id = id
      WINDOW later AS (PARTITION BY id ORDER BY day DESC)
    )
    SELECT coalesce(sum(upper(span) - lower(span)), 0)::int
    FROM unnest((SELECT range_agg(daterange(first_day, last_day, '[]')) FROM spans WHERE first_day <= last_day)) span`;

  return sql`
    CROSS JOIN LATERAL (
      SELECT greatest(sum(qty), 0)::int AS sold, coalesce(sum(greatest(qty, 0)), 0)::int AS most_sold,
        (${inStockDays}) AS in_stock_days
      FROM daily_product_sales WHERE ${here} AND date >= ${from}
    ) used`;
};

export const recentUseOf = (branch, productIds) =>
  queryRows(sql`SELECT * FROM unnest(${productIds}::uuid[]) p(id) ${joinRecentUse(branch)}`);
