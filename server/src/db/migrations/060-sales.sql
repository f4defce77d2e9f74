-- One row a branch. Sales, refunds, expenses and the day close lock it, which keeps receipt numbers
-- free of gaps and gives each a till_date: its business date, or the day after the last close if later.
CREATE TABLE tills (
  branch_id uuid PRIMARY KEY REFERENCES branches,
  last_receipt_no int NOT NULL DEFAULT 0,
  closed_through date
);

CREATE TABLE sales (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  receipt_no int NOT NULL,
  cashier_id uuid NOT NULL REFERENCES memberships,
  customer_id uuid REFERENCES profiles ON DELETE SET NULL,
  order_id uuid REFERENCES orders,
  subtotal numeric NOT NULL,
  discount numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total >= 0),
  cost numeric NOT NULL,
  change numeric NOT NULL,
  -- Those of the largest payment.
  method text NOT NULL,
  payment_ref text,
  verified_location boolean NOT NULL,
  prescription_ref text,
  business_date date NOT NULL,
  till_date date NOT NULL,
  at timestamptz NOT NULL,
  UNIQUE (branch_id, receipt_no)
);
CREATE INDEX ON sales (branch_id, at, id);
CREATE INDEX ON sales (customer_id) WHERE customer_id IS NOT NULL;
CREATE UNIQUE INDEX ON sales (order_id) WHERE order_id IS NOT NULL;

CREATE TABLE sale_lines (
  sale_id uuid REFERENCES sales,
  position int,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  discount numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL,
  cost numeric NOT NULL,
  -- Lots read from the packs, which recalls follow as well as the allocations.
  scanned_lots text[] NOT NULL DEFAULT '{}',
  PRIMARY KEY (sale_id, position)
);
CREATE INDEX ON sale_lines (product_id);

CREATE TABLE sale_allocations (
  sale_id uuid REFERENCES sales,
  batch_id uuid REFERENCES stock_batches,
  product_id uuid NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  returned_qty int NOT NULL DEFAULT 0,
  cost_price numeric(16, 4) NOT NULL,
  CHECK (returned_qty BETWEEN 0 AND qty),
  PRIMARY KEY (sale_id, batch_id)
);
CREATE INDEX ON sale_allocations (batch_id);

CREATE TABLE payments (
  sale_id uuid REFERENCES sales,
  position int,
  method text NOT NULL CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance')),
  -- Net of change, so a sale's payments add up to its total.
  amount numeric NOT NULL CHECK (amount >= 0),
  payment_ref text,
  PRIMARY KEY (sale_id, position)
);

CREATE TABLE refunds (
  id uuid PRIMARY KEY,
  sale_id uuid NOT NULL REFERENCES sales,
  branch_id uuid NOT NULL REFERENCES branches,
  cashier_id uuid NOT NULL REFERENCES memberships,
  method text NOT NULL CHECK (method IN ('cash', 'mobile_money', 'card', 'insurance')),
  reason text NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total >= 0),
  cost numeric NOT NULL,
  business_date date NOT NULL,
  till_date date NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON refunds (sale_id);
CREATE INDEX ON refunds (branch_id, at, id);

CREATE TABLE refund_lines (
  refund_id uuid REFERENCES refunds,
  product_id uuid REFERENCES products,
  qty int NOT NULL CHECK (qty > 0),
  tax numeric NOT NULL,
  total numeric NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (refund_id, product_id)
);

-- Running totals by business date, written with each sale and refund.
-- In all three, qty, total, tax and cost are net of refunds, which count on the day that they are made.
CREATE TABLE daily_sales (
  branch_id uuid REFERENCES branches,
  date date,
  sale_count int NOT NULL,
  discount numeric NOT NULL,
  refunded numeric NOT NULL,
  total numeric NOT NULL,
  tax numeric NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (branch_id, date)
);

CREATE TABLE daily_product_sales (
  branch_id uuid,
  date date,
  product_id uuid,
  qty int NOT NULL,
  total numeric NOT NULL,
  tax numeric NOT NULL,
  cost numeric NOT NULL,
  PRIMARY KEY (branch_id, date, product_id)
);

-- The same by month (its first day), so that a year's top products need not read every day.
CREATE TABLE monthly_product_sales (LIKE daily_product_sales INCLUDING ALL);

CREATE INDEX ON daily_product_sales (product_id, branch_id, date);

-- Payments (net of change) and refunds by method, for finance and the day close.
CREATE TABLE daily_payments (
  branch_id uuid,
  date date,
  till_date date,
  method text,
  taken numeric NOT NULL,
  refunded numeric NOT NULL,
  PRIMARY KEY (branch_id, date, till_date, method)
);
CREATE INDEX ON daily_payments (branch_id, till_date);
