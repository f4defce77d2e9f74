ALTER TABLE product_imports
  -- While a review is awaited, the job only plans.
  ADD review text CHECK (review IN ('awaited', 'confirmed')),
  ADD header_line int,
  ADD skipped_sheets text[] NOT NULL DEFAULT '{}',
  ADD skipped int NOT NULL DEFAULT 0,
  ADD noted int NOT NULL DEFAULT 0,
  DROP CONSTRAINT product_imports_status_check,
  ADD CHECK (status IN ('queued', 'running', 'planned', 'done', 'failed'));

-- What an import does with the lines that it does not refuse. A product's rows are under the first of their lines.
CREATE TABLE import_rows (
  import_id uuid REFERENCES product_imports ON DELETE CASCADE,
  line int,
  part int NOT NULL,
  name text NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('created', 'updated', 'unchanged', 'skipped')),
  -- No reference, since a planned product does not exist.
  product_id uuid,
  price numeric,
  rx_required boolean,
  changes json NOT NULL,
  lots json NOT NULL,
  notes json NOT NULL,
  PRIMARY KEY (import_id, line)
);
CREATE INDEX ON import_rows (product_id);

-- Files are cut into other parts, so an import under way starts over. It finds what it had saved, and doubles nothing.
WITH restarted AS (
  UPDATE product_imports
  SET parts_saved = 0, created = 0, updated = 0, unchanged = 0, refused = 0, lots_added = 0, lots_kept = 0
  WHERE status = 'running' RETURNING id)
DELETE FROM import_refusals WHERE import_id IN (SELECT id FROM restarted);
