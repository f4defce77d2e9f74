ALTER TABLE tenants ADD shifts_enabled boolean NOT NULL DEFAULT false;

CREATE TABLE shifts (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  membership_id uuid NOT NULL REFERENCES memberships,
  -- The day whose close lists it: the one that was open when it started.
  till_date date NOT NULL,
  opening_float numeric NOT NULL CHECK (opening_float >= 0),
  -- The cash that sales outside any shift had brought in that day, less refunds. The float may hold it.
  sold_before numeric NOT NULL DEFAULT 0,
  started_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  ended_at timestamptz,
  counted_by uuid REFERENCES memberships,
  counted_cash numeric CHECK (counted_cash >= 0),
  note text,
  CHECK (num_nulls(ended_at, counted_by, counted_cash) IN (0, 3))
);
CREATE UNIQUE INDEX ON shifts (branch_id, membership_id) WHERE ended_at IS NULL;
CREATE INDEX ON shifts (branch_id, till_date);
CREATE INDEX ON shifts (branch_id, started_at, id);
CREATE INDEX ON shifts (membership_id, started_at, id);

-- The running totals of a shift's cash sales and refunds.
CREATE TABLE shift_sales (
  shift_id uuid REFERENCES shifts,
  till_date date,
  branch_id uuid NOT NULL,
  flow_count int NOT NULL,
  taken numeric NOT NULL,
  refunded numeric NOT NULL,
  PRIMARY KEY (shift_id, till_date)
);
CREATE INDEX ON shift_sales (branch_id, till_date);

CREATE TABLE shift_corrections (
  id uuid PRIMARY KEY,
  shift_id uuid NOT NULL REFERENCES shifts,
  figure text NOT NULL CHECK (figure IN ('openingFloat', 'countedCash')),
  former_amount numeric NOT NULL,
  amount numeric NOT NULL,
  reason text NOT NULL,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON shift_corrections (shift_id);

-- A cancellation is a row of its own with a negative amount, so that closed days keep their sums.
CREATE TABLE cash_moves (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  shift_id uuid NOT NULL REFERENCES shifts,
  direction text NOT NULL CHECK (direction IN ('in', 'out')),
  amount numeric NOT NULL,
  reason text NOT NULL,
  cancels_id uuid UNIQUE REFERENCES cash_moves,
  business_date date NOT NULL,
  -- Null if it puts right a day that is closed, and so explains a part of that close's difference.
  till_date date,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  CHECK ((amount > 0) = (cancels_id IS NULL))
);
CREATE INDEX ON cash_moves (shift_id);
CREATE INDEX ON cash_moves (branch_id, business_date);
CREATE INDEX ON cash_moves (branch_id, till_date);

ALTER TABLE expenses ADD shift_id uuid REFERENCES shifts;
CREATE INDEX ON expenses (shift_id) WHERE shift_id IS NOT NULL;
ALTER TABLE party_payments ADD shift_id uuid REFERENCES shifts;
CREATE INDEX ON party_payments (shift_id) WHERE shift_id IS NOT NULL;

-- The shifts as they stood at the close. Null if it had none.
ALTER TABLE day_closes ADD shifts jsonb;

CREATE OR REPLACE VIEW money_flows AS
  SELECT branch_id, date, till_date, method, taken, refunded,
    0::numeric AS spent, 0::numeric AS paid_to_suppliers, 0::numeric AS repaid,
    0::numeric AS put_in, 0::numeric AS taken_out
  FROM daily_payments
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, amount, 0::numeric, 0::numeric,
    0::numeric, 0::numeric
  FROM expenses
  UNION ALL
  SELECT branch_id, business_date, till_date, method, 0::numeric, 0::numeric, 0::numeric,
    CASE party WHEN 'supplier' THEN amount ELSE 0 END,
    CASE party WHEN 'supplier' THEN 0 ELSE amount END,
    0::numeric, 0::numeric
  FROM party_payments
  UNION ALL
  SELECT branch_id, business_date, till_date, 'cash'::text, 0::numeric, 0::numeric, 0::numeric, 0::numeric, 0::numeric,
    CASE direction WHEN 'in' THEN amount ELSE 0 END,
    CASE direction WHEN 'in' THEN 0 ELSE amount END
  FROM cash_moves;

-- Cash by the shift whose drawer it went through. Sales outside any shift are only in daily_payments.
CREATE VIEW drawer_flows AS
  SELECT branch_id, shift_id, till_date, NULL::timestamptz AS at, flow_count, 'taken'::text AS flow, taken AS amount
  FROM shift_sales
  UNION ALL
  SELECT branch_id, shift_id, till_date, NULL::timestamptz, 0, 'refunded'::text, refunded FROM shift_sales
  UNION ALL
  SELECT branch_id, shift_id, till_date, at, 1, 'spent'::text, amount FROM expenses WHERE method = 'cash'
  UNION ALL
  SELECT branch_id, shift_id, till_date, at, 1, CASE party WHEN 'supplier' THEN 'paidToSuppliers' ELSE 'repaid' END, amount
  FROM party_payments WHERE method = 'cash'
  UNION ALL
  SELECT branch_id, shift_id, till_date, at, 1, CASE direction WHEN 'in' THEN 'putIn' ELSE 'takenOut' END, amount
  FROM cash_moves;
