-- The batches that make up an order's reservation.
CREATE TABLE held_lots (
  order_id uuid REFERENCES orders ON DELETE CASCADE,
  batch_id uuid REFERENCES stock_batches,
  -- What the pick list asks for.
  qty int NOT NULL CHECK (qty >= 0),
  -- What is in the bag. Null until the order is first ready.
  packed_qty int CHECK (packed_qty >= 0),
  PRIMARY KEY (order_id, batch_id)
);
CREATE INDEX ON held_lots (batch_id);

WITH lines AS (
  SELECT o.id AS order_id, o.number, o.branch_id, coalesce(substitute_product_id, product_id) AS product_id,
    coalesce(substitute_qty, l.qty) AS ordered_qty, ready_at, (ready_at AT TIME ZONE time_zone)::date AS ready_on
  FROM orders o JOIN order_lines l ON l.order_id = o.id JOIN branches ON branches.id = o.branch_id,
    LATERAL (SELECT min(at) AS ready_at FROM order_events WHERE order_id = o.id AND status = 'ready') packing
  WHERE o.status IN ('ready', 'partially_available') AND review_status <> 'rejected'
), batches AS (
  SELECT b.*, today, recalled, CASE WHEN expiry >= today AND NOT recalled THEN qty - quarantined_qty ELSE 0 END AS usable
  FROM stock_batches b JOIN branches ON branches.id = b.branch_id, LATERAL (
    SELECT (now() AT TIME ZONE time_zone)::date AS today,
      EXISTS (SELECT FROM recalls r WHERE r.product_id = b.product_id AND upper(r.batch_no) = upper(b.batch_no)) AS recalled) state
  WHERE (b.branch_id, b.product_id) IN (SELECT branch_id, product_id FROM lines)
), shelf AS (
  SELECT *, sum(usable) OVER (PARTITION BY branch_id, product_id ORDER BY expiry, id) AS up_to FROM batches
), claims AS (
  SELECT *, sum(qty) OVER (PARTITION BY branch_id, product_id ORDER BY number) AS up_to
  FROM reservations JOIN lines USING (order_id, branch_id, product_id)
)
INSERT INTO held_lots (order_id, batch_id, qty, packed_qty)
-- The oldest orders get the units that expire first.
SELECT order_id, b.id, share, CASE WHEN ready_at IS NOT NULL THEN share END
FROM claims c JOIN shelf b USING (branch_id, product_id),
  LATERAL (SELECT least(c.up_to, b.up_to) - greatest(c.up_to - c.qty, b.up_to - usable) AS share) overlap
WHERE share > 0
UNION ALL
-- A lot that was taken off sale after an order became ready may be in its bag.
SELECT order_id, b.id, 0, ordered_qty
FROM lines JOIN batches b USING (branch_id, product_id)
WHERE usable = 0 AND expiry >= ready_on AND (
  b.qty > 0 AND expiry < today
  OR EXISTS (
    SELECT FROM stock_moves m WHERE (m.branch_id, m.product_id, m.batch_id) = (b.branch_id, b.product_id, b.id)
      AND m.at >= ready_at AND (m.reason IN ('quarantine', 'adjust', 'expire') OR recalled AND m.delta < 0)));
