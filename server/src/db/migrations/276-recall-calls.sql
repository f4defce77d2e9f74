-- A merge may leave a patient two calls, so they are not unique.
CREATE TABLE recall_calls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recall_id uuid NOT NULL REFERENCES recalls,
  kind text NOT NULL CHECK (kind IN ('recall', 'recall_lifted')),
  patient_id uuid NOT NULL REFERENCES patients ON DELETE CASCADE,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON recall_calls (patient_id, recall_id);
