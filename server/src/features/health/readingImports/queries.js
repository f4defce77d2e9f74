import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

const COLUMNS = {
  type: 'text',
  value1: 'float8',
  value2: 'float8',
  unit: 'text',
  takenAt: 'timestamptz',
  untimed: 'boolean',
  pulse: 'int',
  meal: 'text',
  note: 'text',
  externalId: 'text',
  viewed: 'boolean',
};

/** Makes a person's imports take turns. Their profile stays free, so that they can go on logging meanwhile. */
export const lockImports = profileId =>
  queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${`reading imports ${profileId}`}, 0))`,
  );

export const insertReadings = ({ id, profileId }, readings) =>
  queryRows(sql`
    INSERT INTO measurements
      (profile_id, import_id, type, value1, value2, unit, taken_at, untimed, pulse, meal, note, external_id, viewed)
    SELECT ${profileId}, ${id}, r.* FROM ${rowsAsTable('r', readings, COLUMNS)}`);

/** An import's first and last `{type, takenAt}` of every half day. In any zone, they fall on all of its dates. */
export const edgesOfDays = importId =>
  queryRows(sql`
    SELECT DISTINCT type, unnest(ARRAY[min(taken_at), max(taken_at)]) AS taken_at
    FROM measurements WHERE import_id = ${importId}
    GROUP BY type, floor(extract(epoch FROM measurements.taken_at) / 43200)
    ORDER BY 2`);

/** Until it has seen a large import's rows, the planner takes the person for one with few and reads them all for each day. */
export const refreshStatistics = () =>
  queryRows(sql`ANALYZE (SKIP_LOCKED) measurements (profile_id, type, taken_at, import_id)`);
