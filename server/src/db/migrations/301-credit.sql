ALTER TABLE patients ADD credit_limit numeric CHECK (credit_limit >= 0);

CREATE TABLE erased_debtors (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  full_name text
);
CREATE INDEX ON erased_debtors (tenant_id);

CREATE INDEX ON balance_entries (party, branch_id) WHERE party <> 'supplier';
CREATE INDEX ON party_payments (party_id);
