-- What a completed order brought home, one row per order line.
CREATE TABLE supplies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  ordered_product_id uuid NOT NULL REFERENCES products,
  product_id uuid NOT NULL REFERENCES products,
  -- Tablets, not packs.
  units numeric NOT NULL CHECK (units > 0),
  -- The medicine that it was added to or, until then, the one to ask about.
  medicine_id uuid REFERENCES medicines ON DELETE SET NULL,
  added_units numeric,
  dismissed boolean NOT NULL DEFAULT false,
  at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (order_id, ordered_product_id)
);
CREATE INDEX ON supplies (profile_id, at);
CREATE INDEX ON supplies (medicine_id);
