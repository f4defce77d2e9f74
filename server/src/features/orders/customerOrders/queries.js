import { queryRows, sql, when } from '../../../db/query.js';
import { heldQty, isRecalled, todayAt, usableQty } from '../../stock/ledger/sellable.js';

/** The column needs_repack of the order aliased `o`. */
export const needsRepackColumn = sql`(o.status = 'ready' AND EXISTS (
  SELECT FROM held_lots WHERE order_id = o.id AND packed_qty IS DISTINCT FROM qty)) AS needs_repack`;

/** The orders, newest first, that reserve a product whose held lots are not all usable. */
export const exposedOrders = (branch, productIds) =>
  queryRows(sql`
    WITH short AS (
      SELECT array_agg(order_id) AS order_ids FROM reservations reserved
      WHERE branch_id = ${branch.id} ${when(productIds, sql`AND product_id = ANY(${productIds}::uuid[])`)}
      GROUP BY product_id
      HAVING sum(qty) > (
        SELECT coalesce(sum(least(${heldQty()}, ${usableQty(todayAt(branch))})), 0) FROM stock_batches b
        WHERE b.branch_id = ${branch.id} AND b.product_id = reserved.product_id AND b.has_units)
    )
    SELECT id FROM orders WHERE id IN (SELECT unnest(order_ids) FROM short) ORDER BY number DESC`);

/** An order's held lots, with their batches. */
export const heldBatches = orderId =>
  queryRows(sql`
    SELECT b.product_id, h.batch_id, b.batch_no, b.expiry, h.qty, coalesce(h.packed_qty, 0) AS packed_qty, ${isRecalled} AS recalled
    FROM held_lots h JOIN stock_batches b ON b.id = h.batch_id
    WHERE h.order_id = ${orderId} ORDER BY b.expiry, b.id`);
