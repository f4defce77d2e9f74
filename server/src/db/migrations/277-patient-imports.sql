-- Refused rows are not stored, since they name people whom no erasure would find.
CREATE TABLE patient_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  file_name text NOT NULL,
  added int NOT NULL,
  completed int NOT NULL,
  duplicates int NOT NULL,
  refused int NOT NULL,
  at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON patient_imports (tenant_id, at, id);

CREATE TABLE imported_patients (
  import_id uuid REFERENCES patient_imports ON DELETE CASCADE,
  fingerprint text COLLATE "C",
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  version int,
  before jsonb,
  PRIMARY KEY (fingerprint, import_id)
);
CREATE INDEX ON imported_patients (import_id);
CREATE INDEX ON imported_patients (patient_id);
