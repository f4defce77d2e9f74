import { THRESHOLDS } from '@ambervial/domain/health/thresholds';
import { URGENT_TYPES, urgentAmong, urgentSince } from '@ambervial/domain/health/urgency';
import { Op } from 'sequelize';
import { Measurement } from '../../../db/models/index.js';

// A sensor's first sync enters thousands of readings in a day, so only the urgent ones are read.
const URGENT_VALUES = [
  { type: 'bp', value1: { [Op.gte]: THRESHOLDS.urgentBp.systolic } },
  { type: 'bp', value2: { [Op.gte]: THRESHOLDS.urgentBp.diastolic } },
  ...Object.entries(THRESHOLDS.glucose).map(([unit, { veryLow }]) => ({
    type: 'glucose',
    unit,
    value1: { [Op.lt]: veryLow },
  })),
];

/** The readings that call for an urgent banner. */
export const readUrgent = async (person, now) => {
  const recent = { [Op.gt]: urgentSince(now) };
  const readings = await Measurement.ofPerson(person).findAll({
    attributes: ['id', 'type', 'value1', 'value2', 'unit', 'takenAt', 'recordedAt'],
    where: {
      type: URGENT_TYPES,
      [Op.and]: [
        { [Op.or]: [{ takenAt: recent }, { recordedAt: recent }] },
        { [Op.or]: URGENT_VALUES },
      ],
    },
    raw: true,
  });
  return urgentAmong(readings, now);
};
