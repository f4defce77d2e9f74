DROP FUNCTION stock_of, batch_states;

ALTER TABLE stock_batches
  DROP CONSTRAINT stock_batches_branch_id_product_id_expiry_batch_no_cost_pri_key,
  DROP has_units,
  -- Goods that are only counted have neither.
  ALTER batch_no DROP NOT NULL,
  ALTER expiry DROP NOT NULL,
  ADD loose_qty int NOT NULL DEFAULT 0,
  ADD quarantined_loose_qty int NOT NULL DEFAULT 0,
  ADD CHECK (quarantined_loose_qty BETWEEN 0 AND loose_qty),
  ADD pack_size int CHECK (pack_size > 0),
  -- The sum of its moves' values.
  ADD value numeric(24, 4) NOT NULL DEFAULT 0 CHECK (value >= 0),
  -- The batch that these goods were first booked as: itself, unless they came from another branch.
  ADD origin_id uuid,
  ADD from_delivery boolean NOT NULL DEFAULT false,
  ADD cost_corrected boolean NOT NULL DEFAULT false;

UPDATE stock_batches b SET pack_size = p.pack_size, value = b.qty * b.cost_price, origin_id = b.id
FROM products p WHERE p.id = b.product_id;

WITH RECURSIVE arrivals AS (
  SELECT b.id, sent.id AS sent_id
  FROM (SELECT min(id) AS id FROM stock_moves GROUP BY batch_id HAVING bool_and(reason <> 'receive')) first_moves
  JOIN stock_moves m USING (id)
  JOIN stock_batches b ON b.id = m.batch_id
  JOIN transfer_lines l ON l.transfer_id = m.ref_id AND l.batch_id <> b.id
  JOIN stock_batches sent ON sent.id = l.batch_id
    AND (sent.product_id, sent.batch_no, sent.expiry, sent.cost_price) = (b.product_id, b.batch_no, b.expiry, b.cost_price)
), origins AS (
  SELECT id, sent_id AS origin_id FROM arrivals WHERE sent_id NOT IN (SELECT id FROM arrivals)
  UNION ALL
  SELECT arrivals.id, origin_id FROM arrivals JOIN origins ON origins.id = arrivals.sent_id
)
UPDATE stock_batches b SET origin_id = origins.origin_id FROM origins WHERE origins.id = b.id;

ALTER TABLE stock_batches
  ALTER pack_size SET NOT NULL,
  ALTER origin_id SET NOT NULL,
  ADD FOREIGN KEY (origin_id) REFERENCES stock_batches,
  ADD UNIQUE (origin_id, branch_id),
  -- Indexed in place of the quantities, which would make every sale rewrite the indexes.
  ADD has_units boolean GENERATED ALWAYS AS (qty > 0 OR loose_qty > 0) STORED,
  -- Lists page by it, which they cannot by a null.
  ADD sells_until date GENERATED ALWAYS AS (coalesce(expiry, '9999-12-31')) STORED;
CREATE INDEX ON stock_batches (branch_id, product_id, expiry);
CREATE INDEX ON stock_batches (branch_id, expiry, id) WHERE has_units;
CREATE INDEX ON stock_batches (branch_id, product_id) WHERE has_units;

ALTER TABLE stock_moves
  ADD loose_delta int NOT NULL DEFAULT 0,
  ADD quarantine_loose_delta int NOT NULL DEFAULT 0,
  -- The batch's at the time, which says how many units an opened pack gave. Null where no unit was loose.
  ADD pack_size int,
  ADD value numeric(24, 4),
  DROP CONSTRAINT stock_moves_reason_check,
  DROP CONSTRAINT stock_moves_kind_check;

-- Filling the column by rewriting the table is far quicker than updating millions of rows, and leaves no dead ones.
CREATE FUNCTION cost_of_batch(batch uuid) RETURNS numeric LANGUAGE sql STABLE AS $body$
  SELECT cost_price FROM stock_batches WHERE id = batch
$body$;
ALTER TABLE stock_moves
  ALTER value TYPE numeric(24, 4) USING delta * cost_of_batch(batch_id),
  ALTER value SET NOT NULL,
  ADD CHECK (reason IN (
    'sale', 'receive', 'adjust', 'expire', 'return', 'transfer', 'quarantine', 'supplier_return', 'correction', 'recost')),
  ADD CHECK (kind IN ('missing', 'found', 'damaged', 'expired', 'sent_back', 'quantity', 'cost', 'lot'));
DROP FUNCTION cost_of_batch;
CREATE INDEX ON stock_moves (branch_id, at) WHERE reason = 'recost';

ALTER TABLE daily_stock_changes ADD loose_qty bigint NOT NULL DEFAULT 0;

