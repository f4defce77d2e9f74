-- A log keeps what was taken, whatever the medicine is changed to.
ALTER TABLE dose_logs
  ADD COLUMN name text,
  ADD COLUMN strength text,
  ADD COLUMN dose text,
  ADD COLUMN unit text,
  -- Each Take or Skip that was sent and not undone, as {id, status, loggedAt}.
  ADD COLUMN entries jsonb NOT NULL DEFAULT '[]';

UPDATE dose_logs l SET
  name = m.name,
  strength = m.strength,
  -- A log of another amount had another label.
  dose = CASE WHEN l.units = m.units_per_dose THEN m.dose END,
  unit = m.unit,
  entries = CASE WHEN l.status = 'missed' THEN '[]' ELSE jsonb_build_array(jsonb_build_object(
    'id', l.id, 'status', l.status,
    'loggedAt', to_char(l.logged_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))) END
FROM medicines m WHERE m.id = l.medicine_id;

ALTER TABLE dose_logs ALTER COLUMN name SET NOT NULL, ALTER COLUMN unit SET NOT NULL;

-- What a dose was `until` each of the latest edits, for a log that waited offline.
ALTER TABLE medicines ADD COLUMN earlier_dosages jsonb NOT NULL DEFAULT '[]';
