CREATE TABLE supplier_returns (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  number int NOT NULL,
  reason text NOT NULL,
  net numeric NOT NULL,
  tax numeric NOT NULL,
  total numeric NOT NULL CHECK (total = net + tax),
  business_date date NOT NULL,
  cancelled_on date,
  cancel_reason text,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON supplier_returns (branch_id, business_date);

CREATE TABLE supplier_return_lines (
  supplier_return_id uuid REFERENCES supplier_returns,
  batch_id uuid REFERENCES stock_batches,
  position int NOT NULL,
  qty int NOT NULL CHECK (qty >= 0),
  loose_qty int NOT NULL CHECK (loose_qty >= 0),
  pack_size int NOT NULL,
  value numeric NOT NULL,
  tax_rate numeric NOT NULL,
  net numeric NOT NULL,
  tax numeric NOT NULL,
  delivery_id uuid REFERENCES deliveries,
  PRIMARY KEY (supplier_return_id, batch_id)
);
