import { CLOCK_SLACK_MS } from '@ambervial/domain/health/checkReading';
import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { BP_WINDOW_DAYS, bpResult, bpWindowStart } from '@ambervial/domain/programs/bpResult';
import { kidneyResult } from '@ambervial/domain/programs/kidneyResult';
import { workoutResult } from '@ambervial/domain/programs/workoutResult';
import { dateIn, lastDays } from '@ambervial/domain/time';
import { queryRows, sql, when } from '../../../db/query.js';
import { readStanding } from '../programs/readEnrollments.js';
import { readDays } from '../readings/days.js';
import { readLatest } from '../readings/readMeasurements.js';

const readSeries = (person, type, { since, before }) =>
  queryRows(sql`
    SELECT id, type, value1, value2, unit, taken_at FROM measurements
    WHERE profile_id = ${person.id} AND type = ${type} AND taken_at < ${before}
      ${when(since, sql`AND taken_at >= ${since}`)}
    ORDER BY taken_at DESC, id DESC`);

/** The latest readings and every program's result: now, or as they stood just before `end`. */
export const readSummary = async (person, end = Infinity) => {
  const now = Math.min(Date.now(), end - 1);
  const before = new Date(Math.min(now + CLOCK_SLACK_MS, end));
  const today = dateIn(now, person.timeZone);
  const [standing, latest, days, pressures, egfrs] = await Promise.all([
    readStanding(person),
    readLatest(person.id, MEASUREMENT_TYPES, before),
    readDays(person.id, lastDays(BP_WINDOW_DAYS, today), ['bp', 'active_minutes']),
    readSeries(person, 'bp', { since: bpWindowStart(now), before }),
    readSeries(person, 'egfr', { before }),
  ]);
  const { bp, kidney, workout } = standing;

  return {
    latest,
    programs: {
      bp: { ...bp, ...bpResult(pressures, bp.targets), days: days.bp },
      kidney: { ...kidney, ...kidneyResult(egfrs, latest.acr, person.timeZone) },
      workout: { ...workout, ...workoutResult(days.active_minutes, workout.targets, today) },
    },
  };
};
