import { wholeMonthsOf } from '@ambervial/domain/finance/periods';
import { spanOfDates } from '@ambervial/domain/time';
import { join, queryRow, queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

/** Whole months come from their own totals, and only the days before and after them are read one by one. */
export const productsByRevenue = ({ branchIds, from, to }, limit) => {
  const { start, end } = wholeMonthsOf({ from, to });
  return queryRows(sql`
    WITH sold AS (
      SELECT branch_id, product_id, qty, loose_qty, total, tax FROM monthly_product_sales WHERE date >= ${start} AND date < ${end}
      UNION ALL
      SELECT branch_id, product_id, qty, loose_qty, total, tax FROM daily_product_sales
      WHERE date BETWEEN ${from} AND ${to} AND date < ${start}
      UNION ALL
      SELECT branch_id, product_id, qty, loose_qty, total, tax FROM daily_product_sales
      WHERE date BETWEEN ${start} AND ${to} AND date >= ${end}
    ), best AS (
      SELECT product_id, sum(qty)::float8 AS qty, sum(loose_qty)::float8 AS loose_qty, sum(total - tax) AS revenue
      FROM sold WHERE branch_id = ANY(${branchIds}::uuid[])
      GROUP BY product_id ORDER BY revenue DESC, product_id LIMIT ${limit}
    )
    SELECT p.id, p.name, p.strength, best.qty, best.loose_qty, best.revenue
    FROM best JOIN products p ON p.id = best.product_id
    WHERE best.revenue > 0 ORDER BY best.revenue DESC, p.id`);
};

/**
 * The lines that count, from orders that customers placed in the period: those of completed orders, and the short ones of
 * cancelled orders, since a customer who gives up over a shortfall was not supplied. Rejected lines never count.
 */
const selectOrderFills = ({ branches, from, to }) => {
  const inPeriodAtEachBranch = branches.map(({ id, timeZone }) => {
    const { start, end } = spanOfDates(from, to, timeZone);
    return sql`o.branch_id = ${id} AND o.submitted_at >= ${start} AND o.submitted_at < ${end}`;
  });
  return sql`
    SELECT l.id, o.number, o.submitted_at, l.name, l.pack_size, l.qty AS requested, l.loose_qty AS requested_loose,
      CASE WHEN o.status <> 'completed' THEN 0 WHEN is_filled THEN l.qty ELSE l.supplied_qty END AS supplied,
      CASE WHEN o.status <> 'completed' THEN 0 WHEN is_filled THEN l.loose_qty ELSE l.supplied_loose_qty END AS supplied_loose
    FROM orders o JOIN order_lines l ON l.order_id = o.id,
      LATERAL (SELECT (l.supplied_qty - l.qty)::bigint * l.pack_size + l.supplied_loose_qty >= l.loose_qty AS is_filled) compared
    WHERE (${join(inPeriodAtEachBranch, ' OR ')}) AND o.dispenser_id IS NULL AND l.review_status <> 'rejected'
      AND (o.status = 'completed' OR o.status = 'cancelled' AND l.available IS NOT NULL)`;
};

/** The weights count a loose unit as its share of a pack. */
export const orderFillTotals = scope =>
  queryRow(sql`
    SELECT coalesce(sum(requested), 0)::float8 AS requested, coalesce(sum(supplied), 0)::float8 AS supplied,
      coalesce(sum(requested_loose), 0)::float8 AS requested_loose, coalesce(sum(supplied_loose), 0)::float8 AS supplied_loose,
      coalesce(sum(requested + requested_loose::float8 / pack_size), 0) AS requested_weight,
      coalesce(sum(supplied + supplied_loose::float8 / pack_size), 0) AS supplied_weight
    FROM (${selectOrderFills(scope)}) fills`);

export const pageOfOrderFills = (scope, page) =>
  queryPage(
    sql`
      SELECT fills.*, (lacking / pack_size)::int AS short, (lacking % pack_size)::int AS short_loose
      FROM (${selectOrderFills(scope)}) fills,
        LATERAL (SELECT (requested - supplied)::bigint * pack_size + requested_loose - supplied_loose AS lacking) units`,
    { by: ['short', 'short_loose', 'number', 'id'], descending: true },
    page,
  );
