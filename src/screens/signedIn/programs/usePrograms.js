import { isActive, nextTask } from '@ambervial/domain/programs/programs';
import { workoutResult } from '@ambervial/domain/programs/workoutResult';
import { MINUTE_MS } from '@ambervial/domain/time';
import { useHealthSummaryQuery } from '../../../api/health';
import { useReadings } from '../health/useReadings';

// Readings leave the 7-day average as time passes, with no event to say so.
const REFRESH = { pollingInterval: 10 * MINUTE_MS };

/** Every program's result with its next `task`. Tasks and the week's minutes count the readings still queued. */
export const usePrograms = () => {
  const query = useHealthSummaryQuery(undefined, REFRESH);
  const { byType, today, zone, query: trends } = useReadings();
  const latest = Object.fromEntries(
    Object.entries(byType).map(([type, readings]) => [
      type,
      readings.latest ?? query.data?.latest[type],
    ]),
  );

  const all = Object.values(query.data?.programs ?? {}).map(saved => {
    const week =
      saved.program === 'workout' &&
      trends.data &&
      workoutResult(byType.active_minutes.days, saved.targets, today);
    const result = { ...saved, ...week };
    return { ...result, task: nextTask(result, latest, { today, zone }) };
  });

  return { query, all, active: all.filter(isActive) };
};
