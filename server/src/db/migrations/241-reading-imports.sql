-- The counts are of the file's rows.
CREATE TABLE measurement_imports (
  id uuid PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  file_name text NOT NULL,
  saved int NOT NULL,
  duplicates int NOT NULL,
  refused int NOT NULL,
  refusals json NOT NULL,
  skipped_sheets text[] NOT NULL,
  at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON measurement_imports (profile_id, at, id);

ALTER TABLE measurements
  ADD import_id uuid REFERENCES measurement_imports ON DELETE CASCADE,
  -- The file gave only a date.
  ADD untimed boolean NOT NULL DEFAULT false;
CREATE INDEX ON measurements (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX ON measurements (profile_id, type, taken_at) WHERE untimed;
