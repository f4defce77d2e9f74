CREATE TABLE purchase_orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid NOT NULL REFERENCES branches,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  number int NOT NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'submitted', 'partially_received', 'received', 'cancelled')),
  note text,
  -- The request that made this draft from the suggested orders.
  suggestion_id uuid,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  submitted_at timestamptz,
  UNIQUE (tenant_id, number)
);
CREATE INDEX ON purchase_orders (branch_id, status);
CREATE INDEX ON purchase_orders (supplier_id, number);

-- Suggested orders go through the catalogue in this order.
CREATE INDEX ON products (tenant_id, name, id);

CREATE TABLE purchase_order_lines (
  purchase_order_id uuid REFERENCES purchase_orders,
  product_id uuid REFERENCES products,
  position int NOT NULL,
  qty int NOT NULL CHECK (qty > 0),
  received int NOT NULL DEFAULT 0,
  unit_cost numeric(16, 4) NOT NULL CHECK (unit_cost >= 0),
  CHECK (received BETWEEN 0 AND qty),
  PRIMARY KEY (purchase_order_id, product_id)
);
