import { prepared, run, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

const LINE_TYPES = {
  productId: 'uuid',
  qty: 'int',
  looseQty: 'int',
  taxRate: 'numeric',
  total: 'numeric',
  tax: 'numeric',
  cost: 'numeric',
};
const PAYMENT_TYPES = { method: 'text', taken: 'numeric', refunded: 'numeric' };

const ADD_RECEIPT = sql`
  sale_count = t.sale_count + excluded.sale_count, discount = t.discount + excluded.discount,
  refunded = t.refunded + excluded.refunded,
  total = t.total + excluded.total, tax = t.tax + excluded.tax, cost = t.cost + excluded.cost`;

/** Adds to a branch's totals by day, cashier, shift, tax rate, method and product. It is one statement, since the till is locked meanwhile. */
export const addToRunningTotals = (
  { branchId, cashierId, businessDate, tillDate },
  { saleCount = 0, discount = 0, refunded = 0, rounding = 0, lines, payments },
) =>
  run(
    prepared(sql`
    WITH lines AS (SELECT * FROM ${rowsAsTable('line', lines, LINE_TYPES)}),
    paid AS (SELECT * FROM ${rowsAsTable('payment', payments, PAYMENT_TYPES)}),
    by_day AS (
      INSERT INTO daily_sales AS t (branch_id, date, sale_count, discount, refunded, rounding, total, tax, cost)
      SELECT ${branchId}, ${businessDate}, ${saleCount}, ${discount}, ${refunded}, ${rounding}, sum(total), sum(tax), sum(cost) FROM lines
      ON CONFLICT (branch_id, date) DO UPDATE SET ${ADD_RECEIPT}, rounding = t.rounding + excluded.rounding
    ), by_cashier AS (
      INSERT INTO daily_cashier_sales AS t (branch_id, date, cashier_id, sale_count, discount, refunded, total, tax, cost)
      SELECT ${branchId}, ${businessDate}, ${cashierId}, ${saleCount}, ${discount}, ${refunded}, sum(total), sum(tax), sum(cost) FROM lines
      ON CONFLICT (branch_id, date, cashier_id) DO UPDATE SET ${ADD_RECEIPT}
    ), by_rate AS (
      INSERT INTO daily_rate_sales AS t (branch_id, date, tax_rate, total, tax)
      SELECT ${branchId}, ${businessDate}, tax_rate, sum(total), sum(tax) FROM lines GROUP BY tax_rate
      ON CONFLICT (branch_id, date, tax_rate) DO UPDATE SET total = t.total + excluded.total, tax = t.tax + excluded.tax
    ), by_method AS (
      INSERT INTO daily_payments AS t (branch_id, date, till_date, method, taken, refunded)
      SELECT ${branchId}, ${businessDate}, ${tillDate}, method, sum(taken), sum(refunded) FROM paid GROUP BY method
      ON CONFLICT (branch_id, date, till_date, method) DO UPDATE SET
        taken = t.taken + excluded.taken, refunded = t.refunded + excluded.refunded
    ), by_shift AS (
      INSERT INTO shift_sales AS t (shift_id, till_date, branch_id, flow_count, taken, refunded)
      SELECT s.id, ${tillDate}, s.branch_id, 1, sum(taken), sum(refunded) FROM shifts s, paid
      WHERE s.branch_id = ${branchId} AND s.membership_id = ${cashierId} AND s.ended_at IS NULL AND method = 'cash'
      GROUP BY s.id
      ON CONFLICT (shift_id, till_date) DO UPDATE SET
        flow_count = t.flow_count + 1, taken = t.taken + excluded.taken, refunded = t.refunded + excluded.refunded
    ), by_product_and_day AS (
      INSERT INTO daily_product_sales AS t (branch_id, date, product_id, qty, loose_qty, total, tax, cost)
      SELECT ${branchId}, ${businessDate}, product_id, sum(qty), sum(loose_qty), sum(total), sum(tax), sum(cost)
      FROM lines GROUP BY product_id
      ON CONFLICT (branch_id, date, product_id) DO UPDATE SET
        qty = t.qty + excluded.qty, loose_qty = t.loose_qty + excluded.loose_qty,
        total = t.total + excluded.total, tax = t.tax + excluded.tax, cost = t.cost + excluded.cost
    )
    INSERT INTO monthly_product_sales AS t (branch_id, date, product_id, qty, loose_qty, total, tax, cost)
    SELECT ${branchId}, date_trunc('month', ${businessDate}::date), product_id, sum(qty), sum(loose_qty), sum(total), sum(tax), sum(cost)
    FROM lines GROUP BY product_id
    ON CONFLICT (branch_id, date, product_id) DO UPDATE SET
      qty = t.qty + excluded.qty, loose_qty = t.loose_qty + excluded.loose_qty,
        total = t.total + excluded.total, tax = t.tax + excluded.tax, cost = t.cost + excluded.cost`),
  );
