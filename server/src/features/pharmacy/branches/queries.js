import { queryRow, sql } from '../../../db/query.js';

/** Reports hand a branch's zone to PostgreSQL, which lacks some old names and reads "IST" or "CET" its own way. */
export const findPostgresTimeZone = name =>
  queryRow(sql`
    SELECT name FROM pg_timezone_names
    WHERE lower(name) = lower(${name}) AND (name LIKE '%/%' OR name IN ('UTC', 'GMT'))`);
