-- Every stored row met the narrower checks, so none is read again.
ALTER TABLE payments
  ADD insurer_id uuid,
  DROP CONSTRAINT payments_method_check,
  ADD CONSTRAINT payments_method_check
    CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance', 'account')) NOT VALID,
  ADD CHECK (insurer_id IS NULL OR method = 'insurance') NOT VALID;

ALTER TABLE refunds
  DROP CONSTRAINT refunds_method_check,
  ADD CONSTRAINT refunds_method_check
    CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance', 'account')) NOT VALID;

ALTER TABLE refund_payments
  DROP CONSTRAINT refund_payments_method_check,
  ADD CONSTRAINT refund_payments_method_check
    CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance', 'account')) NOT VALID;

CREATE OR REPLACE VIEW money_flows AS
  SELECT branch_id, date, till_date, method, taken, refunded,
    0::numeric AS spent, 0::numeric AS paid_to_suppliers, 0::numeric AS repaid
  FROM daily_payments
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, amount, 0::numeric, 0::numeric
  FROM expenses
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, 0::numeric,
    CASE party WHEN 'supplier' THEN amount ELSE 0 END,
    CASE party WHEN 'supplier' THEN 0 ELSE amount END
  FROM party_payments;
