-- A conversation between a linked person and a branch's pharmacists, about no order.
ALTER TABLE threads
  ADD patient_id uuid REFERENCES patients ON DELETE CASCADE,
  ADD unlinked boolean NOT NULL DEFAULT false,
  ADD CHECK (patient_id IS NULL OR (order_id IS NULL AND branch_id IS NOT NULL));
CREATE INDEX ON threads (patient_id) WHERE patient_id IS NOT NULL;
CREATE UNIQUE INDEX ON threads (patient_id, branch_id) WHERE patient_id IS NOT NULL AND NOT unlinked;

-- A team's conversations are those without a branch.
DROP INDEX threads_tenant_id_active_at_id_idx1;
CREATE INDEX ON threads (tenant_id, active_at, id) WHERE branch_id IS NULL;
