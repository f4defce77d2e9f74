CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid NOT NULL REFERENCES branches,
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  -- Given at submit.
  number int,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN (
    'draft', 'submitted', 'in_review', 'ready', 'partially_available',
    'out_for_delivery', 'completed', 'rejected', 'cancelled')),
  version int NOT NULL DEFAULT 1,
  fulfilment text NOT NULL CHECK (fulfilment IN ('pickup', 'delivery')),
  delivery_lat double precision,
  delivery_lng double precision,
  delivery_note text,
  total numeric NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  submitted_at timestamptz,
  status_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tenant_id, number)
);
CREATE INDEX ON orders (profile_id, created_at, id);
CREATE INDEX ON orders (branch_id, submitted_at, id);
CREATE INDEX ON orders (status, branch_id, submitted_at, id);
CREATE INDEX ON orders (status_at) WHERE submitted_at IS NULL;
-- For finding an order by its customer's name.
CREATE INDEX ON profiles USING gin (array_to_tsvector(search_words(full_name))) WITH (fastupdate = off);

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position int NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  -- Set only when stock is short.
  available int CHECK (available >= 0),
  review_status text NOT NULL CHECK (review_status IN ('not_needed', 'pending', 'approved', 'rejected', 'substitute_offered')),
  review_note text,
  reviewer_id uuid REFERENCES memberships,
  substitute_product_id uuid REFERENCES products,
  substitute_name text,
  substitute_qty int,
  substitute_unit_price numeric,
  substitute_tax_rate numeric,
  UNIQUE (order_id, product_id)
);

CREATE TABLE reservations (
  order_id uuid REFERENCES orders ON DELETE CASCADE,
  product_id uuid REFERENCES products,
  branch_id uuid NOT NULL REFERENCES branches,
  qty int NOT NULL CHECK (qty > 0),
  PRIMARY KEY (order_id, product_id)
);
CREATE INDEX ON reservations (branch_id, product_id);

CREATE TABLE order_events (
  order_id uuid REFERENCES orders ON DELETE CASCADE,
  version int,
  step text NOT NULL,
  status text NOT NULL,
  reason text,
  membership_id uuid REFERENCES memberships,
  at timestamptz NOT NULL,
  PRIMARY KEY (order_id, version)
);

CREATE TABLE prescriptions (
  id uuid PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  image bytea NOT NULL,
  fingerprint bytea NOT NULL GENERATED ALWAYS AS (sha256(image)) STORED,
  width int NOT NULL,
  height int NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON prescriptions (order_id);
CREATE INDEX ON prescriptions (profile_id);
CREATE INDEX ON prescriptions (fingerprint);

-- A row exists only while it is shared.
CREATE TABLE snapshots (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  content json NOT NULL,
  shared_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON snapshots (profile_id);

-- Each pharmacist's latest look.
CREATE TABLE snapshot_views (
  order_id uuid REFERENCES orders ON DELETE CASCADE,
  membership_id uuid REFERENCES memberships,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (order_id, membership_id)
);
CREATE INDEX ON snapshot_views (profile_id);
