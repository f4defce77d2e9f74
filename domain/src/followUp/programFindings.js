import { isUrgent } from '../health/urgency.js';
import { bpResult, bpWindowStart } from '../programs/bpResult.js';
import { kidneyResult } from '../programs/kidneyResult.js';
import { PROGRAMS } from '../programs/programs.js';
import { workoutResult } from '../programs/workoutResult.js';
import { addDays, dateIn, startOfDate } from '../time.js';
import { agesOutAt, timeOf, urgentReason } from './pressures.js';
import { reasonFor } from './reasons.js';

const DAYS_FOR_FIRST_READING = 14;
const OVERDUE_AFTER_DAYS = { bp: 14, kidney: PROGRAMS.kidney.dueAfterDays + 30, workout: 14 };

// One more high reading is no news about someone who is known to be above target.
const aboveReason = ({ average }, { id, targets, branchId }) => {
  const excess = Math.max(
    average.systolic - targets.systolic,
    average.diastolic - targets.diastolic,
  );
  return reasonFor(
    'above_target',
    { occurrence: [id], place: -excess, branchId },
    { pressure: average, targets },
  );
};

const judgeBp = (enrollment, now) => {
  const readings = enrollment.readings.filter(reading => timeOf(reading) >= bpWindowStart(now));
  const result = bpResult(readings, enrollment.targets);
  const urgent = readings.find(isUrgent);

  return {
    atTarget: result.status === 'at_target',
    reasons: [
      urgent && urgentReason(urgent, enrollment),
      result.status === 'above' && aboveReason(result, enrollment),
    ],
    changesAt: readings.slice(-1).map(agesOutAt),
  };
};

const judgeKidney = ({ readings, timeZone, branchId }) => {
  const egfrs = readings.filter(({ type }) => type === 'egfr');
  const acr = readings.find(({ type }) => type === 'acr');
  const { status, flags } = kidneyResult(egfrs, acr, timeZone);
  const flagged = [flags.fall && egfrs[0], flags.acr && acr].filter(Boolean);
  const facts = {
    ...(flags.fall && { egfr: egfrs[0].value1 }),
    ...(flags.acr && { acr: { value1: acr.value1, unit: acr.unit } }),
  };
  const occurrence = flagged.map(({ id }) => id);
  const place = -Math.max(...flagged.map(timeOf));

  return {
    atTarget: status === 'no_flag',
    reasons: [
      status === 'discuss' && reasonFor('kidney_flag', { occurrence, place, branchId }, facts),
    ],
    changesAt: [],
  };
};

const judgeWorkout = ({ days, targets, timeZone }, now) => {
  const today = dateIn(now, timeZone);
  const atTarget = workoutResult(days, targets, today).status !== 'behind';
  return {
    atTarget,
    reasons: [],
    changesAt: atTarget ? [startOfDate(addDays(today, 1), timeZone)] : [],
  };
};

const JUDGES = { bp: judgeBp, kidney: judgeKidney, workout: judgeWorkout };

/**
 * What a shared enrolment's `readings`, newest first, say now: the `reasons` for a call, whether the person is
 * `atTarget` or `overdue`, and the times, `changesAt`, when that can change with no new reading.
 */
export const programFindings = (enrollment, now) => {
  const { id, program, readings, startedAt, timeZone, branchId } = enrollment;
  const { atTarget, reasons, changesAt } = JUDGES[program](enrollment, now);

  const [last] = readings;
  const date = dateIn(last?.takenAt ?? startedAt, timeZone);
  const days = last ? OVERDUE_AFTER_DAYS[program] : DAYS_FOR_FIRST_READING;
  const overdueAt = startOfDate(addDays(date, days), timeZone).getTime();
  const overdue = now >= overdueAt;
  const silence = reasonFor(
    'no_reading',
    { occurrence: [id, date], place: overdueAt, branchId },
    { program, date, hasReadings: Boolean(last) },
  );

  return {
    atTarget: atTarget && !overdue,
    overdue,
    reasons: [...reasons, overdue && silence].filter(Boolean),
    changesAt: [...changesAt, overdueAt],
  };
};
