-- pack_size is that of the product supplied, so a substitute's once one is offered.
ALTER TABLE order_lines
  ADD loose_qty int NOT NULL DEFAULT 0,
  ADD loose_price numeric,
  ADD pack_size int,
  ADD available_loose int CHECK (available_loose >= 0),
  ADD substitute_loose_qty int,
  ADD substitute_loose_price numeric,
  ADD supplied_loose_qty int NOT NULL DEFAULT 0,
  DROP CONSTRAINT order_lines_qty_check,
  ADD CHECK (qty >= 0 AND loose_qty >= 0 AND qty + loose_qty > 0);

UPDATE order_lines l SET pack_size = p.pack_size FROM products p WHERE p.id = coalesce(l.substitute_product_id, l.product_id);
ALTER TABLE order_lines ALTER pack_size SET NOT NULL;
