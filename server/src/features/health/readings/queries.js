import { UNIT_SIZES } from '@ambervial/domain/health/measurementTypes';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

const DAY_COLUMNS = { date: 'date', start: 'timestamptz', end: 'timestamptz' };

/** Totals the readings of each type on each day `{date, start, end}`, in the type's base unit. */
export const insertDayTotals = (profileId, types, days) =>
  queryRows(sql`
    INSERT INTO measurement_days (profile_id, date, type, count, sum1, sum2, low, high)
    SELECT ${profileId}, d.date, t.type, totals.*
    FROM ${rowsAsTable('d', days, DAY_COLUMNS)}, unnest(${types}::text[]) t(type), LATERAL (
      SELECT count(*), sum(value), sum(value2), min(value), max(value)
      FROM (
        SELECT value1 * coalesce((${JSON.stringify(UNIT_SIZES)}::jsonb ->> unit)::float8, 1) AS value, value2
        FROM measurements
        WHERE profile_id = ${profileId} AND type = t.type AND taken_at >= d.start AND taken_at < d.end) readings
      HAVING count(*) > 0) totals`);

/** Up to `count` readings of each type, newest first. */
export const newestOfEachType = (profileId, types, { count, before = 'infinity' }) =>
  queryRows(sql`
    SELECT newest.*
    FROM unnest(${types}::text[]) wanted(type), LATERAL (
      SELECT id, profile_id, type, value1, value2, unit, taken_at, recorded_at, source, external_id, viewed
      FROM measurements
      WHERE profile_id = ${profileId} AND type = wanted.type AND taken_at < ${before}
      ORDER BY taken_at DESC, id DESC LIMIT ${count}) newest
    ORDER BY taken_at DESC, id DESC`);
