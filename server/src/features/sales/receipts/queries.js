import { addDays, startOfDate } from '@ambervial/domain/time';
import { sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { mergedBranches } from '../../pharmacy/branches/queries.js';

const midnightUtc = (date, daysLater) => date && startOfDate(addDays(date, daysLater), 'UTC');

/** What a branch's clock showed at an instant, in the time zone that it had then. */
export const clockAt = (branch, instant) => sql`(${instant} AT TIME ZONE coalesce(
  (SELECT time_zone FROM former_time_zones WHERE branch_id = ${branch.id} AND used_until > ${instant} ORDER BY used_until LIMIT 1),
  ${branch.timeZone}))`;

// The business date decides, as it does in the totals. The wider span of instants lets the index find those days.
const salesAtBranch = (branch, { from, to, receiptNo, method, batchIds, serviceId }) => sql`
  SELECT id, branch_id, receipt_no, cashier_id, customer_id, order_id, subtotal, discount, tax, total, rounding, change,
    method, payment_ref, verified_location, prescription_ref, business_date, at, refunded, all_returned,
    ${branch.timeZone}::text AS time_zone
  FROM sales s WHERE branch_id = ${branch.id}
    ${when(from, sql`AND business_date >= ${from} AND at >= ${midnightUtc(from, -1)}`)}
    ${when(to, sql`AND business_date <= ${to} AND at < ${midnightUtc(to, 2)}`)}
    ${when(receiptNo, sql`AND receipt_no = ${receiptNo}`)}
    ${when(method, sql`AND EXISTS (SELECT FROM payments WHERE sale_id = s.id AND method = ${method})`)}
    ${when(batchIds, sql`AND EXISTS (SELECT FROM sale_allocations WHERE sale_id = s.id AND batch_id = ANY(${batchIds}))`)}
    ${when(serviceId, sql`AND EXISTS (SELECT FROM sale_lines WHERE sale_id = s.id AND product_id = ${serviceId})`)}
    -- The running totals spare a walk through every sale for a method that the branch has never taken.
    ${when(method, sql`AND EXISTS (SELECT FROM daily_payments WHERE branch_id = ${branch.id} AND method = ${method})`)}`;

const SALE_DETAILS = sql`
  to_char(${clockAt({ id: sql`page.branch_id`, timeZone: sql`page.time_zone` }, sql`page.at`)}, 'HH24:MI') AS time,
  to_json(ARRAY(SELECT name FROM sale_lines WHERE sale_id = page.id ORDER BY position)) AS item_names,
  to_json(ARRAY(SELECT method FROM payments WHERE sale_id = page.id ORDER BY position)) AS methods`;

/**
 * A page of sales, newest first. Models would need four queries, and cannot say EXISTS.
 * `productAt(branch)` gives the `batchIds` or `serviceId` to look for, and then each branch needs a plan of its own.
 */
export const searchSales = (branches, { productAt, ...filters }, page) => {
  const isPrepared = !productAt && !Object.values(filters).some(Boolean);
  return queryPage(
    productAt
      ? branches.map(branch => salesAtBranch(branch, { ...filters, ...productAt(branch) }))
      : mergedBranches(branches, branch => salesAtBranch(branch, filters), {
          isUnseen: isPrepared,
        }),
    {
      by: ['at', 'id'],
      descending: true,
      hidden: ['time_zone'],
      lookUps: SALE_DETAILS,
      isPrepared,
    },
    page,
  );
};
