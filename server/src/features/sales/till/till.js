import { sumOf } from '@ambervial/domain/money';
import Big from 'big.js';
import { raw, sql } from '../../../db/query.js';

/** What the allocated units cost us: one product's, or all of them. */
export const costOf = (allocations, productId) =>
  sumOf(
    allocations
      .filter(allocation => !productId || allocation.productId === productId)
      .map(({ costPrice, qty }) => Big(costPrice).times(qty)),
  ).toFixed();

/** A statement that locks a branch's till until commit, takes `receipts` numbers, and gives receipt_no and till_date. */
export const lockTill = (branch, businessDate, receipts = 0) => sql`
  INSERT INTO tills (branch_id, last_receipt_no) VALUES (${branch.id}, ${receipts})
  ON CONFLICT (branch_id) DO UPDATE SET last_receipt_no = tills.last_receipt_no + excluded.last_receipt_no
  RETURNING last_receipt_no AS receipt_no, greatest(${businessDate}::date, closed_through + 1) AS till_date`;

const addedUp = (...columns) =>
  raw(columns.map(column => `${column} = running.${column} + excluded.${column}`).join());

const addToProducts = (table, date) => sql`
  INSERT INTO ${raw(table)} AS running (branch_id, date, product_id, qty, total, tax, cost)
  SELECT branch_id, ${raw(date)}, product_id, sum(qty), sum(total), sum(tax), sum(cost) FROM entry, lines GROUP BY 1, 2, 3
  ON CONFLICT (branch_id, date, product_id) DO UPDATE SET ${addedUp('qty', 'total', 'tax', 'cost')}`;

/**
 * WITH items that add three earlier ones to the running totals: `entry` (branch_id, business_date, till_date),
 * `lines` (product_id, qty, discount, total, tax, cost; negative for a refund) and `paid` (method, taken, refunded).
 */
export const addTakings = sql`
  by_day AS (
    INSERT INTO daily_sales AS running (branch_id, date, sale_count, discount, refunded, total, tax, cost)
    SELECT branch_id, business_date, (sum(qty) > 0)::int, sum(discount), greatest(-sum(total), 0), sum(total), sum(tax), sum(cost)
    FROM entry, lines GROUP BY 1, 2
    ON CONFLICT (branch_id, date) DO UPDATE SET ${addedUp('sale_count', 'discount', 'refunded', 'total', 'tax', 'cost')}
  ),
  by_method AS (
    INSERT INTO daily_payments AS running (branch_id, date, till_date, method, taken, refunded)
    SELECT branch_id, business_date, till_date, method, sum(taken), sum(refunded) FROM entry, paid GROUP BY 1, 2, 3, 4
    ON CONFLICT (branch_id, date, till_date, method) DO UPDATE SET ${addedUp('taken', 'refunded')}
  ),
  by_product_and_day AS (${addToProducts('daily_product_sales', 'business_date')}),
  by_product_and_month AS (${addToProducts('monthly_product_sales', "date_trunc('month', business_date)::date")})`;
