import { USE_WINDOW_DAYS } from '@ambervial/domain/procurement/suggestion';
import { EXPIRING_DAYS } from '@ambervial/domain/stock/status';
import { addDays, startOfDate } from '@ambervial/domain/time';
import { join, queryRows, raw, sql } from '../../../db/query.js';
import { atEachBranch } from '../../pharmacy/branches/queries.js';
import { todayAt } from '../../pharmacy/branches/todayAt.js';

/** Every product's level at a branch. Its `shortage` is the one definition of low and out of stock. */
const selectLevels = (branch, today = todayAt(branch)) => sql`
  SELECT product_id, stock.*, reorder_level,
    CASE WHEN sellable + sellable_loose = 0 THEN 'out' WHEN sellable <= reorder_level THEN 'low' END AS shortage
  FROM stock_levels, stock_of(branch_id, product_id, ${today}) stock
  WHERE branch_id = ${branch.id}`;

/** A Map from each product's id to its level. `firstExpiry` is that of any unit on hand, sellable or not. */
export const levelsOf = async (branch, productIds) => {
  const rows = await queryRows(sql`
    SELECT *, (
      SELECT min(expiry) FROM stock_batches
      WHERE branch_id = ${branch.id} AND product_id = level.product_id AND has_units) AS first_expiry
    FROM (${selectLevels(branch)}) level WHERE product_id = ANY(${productIds}::uuid[])`);
  return new Map(rows.map(level => [level.productId, level]));
};

/**
 * Selects the ids of the products that are 'low', or 'out'. To spare working out every product's stock, it trusts
 * is_low and is_out, which count the units outside quarantine, unless some of those are reserved, recalled or expired.
 */
export const selectShortIds = (branch, shortage, today = todayAt(branch)) => {
  const doubtful = sql`
    SELECT product_id FROM reservations WHERE branch_id = ${branch.id}
    UNION SELECT product_id FROM recalls WHERE tenant_id = ${branch.tenantId}
    UNION SELECT product_id FROM stock_batches WHERE branch_id = ${branch.id} AND has_units AND expiry < ${today}`;
  return sql`
    SELECT product_id FROM (
      SELECT product_id FROM stock_levels
      WHERE branch_id = ${branch.id} AND is_low AND is_out = ${shortage === 'out'} AND product_id NOT IN (${doubtful})
      UNION ALL
      SELECT product_id FROM (${doubtful}) doubtful
      WHERE (SELECT shortage FROM (${selectLevels(branch, today)}) level WHERE product_id = doubtful.product_id) = ${shortage}
    ) short
    WHERE product_id NOT IN (SELECT id FROM products WHERE tenant_id = ${branch.tenantId} AND tracking = 'none')`;
};

/** Selects the ids of the products with units that have expired or soon will. */
export const selectExpiringIds = (branch, today = todayAt(branch)) => sql`
  SELECT DISTINCT product_id FROM stock_batches
  WHERE branch_id = ${branch.id} AND has_units AND expiry <= ${today}::date + ${EXPIRING_DAYS}::int`;

const selectCount = ({ tenantId }, { among, withArchived = false }, most) => sql`
  SELECT count(*)::int FROM (
    SELECT FROM (${among}) found
    WHERE ${withArchived} OR product_id NOT IN (SELECT id FROM products WHERE tenant_id = ${tenantId} AND archived)
    LIMIT ${most}) counted`;

/** A row for each branch, with a count under each name of `[name, filterAt]` pairs. Counting stops at any `most`. */
export const countProductsByBranch = (branches, filters, most) =>
  queryRows(
    atEachBranch(branches, (branch, today) => {
      const counts = filters.map(
        ([name, filterAt]) =>
          sql`(${selectCount(branch, filterAt(branch, today), most)}) AS ${raw(name)}`,
      );
      return sql`SELECT ${branch.id} AS branch_id, ${join(counts)}`;
    }),
  );

/**
 * For each product, `{id, sold, inStockDays}`: the packs that a branch lately sold, loose units as parts of one, and on how many days it had any.
 * A day is in stock when some batch was in date and above zero, which is worked out backwards from today's
 * quantities through the moves.
 */
export const recentUseOf = (branch, productIds) => {
  const today = todayAt(branch);
  const from = addDays(today, 1 - USE_WINDOW_DAYS);

  return queryRows(sql`
    SELECT p.id, sold, in_stock_days
    FROM unnest(${productIds}::uuid[]) WITH ORDINALITY wanted (id, position) JOIN products p USING (id),
    LATERAL (
      SELECT greatest(sum(qty) + sum(loose_qty)::float8 / p.pack_size, 0) AS sold FROM daily_product_sales
      WHERE branch_id = ${branch.id} AND product_id = p.id AND date >= ${from}
    ) sales,
    LATERAL (
      WITH batches AS (
        SELECT id, qty::bigint * pack_size + loose_qty AS qty, expiry FROM stock_batches
        WHERE branch_id = ${branch.id} AND product_id = p.id AND sells_until >= ${from}
      ), changes AS (
        SELECT batch_id, (at AT TIME ZONE ${branch.timeZone})::date AS day, delta::bigint * p.pack_size + loose_delta AS delta
        FROM stock_moves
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
    ) stocked
    ORDER BY position`);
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
