-- A refund that corrects the register is of units that never left, so it does not count.
CREATE FUNCTION units_brought_back(item uuid, since timestamptz) RETURNS int
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT coalesce(sum(back.qty::bigint * l.pack_size + back.loose_qty), 0)::int
  FROM order_lines l JOIN sales s ON s.order_id = l.order_id JOIN refunds r ON r.sale_id = s.id
    JOIN refund_lines back ON back.refund_id = r.id AND back.product_id = coalesce(l.substitute_product_id, l.product_id)
  WHERE l.prescription_item_id = item AND r.at > since
    AND NOT EXISTS (SELECT FROM register_entries WHERE sale_id = s.id AND ref_id = r.id AND kind = 'correction')
$body$;

-- Every item on a date. A supply that was begun is owed until it is whole, and one that was promised until it is begun.
-- What the patient has since brought back may be supplied again, but is not owed.
CREATE OR REPLACE FUNCTION prescription_item_states(today date) RETURNS TABLE (
  id uuid, prescription_id uuid, tenant_id uuid, patient_id uuid, product_id uuid, owing_branch_id uuid, status text,
  supplied_units int, waiting_units int, units_left int, owed_units int, repeats_left int, last_supplied_at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT i.id, p.id, p.tenant_id, p.patient_id, i.product_id, i.owing_branch_id, state.status,
    drawn.supplied, drawn.waiting, greatest(i.units * (i.repeats + 1) - drawn.units, 0),
    CASE WHEN state.status <> 'active' THEN 0
      WHEN drawn.units % i.units > 0 THEN greatest(i.units - drawn.units % i.units -
        units_brought_back(i.id, greatest(drawn.ordered_at, i.promised_at)), 0)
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
