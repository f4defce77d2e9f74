-- The owner is a pharmacy or a branch.
CREATE TABLE former_receipt_details (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL,
  field text NOT NULL,
  value text,
  used_until timestamptz NOT NULL
);
CREATE INDEX ON former_receipt_details (owner_id, used_until);

-- The audit log has kept a pharmacy's former names, and none of the other details.
INSERT INTO former_receipt_details (owner_id, field, value, used_until)
SELECT tenant_id, 'name', details->>'before', at FROM audit_logs WHERE action = 'tenant.renamed';
