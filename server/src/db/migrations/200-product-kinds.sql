ALTER TABLE products
  ADD sell_loose boolean NOT NULL DEFAULT false,
  -- The price of one loose unit. Without it, a unit costs its share of the pack's price.
  ADD loose_price numeric CHECK (loose_price >= 0),
  -- Stock is kept by lot and expiry, by count alone, or not at all.
  ADD tracking text NOT NULL DEFAULT 'lot' CHECK (tracking IN ('lot', 'count', 'none')),
  ADD counter_only boolean NOT NULL DEFAULT false;
