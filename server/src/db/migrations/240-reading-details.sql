ALTER TABLE measurements
  ADD pulse int,
  ADD meal text CHECK (meal IN ('before', 'after')),
  ADD note text;
CREATE INDEX ON measurements (profile_id, taken_at) WHERE note IS NOT NULL;

-- The day's totals for what is averaged apart: {"morning": {"count", "sum1", "sum2"}}.
ALTER TABLE measurement_days ADD groups jsonb NOT NULL DEFAULT '{}';

WITH pressures AS (
  SELECT profile_id, value1, value2, taken_at AT TIME ZONE zones.name AS local
  FROM measurements
  JOIN profiles ON profiles.id = profile_id
  JOIN pg_timezone_names zones ON lower(zones.name) = lower(time_zone)
  WHERE type = 'bp'
), parts AS (
  SELECT profile_id, local::date AS date, name,
    jsonb_build_object('count', count(*), 'sum1', sum(value1), 'sum2', sum(value2)) AS totals
  FROM pressures
  JOIN (VALUES ('morning', 4, 11), ('evening', 17, 23)) part(name, first_hour, last_hour)
    ON extract(hour FROM local) BETWEEN first_hour AND last_hour
  GROUP BY 1, 2, 3
)
UPDATE measurement_days days SET groups = counted.groups
FROM (SELECT profile_id, date, jsonb_object_agg(name, totals) AS groups FROM parts GROUP BY 1, 2) counted
WHERE (days.profile_id, days.date, days.type) = (counted.profile_id, counted.date, 'bp');
