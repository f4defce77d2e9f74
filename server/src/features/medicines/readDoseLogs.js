import { addDays, startOfDate } from '@ambervial/domain/time';
import { queryRow, sql, when } from '../../db/query.js';
import { queryPage } from '../../db/queryPage.js';
import { findMedicine } from './readMedicines.js';

export const LOG_COLUMNS = sql`id, medicine_id, scheduled_at, status, logged_at, planned, units::float8, deducted::float8`;

export const logOf = ({ medicineId, scheduledAt }) =>
  queryRow(
    sql`SELECT ${LOG_COLUMNS} FROM dose_logs WHERE medicine_id = ${medicineId} AND scheduled_at = ${scheduledAt}`,
  );

export const listDoseLogs = async (person, { medicineId, from, to, ...page }) => {
  if (medicineId) {
    await findMedicine(person, medicineId);
  }
  const start = from && startOfDate(from, person.timeZone);
  const end = to && startOfDate(addDays(to, 1), person.timeZone);

  return queryPage(
    sql`
      SELECT ${LOG_COLUMNS} FROM dose_logs
      WHERE ${medicineId ? sql`medicine_id = ${medicineId}` : sql`profile_id = ${person.id}`}
      ${when(start, sql`AND scheduled_at >= ${start}`)} ${when(end, sql`AND scheduled_at < ${end}`)}`,
    { by: ['scheduled_at', 'id'], descending: true },
    page,
  );
};
