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
  -- Indexed in place of qty, which would make every sale rewrite the indexes.
  has_units boolean GENERATED ALWAYS AS (qty > 0) STORED,
  CHECK (quarantined_qty BETWEEN 0 AND qty),
  UNIQUE (branch_id, product_id, expiry, batch_no, cost_price)
) WITH (fillfactor = 85);
CREATE INDEX ON stock_batches (product_id, upper(batch_no));
CREATE INDEX ON stock_batches (branch_id, expiry, id) WHERE has_units;

CREATE TABLE stock_moves (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  batch_id uuid NOT NULL REFERENCES stock_batches,
  -- Copied from the batch, so that a product's history reads from one index.
  branch_id uuid NOT NULL,
  product_id uuid NOT NULL,
  delta int NOT NULL,
  quarantine_delta int NOT NULL DEFAULT 0,
  reason text NOT NULL CHECK (reason IN ('sale', 'receive', 'adjust', 'expire', 'return', 'transfer', 'quarantine')),
  -- Why a member of staff adjusted the batch.
  kind text CHECK (kind IN ('missing', 'found', 'damaged', 'expired', 'sent_back')),
  ref_id uuid,
  note text,
  membership_id uuid REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON stock_moves (branch_id, product_id, at, id);
CREATE INDEX ON stock_moves (branch_id, at);

-- What the moves of each UTC day add up to, for valuing stock at a past date. A day may have several rows.
CREATE TABLE daily_stock_changes (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL,
  day_start timestamptz NOT NULL,
  qty bigint NOT NULL,
  value numeric NOT NULL
);
CREATE INDEX ON daily_stock_changes (branch_id, day_start);

CREATE TABLE stock_levels (
  branch_id uuid REFERENCES branches,
  product_id uuid REFERENCES products,
  reorder_level int NOT NULL DEFAULT 5 CHECK (reorder_level >= 0),
  -- The batches' units outside quarantine. It finds what runs low without reading every batch.
  open_qty int NOT NULL DEFAULT 0,
  is_low boolean GENERATED ALWAYS AS (open_qty <= reorder_level) STORED,
  PRIMARY KEY (branch_id, product_id)
) WITH (fillfactor = 85);
CREATE INDEX ON stock_levels (branch_id, product_id) WHERE is_low;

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
CREATE INDEX ON recalls (tenant_id, at, id);
