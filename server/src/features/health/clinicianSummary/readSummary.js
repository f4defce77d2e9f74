import { CLOCK_SLACK_MS } from '@ambervial/domain/health/checkReading';
import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { BP_WINDOW_DAYS, bpResult, bpWindowStart } from '@ambervial/domain/programs/bpResult';
import { kidneyResult } from '@ambervial/domain/programs/kidneyResult';
import { workoutResult } from '@ambervial/domain/programs/workoutResult';
import { dateIn, lastDays } from '@ambervial/domain/time';
import { Op } from 'sequelize';
import { Measurement } from '../../../db/models/index.js';
import { readPrograms } from '../programs/readEnrollments.js';
import { readDays } from '../readings/dayTotals.js';
import { readLatest } from '../readings/readMeasurements.js';

const readSeries = (person, type, takenAt) =>
  Measurement.ofPerson(person).findAll({
    attributes: ['id', 'type', 'value1', 'value2', 'unit', 'takenAt'],
    where: { type, takenAt },
    order: [
      ['takenAt', 'DESC'],
      ['id', 'DESC'],
    ],
    raw: true,
  });

/** The latest readings and every program's result: now, or as they stood just before `end`. */
export const readSummary = async (person, end = Infinity) => {
  const now = Math.min(Date.now(), end - 1);
  const before = new Date(Math.min(now + CLOCK_SLACK_MS, end));
  const today = dateIn(now, person.timeZone);
  const [programs, latest, days, pressures, egfrs] = await Promise.all([
    readPrograms(person),
    readLatest(person.id, MEASUREMENT_TYPES, before),
    readDays(person.id, lastDays(BP_WINDOW_DAYS, today), ['bp', 'active_minutes']),
    readSeries(person, 'bp', { [Op.gte]: bpWindowStart(now), [Op.lt]: before }),
    readSeries(person, 'egfr', { [Op.lt]: before }),
  ]);
  const { bp, kidney, workout } = programs;

  return {
    latest,
    programs: {
      bp: { ...bp, ...bpResult(pressures, bp.targets), days: days.bp },
      kidney: { ...kidney, ...kidneyResult(egfrs, latest.acr, person.timeZone) },
      workout: { ...workout, ...workoutResult(days.active_minutes, workout.targets, today) },
    },
  };
};
