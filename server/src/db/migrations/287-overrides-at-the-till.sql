-- The checks run before a sale is stored.
ALTER TABLE alert_overrides
  ADD sale_id uuid REFERENCES sales DEFERRABLE INITIALLY DEFERRED,
  ALTER order_id DROP NOT NULL,
  ADD CHECK (num_nulls(order_id, sale_id) = 1);
