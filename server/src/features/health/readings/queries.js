import { MEASUREMENTS, UNIT_SIZES } from '@ambervial/domain/health/measurementTypes';
import { queryRows, sql, when } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** A reading's first value in its type's base unit. */
const baseValue = sql`value1 * coalesce((${JSON.stringify(UNIT_SIZES)}::jsonb ->> unit)::float8, 1)`;

const DAY_COLUMNS = {
  date: 'date',
  start: 'timestamptz',
  end: 'timestamptz',
  morning: 'tstzrange',
  evening: 'tstzrange',
};

const asRange = ([start, end]) => `[${start.toISOString()},${end.toISOString()})`;

const withRanges = day => ({
  ...day,
  morning: asRange(day.morning),
  evening: asRange(day.evening),
});

// A synced total already holds the steps or minutes that a file gave for parts of its day.
const hasSyncedTotal = (profileId, types) => sql`
  t.type = ANY(${types.filter(type => MEASUREMENTS[type].addsUp)}::text[]) AND EXISTS (
    SELECT FROM measurements
    WHERE profile_id = ${profileId} AND type = t.type AND taken_at >= d.start AND taken_at < d.end
      AND starts_with(external_id, t.type || ':'))`;

/** Totals the readings of each type on each day `{date, start, end, morning, evening}`, in the type's base unit. */
export const insertDayTotals = (profileId, types, days) =>
  queryRows(sql`
    INSERT INTO measurement_days (profile_id, date, type, count, sum1, sum2, low, high, groups)
    SELECT ${profileId}, d.date, t.type, totals.*
    FROM ${rowsAsTable('d', days.map(withRanges), DAY_COLUMNS)}, unnest(${types}::text[]) t(type), LATERAL (
      SELECT sum(count), sum(sum1), sum(sum2), min(low), max(high), jsonb_strip_nulls(
        (jsonb_object_agg(name, jsonb_build_object('count', count, 'sum1', sum1, 'sum2', sum2)) - 'other')
        || jsonb_build_object('pulse',
          CASE WHEN sum(pulses) > 0 THEN jsonb_build_object('count', sum(pulses), 'sum1', sum(pulse_sum)) END))
      FROM (
        SELECT name, count(*), sum(value) AS sum1, sum(value2) AS sum2, min(value) AS low, max(value) AS high,
          count(pulse) AS pulses, sum(pulse) AS pulse_sum
        FROM (
          SELECT ${baseValue} AS value, value2, pulse, CASE
            WHEN type = 'bp' AND NOT untimed AND taken_at <@ d.morning THEN 'morning'
            WHEN type = 'bp' AND NOT untimed AND taken_at <@ d.evening THEN 'evening'
            ELSE coalesce(meal, 'other') END AS name
          FROM measurements
          WHERE profile_id = ${profileId} AND type = t.type AND taken_at >= d.start AND taken_at < d.end
            AND NOT (import_id IS NOT NULL AND ${hasSyncedTotal(profileId, types)})) readings
        GROUP BY name) grouped
      HAVING count(*) > 0) totals`);

/** Up to `count` readings of each type, newest first. */
export const newestOfEachType = (profileId, types, { count, before = 'infinity' }) =>
  queryRows(sql`
    SELECT newest.*
    FROM unnest(${types}::text[]) wanted(type), LATERAL (
      SELECT * FROM measurements
      WHERE profile_id = ${profileId} AND type = wanted.type AND taken_at < ${before}
      ORDER BY taken_at DESC, id DESC LIMIT ${count}) newest
    ORDER BY taken_at DESC, id DESC`);

const SOUGHT_COLUMNS = {
  externalId: 'text',
  type: 'text',
  takenAt: 'timestamptz',
  value: 'float8',
  second: 'float8',
  margin: 'float8',
  isAnyTime: 'boolean',
  from: 'timestamptz',
  to: 'timestamptz',
  start: 'timestamptz',
  end: 'timestamptz',
};

/**
 * The stored readings that each one `sought` may be, as `{externalId, id, gap}`. They have its values, and lie within
 * its minute or, if typed, between its `from` and `to`. Where either has no time, the day is enough.
 */
export const likeReadings = (profileId, sought, { onlyImported }) => {
  const gap = sql`abs(extract(epoch FROM m.taken_at - s.taken_at))::float8`;
  const alike = sql`
    SELECT m.id, ${gap} AS gap FROM measurements m
    WHERE m.profile_id = ${profileId} AND m.type = s.type ${when(onlyImported, sql`AND import_id IS NOT NULL`)}
      AND abs(${baseValue} - s.value) <= s.margin AND coalesce(abs(value2 - s.second), 0) <= s.margin`;
  return queryRows(sql`
    SELECT s.external_id, found.*
    FROM ${rowsAsTable('s', sought, SOUGHT_COLUMNS)}, LATERAL (
      ${alike} AND m.taken_at >= s.from AND m.taken_at < s.to AND NOT untimed
        AND (s.is_any_time OR ${gap} < 60 OR (source = 'manual' AND import_id IS NULL))
      UNION ALL ${alike} AND m.taken_at >= s.start AND m.taken_at < s.end AND untimed
      UNION ALL SELECT id, -1 FROM measurements WHERE profile_id = ${profileId} AND external_id = s.external_id
      ORDER BY gap LIMIT 10) found`);
};
