-- The values that a row gave its product, which for a new one are all that it had. Null where they are not known.
ALTER TABLE import_rows ADD details json;

UPDATE import_rows SET details = jsonb_strip_nulls(jsonb_build_object(
  'price', price::text,
  'rxRequired', rx_required,
  'reorderLevel', reorder_level,
  'controlled', CASE WHEN product_id IN (SELECT entity_id FROM audit_logs WHERE action = 'product.controlled') THEN false END))
WHERE outcome = 'created';

ALTER TABLE import_rows DROP reorder_level;
ALTER TABLE product_imports DROP fields;
