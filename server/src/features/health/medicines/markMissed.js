import { dosageFor } from '@ambervial/domain/medicines/dosage';
import {
  dosesBetween,
  firstDoseFrom,
  missedAt,
  openFrom,
} from '@ambervial/domain/medicines/schedule';
import { Op } from 'sequelize';
import { inTransaction } from '../../../db/connection.js';
import { DoseLog, Medicine } from '../../../db/models/index.js';
import { setUncheckedFrom } from './queries.js';
import { MEDICINE_LOCK } from './readMedicines.js';

const MEDICINES_AT_ONCE = 200;

/** Writes a missed log for each dose of these locked medicines that is two hours old and has none. */
export const markMissed = async (medicines, now) => {
  const until = openFrom(now);
  const missed = medicines.flatMap(medicine =>
    dosesBetween(medicine, medicine.uncheckedFrom ?? until, until).map(scheduledAt => ({
      ...dosageFor(medicine, scheduledAt),
      profileId: medicine.profileId,
      medicineId: medicine.id,
      status: 'missed',
      scheduledAt,
      loggedAt: missedAt(scheduledAt),
    })),
  );
  const checked = medicines.map(medicine => ({
    id: medicine.id,
    uncheckedFrom: firstDoseFrom(medicine, until),
  }));

  await DoseLog.bulkCreate(missed, { ignoreDuplicates: true, returning: false });
  await setUncheckedFrom(checked);
};

export const markAllMissed = async (now = Date.now()) => {
  const markSome = async () => {
    const medicines = await Medicine.findAll({
      where: { uncheckedFrom: { [Op.lt]: openFrom(now) } },
      limit: MEDICINES_AT_ONCE,
      lock: MEDICINE_LOCK,
      skipLocked: true,
    });
    await markMissed(medicines, now);
    return medicines.length;
  };

  let marked;
  do {
    marked = await inTransaction(markSome);
  } while (marked === MEDICINES_AT_ONCE);
};
