import { addDays, spanOfDates } from '@ambervial/domain/time';
import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { mergedBranches } from '../../pharmacy/branches/queries.js';

// A receipt's parts travel as JSON, where an amount must be text to stay exact.

export const LINES = {
  sale: sql`
    SELECT position, product_id AS "productId", name, qty, loose_qty AS "looseQty", trim_scale(tax_rate)::text AS "taxRate",
      discount::text, total::text, tax::text, cost::text
    FROM sale_lines WHERE sale_id = page.id`,
  refund: sql`
    SELECT position, product_id AS "productId", name, -back.qty AS qty, -back.loose_qty AS "looseQty",
      trim_scale(tax_rate)::text AS "taxRate",
      '0' AS discount, (-back.total)::text AS total, (-back.tax)::text AS tax, (-back.cost)::text AS cost
    FROM refund_lines back JOIN sale_lines USING (product_id) WHERE refund_id = page.id AND sale_id = page.sale_id`,
};

export const PAYMENTS = {
  sale: sql`
    SELECT position, method, payment_ref AS reference, amount::text FROM payments WHERE sale_id = page.id`,
  refund: sql`
    SELECT position, method, (-amount)::text AS amount,
      (SELECT payment_ref FROM payments WHERE sale_id = page.sale_id AND position = payment_index) AS reference
    FROM refund_payments WHERE refund_id = page.id`,
};

const RECEIPTS = {
  sale: sql`SELECT *, id AS sale_id FROM sales`,
  refund: sql`SELECT *, (SELECT receipt_no FROM sales WHERE id = sale_id) FROM refunds`,
};

/** Sales and refunds, the latest first, each with its `parts`: its LINES or its PAYMENTS. */
export const pageOfReceipts = ({ branches, from, to }, parts, page) => {
  const span = spanOfDates(addDays(from, -1), addDays(to, 1), 'UTC');
  const select = (kind, branch) => sql`
    SELECT ${kind}::text AS kind, id, sale_id, receipt_no, branch_id, at, business_date AS date
    FROM (${RECEIPTS[kind]}) receipt
    WHERE branch_id = ${branch.id} AND business_date BETWEEN ${from} AND ${to} AND at >= ${span.start} AND at < ${span.end}`;
  const partsOf = kind => sql`(SELECT json_agg(part ORDER BY position) FROM (${parts[kind]}) part)`;
  const lookUps = sql`CASE kind WHEN 'sale' THEN ${partsOf('sale')} ELSE ${partsOf('refund')} END AS parts`;

  return queryPage(
    Object.keys(RECEIPTS).map(kind => mergedBranches(branches, branch => select(kind, branch))),
    { by: ['at', 'id'], descending: true, lookUps },
    page,
  );
};

export const sumByCashier = ({ branchIds, from, to }) =>
  queryRows(sql`
    SELECT cashier_id AS id, (SELECT staff_name FROM memberships WHERE id = cashier_id) AS cashier_name,
      sum(sale_count)::int AS sale_count, sum(discount) AS discount, sum(refunded) AS refunded,
      sum(total) AS total, sum(tax) AS tax, sum(cost) AS cost
    FROM daily_cashier_sales WHERE branch_id = ANY(${branchIds}) AND date BETWEEN ${from} AND ${to}
    GROUP BY cashier_id ORDER BY sum(total - tax) DESC, cashier_id`);
