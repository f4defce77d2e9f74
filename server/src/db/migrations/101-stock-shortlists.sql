ALTER TABLE stock_levels
  ADD is_out boolean GENERATED ALWAYS AS (open_qty = 0) STORED,
  -- The product's daily use is at most this, and is an average over at least use_days.
  ADD use_ceiling float8 NOT NULL DEFAULT 'Infinity',
  ADD use_days int NOT NULL DEFAULT 1,
  -- So the open units last at least this many days. Null for what does not sell.
  -- It stops just past a year, so that selling from ample stock leaves the indexes alone.
  ADD lasts_days float8 GENERATED ALWAYS AS (CASE WHEN use_ceiling > 0 THEN least(floor(open_qty / use_ceiling), 366) END) STORED;
ALTER TABLE stock_levels ALTER use_ceiling SET DEFAULT 0;

-- Every product has a level at every branch, so that it has a row to lock and an index finds what was never stocked.
INSERT INTO stock_levels (branch_id, product_id)
SELECT b.id, p.id FROM branches b JOIN products p USING (tenant_id) ON CONFLICT DO NOTHING;

CREATE FUNCTION level_new_products() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO stock_levels (branch_id, product_id) SELECT b.id, added.id FROM added JOIN branches b USING (tenant_id);
  RETURN NULL;
END $body$;
CREATE TRIGGER level_new_products AFTER INSERT ON products
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION level_new_products();

CREATE FUNCTION level_new_branch() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  INSERT INTO stock_levels (branch_id, product_id) SELECT NEW.id, id FROM products WHERE tenant_id = NEW.tenant_id;
  RETURN NULL;
END $body$;
CREATE TRIGGER level_new_branch AFTER INSERT ON branches FOR EACH ROW EXECUTE FUNCTION level_new_branch();

DROP INDEX stock_levels_branch_id_product_id_idx;
CREATE INDEX ON stock_levels (branch_id, is_out, product_id) WHERE is_low;
CREATE INDEX ON stock_levels (branch_id, lasts_days, product_id) WHERE lasts_days IS NOT NULL;

-- Most of a product's batches are long sold out.
CREATE INDEX ON stock_batches (branch_id, product_id) WHERE has_units;

ANALYZE stock_levels;
