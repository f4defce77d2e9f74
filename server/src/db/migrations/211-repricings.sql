ALTER TABLE products ADD price_changed_at timestamptz;

CREATE TABLE repricings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  membership_id uuid NOT NULL REFERENCES memberships,
  category text,
  supplier_id uuid REFERENCES suppliers,
  method text NOT NULL CHECK (method IN ('raise', 'lower', 'markup')),
  percent numeric NOT NULL,
  round_to numeric,
  status text NOT NULL DEFAULT 'previewed' CHECK (status IN ('previewed', 'applied', 'undone')),
  line_count int NOT NULL,
  below_cost int NOT NULL,
  without_cost int NOT NULL,
  -- How many prices an undo put back. The others had been changed again.
  restored int,
  -- When it was applied, or until then previewed.
  at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON repricings (tenant_id, at, id);

CREATE TABLE repricing_lines (
  repricing_id uuid REFERENCES repricings ON DELETE CASCADE,
  position int,
  product_id uuid NOT NULL REFERENCES products,
  old_price numeric NOT NULL,
  new_price numeric NOT NULL,
  old_loose_price numeric,
  new_loose_price numeric,
  is_below_cost boolean NOT NULL,
  PRIMARY KEY (repricing_id, position)
);
