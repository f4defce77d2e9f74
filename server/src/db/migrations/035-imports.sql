CREATE TABLE product_imports (
  id uuid PRIMARY KEY,
  tenant_id uuid NOT NULL REFERENCES tenants,
  -- Where the file's stock goes.
  branch_id uuid REFERENCES branches,
  membership_id uuid NOT NULL REFERENCES memberships,
  file_name text NOT NULL,
  -- Kept until the import ends.
  content bytea,
  choices json NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'done', 'failed')),
  problem json,
  -- Starts since the last saved part.
  attempts int NOT NULL DEFAULT 0,
  parts int NOT NULL DEFAULT 1,
  parts_saved int NOT NULL DEFAULT 0,
  created int NOT NULL DEFAULT 0,
  updated int NOT NULL DEFAULT 0,
  unchanged int NOT NULL DEFAULT 0,
  refused int NOT NULL DEFAULT 0,
  lots_added int NOT NULL DEFAULT 0,
  lots_kept int NOT NULL DEFAULT 0,
  at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON product_imports (tenant_id, at, id);

CREATE TABLE import_refusals (
  import_id uuid REFERENCES product_imports ON DELETE CASCADE,
  line int,
  name text NOT NULL,
  problem json NOT NULL,
  PRIMARY KEY (import_id, line)
);
