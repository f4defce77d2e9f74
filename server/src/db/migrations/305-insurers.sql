CREATE TABLE insurers (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  name text NOT NULL,
  provider_no text,
  phone text,
  email text,
  address text,
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON insurers (tenant_id);

CREATE TABLE covers (
  patient_id uuid PRIMARY KEY REFERENCES patients ON DELETE CASCADE,
  insurer_id uuid NOT NULL REFERENCES insurers,
  member_no text NOT NULL,
  ends_on date,
  percent numeric,
  copay numeric,
  version integer NOT NULL,
  CHECK (num_nonnulls(percent, copay) = 1)
);

ALTER TABLE payments
  ADD insurer_name text,
  ADD FOREIGN KEY (insurer_id) REFERENCES insurers NOT VALID;

ALTER TABLE sale_lines ADD insured numeric;

CREATE TABLE claims (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  insurer_id uuid NOT NULL REFERENCES insurers,
  branch_ids uuid[] NOT NULL,
  number integer NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  date date NOT NULL,
  first_total numeric NOT NULL,
  cancel_reason text,
  membership_id uuid NOT NULL REFERENCES memberships,
  UNIQUE (tenant_id, number)
);
CREATE INDEX ON claims (insurer_id, number);

CREATE TABLE claim_lines (
  sale_id uuid REFERENCES sales,
  insurer_id uuid REFERENCES insurers,
  branch_id uuid NOT NULL REFERENCES branches,
  date date NOT NULL,
  amount numeric NOT NULL CHECK (amount >= 0),
  claim_id uuid REFERENCES claims,
  paid numeric,
  rest text CHECK (rest IN ('write_off', 'rebill')),
  rest_id uuid,
  rebill_id uuid,
  reason text,
  version integer NOT NULL DEFAULT 1,
  PRIMARY KEY (sale_id, insurer_id)
);
CREATE INDEX ON claim_lines (claim_id) INCLUDE (amount, paid, rest);
CREATE INDEX ON claim_lines (insurer_id, date) WHERE paid IS NULL AND amount > 0;

-- An insurer has thousands of open charges, and each new one asks only whether there is a credit.
CREATE INDEX ON balance_entries (party_id) WHERE open_amount < 0;
