-- In the key's order, a chain's import dirties each index page once, and so pushes fewer of others' pages out of memory.
CREATE OR REPLACE FUNCTION level_new_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stock_levels (branch_id, product_id)
  SELECT b.id, added.id FROM added JOIN branches b USING (tenant_id) ORDER BY b.id, added.id;
  RETURN NULL;
END $$;
