import { longTrendOf } from '@ambervial/domain/health/longTrend';
import { unitFor } from '@ambervial/domain/health/measurementTypes';
import { targetLines } from '@ambervial/domain/programs/targetLines';
import { dateIn, spanOfDates } from '@ambervial/domain/time';
import { Profile } from '../../../db/models/index.js';
import { queryHandedOver } from './queries.js';

/** The chart of a patient's `days` in the units of the `reader`, with what was supplied in its period. */
export const buildChart = async (reader, { patientId, type, from, days, zone, enrollments }) => {
  const today = dateIn(Date.now(), zone);
  const period = { from: from ?? days[0]?.date ?? today, to: today };
  const [profile, supplies] = await Promise.all([
    Profile.findByPk(reader.id, { attributes: ['glucoseUnit', 'acrUnit'] }),
    queryHandedOver(patientId, spanOfDates(period.from, period.to, zone)),
  ]);
  const unit = unitFor(type, profile);

  return {
    period,
    trend: longTrendOf(type, days, { ...period, unit }),
    targets: targetLines(type, unit, enrollments),
    supplies: supplies.map(supply => ({ ...supply, on: dateIn(supply.at, zone) })),
  };
};
