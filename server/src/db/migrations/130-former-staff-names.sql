CREATE TABLE former_staff_names (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  membership_id uuid NOT NULL REFERENCES memberships,
  name text NOT NULL,
  used_until timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON former_staff_names (membership_id, used_until);
