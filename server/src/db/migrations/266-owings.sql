ALTER TABLE prescription_items ADD told_at_units_left int;

ALTER TABLE notices
  DROP CONSTRAINT notices_kind_check,
  DROP CONSTRAINT notices_check,
  ADD CHECK (kind IN ('recall', 'recall_lifted', 'back_in_stock', 'owing_in_stock')),
  ADD CHECK ((recall_id IS NOT NULL) = (kind IN ('recall', 'recall_lifted')));

-- What a branch owes on a date. A supply that was begun with a generic is owed in that generic.
CREATE FUNCTION owings_at(branch uuid, today date) RETURNS TABLE (
  id uuid, prescription_id uuid, patient_id uuid, branch_id uuid, product_id uuid, units int, owed_units int,
  units_left int, valid_until date, since timestamptz, promised_at timestamptz, told boolean)
LANGUAGE sql STABLE PARALLEL SAFE AS $body$
  SELECT s.id, s.prescription_id, s.patient_id, s.owing_branch_id,
    CASE WHEN s.owed_units < i.units THEN latest.product_id ELSE s.product_id END, i.units, s.owed_units,
    s.units_left, f.valid_until, greatest(latest.ordered_at, i.promised_at), i.promised_at,
    i.told_at_units_left IS NOT DISTINCT FROM s.units_left
  FROM (SELECT * FROM prescription_item_states(today) WHERE owing_branch_id = branch AND owed_units > 0 OFFSET 0) s
    JOIN prescription_items i ON i.id = s.id JOIN filed_prescriptions f ON f.id = s.prescription_id
    LEFT JOIN LATERAL (
      SELECT product_id, ordered_at FROM order_supplies() WHERE prescription_item_id = s.id
      ORDER BY ordered_at DESC LIMIT 1) latest ON true
$body$;
