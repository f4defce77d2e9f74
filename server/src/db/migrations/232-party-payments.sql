-- A cancellation is a row of its own with a negative amount, so that closed days keep their sums.
CREATE TABLE party_payments (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  party text NOT NULL,
  party_id uuid NOT NULL,
  amount numeric NOT NULL,
  method text NOT NULL,
  reference text,
  note text,
  cancels_id uuid UNIQUE REFERENCES party_payments,
  business_date date NOT NULL,
  till_date date,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((amount > 0) = (cancels_id IS NULL))
);
CREATE INDEX ON party_payments (branch_id, business_date);
CREATE INDEX ON party_payments (branch_id, till_date);

CREATE OR REPLACE VIEW money_flows AS
  SELECT branch_id, date, till_date, method, taken, refunded, 0::numeric AS spent, 0::numeric AS paid_to_suppliers
  FROM daily_payments
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, amount, 0::numeric FROM expenses
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, 0::numeric,
    CASE party WHEN 'supplier' THEN amount ELSE 0 END
  FROM party_payments;
