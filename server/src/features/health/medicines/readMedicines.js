import { found } from '@ambervial/domain/errors';
import { withShare } from '@ambervial/domain/medicines/adherence';
import { runsOutOn } from '@ambervial/domain/medicines/refills';
import { isCurrent, isoOf } from '@ambervial/domain/medicines/schedule';
import { dateIn, DAY_MS, spanOfDates } from '@ambervial/domain/time';
import { col, fn, Op } from 'sequelize';
import { Medicine } from '../../../db/models/index.js';
import { wholeList } from '../../../db/wholeList.js';
import { doseCountsByDosage } from './queries.js';

// Medicines leave this file as plain objects, because the rules in domain/ copy them by spreading.

const RECENT_MS = 2 * DAY_MS;
const BY_NAME = [fn('lower', col('Medicine.name')), 'startDate', 'id'];

/** Whatever changes a medicine's logs, stock or schedule holds this lock on it. */
export const MEDICINE_LOCK = 'NO KEY UPDATE';

// The rules know a dose by its time as ISO text.
const toMedicineWithLogs = ({ logs, unskippedLogs: [last], ...medicine }) => ({
  ...medicine,
  logs: logs.map(log => ({ ...log, scheduledAt: isoOf(log.scheduledAt) })),
  lastDoseAt: last?.scheduledAt ?? null,
  lastTakenBefore:
    last?.status === 'taken' && !logs.some(log => log.status === 'taken')
      ? (last.takenAt ?? last.scheduledAt)
      : null,
});

/** Medicines with all that the app needs to work out any day to come. */
const readWithRecentLogs = async (person, where) => {
  const isRecent = { scheduledAt: { [Op.gte]: isoOf(Date.now(), -RECENT_MS) } };
  const medicines = await Medicine.ofPerson(person).findAll({
    where,
    include: [
      // Joined in the same statement, so that the stock and the logs agree.
      { association: 'logs', where: isRecent, required: false },
      {
        association: 'unskippedLogs',
        attributes: ['scheduledAt', 'status', 'takenAt'],
        order: [['scheduledAt', 'DESC']],
        limit: 1,
        separate: true,
      },
    ],
    order: [...BY_NAME, ['logs', 'scheduledAt', 'ASC']],
  });
  return medicines
    .map(medicine => toMedicineWithLogs(medicine.toJSON()))
    .map(medicine => ({ ...medicine, runsOutOn: runsOutOn(medicine, Date.now()) }));
};

export const listMedicines = async person => wholeList(await readWithRecentLogs(person, {}));

export const findMedicine = async (person, id) =>
  found((await readWithRecentLogs(person, { id }))[0]);

export const lockMedicine = async (person, id) =>
  found(await Medicine.ofPerson(person).findByPk(id, { lock: MEDICINE_LOCK })).toJSON();

/** What the person takes, now or from a later first day: nothing stopped, and no course that has ended. */
export const currentMedicines = async profileId => {
  const medicines = await Medicine.findAll({ where: { profileId }, order: BY_NAME });
  return medicines
    .filter(medicine => isCurrent(medicine, Date.now()))
    .map(medicine => medicine.toJSON());
};

/**
 * For each dosage of a medicine with a log between two dates, `{medicineId, name, strength, unit, units}` with the
 * dates that its logs run `from` and `to`, and the counts `{taken, skipped, missed, extra, otherAmounts, due, share}`.
 */
export const adherenceOf = async (person, from, to) => {
  const counts = await doseCountsByDosage(person.id, spanOfDates(from, to, person.timeZone));
  return counts.map(({ firstAt, lastAt, ...dosage }) => ({
    ...withShare(dosage),
    from: dateIn(firstAt, person.timeZone),
    to: dateIn(lastAt, person.timeZone),
  }));
};
