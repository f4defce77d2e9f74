-- It stays from one close to the next, until someone changes it.
ALTER TABLE tills ADD opening_float numeric NOT NULL DEFAULT 0 CHECK (opening_float >= 0);

CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  category text NOT NULL,
  amount numeric NOT NULL CHECK (amount > 0),
  method text NOT NULL,
  note text,
  membership_id uuid NOT NULL REFERENCES memberships,
  business_date date NOT NULL,
  till_date date NOT NULL,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON expenses (branch_id, business_date, at, id);
CREATE INDEX ON expenses (branch_id, till_date);

CREATE TABLE day_closes (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  date date NOT NULL,
  -- A close also takes in any earlier days that were left open.
  first_date date NOT NULL,
  opening_float numeric NOT NULL,
  methods jsonb NOT NULL,
  expected_cash numeric NOT NULL,
  counted_cash numeric NOT NULL,
  diff numeric NOT NULL,
  note text,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (branch_id, date)
);

CREATE VIEW money_flows AS
  SELECT branch_id, date, till_date, method, taken, refunded, 0::numeric AS spent FROM daily_payments
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, amount FROM expenses;
