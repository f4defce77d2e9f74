import assert from 'node:assert/strict';
import { queryRow, queryRows, sql } from '../../../src/db/query.js';

const findFaults = () =>
  queryRow(sql`
    SELECT ARRAY(
        SELECT id FROM stock_batches b
        WHERE least(qty, loose_qty, value) < 0 OR (NOT has_units AND value <> 0)
          OR ARRAY[qty, loose_qty, quarantined_qty, quarantined_loose_qty, value] IS DISTINCT FROM (
            SELECT ARRAY[sum(delta), sum(loose_delta), sum(quarantine_delta), sum(quarantine_loose_delta), sum(value)]
            FROM stock_moves WHERE batch_id = b.id)
      ) AS wrong_batches,
      ARRAY(
        SELECT product_id FROM stock_batches LEFT JOIN stock_levels USING (branch_id, product_id)
        GROUP BY branch_id, product_id, open_qty, open_loose_qty
        HAVING (open_qty, open_loose_qty) IS DISTINCT FROM (sum(qty - quarantined_qty), sum(loose_qty - quarantined_loose_qty))
      ) AS wrong_levels,
      ARRAY(
        SELECT id FROM batch_states(current_date) b,
          LATERAL (SELECT sum(h.qty) AS qty, sum(h.loose_qty) AS loose FROM held_lots h WHERE batch_id = b.id) held
        WHERE held.qty > usable_qty OR held.qty * pack_size + held.loose > usable_qty * pack_size + usable_loose_qty
      ) AS overheld_batches,
      ARRAY(
        SELECT order_id FROM reservations r FULL JOIN (
          SELECT order_id, product_id, sum(h.qty) AS qty, sum(h.loose_qty) AS loose_qty
          FROM held_lots h JOIN stock_batches b ON b.id = batch_id GROUP BY 1, 2
        ) held USING (order_id, product_id)
        WHERE coalesce(r.qty, 0) <> coalesce(held.qty, 0) OR coalesce(r.loose_qty, 0) <> coalesce(held.loose_qty, 0)
      ) AS uncovered_orders`);

/** `units` maps each product's id to the tablets that the pharmacy should hold. */
export const checkStock = async units => {
  assert.deepEqual(await findFaults(), {
    wrongBatches: [],
    wrongLevels: [],
    overheldBatches: [],
    uncoveredOrders: [],
  });

  const held = await queryRows(sql`
    SELECT p.id, (SELECT coalesce(sum(qty * pack_size + loose_qty), 0)::int FROM stock_batches WHERE product_id = p.id) AS units
    FROM unnest(${[...units.keys()]}::uuid[]) p (id)`);
  assert.deepEqual(new Map(held.map(Object.values)), units);
};
