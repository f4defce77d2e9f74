-- The reference that an operator has loaded. Without a row, the one that ships with the server is used.
CREATE TABLE drug_references (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  content json NOT NULL,
  loaded_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX drug_references_only_one ON drug_references ((true));

CREATE TABLE substance_corrections (
  product_id uuid PRIMARY KEY REFERENCES products ON DELETE CASCADE,
  chosen text[] NOT NULL,
  shown text[] NOT NULL,
  first_words text NOT NULL,
  is_partial boolean NOT NULL
);

CREATE TABLE own_pairs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  a text NOT NULL,
  b text NOT NULL,
  severity text NOT NULL CHECK (severity IN ('avoid', 'caution', 'note')),
  note text,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tenant_id, a, b)
);

CREATE TABLE alert_overrides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  -- The checks run before a dispensing's order is stored.
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  key text NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  other_name text,
  reason text NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (order_id, key)
);
CREATE INDEX ON alert_overrides (patient_id, key, at);
