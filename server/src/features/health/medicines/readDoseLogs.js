import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { DoseLog } from '../../../db/models/index.js';
import { findMedicine } from './readMedicines.js';

export const logsAt = async (medicineId, times) => {
  const logs = await DoseLog.findAll({ where: { medicineId, scheduledAt: times } });
  return logs.map(log => log.toJSON());
};

export const listDoseLogs = async (person, { medicineId, from, to, ...page }) => {
  if (medicineId) {
    await findMedicine(person, medicineId);
  }

  return findPage(
    medicineId ? DoseLog.within({ medicineId }) : DoseLog.ofPerson(person),
    {
      where: inPeriod('scheduledAt', { from, to }, person.timeZone),
      order: ['scheduledAt', 'id'],
      descending: true,
    },
    page,
  );
};
