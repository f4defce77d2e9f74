-- What a return, its correction or its cancellation credited at one tax rate, to the branch that had been charged.
-- Rows are only ever added.
CREATE TABLE return_credits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  supplier_return_id uuid NOT NULL REFERENCES supplier_returns,
  branch_id uuid NOT NULL REFERENCES branches,
  business_date date NOT NULL,
  tax_rate numeric NOT NULL,
  net numeric NOT NULL,
  tax numeric NOT NULL
);
CREATE INDEX ON return_credits (supplier_return_id);
CREATE INDEX ON return_credits (branch_id, business_date);

INSERT INTO return_credits (supplier_return_id, branch_id, business_date, tax_rate, net, tax)
SELECT r.id, coalesce(d.branch_id, r.branch_id), step.date, l.tax_rate, sign * l.net, sign * l.tax
FROM supplier_returns r
JOIN supplier_return_lines l ON l.supplier_return_id = r.id
LEFT JOIN deliveries d ON d.id = l.delivery_id,
  LATERAL (VALUES (r.business_date, 1), (r.cancelled_on, -1)) step (date, sign)
WHERE step.date IS NOT NULL;

-- An expense that was removed after the day it was recorded. The books keep it, and reverse it on removed_on.
CREATE TABLE removed_expenses (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  category text NOT NULL,
  amount numeric NOT NULL,
  method text NOT NULL,
  note text,
  in_closed_count boolean NOT NULL,
  business_date date NOT NULL,
  removed_on date NOT NULL
);
CREATE INDEX ON removed_expenses (branch_id);

-- Its cash moved on a day that was already closed, so it explains a part of that close's difference.
ALTER TABLE expenses ADD in_closed_count boolean NOT NULL DEFAULT false;
ALTER TABLE party_payments ADD in_closed_count boolean NOT NULL DEFAULT false;
