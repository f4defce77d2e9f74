import { branchOf } from '@ambervial/domain/branchReach';
import { sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';

// The one document that the move's ref_id names.
const document = sql`
  SELECT 'sale' AS type, receipt_no AS number FROM sales WHERE id = m.ref_id
  UNION ALL SELECT 'purchaseOrder', number FROM purchase_orders WHERE id = m.ref_id
  UNION ALL SELECT 'order', number FROM orders WHERE id = m.ref_id
  UNION ALL SELECT 'refund', (SELECT receipt_no FROM sales WHERE id = sale_id) FROM refunds WHERE id = m.ref_id
  UNION ALL SELECT 'transfer', number FROM transfers WHERE id = m.ref_id
  UNION ALL SELECT 'stocktake', number FROM stocktakes WHERE id = m.ref_id
  UNION ALL SELECT 'recall', NULL FROM recalls WHERE id = m.ref_id
  LIMIT 1`;

/** What describes the stock_moves row aliased `m`. */
export const moveColumns = sql`
  m.id, m.batch_id, m.delta, m.quarantine_delta, m.reason, m.kind, m.ref_id, m.note, m.at,
  (SELECT batch_no FROM stock_batches WHERE id = m.batch_id) AS batch_no,
  (SELECT profile_id FROM memberships WHERE id = m.membership_id) AS by_profile_id,
  (SELECT staff_name FROM memberships WHERE id = m.membership_id) AS by_name,
  (SELECT to_json(document) FROM (${document}) document) AS document`;

export const listMoves = (staff, { branchId, productId, ...page }) =>
  queryPage(
    sql`
      SELECT ${moveColumns}
      FROM stock_moves m WHERE m.branch_id = ${branchOf(staff, branchId).id} AND m.product_id = ${productId}`,
    { by: ['at', 'id'], descending: true },
    page,
  );
