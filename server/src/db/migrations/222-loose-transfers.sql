-- value is what the goods were worth when they left.
ALTER TABLE transfer_lines
  ADD loose_qty int NOT NULL DEFAULT 0,
  ADD received_loose_qty int CHECK (received_loose_qty BETWEEN 0 AND loose_qty),
  ADD value numeric(24, 4),
  DROP CONSTRAINT transfer_lines_qty_check,
  ADD CHECK (qty >= 0 AND loose_qty >= 0 AND qty + loose_qty > 0);

UPDATE transfer_lines l SET value = l.qty * b.cost_price, received_loose_qty = 0 * received_qty
FROM stock_batches b WHERE b.id = l.batch_id;
ALTER TABLE transfer_lines ALTER value SET NOT NULL;
