-- An invoice's number without case or spaces. A mark counts only between digits, where 1/23 is not 12/3.
CREATE FUNCTION invoice_key(invoice_no text) RETURNS text LANGUAGE sql IMMUTABLE
RETURN regexp_replace(
  regexp_replace(upper(normalize(invoice_no, NFKC)), '\s', '', 'g'),
  '(?<!\d)[[:punct:]]|[[:punct:]](?!\d)', '', 'g');

-- A delivery and its lines as they stand after any corrections.
CREATE TABLE deliveries (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid NOT NULL REFERENCES branches,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  purchase_order_id uuid REFERENCES purchase_orders,
  number int NOT NULL,
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'corrected', 'cancelled')),
  version int NOT NULL DEFAULT 1,
  invoice_no text,
  invoice_date date NOT NULL,
  due_date date NOT NULL,
  -- An amount off the whole invoice. The net is what is left after it.
  discount numeric NOT NULL CHECK (discount >= 0),
  net numeric NOT NULL CHECK (net >= 0),
  tax numeric NOT NULL CHECK (tax >= 0),
  total numeric NOT NULL CHECK (total = net + tax),
  -- It came before suppliers had balances, so neither it nor its corrections are owed.
  counts_as_paid boolean NOT NULL DEFAULT false,
  membership_id uuid REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (tenant_id, number)
);
CREATE INDEX ON deliveries (supplier_id, number);
CREATE INDEX ON deliveries (purchase_order_id);
CREATE UNIQUE INDEX deliveries_invoice_key ON deliveries (supplier_id, invoice_key(invoice_no)) WHERE status <> 'cancelled';

CREATE TABLE delivery_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  delivery_id uuid NOT NULL REFERENCES deliveries,
  position int NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  -- It holds the lot and the expiry.
  batch_id uuid NOT NULL REFERENCES stock_batches,
  qty int NOT NULL CHECK (qty >= 0),
  free_qty int NOT NULL DEFAULT 0 CHECK (free_qty >= 0),
  -- A pack's price on the invoice, before any discount.
  cost_price numeric(16, 4) NOT NULL CHECK (cost_price >= 0),
  discount_percent numeric NOT NULL DEFAULT 0 CHECK (discount_percent BETWEEN 0 AND 100),
  tax_rate numeric NOT NULL DEFAULT 0 CHECK (tax_rate BETWEEN 0 AND 100),
  -- The line's part of the delivery's net.
  value numeric NOT NULL CHECK (value >= 0),
  -- What a pack was taken to cost until this delivery, if anything.
  former_cost numeric(16, 4),
  CHECK (qty + free_qty > 0)
);
CREATE INDEX ON delivery_lines (delivery_id, position);
CREATE INDEX ON delivery_lines (batch_id);

CREATE TABLE delivery_corrections (
  id uuid PRIMARY KEY,
  delivery_id uuid NOT NULL REFERENCES deliveries,
  reason text NOT NULL,
  -- Each thing that changed, as it was before and after.
  changes jsonb NOT NULL,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON delivery_corrections (delivery_id, at);

-- What a delivery, or a correction of it, added to a supplier's account at one tax rate. Rows are only ever added.
CREATE TABLE delivery_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  delivery_id uuid NOT NULL REFERENCES deliveries,
  correction_id uuid REFERENCES delivery_corrections,
  branch_id uuid NOT NULL REFERENCES branches,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  business_date date NOT NULL,
  tax_rate numeric NOT NULL,
  net numeric NOT NULL,
  tax numeric NOT NULL,
  at timestamptz NOT NULL
);
CREATE INDEX ON delivery_charges (delivery_id);
CREATE INDEX ON delivery_charges (branch_id, business_date);
CREATE INDEX ON delivery_charges (supplier_id, at);

-- More may come than was ordered.
ALTER TABLE purchase_order_lines DROP CONSTRAINT purchase_order_lines_check, ADD CHECK (received >= 0);
