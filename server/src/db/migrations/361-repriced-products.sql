CREATE INDEX ON products (tenant_id, price_changed_at) WHERE price_changed_at IS NOT NULL;
