CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  pin_hash text,
  full_name text,
  dob date,
  sex text CHECK (sex IN ('female', 'male', 'other')),
  phone text,
  allergies text,
  language text NOT NULL DEFAULT 'en',
  units text NOT NULL DEFAULT 'metric',
  glucose_unit text NOT NULL DEFAULT 'mmol/L',
  acr_unit text NOT NULL DEFAULT 'mg/g',
  time_zone text NOT NULL DEFAULT 'UTC',
  home_branch_id uuid REFERENCES branches,
  health_connect_on boolean NOT NULL DEFAULT false,
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON profiles (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- Staff actions point here. The row and its name outlive the person's account.
CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid REFERENCES profiles ON DELETE SET NULL,
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid REFERENCES branches,
  role text NOT NULL CHECK (role IN ('pharmacist', 'cashier', 'inventory', 'procurement', 'finance', 'admin')),
  staff_name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON memberships (profile_id);
CREATE INDEX ON memberships (tenant_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  device_name text,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (profile_id);

CREATE TABLE sign_in_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  tries_left int NOT NULL,
  expires_at timestamptz NOT NULL
);

-- In the shape that rate-limiter-flexible expects.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);

-- Every id that a client has created something with, and a hash of what it asked for.
CREATE TABLE used_ids (
  id uuid PRIMARY KEY,
  fingerprint bytea NOT NULL
);

CREATE TABLE audit_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  branch_id uuid REFERENCES branches,
  actor_id uuid NOT NULL REFERENCES memberships,
  action text NOT NULL,
  entity text NOT NULL,
  entity_id uuid NOT NULL,
  details jsonb NOT NULL DEFAULT '{}',
  at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_logs (tenant_id, at, id);
CREATE INDEX ON audit_logs (tenant_id, entity, at);
CREATE INDEX ON audit_logs (branch_id, at, id);
CREATE INDEX ON audit_logs (actor_id, at, id);
-- Finds an invitee's address when their account is erased.
CREATE INDEX ON audit_logs ((details->>'email')) WHERE entity = 'invite';
