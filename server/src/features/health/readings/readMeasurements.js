import { found } from '@ambervial/domain/errors';
import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { TREND_DAYS } from '@ambervial/domain/health/trends';
import { dateIn, lastDays } from '@ambervial/domain/time';
import { findPage } from '../../../db/findPage.js';
import { inPeriod } from '../../../db/inPeriod.js';
import { Measurement } from '../../../db/models/index.js';
import { readDays } from './dayTotals.js';
import { newestOfEachType } from './queries.js';

const RECENT_READINGS = 5;

export const findMeasurement = async (person, id) =>
  found(await Measurement.ofPerson(person).findByPk(id));

export const listMeasurements = (person, { type, from, to, ...page }) =>
  findPage(
    Measurement.ofPerson(person),
    {
      where: inPeriod('takenAt', { from, to }, person.timeZone),
      parts: (type ? [type] : MEASUREMENT_TYPES).map(name => ({ type: name })),
      order: ['takenAt', 'id'],
      descending: true,
    },
    page,
  );

/** Each type's latest reading, or null, under its name. */
export const readLatest = async (profileId, types, before) => {
  const readings = await newestOfEachType(profileId, types, { count: 1, before });
  return Object.fromEntries(
    types.map(type => [type, readings.find(reading => reading.type === type) ?? null]),
  );
};

/** All that Health shows: for each type, a row a day for the longest chart, and the newest readings. */
export const readTrends = async person => {
  const [days, newest] = await Promise.all([
    readDays(person.id, lastDays(TREND_DAYS.at(-1), dateIn(Date.now(), person.timeZone))),
    newestOfEachType(person.id, MEASUREMENT_TYPES, { count: RECENT_READINGS }),
  ]);
  return Object.fromEntries(
    MEASUREMENT_TYPES.map(type => [
      type,
      { days: days[type], recent: newest.filter(reading => reading.type === type) },
    ]),
  );
};
