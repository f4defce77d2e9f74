import { prepared, queryRow, sql } from '../../../db/query.js';

/**
 * Locks a branch's till until commit, and takes as many receipt numbers as asked. Gives the last `receiptNo`, and
 * `tillDate`: the day whose close will count money that moves on the business date.
 */
export const lockTill = (branch, businessDate, { receipts = 0 } = {}) =>
  queryRow(
    prepared(sql`
    INSERT INTO tills (branch_id, last_receipt_no) VALUES (${branch.id}, ${receipts})
    ON CONFLICT (branch_id) DO UPDATE SET last_receipt_no = tills.last_receipt_no + excluded.last_receipt_no
    RETURNING last_receipt_no AS receipt_no, greatest(${businessDate}::date, closed_through + 1) AS till_date`),
  );
