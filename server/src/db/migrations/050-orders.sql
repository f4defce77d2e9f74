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
  status_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON orders (profile_id, created_at, id);
CREATE INDEX ON orders (branch_id, submitted_at, id);

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position int NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  unit_price numeric NOT NULL,
  tax_rate numeric NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  available int,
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