ALTER TABLE stock_levels DROP is_out, ADD open_loose_qty int NOT NULL DEFAULT 0;
ALTER TABLE stock_levels ADD is_out boolean GENERATED ALWAYS AS (open_qty = 0 AND open_loose_qty = 0) STORED;
CREATE INDEX ON stock_levels (branch_id, is_out, product_id) WHERE is_low;

ALTER TABLE reservations
  ADD loose_qty int NOT NULL DEFAULT 0,
  DROP CONSTRAINT reservations_qty_check,
  ADD CHECK (least(qty, loose_qty) >= 0 AND qty + loose_qty > 0);

ALTER TABLE held_lots
  ADD loose_qty int NOT NULL DEFAULT 0 CHECK (loose_qty >= 0),
  ADD packed_loose_qty int NOT NULL DEFAULT 0 CHECK (packed_loose_qty >= 0);

-- Every batch on a date. Its usable units are in date, not quarantined and not recalled.
-- Its held units are set aside for orders other than for_order.
CREATE FUNCTION batch_states(today date, for_order uuid DEFAULT NULL) RETURNS TABLE (
  id uuid, branch_id uuid, product_id uuid, batch_no text, expiry date, qty int, loose_qty int,
  quarantined_qty int, quarantined_loose_qty int, has_units boolean, pack_size int, cost_price numeric, value numeric,
  supplier_id uuid, received_at timestamptz, recalled boolean,
  usable_qty int, usable_loose_qty int, held_qty int, held_loose_qty int)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT b.id, b.branch_id, b.product_id, b.batch_no, b.expiry, b.qty, b.loose_qty,
    b.quarantined_qty, b.quarantined_loose_qty, b.has_units, b.pack_size, b.cost_price, b.value,
    b.supplier_id, b.received_at, r.id IS NOT NULL,
    CASE WHEN b.expiry < today OR r.id IS NOT NULL THEN 0 ELSE b.qty - b.quarantined_qty END,
    CASE WHEN b.expiry < today OR r.id IS NOT NULL THEN 0 ELSE b.loose_qty - b.quarantined_loose_qty END,
    held.qty, held.loose_qty
  FROM stock_batches b
  LEFT JOIN recalls r ON r.product_id = b.product_id AND is_same_lot(r.batch_no, b.batch_no) AND r.lifted_at IS NULL
  LEFT JOIN LATERAL (
    SELECT coalesce(sum(h.qty), 0)::int AS qty, coalesce(sum(h.loose_qty), 0)::int AS loose_qty
    FROM held_lots h WHERE h.batch_id = b.id AND h.order_id IS DISTINCT FROM for_order
  ) held ON true
$body$;

-- The sealed packs that must be opened for the loose units that orders have reserved:
-- those of the lots that they hold, or more while an order waits for another lot.
CREATE FUNCTION packs_to_open(branch uuid, product uuid, today date, for_order uuid, reserved_loose int) RETURNS int
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT greatest(
    sum(least(ceil(greatest(held_loose_qty - usable_loose_qty, 0)::numeric / pack_size), usable_qty)),
    ceil((reserved_loose - sum(usable_loose_qty))::numeric / max(pack_size)),
    0)::int
  FROM batch_states(today, for_order) WHERE branch_id = branch AND product_id = product AND has_units
$body$;

-- A product's figures at a branch, always as one row. What is usable and not reserved is sellable.
-- For the order that is being handed over, its own reservation is sellable too.
CREATE FUNCTION stock_of(branch uuid, product uuid, today date, for_order uuid DEFAULT NULL) RETURNS TABLE (
  on_hand int, on_hand_loose int, reserved int, reserved_loose int, sellable int, sellable_loose int, next_expiry date)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT on_hand, on_hand_loose, reserved, reserved_loose, greatest(usable - reserved - to_open, 0),
    greatest(usable_loose + least(to_open, greatest(usable - reserved, 0)) * pack_size - reserved_loose, 0), next_expiry
  FROM (
    SELECT coalesce(sum(qty), 0)::int AS on_hand, coalesce(sum(loose_qty), 0)::int AS on_hand_loose,
      sum(usable_qty)::int AS usable, sum(usable_loose_qty)::int AS usable_loose, max(pack_size) AS pack_size,
      min(expiry) FILTER (WHERE usable_qty > 0 OR usable_loose_qty > 0) AS next_expiry
    FROM batch_states(today) WHERE branch_id = branch AND product_id = product AND has_units
  ) shelf, (
    SELECT coalesce(sum(qty), 0)::int AS reserved, coalesce(sum(loose_qty), 0)::int AS reserved_loose,
      CASE WHEN sum(loose_qty) > 0 THEN packs_to_open(branch, product, today, for_order, sum(loose_qty)::int) ELSE 0 END AS to_open
    FROM reservations WHERE branch_id = branch AND product_id = product AND order_id IS DISTINCT FROM for_order
  ) orders
$body$;

ANALYZE stock_batches, stock_moves, stock_levels;
