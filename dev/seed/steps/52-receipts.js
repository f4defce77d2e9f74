import { queryRows, sql } from '../../../server/src/db/query.js';

/** The orders' sales were booked after the counter's, so receipts are numbered again in the order of their times. */
export default async ({ harbour }) => {
  const [{ id: branchId }] = harbour.branches;

  // No two receipts may share a number even for a moment.
  await queryRows(sql`UPDATE sales SET receipt_no = -receipt_no WHERE branch_id = ${branchId}`);
  await queryRows(sql`
    WITH renumbered AS (
      UPDATE sales SET receipt_no = nth
      FROM (SELECT id, row_number() OVER (ORDER BY at, id) AS nth FROM sales WHERE branch_id = ${branchId}) timed
      WHERE sales.id = timed.id RETURNING sales.id, receipt_no
    )
    UPDATE audit_logs SET details = details || jsonb_build_object('receiptNo', receipt_no)
    FROM renumbered WHERE entity_id = renumbered.id`);
};
