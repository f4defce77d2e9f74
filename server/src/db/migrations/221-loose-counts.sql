-- Goods without a lot have no number or expiry to key a line by.
ALTER TABLE stocktake_lines DROP CONSTRAINT stocktake_lines_pkey;
DROP INDEX stocktake_lines_stocktake_id_product_id_upper_expiry_idx;
ALTER TABLE stocktake_lines
  ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ALTER batch_no DROP NOT NULL,
  ALTER expiry DROP NOT NULL,
  ADD pack_size int,
  ADD expected_loose_qty int,
  ADD counted_loose_qty int CHECK (counted_loose_qty >= 0),
  ADD shifted_loose_qty int NOT NULL DEFAULT 0;

UPDATE stocktake_lines l
SET pack_size = p.pack_size, expected_loose_qty = 0 * expected_qty, counted_loose_qty = 0 * counted_qty
FROM products p WHERE p.id = l.product_id;

ALTER TABLE stocktake_lines
  ALTER pack_size SET NOT NULL,
  ADD change_loose_qty int GENERATED ALWAYS AS (coalesce(counted_loose_qty - expected_loose_qty, 0) + shifted_loose_qty) STORED;
CREATE UNIQUE INDEX ON stocktake_lines (stocktake_id, product_id, upper(batch_no), expiry) NULLS NOT DISTINCT;

ALTER TABLE stocktake_counts
  ALTER batch_no DROP NOT NULL,
  ALTER expiry DROP NOT NULL,
  ADD book_loose_qty int NOT NULL DEFAULT 0,
  ADD counted_loose_qty int NOT NULL DEFAULT 0 CHECK (counted_loose_qty >= 0);

ALTER TABLE stocktake_answers ADD allowed_loose_qty int NOT NULL DEFAULT 0 CHECK (allowed_loose_qty >= 0);

-- What the differences were worth when the stocktake closed.
ALTER TABLE stocktakes ADD variance_value numeric;
UPDATE stocktakes s SET variance_value = (SELECT coalesce(sum(change_qty * cost_price), 0) FROM stocktake_lines WHERE stocktake_id = s.id)
WHERE status <> 'open';
