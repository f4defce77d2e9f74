import { dateIn } from '@ambervial/domain/time';
import { sql } from '../../../db/query.js';

// What may be sold, as SQL fragments, so that lists, reports and the till share one definition.

export const todayAt = branch => dateIn(Date.now(), branch.timeZone);

/** Whether the lot of the stock_batches row aliased `b` is recalled. */
export const isRecalled = sql`EXISTS (
  SELECT FROM recalls r WHERE r.product_id = b.product_id AND upper(r.batch_no) = upper(b.batch_no) AND r.lifted_at IS NULL)`;

/** The units of batch `b` that orders hold, apart from the order `orderId`. */
export const heldQty = orderId => sql`(
  SELECT coalesce(sum(qty), 0)::int FROM held_lots WHERE batch_id = b.id AND order_id IS DISTINCT FROM ${orderId})`;

/** The units of batch `b` that are in date, not quarantined and not recalled. `today` is a date or a fragment. */
export const usableQty = today =>
  sql`CASE WHEN b.expiry >= ${today} AND NOT ${isRecalled} THEN b.qty - b.quarantined_qty ELSE 0 END`;

/** A lateral join, aliased `stock`, with on_hand, reserved, sellable and next_expiry of product `p` at a branch. */
export const joinStock = branch => sql`
  CROSS JOIN LATERAL (
    SELECT on_hand, reserved, greatest(usable - reserved, 0) AS sellable, next_expiry
    FROM (
      SELECT coalesce(sum(qty), 0)::int AS on_hand, coalesce(sum(usable), 0)::int AS usable,
        min(expiry) FILTER (WHERE usable > 0) AS next_expiry,
        (SELECT coalesce(sum(held.qty), 0)::int FROM reservations held
         WHERE held.branch_id = ${branch.id} AND held.product_id = p.id) AS reserved
      FROM (
        SELECT b.qty, b.expiry, ${usableQty(todayAt(branch))} AS usable FROM stock_batches b
        WHERE b.branch_id = ${branch.id} AND b.product_id = p.id AND b.has_units
        OFFSET 0 -- keeps the planner from working out "usable" once per aggregate
      ) batches
    ) totals
  ) stock`;
