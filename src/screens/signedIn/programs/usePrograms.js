import { bpResultWith } from '@ambervial/domain/programs/bpResult';
import { kidneyResultWith } from '@ambervial/domain/programs/kidneyResult';
import { isActive, nextTask, PROGRAMS } from '@ambervial/domain/programs/programs';
import { workoutResult } from '@ambervial/domain/programs/workoutResult';
import { MINUTE_MS } from '@ambervial/domain/time';
import { useMemo } from 'react';
import { ANSWER_ONLY } from '../../../api/api';
import { useHealthSummaryQuery } from '../../../api/health';
import { useReadings } from '../readings/useReadings';

// Readings leave the 7-day average as time passes, with no event to say so.
const REFRESH = { ...ANSWER_ONLY, pollingInterval: 10 * MINUTE_MS };

const resultsOf = (summary, hasTrends, { byType, now, today, zone }) => {
  const latest = Object.fromEntries(
    Object.entries(byType).map(([type, readings]) => [
      type,
      readings.latest ?? summary?.latest[type],
    ]),
  );

  const queuedFor = ({ program, readings, acr }) =>
    PROGRAMS[program].types
      .flatMap(type => byType[type].queued)
      .filter(({ id }) => ![...readings, acr].some(counted => counted?.id === id));

  const bringUpToDate = {
    bp: saved => ({
      ...bpResultWith(saved, queuedFor(saved), now),
      days: hasTrends ? byType.bp.days : saved.days,
    }),
    kidney: saved => kidneyResultWith(saved, queuedFor(saved), zone),
    workout: saved => hasTrends && workoutResult(byType.active_minutes.days, saved.targets, today),
  };

  const all = Object.values(summary?.programs ?? {}).map(saved => {
    const result = { ...saved, ...bringUpToDate[saved.program](saved) };
    return { ...result, task: nextTask(result, latest, { today, zone }) };
  });

  return { all, active: all.filter(isActive) };
};

/** Every program's result with its next `task`, counting the readings that are still queued. */
export const usePrograms = () => {
  const query = useHealthSummaryQuery(undefined, REFRESH);
  const { byType, now, today, zone, query: trends } = useReadings();
  const hasTrends = Boolean(trends.data);
  const results = useMemo(
    () => resultsOf(query.data, hasTrends, { byType, now, today, zone }),
    [query.data, hasTrends, byType, now, today, zone],
  );

  return { query, ...results };
};
