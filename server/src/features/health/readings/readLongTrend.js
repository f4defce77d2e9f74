import { longTrendOf } from '@ambervial/domain/health/longTrend';
import { unitFor } from '@ambervial/domain/health/measurementTypes';
import { dateIn } from '@ambervial/domain/time';
import { MeasurementDay, Profile } from '../../../db/models/index.js';
import { readDays } from './dayTotals.js';

export const readLongTrend = async (person, { type, from }) => {
  const today = dateIn(Date.now(), person.timeZone);
  const first = from ?? (await MeasurementDay.ofPerson(person).min('date', { where: { type } }));
  const period = { from: first ?? today, to: today };
  const [profile, days] = await Promise.all([
    Profile.findByPk(person.id, { attributes: ['glucoseUnit', 'acrUnit'] }),
    readDays(person.id, period, [type]),
  ]);
  return {
    period,
    trend: longTrendOf(type, days[type], { ...period, unit: unitFor(type, profile) }),
  };
};
