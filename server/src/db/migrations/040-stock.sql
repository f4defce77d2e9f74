CREATE TABLE stock_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid NOT NULL REFERENCES branches,
  product_id uuid NOT NULL REFERENCES products,
  batch_no text NOT NULL,
  expiry date NOT NULL,
  qty int NOT NULL DEFAULT 0 CHECK (qty >= 0),
  -- The part of qty that is held back from sale.
  quarantined_qty int NOT NULL DEFAULT 0,
  cost_price numeric(16, 4) NOT NULL CHECK (cost_price >= 0),
  supplier_id uuid REFERENCES suppliers,
  received_at timestamptz NOT NULL DEFAULT now(),
  CHECK (quarantined_qty BETWEEN 0 AND qty),
  UNIQUE (branch_id, product_id, expiry, batch_no, cost_price)
) WITH (fillfactor = 85);
CREATE INDEX ON stock_batches (product_id, upper(batch_no));
CREATE INDEX ON stock_batches (branch_id, expiry, id);

CREATE TABLE stock_moves (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  batch_id uuid NOT NULL REFERENCES stock_batches,
  -- Copied from the batch, so that a product's history reads from one index.
  branch_id uuid NOT NULL,
  product_id uuid NOT NULL,
  delta int NOT NULL,
  quarantine_delta int NOT NULL DEFAULT 0,
  reason text NOT NULL CHECK (reason IN ('sale', 'receive', 'adjust', 'expire', 'return', 'transfer', 'quarantine')),
  ref_id uuid,
  note text,
  membership_id uuid REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON stock_moves (branch_id, product_id, at, id);

CREATE TABLE reorder_levels (
  branch_id uuid REFERENCES branches,
  product_id uuid REFERENCES products,
  reorder_level int NOT NULL CHECK (reorder_level >= 0),
  PRIMARY KEY (branch_id, product_id)
);

CREATE TABLE recalls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  product_id uuid NOT NULL REFERENCES products,
  batch_no text NOT NULL,
  reason text NOT NULL,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX ON recalls (product_id, upper(batch_no));
