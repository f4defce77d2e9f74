import { betweenDates } from '../../../db/betweenDates.js';
import { queryRows, sql } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { findMedicine } from './readMedicines.js';

export const LOG_COLUMNS = sql`
  id, medicine_id, scheduled_at, status, logged_at, planned, name, strength, dose, unit, units::float8,
  deducted::float8, entries`;

export const logsAt = (medicineId, times) =>
  queryRows(sql`
    SELECT ${LOG_COLUMNS} FROM dose_logs
    WHERE medicine_id = ${medicineId} AND scheduled_at = ANY(${times}::timestamptz[])`);

export const listDoseLogs = async (person, { medicineId, from, to, ...page }) => {
  if (medicineId) {
    await findMedicine(person, medicineId);
  }

  return queryPage(
    sql`
      SELECT ${LOG_COLUMNS} FROM dose_logs
      WHERE ${medicineId ? sql`medicine_id = ${medicineId}` : sql`profile_id = ${person.id}`}
      ${betweenDates('scheduled_at', { from, to }, person.timeZone)}`,
    { by: ['scheduled_at', 'id'], descending: true },
    page,
  );
};
