CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  name text NOT NULL,
  generic_name text,
  form text,
  strength text,
  category text,
  price numeric NOT NULL CHECK (price >= 0),
  -- A percent, included in the price.
  tax_rate numeric NOT NULL DEFAULT 0 CHECK (tax_rate BETWEEN 0 AND 100),
  rx_required boolean NOT NULL,
  sku text,
  barcode text,
  pack_size int NOT NULL DEFAULT 1 CHECK (pack_size > 0),
  order_multiple int NOT NULL DEFAULT 1 CHECK (order_multiple > 0),
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tenant_id, sku)
);
CREATE INDEX ON products (tenant_id, name, id);

CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  name text NOT NULL,
  contact text,
  terms text
);
CREATE INDEX ON suppliers (tenant_id, name, id);
