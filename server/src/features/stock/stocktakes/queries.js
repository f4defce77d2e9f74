import { queryRows, sql, when } from '../../../db/query.js';

/** The moves since each product's first count, oldest first. Sales alone cannot upset counts that all matched. */
export const readMovesSinceCounts = ({ id, branchId }, firstMoveId, productIds) =>
  queryRows(sql`
    WITH counted AS (
      SELECT product_id, min(after_move_id) AS after_move_id,
        bool_or((counted_qty, counted_loose_qty) <> (book_qty, book_loose_qty)) AS differs
      FROM stocktake_counts WHERE stocktake_id = ${id} ${when(productIds, sql`AND product_id = ANY(${productIds}::uuid[])`)}
      GROUP BY product_id
    ), since AS (
      SELECT m.*, bool_or(differs OR reason <> 'sale') OVER (PARTITION BY product_id) AS matters
      FROM stock_moves m JOIN counted USING (product_id)
      WHERE m.branch_id = ${branchId} AND m.id > ${firstMoveId} AND m.id > after_move_id
    )
    SELECT m.id, m.product_id, m.delta, m.loose_delta, m.quarantine_delta, m.quarantine_loose_delta,
      m.reason, m.kind, m.ref_id, m.at, b.batch_no, b.expiry, staff.staff_name AS by_name,
      CASE WHEN a.move_id IS NOT NULL THEN json_build_object('qty', a.allowed_qty, 'looseQty', a.allowed_loose_qty) END AS answer,
      json_build_object('qty', t.qty - t.received_qty, 'looseQty', t.loose_qty - t.received_loose_qty) AS unarrived
    FROM since m JOIN stock_batches b ON b.id = m.batch_id
    LEFT JOIN memberships staff ON staff.id = m.membership_id
    LEFT JOIN stocktake_answers a ON a.stocktake_id = ${id} AND a.move_id = m.id
    LEFT JOIN transfer_lines t ON t.transfer_id = m.ref_id AND t.batch_id = m.batch_id
    WHERE matters ORDER BY m.id`);

// These can give the whole catalogue, so the product search runs them inside its own statement.

export const selectStockedProducts = ({ tenantId }) =>
  sql`SELECT id FROM products WHERE tenant_id = ${tenantId} AND tracking <> 'none'`;

export const selectCountedProducts = ({ id }) =>
  sql`SELECT product_id FROM stocktake_lines WHERE stocktake_id = ${id}`;

export const selectUncountedProducts = ({ id, branchId }) => sql`
  SELECT product_id FROM stock_batches b
  WHERE b.branch_id = ${branchId} AND b.has_units AND NOT EXISTS (
    SELECT FROM stocktake_lines l
    WHERE l.stocktake_id = ${id} AND l.product_id = b.product_id
      AND l.expiry IS NOT DISTINCT FROM b.expiry AND is_same_lot(coalesce(l.batch_no, ''), coalesce(b.batch_no, '')))`;
