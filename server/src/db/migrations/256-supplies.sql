-- The one definition of what has been supplied. Nothing is counted down, so an order that is
-- cancelled, lapses or is refunded gives its units back by no longer being here.

CREATE FUNCTION refunded_units(sale uuid, product uuid, pack_size int) RETURNS TABLE (units bigint)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT coalesce(sum(l.qty::bigint * pack_size + l.loose_qty), 0)::bigint
  FROM refunds r JOIN refund_lines l ON l.refund_id = r.id WHERE r.sale_id = sale AND l.product_id = product
$body$;

-- An order's line counts from when a pharmacist approves it or its stock is set aside.
CREATE FUNCTION order_supplies() RETURNS TABLE (
  patient_id uuid, branch_id uuid, order_id uuid, order_line_id uuid, sale_id uuid, prescription_item_id uuid,
  product_id uuid, name text, units bigint, forgone_units int, ordered_at timestamptz, at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT o.patient_id, o.branch_id, o.id, l.id, s.id, l.prescription_item_id,
    given.product_id, coalesce(l.substitute_name, l.name), given.units - back.units, l.forgone_units,
    o.submitted_at, coalesce(s.at, o.status_at)
  FROM order_lines l JOIN orders o ON o.id = l.order_id LEFT JOIN sales s ON s.order_id = o.id,
    LATERAL (
      SELECT coalesce(l.substitute_product_id, l.product_id) AS product_id,
        l.supplied_qty::bigint * l.pack_size + l.supplied_loose_qty AS units) given,
    refunded_units(s.id, given.product_id, l.pack_size) back
  WHERE given.units > back.units AND (
    o.status IN ('ready', 'partially_available', 'out_for_delivery', 'completed')
    OR o.status = 'in_review' AND l.review_status IN ('approved', 'substitute_offered'))
$body$;

-- All that a patient has had, or has waiting, at any branch: on orders, and over the counter.
CREATE FUNCTION supplies_of(patient uuid) RETURNS TABLE (
  branch_id uuid, order_id uuid, sale_id uuid, prescription_item_id uuid, product_id uuid, name text, units bigint, at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT branch_id, order_id, sale_id, prescription_item_id, product_id, name, units, at
  FROM order_supplies() WHERE patient_id = patient
  UNION ALL
  SELECT s.branch_id, s.order_id, s.id, NULL, l.product_id, l.name, given.units - back.units, s.at
  FROM sales s JOIN sale_lines l ON l.sale_id = s.id,
    LATERAL (SELECT l.qty::bigint * l.pack_size + l.loose_qty AS units) given,
    refunded_units(s.id, l.product_id, l.pack_size) back
  WHERE s.patient_id = patient AND given.units > back.units
    AND NOT EXISTS (SELECT FROM orders WHERE id = s.order_id AND patient_id = patient)
$body$;

-- Every item on a date. A supply that was begun is owed until it is whole, and one that was promised until it is begun.
CREATE FUNCTION prescription_item_states(today date) RETURNS TABLE (
  id uuid, prescription_id uuid, tenant_id uuid, patient_id uuid, product_id uuid, owing_branch_id uuid, status text,
  supplied_units int, waiting_units int, units_left int, owed_units int, repeats_left int, last_supplied_at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT i.id, p.id, p.tenant_id, p.patient_id, i.product_id, i.owing_branch_id, state.status,
    drawn.supplied, drawn.waiting, greatest(i.units * (i.repeats + 1) - drawn.units, 0),
    CASE WHEN state.status <> 'active' THEN 0
      WHEN drawn.units % i.units > 0 THEN i.units - drawn.units % i.units
      WHEN i.promised_at > coalesce(drawn.ordered_at, '-infinity') THEN i.units ELSE 0 END,
    greatest(i.repeats - greatest(drawn.units - 1, 0) / i.units, 0), drawn.at
  FROM filed_prescriptions p JOIN prescription_items i ON i.prescription_id = p.id,
    LATERAL (
      SELECT coalesce(sum(s.units + s.forgone_units), 0)::int AS units, coalesce(sum(s.units), 0)::int AS supplied,
        coalesce(sum(s.units) FILTER (WHERE s.sale_id IS NULL), 0)::int AS waiting,
        max(s.ordered_at) AS ordered_at, max(s.at) AS at
      FROM order_supplies() s WHERE s.prescription_item_id = i.id) drawn,
    LATERAL (
      SELECT CASE WHEN i.cancelled THEN 'cancelled' WHEN drawn.units >= i.units * (i.repeats + 1) THEN 'used_up'
        WHEN p.valid_until < today THEN 'expired' ELSE 'active' END AS status) state
$body$;

-- Only an item with an owing_branch_id can be owed, which spares a list of owings the reading of every prescription.
CREATE FUNCTION note_part_supply() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE prescription_items i SET owing_branch_id = o.branch_id FROM orders o
  WHERE i.id = NEW.prescription_item_id AND o.id = NEW.order_id AND i.owing_branch_id IS DISTINCT FROM o.branch_id
    AND (NEW.supplied_qty::bigint * NEW.pack_size + NEW.supplied_loose_qty) % i.units > 0;
  RETURN NULL;
END $body$;
CREATE TRIGGER note_part_supply AFTER INSERT OR UPDATE ON order_lines FOR EACH ROW
  WHEN (NEW.prescription_item_id IS NOT NULL AND NEW.review_status <> 'pending') EXECUTE FUNCTION note_part_supply();

CREATE FUNCTION note_refunded_supply() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  UPDATE prescription_items i SET owing_branch_id = s.branch_id
  FROM refunds r JOIN sales s ON s.id = r.sale_id JOIN order_lines l ON l.order_id = s.order_id
  WHERE r.id = NEW.refund_id AND coalesce(l.substitute_product_id, l.product_id) = NEW.product_id
    AND i.id = l.prescription_item_id AND i.owing_branch_id IS NULL;
  RETURN NULL;
END $body$;
CREATE TRIGGER note_refunded_supply AFTER INSERT ON refund_lines FOR EACH ROW EXECUTE FUNCTION note_refunded_supply();
