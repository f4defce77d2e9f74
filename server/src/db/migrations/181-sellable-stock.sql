-- The one definition of what may be sold, for the till, lists and reports.
-- PostgreSQL writes these functions into the statement that calls them, so indexes work as usual.

-- Lot numbers compare in any letter case. isSameLot in domain/ is the same rule.
CREATE FUNCTION is_same_lot(one text, other text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $body$
  SELECT upper(one) = upper(other)
$body$;

-- Every batch on a date. Its usable units are in date, not quarantined and not recalled. Orders hold held_qty of it.
CREATE FUNCTION batch_states(today date) RETURNS TABLE (
  id uuid, branch_id uuid, product_id uuid, batch_no text, expiry date, qty int, quarantined_qty int, has_units boolean,
  cost_price numeric, supplier_id uuid, received_at timestamptz, recalled boolean, usable_qty int, held_qty int)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT b.id, b.branch_id, b.product_id, b.batch_no, b.expiry, b.qty, b.quarantined_qty, b.has_units,
    b.cost_price, b.supplier_id, b.received_at, r.id IS NOT NULL,
    CASE WHEN b.expiry >= today AND r.id IS NULL THEN b.qty - b.quarantined_qty ELSE 0 END,
    (SELECT coalesce(sum(h.qty), 0)::int FROM held_lots h WHERE h.batch_id = b.id)
  FROM stock_batches b
  LEFT JOIN recalls r ON r.product_id = b.product_id AND is_same_lot(r.batch_no, b.batch_no) AND r.lifted_at IS NULL
$body$;

-- A product's figures at a branch, always as one row. What is usable and not reserved is sellable.
-- For the order that is being handed over, its own reservation is sellable too.
CREATE FUNCTION stock_of(branch uuid, product uuid, today date, for_order uuid DEFAULT NULL)
RETURNS TABLE (on_hand int, reserved int, sellable int, next_expiry date)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT shelf.on_hand, orders.reserved, greatest(shelf.usable - orders.reserved, 0), shelf.next_expiry
  FROM (
    SELECT coalesce(sum(qty), 0)::int AS on_hand, coalesce(sum(usable_qty), 0)::int AS usable,
      min(expiry) FILTER (WHERE usable_qty > 0) AS next_expiry
    FROM batch_states(today) WHERE branch_id = branch AND product_id = product AND has_units
  ) shelf, (
    SELECT coalesce(sum(qty), 0)::int AS reserved FROM reservations
    WHERE branch_id = branch AND product_id = product AND order_id IS DISTINCT FROM for_order
  ) orders
$body$;
