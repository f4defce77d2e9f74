import { addToDays } from '@ambervial/domain/health/trends';
import { CounterReading } from '../../../db/models/index.js';
import { openPatient } from '../records/openPatient.js';
import { buildChart } from './buildChart.js';

export const readCounterChart = async ({ person, staff }, id, { type, from }) => {
  const { id: patientId } = await openPatient(staff, id);
  const zone = staff.branches[0].timeZone;
  const readings = await CounterReading.ofBranches(staff).findAll({
    where: { patientId, type },
    raw: true,
  });
  const days = addToDays([], readings, zone);
  return buildChart(person, { patientId, type, from, days, zone, enrollments: [] });
};
