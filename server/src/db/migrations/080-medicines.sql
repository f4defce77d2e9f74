CREATE TABLE medicines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  product_id uuid REFERENCES products ON DELETE SET NULL,
  name text NOT NULL,
  strength text,
  -- The label's own words, such as "with food".
  dose text,
  unit text NOT NULL DEFAULT 'tablet',
  units_per_dose numeric NOT NULL DEFAULT 1 CHECK (units_per_dose > 0),
  stock_count numeric NOT NULL DEFAULT 0 CHECK (stock_count >= 0),
  refill_threshold int NOT NULL DEFAULT 5,
  active boolean NOT NULL DEFAULT true,
  schedule text NOT NULL CHECK (schedule IN ('daily', 'weekdays', 'interval', 'as_needed')),
  times text[] NOT NULL,
  -- Monday is 1.
  weekdays int[] NOT NULL,
  every_days int,
  start_date date NOT NULL,
  end_date date,
  time_zone text NOT NULL,
  -- The schedule above gives the doses from this instant on. Those around its last change are carried, by date.
  schedule_from timestamptz NOT NULL,
  carried_doses jsonb NOT NULL DEFAULT '{}',
  -- The first dose that has not yet been checked for being missed.
  unchecked_from timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON medicines (profile_id);
CREATE INDEX ON medicines (unchecked_from);

CREATE TABLE dose_logs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  medicine_id uuid NOT NULL REFERENCES medicines ON DELETE CASCADE,
  scheduled_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('taken', 'skipped', 'missed')),
  logged_at timestamptz NOT NULL DEFAULT now(),
  -- False for a dose that no schedule asked for, such as one taken as needed.
  planned boolean NOT NULL DEFAULT true,
  units numeric NOT NULL,
  -- What left the home stock, which is less than `units` when that ran out.
  deducted numeric NOT NULL DEFAULT 0,
  UNIQUE (medicine_id, scheduled_at)
);
CREATE INDEX ON dose_logs (profile_id, scheduled_at, id);
