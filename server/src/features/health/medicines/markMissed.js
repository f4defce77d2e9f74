import {
  dosesBetween,
  firstDoseFrom,
  missedAt,
  openFrom,
} from '@ambervial/domain/medicines/schedule';
import { inTransaction } from '../../../db/connection.js';
import { queryRows, sql } from '../../../db/query.js';
import { rowsAsTable } from '../../../db/rowsAsTable.js';
import { MEDICINE_COLUMNS } from './readMedicines.js';

const MEDICINES_AT_ONCE = 200;

/** Writes a missed log for each dose of these locked medicines that is two hours old and has none. */
export const markMissed = async (medicines, now) => {
  const until = openFrom(now);
  const missed = medicines.flatMap(medicine =>
    dosesBetween(medicine, medicine.uncheckedFrom ?? until, until).map(scheduledAt => ({
      medicineId: medicine.id,
      scheduledAt,
      loggedAt: missedAt(scheduledAt),
    })),
  );
  const checked = medicines.map(medicine => ({
    id: medicine.id,
    next: firstDoseFrom(medicine, until),
  }));

  await queryRows(sql`
    WITH logged AS (
      INSERT INTO dose_logs (profile_id, medicine_id, scheduled_at, logged_at, status, name, strength, dose, unit, units)
      SELECT m.profile_id, m.id, d.scheduled_at, d.logged_at, 'missed',
        m.name, m.strength, m.dose, m.unit, m.units_per_dose
      FROM ${rowsAsTable('d', missed, { medicineId: 'uuid', scheduledAt: 'timestamptz', loggedAt: 'timestamptz' })}
      JOIN medicines m ON m.id = d.medicine_id
      ON CONFLICT (medicine_id, scheduled_at) DO NOTHING)
    UPDATE medicines m SET unchecked_from = checked.next
    FROM ${rowsAsTable('checked', checked, { id: 'uuid', next: 'timestamptz' })} WHERE m.id = checked.id`);
};

export const markAllMissed = async (now = Date.now()) => {
  const markSome = async () => {
    const medicines = await queryRows(sql`
      SELECT ${MEDICINE_COLUMNS} FROM medicines WHERE unchecked_from < ${openFrom(now)}
      LIMIT ${MEDICINES_AT_ONCE} FOR NO KEY UPDATE SKIP LOCKED`);
    await markMissed(medicines, now);
    return medicines.length;
  };

  let marked;
  do {
    marked = await inTransaction(markSome);
  } while (marked === MEDICINES_AT_ONCE);
};
