import { prepared, queryRows, run, sql, unseen, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** Locks the products' levels at a branch, in the order of their ids, and gives the products. */
export const lockProducts = (branchId, productIds) =>
  queryRows(
    prepared(sql`
    SELECT p.id, name, strength, price, tax_rate, rx_required, archived,
      pack_size, sell_loose, loose_price, tracking, counter_only, controlled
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
      b.id, batch_no, expiry, qty, loose_qty, quarantined_qty, quarantined_loose_qty, pack_size, cost_price, value,
      supplier_id, recalled, usable_qty, usable_loose_qty, held_qty, held_loose_qty
    FROM unnest(${unseen(productIds, 'uuid[]')}) wanted (id)
    CROSS JOIN stock_of(${branchId}, wanted.id, ${today}, ${orderId}) stock
    LEFT JOIN batch_states(${today}, ${orderId}) b
      ON b.branch_id = ${branchId} AND b.product_id = wanted.id ${when(onHand, sql`AND b.has_units`)}
    ORDER BY wanted.id, expiry, b.id`),
  );

const MOVE_TYPES = {
  batchId: 'uuid',
  delta: 'int',
  looseDelta: 'int',
  quarantineDelta: 'int',
  quarantineLooseDelta: 'int',
  value: 'numeric(24,4)',
};

// A cart's moves all suit one plan. An import's are worth planning for.
const FEW_MOVES = 20;

const withAllParts = move => ({
  batchId: move.batchId,
  delta: move.delta ?? 0,
  looseDelta: move.looseDelta ?? 0,
  quarantineDelta: move.quarantineDelta ?? 0,
  quarantineLooseDelta: move.quarantineLooseDelta ?? 0,
  value: move.value?.toString(),
});

const ADD_MOVED_VALUES = sql`
  INSERT INTO daily_move_values AS running (id, branch_id, date, reason, value)
  SELECT coalesce((
    SELECT id FROM daily_move_values WHERE (branch_id, date, reason) = (change.branch_id, change.date, change.reason)
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED), gen_random_uuid()), change.*
  FROM (
    SELECT branch_id, (at AT TIME ZONE (SELECT time_zone FROM branches WHERE id = branch_id))::date AS date, reason, sum(value)
    FROM moved GROUP BY 1, 2, 3
  ) change
  ON CONFLICT (id) DO UPDATE SET value = running.value + excluded.value`;

const VALUE_TYPES = { branchId: 'uuid', at: 'timestamptz', reason: 'text', value: 'numeric' };

/** Counts moves that changed no batch in the totals by reason. */
export const addToMoveValues = moves =>
  run(
    sql`WITH moved AS (SELECT * FROM ${rowsAsTable('move', moves, VALUE_TYPES)}) ${ADD_MOVED_VALUES}`,
  );

/**
 * Applies moves to the batches and their running totals, and logs and gives one move for each batch.
 * What leaves takes its share of the value that is left, so the last unit takes all of it.
 * A day's total goes to one of its rows that nobody holds, or else to a new one, so it never waits for a lock.
 */
export const writeMoves = (membershipId, moves, { reason, kind, refId, note, at }) =>
  queryRows(
    prepared(sql`
    WITH moves AS (
      SELECT batch_id, sum(delta) AS delta, sum(loose_delta) AS loose_delta,
        sum(quarantine_delta) AS quarantine_delta, sum(quarantine_loose_delta) AS quarantine_loose_delta,
        sum(coalesce(given.value, round(CASE
          WHEN units < 0 THEN b.value * units / greatest(b.qty::bigint * pack_size + b.loose_qty, 1)
          ELSE cost_price * units / pack_size END, 4))) AS value,
        bool_or(units > 0 AND given.value IS NOT NULL) AS brings_value
      FROM ${rowsAsTable('given', moves.map(withAllParts), MOVE_TYPES, { isUnseen: moves.length <= FEW_MOVES })}
      JOIN stock_batches b ON b.id = batch_id,
        LATERAL (SELECT delta::bigint * pack_size + loose_delta AS units) counted
      GROUP BY batch_id
    ), moved AS (
      UPDATE stock_batches b SET qty = qty + delta, loose_qty = loose_qty + loose_delta, value = b.value + m.value,
        quarantined_qty = quarantined_qty + quarantine_delta, quarantined_loose_qty = quarantined_loose_qty + quarantine_loose_delta
      FROM moves m WHERE b.id = m.batch_id
      RETURNING m.*, b.branch_id, b.product_id, b.pack_size, b.cost_corrected,
        ${reason}::text AS reason, coalesce(${at}::timestamptz, clock_timestamp()) AS at
    ), levels AS (
      UPDATE stock_levels l SET open_qty = open_qty + qty, open_loose_qty = open_loose_qty + loose_qty
      FROM (
        SELECT branch_id, product_id, sum(delta - quarantine_delta) AS qty, sum(loose_delta - quarantine_loose_delta) AS loose_qty
        FROM moved GROUP BY 1, 2
      ) change
      WHERE (l.branch_id, l.product_id) = (change.branch_id, change.product_id)
    ), changes_by_day AS (
      INSERT INTO daily_stock_changes AS running (id, branch_id, day_start, qty, loose_qty, value)
      SELECT coalesce((
        SELECT id FROM daily_stock_changes WHERE branch_id = change.branch_id AND day_start = change.day_start
        LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED), gen_random_uuid()), change.*
      FROM (
        SELECT branch_id, date_trunc('day', at, 'UTC') AS day_start, sum(delta) AS qty, sum(loose_delta) AS loose_qty, sum(value) AS value
        FROM moved GROUP BY 1, 2
      ) change
      ON CONFLICT (id) DO UPDATE SET qty = running.qty + excluded.qty, loose_qty = running.loose_qty + excluded.loose_qty,
        value = running.value + excluded.value
    ), values_by_reason AS (${ADD_MOVED_VALUES}
    ), logged AS (
      INSERT INTO stock_moves (batch_id, branch_id, product_id, delta, loose_delta, quarantine_delta, quarantine_loose_delta, value,
        pack_size, reason, kind, ref_id, note, membership_id, at)
      SELECT batch_id, branch_id, product_id, delta, loose_delta, quarantine_delta, quarantine_loose_delta, value,
        CASE WHEN loose_delta <> 0 OR quarantine_loose_delta <> 0 THEN pack_size END,
        reason, ${kind}, ${refId}::uuid, ${note}, ${membershipId}::uuid, at
      FROM moved
    )
    SELECT batch_id, branch_id, product_id, value, brings_value AND cost_corrected AS may_have_old_cost,
      (delta * pack_size + loose_delta)::float8 AS units, (SELECT controlled FROM products WHERE id = product_id)
    FROM moved ORDER BY branch_id, product_id`),
  );

/**
 * The batch that goods were first booked as, and then its offshoots at other branches. Each has what was booked into it,
 * where `bookedPacks` counts loose units as parts of a pack.
 * Its `goneUnits` are those that it has sold, lost or sent back, or that are on their way to another branch.
 */
export const readSameGoods = originId =>
  queryRows(sql`
    SELECT b.*, history.* FROM stock_batches b, LATERAL (
      SELECT coalesce(sum(delta) FILTER (WHERE is_booking), 0)::int AS booked_qty,
        sum(delta + coalesce(loose_delta::numeric / m.pack_size, 0)) FILTER (WHERE is_booking) AS booked_packs,
        coalesce(sum(m.value) FILTER (WHERE is_booking), 0) AS booked_value,
        greatest(-sum(delta::bigint * b.pack_size + loose_delta)
          FILTER (WHERE NOT is_booking AND (reason <> 'transfer' OR t.status = 'sent')), 0)::float8 AS gone_units
      FROM stock_moves m LEFT JOIN transfers t ON t.id = m.ref_id,
        LATERAL (SELECT reason IN ('receive', 'correction') AS is_booking) sorted
      WHERE (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
    ) history
    WHERE origin_id = ${originId} ORDER BY b.id <> origin_id, b.id`);

/** The quantities of these products that stand on a branch's 'shelf', that it has promised to an 'order', or sent in a 'transfer'. */
export const readHoldings = ({ tenantId }, productIds) =>
  queryRows(sql`
    SELECT held.*, branches.name AS branch_name FROM (
      SELECT 'shelf' AS place, branch_id, product_id, qty, loose_qty FROM stock_batches WHERE has_units
      UNION ALL SELECT 'order', branch_id, product_id, qty, loose_qty FROM reservations
      UNION ALL
      SELECT 'order', o.branch_id, b.product_id, d.qty, d.loose_qty
      FROM orders o JOIN dispatched_lots d ON d.order_id = o.id JOIN stock_batches b ON b.id = d.batch_id
      WHERE status = 'out_for_delivery'
      UNION ALL
      SELECT 'transfer', to_branch_id, product_id, l.qty, l.loose_qty
      FROM transfers t JOIN transfer_lines l ON l.transfer_id = t.id JOIN stock_batches b ON b.id = l.batch_id
      WHERE status = 'sent'
      UNION ALL
      SELECT 'prescription', r.branch_id, r.product_id, 0, 0 FROM reservations r JOIN order_lines l USING (order_id)
      WHERE l.prescription_item_id IS NOT NULL AND coalesce(l.substitute_product_id, l.product_id) = r.product_id
    ) held JOIN branches ON branches.id = branch_id
    WHERE tenant_id = ${tenantId} AND product_id = ANY(${productIds}::uuid[])
    ORDER BY place <> 'shelf', branch_name`);
