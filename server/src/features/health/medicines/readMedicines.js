import { found } from '@ambervial/domain/errors';
import { withShare } from '@ambervial/domain/medicines/adherence';
import { isCurrent, isoOf } from '@ambervial/domain/medicines/schedule';
import { dateIn, DAY_MS, spanOfDates } from '@ambervial/domain/time';
import { queryRow, queryRows, sql } from '../../../db/query.js';
import { wholeList } from '../../../db/wholeList.js';

const RECENT_MS = 2 * DAY_MS;

export const MEDICINE_COLUMNS = sql`
  id, profile_id, product_id, name, strength, dose, unit, units_per_dose::float8, stock_count::float8,
  refill_threshold, active, schedule, times, weekdays, every_days, start_date, end_date, time_zone,
  schedule_from, carried_doses, unasked_doses, unchecked_from, created_at`;

// One statement, so that the stock and the logs agree. With these the app works out any day to come.
const withRecentLogs = where =>
  queryRows(sql`
    SELECT ${MEDICINE_COLUMNS}, (
      SELECT coalesce(json_agg(json_build_object(
        'scheduledAt', to_char(scheduled_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
        'status', status, 'loggedAt', logged_at, 'planned', planned, 'name', name, 'strength', strength, 'dose', dose,
        'unit', unit, 'units', units, 'deducted', deducted, 'entries', entries)), '[]')
      FROM dose_logs WHERE medicine_id = medicines.id AND scheduled_at >= ${isoOf(Date.now(), -RECENT_MS)}) AS logs, (
      SELECT max(scheduled_at) FROM dose_logs WHERE medicine_id = medicines.id AND status <> 'skipped') AS last_dose_at
    FROM medicines WHERE ${where} ORDER BY lower(name), start_date, id`);

export const listMedicines = async person =>
  wholeList(await withRecentLogs(sql`profile_id = ${person.id}`));

export const findMedicine = async (person, id) =>
  found((await withRecentLogs(sql`id = ${id} AND profile_id = ${person.id}`))[0]);

/** Whatever changes a medicine's logs, stock or schedule holds this lock. */
export const lockMedicine = async (person, id) =>
  found(
    await queryRow(sql`
      SELECT ${MEDICINE_COLUMNS}, earlier_dosages FROM medicines
      WHERE id = ${id} AND profile_id = ${person.id} FOR NO KEY UPDATE`),
  );

/** What the person takes, now or from a later first day: nothing stopped, and no course that has ended. */
export const currentMedicines = async profileId =>
  (
    await queryRows(
      sql`SELECT ${MEDICINE_COLUMNS} FROM medicines WHERE profile_id = ${profileId} ORDER BY lower(name), start_date, id`,
    )
  ).filter(medicine => isCurrent(medicine, Date.now()));

/**
 * For each dosage of a medicine with a log between two dates, `{medicineId, name, strength, unit, units}` with the
 * dates that its logs run `from` and `to`, and the counts `{taken, skipped, missed, extra, due, share}`.
 */
export const adherenceOf = async (person, from, to) => {
  const { start, end } = spanOfDates(from, to, person.timeZone);
  const counts = await queryRows(sql`
    SELECT medicine_id, name, strength, unit, units::float8,
      min(scheduled_at) AS first_at, max(scheduled_at) AS last_at,
      count(*) FILTER (WHERE planned AND status = 'taken')::int AS taken,
      count(*) FILTER (WHERE planned AND status = 'skipped')::int AS skipped,
      count(*) FILTER (WHERE planned AND status = 'missed')::int AS missed,
      count(*) FILTER (WHERE NOT planned AND status = 'taken')::int AS extra
    FROM dose_logs WHERE profile_id = ${person.id} AND scheduled_at >= ${start} AND scheduled_at < ${end}
    GROUP BY medicine_id, name, strength, unit, units ORDER BY lower(name), first_at, medicine_id`);
  return counts.map(({ firstAt, lastAt, ...dosage }) => ({
    ...withShare(dosage),
    from: dateIn(firstAt, person.timeZone),
    to: dateIn(lastAt, person.timeZone),
  }));
};
