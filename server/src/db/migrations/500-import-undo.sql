ALTER TABLE product_imports
  -- Without its rows, an import cannot be undone.
  ADD has_rows boolean NOT NULL DEFAULT true,
  ADD undoer_id uuid REFERENCES memberships,
  ADD parts_undone int NOT NULL DEFAULT 0,
  ADD withdrawn int NOT NULL DEFAULT 0,
  ADD restored int NOT NULL DEFAULT 0,
  ADD lots_taken_out int NOT NULL DEFAULT 0,
  ADD kept int NOT NULL DEFAULT 0,
  DROP CONSTRAINT product_imports_status_check,
  ADD CHECK (status IN ('queued', 'running', 'planned', 'done', 'failed', 'undoing', 'undone'));

UPDATE product_imports i SET has_rows = false
WHERE status IN ('done', 'failed') AND NOT EXISTS (SELECT FROM import_rows WHERE import_id = i.id);

ALTER TABLE import_rows
  -- The values that a row gave its product, which for a new one are all that it had. Null where they are not known.
  ADD details json,
  -- What an Undo left of this row, and why.
  ADD kept json NOT NULL DEFAULT '[]';
CREATE INDEX ON import_rows (import_id, part);

UPDATE import_rows SET details = jsonb_strip_nulls(jsonb_build_object(
  'price', price::text,
  'rxRequired', rx_required,
  'controlled', CASE WHEN product_id IN (SELECT entity_id FROM audit_logs WHERE action = 'product.controlled') THEN false END))
WHERE outcome = 'created';

-- Archived by the Undo of the import that added it. No later import is refused for its sake.
ALTER TABLE products ADD withdrawn boolean NOT NULL DEFAULT false;

-- The stored moves met the narrower check.
ALTER TABLE stock_moves
  DROP CONSTRAINT stock_moves_kind_check,
  ADD CONSTRAINT stock_moves_kind_check
    CHECK (kind IN ('missing', 'found', 'damaged', 'expired', 'sent_back', 'quantity', 'cost', 'lot', 'undone')) NOT VALID;
CREATE INDEX ON stock_moves (batch_id, ref_id) WHERE kind = 'undone';
