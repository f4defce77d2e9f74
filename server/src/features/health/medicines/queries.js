import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';

/** How a person's doses in a span of time ended, for each planned dosage of each medicine. */
export const doseCountsByDosage = (profileId, { start, end }) =>
  queryRows(sql`
    SELECT medicine_id, name, strength, unit, coalesce(planned_units, units)::float8 AS units,
      min(scheduled_at) AS first_at, max(scheduled_at) AS last_at,
      count(*) FILTER (WHERE planned AND status = 'taken')::int AS taken,
      count(*) FILTER (WHERE planned AND status = 'skipped')::int AS skipped,
      count(*) FILTER (WHERE planned AND status = 'missed')::int AS missed,
      count(*) FILTER (WHERE NOT planned AND status = 'taken')::int AS extra,
      count(planned_units)::int AS other_amounts
    FROM dose_logs
    WHERE profile_id = ${profileId} AND scheduled_at >= ${start} AND scheduled_at < ${end}
    GROUP BY medicine_id, name, strength, unit, coalesce(planned_units, units)
    ORDER BY lower(name), first_at, medicine_id`);

/** Gives each medicine `{id, uncheckedFrom}` its own value. */
export const setUncheckedFrom = medicines =>
  queryRows(sql`
    UPDATE medicines m SET unchecked_from = checked.unchecked_from
    FROM ${rowsAsTable('checked', medicines, { id: 'uuid', uncheckedFrom: 'timestamptz' })}
    WHERE m.id = checked.id`);
