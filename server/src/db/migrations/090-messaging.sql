-- Messages are numbered within their thread, so what is unread is the last number less the last one read.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES tenants,
  order_id uuid UNIQUE REFERENCES orders ON DELETE CASCADE,
  branch_id uuid REFERENCES branches,
  subject text,
  last_number int NOT NULL DEFAULT 0,
  -- A branch shares one inbox for its customers.
  staff_read_number int NOT NULL DEFAULT 0,
  active_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON threads (tenant_id, active_at, id);
CREATE INDEX ON threads (tenant_id, active_at, id) WHERE order_id IS NULL;
CREATE INDEX ON threads (branch_id) WHERE last_number > staff_read_number;

CREATE TABLE thread_members (
  thread_id uuid REFERENCES threads ON DELETE CASCADE,
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  read_number int NOT NULL DEFAULT 0,
  PRIMARY KEY (thread_id, profile_id)
);
CREATE INDEX ON thread_members (profile_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  number int NOT NULL,
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  from_staff boolean NOT NULL,
  body text NOT NULL,
  at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (thread_id, number)
);
CREATE INDEX ON messages (sender_id);
