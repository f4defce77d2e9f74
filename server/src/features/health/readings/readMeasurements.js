import { found } from '@ambervial/domain/errors';
import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { TREND_DAYS } from '@ambervial/domain/health/trends';
import { dateIn, lastDays } from '@ambervial/domain/time';
import { betweenDates } from '../../../db/betweenDates.js';
import { queryRow, queryRows, sql, when } from '../../../db/query.js';
import { queryPage } from '../../../db/queryPage.js';
import { readDays } from './days.js';

const RECENT_READINGS = 5;

const readingsOf = profileId => sql`
  SELECT id, profile_id, type, value1, value2, unit, taken_at, recorded_at, source, external_id, viewed
  FROM measurements WHERE profile_id = ${profileId}`;

export const findMeasurement = async (person, id) =>
  found(await queryRow(sql`${readingsOf(person.id)} AND id = ${id}`));

export const listMeasurements = ({ id, timeZone }, { type, from, to, ...page }) => {
  const ofType = name => sql`
    ${readingsOf(id)} AND type = ${name}
    ${betweenDates('taken_at', { from, to }, timeZone)}`;

  return queryPage(
    (type ? [type] : MEASUREMENT_TYPES).map(ofType),
    { by: ['taken_at', 'id'], descending: true },
    page,
  );
};

const readNewest = (profileId, types, { count, before }) =>
  queryRows(sql`
    SELECT newest.* FROM unnest(${types}::text[]) wanted(name), LATERAL (
      ${readingsOf(profileId)} AND type = wanted.name ${when(before, sql`AND taken_at < ${before}`)}
      ORDER BY taken_at DESC, id DESC LIMIT ${count}) newest
    ORDER BY taken_at DESC, id DESC`);

/** Each type's latest reading, or null, under its name. */
export const readLatest = async (profileId, types, before) => {
  const readings = await readNewest(profileId, types, { count: 1, before });
  return Object.fromEntries(
    types.map(type => [type, readings.find(reading => reading.type === type) ?? null]),
  );
};

/** All that Health shows: for each type, a row a day for the longest chart, and the newest readings. */
export const readTrends = async person => {
  const [days, newest] = await Promise.all([
    readDays(person.id, lastDays(TREND_DAYS.at(-1), dateIn(Date.now(), person.timeZone))),
    readNewest(person.id, MEASUREMENT_TYPES, { count: RECENT_READINGS }),
  ]);
  return Object.fromEntries(
    MEASUREMENT_TYPES.map(type => [
      type,
      { days: days[type], recent: newest.filter(reading => reading.type === type) },
    ]),
  );
};
