ALTER TABLE sale_lines
  ADD loose_qty int NOT NULL DEFAULT 0,
  ADD pack_size int CHECK (pack_size > 0),
  -- Null where loose units cost their share of unit_price, which is a pack's.
  ADD loose_price numeric,
  DROP CONSTRAINT sale_lines_qty_check,
  ADD CHECK (least(qty, loose_qty) >= 0 AND qty + loose_qty > 0);
UPDATE sale_lines SET pack_size = p.pack_size FROM products p WHERE p.id = product_id;
ALTER TABLE sale_lines ALTER pack_size SET NOT NULL;

ALTER TABLE sale_allocations
  ADD loose_qty int NOT NULL DEFAULT 0,
  ADD returned_loose_qty int NOT NULL DEFAULT 0,
  -- What left the batch's value, exactly. Generating it fills the stored rows in one pass.
  ADD value numeric NOT NULL GENERATED ALWAYS AS (qty * cost_price) STORED,
  DROP CONSTRAINT sale_allocations_qty_check,
  ADD CHECK (returned_loose_qty BETWEEN 0 AND loose_qty AND qty + loose_qty > 0);
ALTER TABLE sale_allocations ALTER value DROP EXPRESSION;

ALTER TABLE refund_lines
  ADD loose_qty int NOT NULL DEFAULT 0,
  DROP CONSTRAINT refund_lines_qty_check,
  ADD CHECK (least(qty, loose_qty) >= 0 AND qty + loose_qty > 0);

-- Neither money nor stock can tell this: a free item pays nothing back, and a service returns nothing.
ALTER TABLE sales ADD all_returned boolean NOT NULL DEFAULT false;
UPDATE sales s SET all_returned = true
WHERE refunded IS NOT NULL AND (SELECT bool_and(returned_qty = qty) FROM sale_allocations WHERE sale_id = s.id);

ALTER TABLE daily_product_sales ADD loose_qty int NOT NULL DEFAULT 0;
ALTER TABLE monthly_product_sales ADD loose_qty int NOT NULL DEFAULT 0;
