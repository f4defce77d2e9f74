import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { CounterReading } from '../../../db/models/index.js';
import { sharedWith } from '../consents/sharedWith.js';
import { openPatient } from '../records/openPatient.js';

/** What there is to open on a record. It holds nothing that the person shares, so it is no look. */
export const readOverview = async (staff, id) => {
  const where = { patientId: (await openPatient(staff, id)).id };
  const [consents, taken] = await Promise.all([
    sharedWith(staff, where),
    CounterReading.ofBranches(staff).findAll({ where, order: [['takenAt', 'DESC']], raw: true }),
  ]);

  return {
    charts: MEASUREMENT_TYPES.map(type => ({
      type,
      sharedAt: consents.find(({ types }) => types.includes(type))?.sharedAt ?? null,
      latestAtCounter: taken.find(reading => reading.type === type) ?? null,
    })).filter(chart => chart.sharedAt || chart.latestAtCounter),
    medicinesSharedAt: consents.find(({ subject }) => subject === 'medicines')?.sharedAt ?? null,
  };
};
