-- Money columns are plain numeric, which keeps each currency's own places as they were written.

CREATE TABLE tenants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  country text NOT NULL,
  currency text NOT NULL,
  delivery_enabled boolean NOT NULL DEFAULT false,
  location_security boolean NOT NULL DEFAULT false,
  programs_enabled text[] NOT NULL DEFAULT '{}',
  discount_limit_percent numeric NOT NULL DEFAULT 10 CHECK (discount_limit_percent BETWEEN 0 AND 100),
  idle_lock_minutes int NOT NULL DEFAULT 10,
  approved_at timestamptz,
  -- Set while a listed pharmacy's new name waits for the operator, so that it cannot pose as another.
  approved_name text,
  public_name text GENERATED ALWAYS AS (coalesce(approved_name, name)) STORED,
  closed_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE branches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  name text NOT NULL,
  address text,
  phone text,
  hours text,
  time_zone text NOT NULL,
  lat double precision,
  lng double precision,
  radius_m int NOT NULL DEFAULT 150,
  delivery_radius_m int NOT NULL DEFAULT 5000,
  participating boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON branches (tenant_id);

CREATE TABLE counters (
  tenant_id uuid REFERENCES tenants,
  series text,
  value int NOT NULL,
  PRIMARY KEY (tenant_id, series)
);
