-- Services have levels like any product, and must be left out of what is short.
CREATE INDEX ON products (tenant_id) WHERE tracking = 'none';
