-- Where a refund's money went. The amounts add up to its total, and refunds.method is that of the largest.
CREATE TABLE refund_payments (
  refund_id uuid REFERENCES refunds,
  position int,
  method text NOT NULL CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance')),
  amount numeric NOT NULL CHECK (amount > 0),
  -- The position of the sale's payment that got it back. Null if the sale has none by this method.
  payment_index int,
  PRIMARY KEY (refund_id, position)
);

INSERT INTO refund_payments (refund_id, position, method, amount, payment_index)
SELECT id, 0, method, total, (SELECT min(position) FROM payments p WHERE p.sale_id = r.sale_id AND p.method = r.method)
FROM refunds r WHERE total > 0;

ANALYZE refund_payments;
