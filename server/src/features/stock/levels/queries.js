import { USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { addDays, startOfDate } from '@ambervial/domain/time';
import { queryRows, sql } from '../../../db/query.js';
import { todayAt } from '../ledger/sellable.js';

/**
 * For each product, `{id, sold, inStockDays}`: what a branch lately sold of it, and on how many days it had any.
 * A day is in stock when some batch was in date and above zero, which is worked out backwards from today's
 * quantities through the moves.
 */
export const recentUseOf = (branch, productIds) => {
  const today = todayAt(branch);
  const from = addDays(today, 1 - USE_WINDOW_DAYS);

  return queryRows(sql`
    SELECT p.id, sold, in_stock_days
    FROM unnest(${productIds}::uuid[]) p(id),
    LATERAL (
      SELECT greatest(sum(qty), 0)::int AS sold FROM daily_product_sales
      WHERE branch_id = ${branch.id} AND product_id = p.id AND date >= ${from}
    ) sales,
    LATERAL (
      WITH batches AS (
        SELECT id, qty, expiry FROM stock_batches
        WHERE branch_id = ${branch.id} AND product_id = p.id AND expiry >= ${from}
      ), changes AS (
        SELECT batch_id, (at AT TIME ZONE ${branch.timeZone})::date AS day, delta FROM stock_moves
        WHERE branch_id = ${branch.id} AND product_id = p.id AND at >= ${startOfDate(from, branch.timeZone)}
        UNION ALL SELECT id, ${today}::date, 0 FROM batches WHERE qty > 0
      ), spans AS (
        -- A batch had stock on the day of each move, and since its previous move if that left any.
        SELECT least(day, expiry) AS last_day,
          CASE WHEN qty > sum(delta) OVER later THEN coalesce(lead(day) OVER later, ${from}) ELSE day END AS first_day
        FROM batches JOIN changes ON batch_id = id
        WINDOW later AS (PARTITION BY id ORDER BY day DESC)
      )
      SELECT coalesce(sum(upper(span) - lower(span)), 0)::int AS in_stock_days
      FROM unnest((SELECT range_agg(daterange(first_day, last_day, '[]')) FROM spans WHERE first_day <= last_day)) span
    ) stocked`);
};

/**
 * A Map from each product's id to who last delivered it and what was last paid for it, at any branch, as
 * `{lastSupplierId, lastCost}`. Either may be null. Free goods give no cost.
 */
export const lastDeliveriesOf = async productIds => {
  const rows = await queryRows(sql`
    SELECT p.id,
      (SELECT supplier_id FROM stock_batches WHERE product_id = p.id AND supplier_id IS NOT NULL
       ORDER BY received_at DESC LIMIT 1) AS last_supplier_id,
      (SELECT cost_price FROM stock_batches WHERE product_id = p.id AND cost_price > 0
       ORDER BY received_at DESC LIMIT 1) AS last_cost
    FROM unnest(${productIds}::uuid[]) p(id)`);
  return new Map(rows.map(({ id, ...delivery }) => [id, delivery]));
};
