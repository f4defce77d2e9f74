-- Values are kept in the unit that they were entered in.
CREATE TABLE measurements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  type text NOT NULL
    CHECK (type IN ('bp', 'weight', 'heart_rate', 'glucose', 'steps', 'active_minutes', 'egfr', 'acr')),
  value1 double precision NOT NULL,
  value2 double precision CHECK ((value2 IS NOT NULL) = (type = 'bp')),
  unit text NOT NULL,
  taken_at timestamptz NOT NULL,
  source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'device')),
  external_id text,
  -- What the health store last sent, so that sending it again does not undo the person's correction.
  synced_as text,
  viewed boolean NOT NULL DEFAULT false,
  UNIQUE (profile_id, external_id)
);
CREATE INDEX ON measurements (profile_id, type, taken_at, id);

-- Each of the person's days, summed up in the type's base unit. Charts read this and never the readings.
CREATE TABLE measurement_days (
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  date date,
  type text,
  count int NOT NULL,
  sum1 double precision NOT NULL,
  sum2 double precision,
  low double precision NOT NULL,
  high double precision NOT NULL,
  PRIMARY KEY (profile_id, date, type)
);

-- Synced readings that the person deleted, which no later sync may bring back.
CREATE TABLE discarded_records (
  profile_id uuid REFERENCES profiles ON DELETE CASCADE,
  external_id text,
  PRIMARY KEY (profile_id, external_id)
);

CREATE TABLE enrollments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  program text NOT NULL CHECK (program IN ('bp', 'kidney', 'workout')),
  targets jsonb NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left')),
  started_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON enrollments (profile_id, started_at, id);
CREATE UNIQUE INDEX ON enrollments (profile_id, program) WHERE status = 'active';
