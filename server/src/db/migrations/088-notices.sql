-- What a pharmacy has to tell one person.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('recall', 'back_in_stock')),
  branch_id uuid NOT NULL REFERENCES branches,
  product_id uuid NOT NULL REFERENCES products,
  recall_id uuid REFERENCES recalls CHECK ((recall_id IS NOT NULL) = (kind = 'recall')),
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  mailed_at timestamptz,
  read_at timestamptz,
  dismissed_at timestamptz,
  UNIQUE (recall_id, profile_id)
);
CREATE INDEX ON notices (profile_id, at, id);

-- Only people who still wait: a row turns into a notice when the product is back.
CREATE TABLE stock_alerts (
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  branch_id uuid REFERENCES branches,
  product_id uuid REFERENCES products,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (branch_id, product_id, profile_id)
);
CREATE INDEX ON stock_alerts (profile_id);

CREATE INDEX ON sale_lines (product_id) WHERE scanned_lots <> '{}';
