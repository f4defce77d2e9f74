import { addDays, dateIn, spanOfDates, startOfDate } from '@ambervial/domain/time';
import { queryRow, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { mergedBranches } from '../../pharmacy/branches/queries.js';
import { selectCostCorrections } from '../../sales/costCorrections/queries.js';

/** The latest first. A refund's amounts are negative, and a cost correction has only its cost and product. */
export const pageOfSalesAndRefunds = ({ branches, from, to }, toItem, page) => {
  // The business date decides, as it does in the totals. Only instants are indexed, so they get a day to spare.
  const { start, end } = spanOfDates(addDays(from, -1), addDays(to, 1), 'UTC');

  const salesAt = branch => sql`
    SELECT 'sale' AS kind, id, branch_id, at, business_date AS date, id AS sale_id, receipt_no AS own_no,
      discount, total, rounding, tax, cost, NULL::text AS product_name
    FROM sales
    WHERE branch_id = ${branch.id} AND at >= ${start} AND at < ${end} AND business_date BETWEEN ${from} AND ${to}`;

  const refundsAt = branch => sql`
    SELECT 'refund' AS kind, id, branch_id, at, business_date AS date, sale_id, NULL::int AS own_no,
      0 * total AS discount, -total AS total, -rounding AS rounding, -tax AS tax, -cost AS cost, NULL::text AS product_name
    FROM refunds
    WHERE branch_id = ${branch.id} AND at >= ${start} AND at < ${end} AND business_date BETWEEN ${from} AND ${to}`;

  const corrections = sql`
    SELECT 'cost_correction' AS kind, md5(id::text)::uuid AS id, branch_id, at, date, NULL::uuid AS sale_id, NULL::int AS own_no,
      0 AS discount, 0 AS total, 0 AS rounding, 0 AS tax, cost,
      (SELECT name FROM products WHERE id = product_id) AS product_name
    FROM (${selectCostCorrections({ branches, from, to })}) correction`;

  const lookUps = sql`
    coalesce(own_no, (SELECT receipt_no FROM sales WHERE id = page.sale_id)) AS receipt_no,
    CASE kind WHEN 'sale' THEN ARRAY(SELECT method FROM payments WHERE sale_id = page.id ORDER BY position)
      ELSE ARRAY(SELECT method FROM refund_payments WHERE refund_id = page.id ORDER BY position) END AS methods`;

  return queryPage(
    [mergedBranches(branches, salesAt), mergedBranches(branches, refundsAt), corrections],
    { by: ['at', 'id'], descending: true, hidden: ['own_no'], lookUps, toItem },
    page,
  );
};

export const pageOfExpiring = ({ branches, from, to }, toItem, page) => {
  const batchesAt = branch => sql`
    SELECT b.*, p.name, p.strength, p.form, p.sku FROM stock_batches b JOIN products p ON p.id = b.product_id
    WHERE branch_id = ${branch.id} AND has_units AND expiry BETWEEN ${from ?? '-infinity'} AND ${to}`;
  return queryPage(mergedBranches(branches, batchesAt), { by: ['expiry', 'id'], toItem }, page);
};

export const expiringTotals = ({ branchIds, from, to }) =>
  queryRow(sql`
    SELECT count(*)::int AS batch_count, coalesce(sum(qty), 0)::float8 AS qty,
      coalesce(sum(loose_qty), 0)::float8 AS loose_qty, coalesce(sum(value), 0) AS value
    FROM stock_batches
    WHERE branch_id = ANY(${branchIds}) AND has_units AND expiry BETWEEN ${from ?? '-infinity'} AND ${to}`);

// For the valuation, each branch comes with `dayEnd`: the instant at which the chosen day ended there.

const DAY_END_TYPES = { id: 'uuid', dayEnd: 'timestamptz' };

// Asking each of these is quicker than first reading all of a product's batches to see where it has been.
const FEW_BRANCHES = 8;

/** What a branch held of a product is what it holds now, less every move since. Only where it has had a batch can that be any. */
export const pageOfStockHeld = (branches, toItem, page) =>
  queryPage(
    sql`
      SELECT p.id, p.id AS product_id, p.name, p.sort_name, p.strength, p.form, p.pack_size, p.sku, held.*
      FROM products p, LATERAL (
        SELECT sum(part.qty)::float8 AS qty, sum(part.loose_qty)::float8 AS loose_qty, sum(part.value) AS value
        FROM ${rowsAsTable('branch', branches, DAY_END_TYPES)}, LATERAL (
          SELECT qty, loose_qty, value FROM stock_batches WHERE branch_id = branch.id AND product_id = p.id AND has_units
          UNION ALL
          SELECT -delta, -loose_delta, -value FROM stock_moves
          WHERE branch_id = branch.id AND product_id = p.id AND at >= branch.day_end
        ) part
        ${when(branches.length > FEW_BRANCHES, sql`WHERE branch.id = ANY(ARRAY(SELECT branch_id FROM stock_batches WHERE product_id = p.id))`)}
      ) held
      WHERE p.tenant_id = ${branches[0].tenantId} AND held.qty + held.loose_qty > 0
        AND p.id IN (SELECT product_id FROM stock_batches WHERE branch_id = ANY(${branches.map(({ id }) => id)}))`,
    { by: ['sort_name', 'id'], toItem },
    page,
  );

/** What a branch had sent, and nobody had booked in, by product and destination. */
export const pageOfStockInTransit = ({ id, tenantId, dayEnd }, toItem, page) =>
  queryPage(
    sql`
      SELECT p.id, p.name, p.sort_name, p.strength, p.form, p.pack_size, p.sku, t.to_branch_id, target.name AS destination,
        sum(l.qty) AS qty, sum(l.loose_qty) AS loose_qty, sum(l.value) AS value
      FROM transfers t
      JOIN branches target ON target.id = t.to_branch_id
      JOIN transfer_lines l ON l.transfer_id = t.id
      JOIN stock_batches b ON b.id = l.batch_id
      JOIN products p ON p.id = b.product_id
      WHERE t.tenant_id = ${tenantId} AND t.from_branch_id = ${id}
        AND t.sent_at < ${dayEnd} AND (t.closed_at IS NULL OR t.closed_at >= ${dayEnd})
      GROUP BY p.id, t.to_branch_id, target.name`,
    { by: ['sort_name', 'id', 'to_branch_id'], toItem },
    page,
  );

/** All that a branch held is the sum of its earlier days, which run by UTC, and of the moves since the last of them. */
export const valuationTotals = branches => {
  const withMidnights = branches.map(branch => ({
    ...branch,
    utcMidnight: startOfDate(dateIn(branch.dayEnd, 'UTC'), 'UTC'),
  }));
  return queryRow(sql`
    SELECT coalesce(sum(held.qty), 0)::float8 AS qty, coalesce(sum(held.loose_qty), 0)::float8 AS loose_qty,
      coalesce(sum(held.value), 0) AS value, coalesce(sum(sent.value), 0) AS in_transit
    FROM ${rowsAsTable('branch', withMidnights, { ...DAY_END_TYPES, utcMidnight: 'timestamptz' })}, LATERAL (
      SELECT sum(qty) AS qty, sum(loose_qty) AS loose_qty, sum(value) AS value FROM (
        SELECT qty, loose_qty, value FROM daily_stock_changes WHERE branch_id = branch.id AND day_start < branch.utc_midnight
        UNION ALL
        SELECT delta, loose_delta, value FROM stock_moves
        WHERE branch_id = branch.id AND at >= branch.utc_midnight AND at < branch.day_end
      ) changes
    ) held, LATERAL (
      SELECT sum(l.value) AS value
      FROM transfers t JOIN transfer_lines l ON l.transfer_id = t.id
      WHERE t.tenant_id = ${branches[0].tenantId} AND t.from_branch_id = branch.id
        AND t.sent_at < branch.day_end AND (t.closed_at IS NULL OR t.closed_at >= branch.day_end)
    ) sent`);
};
