ALTER TABLE medicines
  -- Where a time's amount is not units_per_dose, as {"08:00": 18}.
  ADD COLUMN units_by_time jsonb NOT NULL DEFAULT '{}',
  -- A taper from start_date on, as [{days, unitsPerDose}].
  ADD COLUMN steps jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN days_on int,
  ADD COLUMN days_off int,
  -- The label's limit for 24 hours, in units.
  ADD COLUMN max_per_day numeric CHECK (max_per_day > 0),
  -- The amounts of carried_doses by instant, unless all doses have the same.
  ADD COLUMN carried_units jsonb NOT NULL DEFAULT '{}',
  -- Taken as needed, it is low with this many doses left.
  ADD COLUMN refill_at_doses int,
  ADD COLUMN discard_on date,
  ADD COLUMN color text,
  -- Null is a stock that is not counted.
  ALTER COLUMN stock_count DROP NOT NULL,
  DROP CONSTRAINT medicines_schedule_check,
  ADD CONSTRAINT medicines_schedule_check
    CHECK (schedule IN ('daily', 'weekdays', 'interval', 'cycle', 'as_needed'));

ALTER TABLE dose_logs
  -- What was to be taken, if `units` says that it was something else.
  ADD COLUMN planned_units numeric,
  -- When it was taken, if the person said so.
  ADD COLUMN taken_at timestamptz,
  ADD COLUMN skip_reason text;
