CREATE TABLE stocktakes (
  id uuid PRIMARY KEY,
  branch_id uuid NOT NULL REFERENCES branches,
  number int NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'posted', 'cancelled')),
  opened_by uuid NOT NULL REFERENCES memberships,
  opened_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  closed_by uuid REFERENCES memberships,
  closed_at timestamptz
);
CREATE INDEX ON stocktakes (branch_id, number);
-- Two open counts of one shelf would each post the same difference.
CREATE UNIQUE INDEX ON stocktakes (branch_id) WHERE status = 'open';

-- Counts go by lot and expiry: batches that differ only in cost look the same on the shelf.
CREATE TABLE stocktake_lines (
  stocktake_id uuid NOT NULL REFERENCES stocktakes,
  product_id uuid NOT NULL REFERENCES products,
  batch_no text NOT NULL,
  expiry date NOT NULL,
  -- What the books said at the moment of the count.
  expected_qty int NOT NULL,
  counted_qty int NOT NULL CHECK (counted_qty >= 0),
  cost_price numeric(16, 4) NOT NULL
);
CREATE UNIQUE INDEX ON stocktake_lines (stocktake_id, product_id, upper(batch_no), expiry);

CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  number int NOT NULL,
  from_branch_id uuid NOT NULL REFERENCES branches,
  to_branch_id uuid NOT NULL REFERENCES branches CHECK (to_branch_id <> from_branch_id),
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'received', 'cancelled')),
  note text,
  sent_by uuid NOT NULL REFERENCES memberships,
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  closed_by uuid REFERENCES memberships,
  closed_at timestamptz,
  UNIQUE (tenant_id, number)
);

CREATE TABLE transfer_lines (
  transfer_id uuid REFERENCES transfers,
  -- The sender's batch, which holds the lot, expiry and cost.
  batch_id uuid REFERENCES stock_batches,
  qty int NOT NULL CHECK (qty > 0),
  received_qty int CHECK (received_qty BETWEEN 0 AND qty),
  PRIMARY KEY (transfer_id, batch_id)
);
CREATE INDEX ON transfer_lines (batch_id);
