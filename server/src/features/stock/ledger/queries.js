import { prepared, queryRows, sql, unseen, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** Locks the products' levels at a branch, in the order of their ids, and gives the products. */
export const lockProducts = (branchId, productIds) =>
  queryRows(
    prepared(sql`
    SELECT p.id, name, strength, price, tax_rate, rx_required, archived
    FROM (
      SELECT product_id FROM stock_levels WHERE branch_id = ${branchId} AND product_id = ANY(${productIds}::uuid[])
      ORDER BY product_id FOR NO KEY UPDATE
    ) locked JOIN products p ON p.id = product_id`),
  );

/**
 * Each product's figures beside each of its batches, earliest expiry first. One without batches has a row with no `id`.
 * Every search, barcode and sale runs this, and planning it anew would cost more than running it.
 */
export const readShelves = (branchId, productIds, { today, orderId, onHand }) =>
  queryRows(
    prepared(sql`
    SELECT wanted.id AS product_id, stock.*,
      b.id, batch_no, expiry, qty, quarantined_qty, cost_price, supplier_id, recalled, usable_qty,
      held_qty - coalesce((SELECT qty FROM held_lots WHERE batch_id = b.id AND order_id = ${orderId}), 0) AS held_qty
    FROM unnest(${unseen(productIds, 'uuid[]')}) wanted (id)
    CROSS JOIN stock_of(${branchId}, wanted.id, ${today}, ${orderId}) stock
    LEFT JOIN batch_states(${today}) b
      ON b.branch_id = ${branchId} AND b.product_id = wanted.id ${when(onHand, sql`AND b.has_units`)}
    ORDER BY wanted.id, expiry, b.id`),
  );

/**
 * Applies moves to the batches and their running totals, logs them, and gives the `productIds` of each `branchId`.
 * A day's total goes to one of its rows that nobody holds, or else to a new one, so it never waits for a lock.
 */
export const writeMoves = (membershipId, moves, { reason, kind, refId, note, at }) =>
  queryRows(
    prepared(sql`
    WITH moves AS (
      SELECT batch_id, coalesce(sum(delta), 0) AS delta, coalesce(sum(quarantine_delta), 0) AS quarantine_delta
      FROM ${rowsAsTable('given', moves, { batchId: 'uuid', delta: 'int', quarantineDelta: 'int' })} GROUP BY batch_id
    ), moved AS (
      UPDATE stock_batches b SET qty = b.qty + m.delta, quarantined_qty = b.quarantined_qty + m.quarantine_delta
      FROM moves m WHERE b.id = m.batch_id
      RETURNING b.id, b.branch_id, b.product_id, b.cost_price, m.delta, m.quarantine_delta,
        coalesce(${at}::timestamptz, clock_timestamp()) AS at
    ), levels AS (
      UPDATE stock_levels l SET open_qty = open_qty + opened
      FROM (SELECT branch_id, product_id, sum(delta - quarantine_delta) AS opened FROM moved GROUP BY 1, 2) change
      WHERE (l.branch_id, l.product_id) = (change.branch_id, change.product_id)
    ), changes_by_day AS (
      INSERT INTO daily_stock_changes AS running (id, branch_id, day_start, qty, value)
      SELECT coalesce((
        SELECT id FROM daily_stock_changes WHERE branch_id = change.branch_id AND day_start = change.day_start
        LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED), gen_random_uuid()), change.*
      FROM (
        SELECT branch_id, date_trunc('day', at, 'UTC') AS day_start, sum(delta) AS qty, sum(delta * cost_price) AS value
        FROM moved GROUP BY 1, 2
      ) change
      ON CONFLICT (id) DO UPDATE SET qty = running.qty + excluded.qty, value = running.value + excluded.value
    ), logged AS (
      INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, quarantine_delta, reason, kind, ref_id, note, membership_id, at)
      SELECT id, branch_id, product_id, delta, quarantine_delta, ${reason}, ${kind}, ${refId}::uuid, ${note}, ${membershipId}::uuid, at FROM moved
    )
    SELECT branch_id, array_agg(DISTINCT product_id) AS product_ids FROM moved GROUP BY branch_id ORDER BY branch_id`),
  );

const LOT_TYPES = {
  position: 'int',
  newBatchId: 'uuid',
  productId: 'uuid',
  batchNo: 'text',
  expiry: 'date',
  costPrice: 'numeric(16,4)',
  supplierId: 'uuid',
  receivedAt: 'timestamptz',
};

/** Gives the `id` of each lot's batch, which starts empty if it is new. Another pharmacy's product has none. */
export const findOrCreateBatches = (branch, lots, at) => {
  const numbered = lots.map((lot, position) => ({ ...lot, position }));
  return queryRows(sql`
    WITH lots AS (
      SELECT ${branch.id}::uuid AS branch_id, * FROM ${rowsAsTable('lot', numbered, LOT_TYPES)}
    ), created AS (
      INSERT INTO stock_batches (id, tenant_id, branch_id, product_id, batch_no, expiry, cost_price, supplier_id, received_at)
      SELECT coalesce(new_batch_id, gen_random_uuid()), p.tenant_id, branch_id, p.id, batch_no, expiry, lots.cost_price,
        lots.supplier_id, coalesce(lots.received_at, ${at}::timestamptz, now())
      FROM lots JOIN products p ON p.id = lots.product_id AND p.tenant_id = ${branch.tenantId}
      ORDER BY p.id, expiry, batch_no
      ON CONFLICT (branch_id, product_id, expiry, batch_no, cost_price) DO NOTHING
      RETURNING *
    )
    SELECT coalesce(created.id, existing.id) AS id FROM lots
    LEFT JOIN created USING (branch_id, product_id, expiry, batch_no, cost_price)
    LEFT JOIN stock_batches existing USING (branch_id, product_id, expiry, batch_no, cost_price)
    ORDER BY position`);
};
