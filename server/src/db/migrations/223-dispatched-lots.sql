-- What left with a delivery. Its moves cannot say, since one that opens a pack hides how many units were loose.
CREATE TABLE dispatched_lots (
  order_id uuid REFERENCES orders ON DELETE CASCADE,
  batch_id uuid REFERENCES stock_batches,
  qty int NOT NULL CHECK (qty >= 0),
  loose_qty int NOT NULL CHECK (loose_qty >= 0),
  value numeric(24, 4) NOT NULL,
  PRIMARY KEY (order_id, batch_id)
);
CREATE INDEX ON dispatched_lots (batch_id);

INSERT INTO dispatched_lots
SELECT o.id, m.batch_id, -sum(m.delta), 0, -sum(m.value)
FROM orders o JOIN stock_moves m ON m.ref_id = o.id AND m.reason = 'sale'
GROUP BY o.id, m.batch_id;
