ALTER TABLE products
  ADD controlled boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT controlled OR rx_required AND counter_only AND tracking <> 'none');
