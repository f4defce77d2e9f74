-- One table says what a person shares with a branch's pharmacists, for an order or for a program.
ALTER TABLE snapshots RENAME TO consents;
ALTER TABLE consents
  DROP CONSTRAINT snapshots_pkey,
  ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD subject text NOT NULL DEFAULT 'order_details' CHECK (subject IN ('order_details', 'readings', 'medicines')),
  ADD branch_id uuid REFERENCES branches,
  ADD patient_id uuid REFERENCES patients,
  ADD enrollment_id uuid REFERENCES enrollments ON DELETE CASCADE,
  ADD UNIQUE (order_id),
  ADD UNIQUE (enrollment_id, subject);
UPDATE consents SET branch_id = orders.branch_id FROM orders WHERE orders.id = order_id;
ALTER TABLE consents
  ALTER subject DROP DEFAULT,
  ALTER branch_id SET NOT NULL,
  ALTER order_id DROP NOT NULL,
  ALTER content DROP NOT NULL,
  ADD CHECK (num_nonnulls(order_id, content) = CASE subject WHEN 'order_details' THEN 2 ELSE 0 END),
  ADD CHECK (num_nonnulls(enrollment_id, patient_id) = CASE subject WHEN 'order_details' THEN 0 ELSE 2 END);
CREATE INDEX ON consents (branch_id, subject);
CREATE INDEX ON consents (patient_id) WHERE patient_id IS NOT NULL;

ALTER TABLE snapshot_views RENAME TO looks;
ALTER TABLE looks
  DROP CONSTRAINT snapshot_views_pkey,
  ADD id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ADD subject text NOT NULL DEFAULT 'order_details',
  ADD place text NOT NULL DEFAULT 'order' CHECK (place IN ('order', 'record', 'checks', 'follow_up')),
  ADD enrollment_id uuid REFERENCES enrollments ON DELETE CASCADE;
ALTER TABLE looks
  ALTER subject DROP DEFAULT,
  ALTER place DROP DEFAULT,
  ALTER order_id DROP NOT NULL,
  ADD CHECK (num_nonnulls(order_id, enrollment_id) = 1);
CREATE UNIQUE INDEX ON looks (coalesce(order_id, enrollment_id), membership_id, subject, place);
CREATE INDEX ON looks (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX ON looks (enrollment_id) WHERE enrollment_id IS NOT NULL;
