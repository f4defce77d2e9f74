CREATE TABLE counter_readings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  patient_id uuid NOT NULL REFERENCES patients,
  branch_id uuid NOT NULL REFERENCES branches,
  membership_id uuid NOT NULL REFERENCES memberships,
  type text NOT NULL CHECK (type IN ('bp', 'weight', 'glucose')),
  value1 double precision NOT NULL,
  value2 double precision CHECK ((value2 IS NOT NULL) = (type = 'bp')),
  unit text NOT NULL,
  pulse int,
  meal text CHECK (meal IN ('before', 'after')),
  taken_at timestamptz NOT NULL,
  recorded_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON counter_readings (patient_id, type, taken_at);
CREATE INDEX ON counter_readings (branch_id, taken_at);

-- A linked person's copy of a counter reading has the same id.
ALTER TABLE measurements
  ADD pharmacy_name text,
  DROP CONSTRAINT measurements_source_check,
  ADD CHECK (source IN ('manual', 'device', 'pharmacy'));
