-- Finding prices below cost, and suggesting orders, go through a whole catalogue, whose rows are wide.
CREATE INDEX products_on_sale ON products (tenant_id) INCLUDE (id, price, tax_rate, sell_loose, loose_price, pack_size)
  WHERE NOT archived;
