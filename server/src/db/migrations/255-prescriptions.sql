ALTER TABLE tenants
  ADD prescription_months int NOT NULL DEFAULT 6,
  ADD controlled_prescription_days int NOT NULL DEFAULT 28;

CREATE TABLE filed_prescriptions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  prescriber text NOT NULL,
  issued_on date NOT NULL,
  valid_until date NOT NULL,
  filer_id uuid NOT NULL REFERENCES memberships,
  version int NOT NULL DEFAULT 1,
  change_reason text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (valid_until >= issued_on)
);
CREATE INDEX ON filed_prescriptions (patient_id);
CREATE INDEX ON filed_prescriptions (tenant_id, prescriber, created_at DESC);

CREATE TABLE prescription_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  prescription_id uuid NOT NULL REFERENCES filed_prescriptions ON DELETE CASCADE,
  position int NOT NULL,
  product_id uuid NOT NULL REFERENCES products,
  units int NOT NULL CHECK (units > 0),
  repeats int NOT NULL DEFAULT 0 CHECK (repeats >= 0),
  days_supply int CHECK (days_supply > 0),
  regimen jsonb,
  is_course boolean NOT NULL DEFAULT false,
  directions text,
  cancelled boolean NOT NULL DEFAULT false,
  owing_branch_id uuid REFERENCES branches,
  promised_at timestamptz
);
CREATE INDEX ON prescription_items (prescription_id);
CREATE INDEX ON prescription_items (product_id);
CREATE INDEX ON prescription_items (owing_branch_id, product_id) WHERE owing_branch_id IS NOT NULL;

ALTER TABLE orders ADD dispenser_id uuid REFERENCES memberships;

ALTER TABLE order_lines
  ADD prescription_item_id uuid REFERENCES prescription_items ON DELETE SET NULL,
  ADD forgone_units int NOT NULL DEFAULT 0 CHECK (forgone_units >= 0);
CREATE INDEX ON order_lines (prescription_item_id) WHERE prescription_item_id IS NOT NULL;

-- A photo is either a customer's, on their order, or the pharmacy's, on file.
ALTER TABLE prescriptions
  ADD prescription_id uuid REFERENCES filed_prescriptions ON DELETE CASCADE,
  ALTER order_id DROP NOT NULL,
  ALTER profile_id DROP NOT NULL,
  ADD CHECK (num_nulls(order_id, prescription_id) = 1 AND (order_id IS NULL) = (profile_id IS NULL));
CREATE INDEX ON prescriptions (prescription_id) WHERE prescription_id IS NOT NULL;
