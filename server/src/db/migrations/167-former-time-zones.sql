CREATE TABLE former_time_zones (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  branch_id uuid NOT NULL REFERENCES branches,
  time_zone text NOT NULL,
  used_until timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON former_time_zones (branch_id, used_until);
