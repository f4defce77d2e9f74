-- An amount is positive when it adds to what is owed, whichever way the debt runs.
CREATE TABLE balance_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  branch_id uuid NOT NULL REFERENCES branches,
  party text NOT NULL,
  party_id uuid NOT NULL,
  kind text NOT NULL,
  document_id uuid NOT NULL,
  is_correction boolean NOT NULL DEFAULT false,
  reference text,
  date date NOT NULL,
  due_date date NOT NULL,
  amount numeric NOT NULL,
  open_amount numeric NOT NULL,
  note text,
  membership_id uuid NOT NULL REFERENCES memberships,
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON balance_entries (party_id, date, id);
CREATE INDEX ON balance_entries (document_id);
CREATE INDEX ON balance_entries (party_id, due_date, id) WHERE open_amount <> 0;
CREATE INDEX ON balance_entries (branch_id, party, due_date, id) WHERE open_amount <> 0;

CREATE TABLE settlements (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  charge_id bigint NOT NULL REFERENCES balance_entries,
  credit_id bigint NOT NULL REFERENCES balance_entries,
  amount numeric NOT NULL CHECK (amount > 0)
);
CREATE INDEX ON settlements (charge_id);
CREATE INDEX ON settlements (credit_id);
