import { branchesOf, branchIdsOf } from '@ambervial/domain/branchReach';
import { found } from '@ambervial/domain/errors';
import { queryRow, queryRows, sql, unseen, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { staffNameAt } from '../../pharmacy/staff/queries.js';
import { onBusinessDates, timeOf } from './queries.js';

// Costs stay out, since cashiers read these.
const SALE_COLUMNS = sql`
  s.id, s.branch_id, s.receipt_no, s.cashier_id, s.customer_id, s.order_id, s.subtotal, s.discount, s.tax, s.total,
  s.change, s.method, s.payment_ref, s.verified_location, s.prescription_ref, s.business_date, s.at`;

const ITS_BRANCH = {
  id: sql`s.branch_id`,
  timeZone: sql`(SELECT time_zone FROM branches WHERE id = s.branch_id)`,
};

export const findSale = async (staff, id) =>
  found(
    await queryRow(sql`
      SELECT ${SALE_COLUMNS}, ${timeOf('s', ITS_BRANCH)} AS time,
        ${staffNameAt('s.cashier_id', 's.at')} AS cashier_name,
        (SELECT json_agg(json_build_object(
            'productId', product_id, 'name', name, 'qty', qty, 'unitPrice', unit_price::text, 'taxRate', tax_rate::text,
            'discount', discount::text, 'tax', tax::text, 'total', total::text, 'scannedLots', scanned_lots) ORDER BY position)
          FROM sale_lines WHERE sale_id = s.id) AS items,
        (SELECT json_agg(json_build_object(
            'productId', a.product_id, 'batchId', b.id, 'batchNo', b.batch_no, 'expiry', b.expiry, 'qty', a.qty)
            ORDER BY a.product_id, b.expiry, b.id)
          FROM sale_allocations a JOIN stock_batches b ON b.id = a.batch_id WHERE a.sale_id = s.id) AS allocations,
        (SELECT json_agg(json_build_object('method', method, 'amount', amount::text, 'paymentRef', payment_ref) ORDER BY position)
          FROM payments WHERE sale_id = s.id) AS payments,
        (SELECT coalesce(json_agg(json_build_object(
            'id', r.id, 'saleId', r.sale_id, 'method', r.method, 'reason', r.reason, 'tax', r.tax::text, 'total', r.total::text,
            'at', to_char(r.at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
            'businessDate', r.business_date, 'time', ${timeOf('r', ITS_BRANCH)},
            'payments', (
              SELECT coalesce(json_agg(json_build_object('method', method, 'amount', amount::text, 'paymentIndex', payment_index) ORDER BY position), '[]')
              FROM refund_payments WHERE refund_id = r.id),
            'lines', (
              SELECT json_agg(json_build_object('productId', product_id, 'qty', qty, 'tax', tax::text, 'total', total::text) ORDER BY product_id)
              FROM refund_lines WHERE refund_id = r.id)) ORDER BY r.at), '[]')
          FROM refunds r WHERE r.sale_id = s.id) AS refunds
      FROM sales s WHERE s.id = ${id} AND s.branch_id = ANY(${branchIdsOf(staff)})`),
  );

// The running total spares a walk through every sale for a method that the branch has never taken.
const paidBy = (branch, method) => sql`
  AND EXISTS (SELECT FROM daily_payments WHERE branch_id = ${branch.id} AND method = ${method})
  AND EXISTS (SELECT FROM payments WHERE sale_id = s.id AND method = ${method})`;

// By the branch's own batches, whose ids also tell the planner whether the product sells often.
const holding = async (branch, productId) => {
  const batches = await queryRows(
    sql`SELECT id FROM stock_batches WHERE branch_id = ${branch.id} AND product_id = ${productId}`,
  );
  return sql`AND EXISTS (
    SELECT FROM sale_allocations WHERE sale_id = s.id AND batch_id = ANY(${batches.map(({ id }) => id)}::uuid[]))`;
};

// By units, since a free item's return pays nothing back.
const ALL_RETURNED = sql`s.refunded IS NOT NULL AND (SELECT sum(qty) FROM sale_lines WHERE sale_id = s.id) =
  (SELECT sum(l.qty) FROM refunds r JOIN refund_lines l ON l.refund_id = r.id WHERE r.sale_id = s.id)`;

const salesAt = async (branch, { from, to, productId, method, receiptNo }, isPrepared) => sql`
  SELECT ${SALE_COLUMNS}, ${timeOf('s', { ...branch, id: ITS_BRANCH.id })} AS time, s.item_names, s.refunded,
    ${ALL_RETURNED} AS all_returned, to_json(ARRAY(SELECT method FROM payments WHERE sale_id = s.id ORDER BY position)) AS methods
  FROM sales s WHERE s.branch_id = ${isPrepared ? unseen(branch.id) : branch.id}
  ${onBusinessDates('s', { from, to })}
  ${when(receiptNo, sql`AND s.receipt_no = ${receiptNo}`)}
  ${when(method, paidBy(branch, method))}
  ${when(productId, productId && (await holding(branch, productId)))}`;

const toItem = sale => Object.assign(sale, { methods: [...new Set(sale.methods)] });

export const listSales = async (staff, { branchId, limit, cursor, ...filters }) => {
  const branches = branchesOf(staff, branchId);
  const isPrepared = !Object.values(filters).some(Boolean);
  return queryPage(
    await Promise.all(branches.map(branch => salesAt(branch, filters, isPrepared))),
    { by: ['at', 'id'], descending: true, toItem, isPrepared },
    { limit, cursor },
  );
};
