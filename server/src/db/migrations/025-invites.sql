-- An invite is deleted when it is accepted, declined or withdrawn, so it works once.
CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid REFERENCES branches,
  role text NOT NULL,
  email text NOT NULL,
  -- Set when the mail goes out.
  code_hash bytea,
  inviter_id uuid NOT NULL REFERENCES memberships,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON invites (tenant_id, expires_at, id);
CREATE INDEX ON invites (email);
