ALTER TABLE suppliers
  ADD phone text,
  ADD email text,
  ADD days_to_pay int CHECK (days_to_pay >= 0),
  ADD archived boolean NOT NULL DEFAULT false;

CREATE INDEX ON stock_batches (supplier_id, product_id) WHERE supplier_id IS NOT NULL;
