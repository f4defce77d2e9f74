import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { newestFirst } from '@ambervial/domain/health/thresholds';
import { addToDays } from '@ambervial/domain/health/trends';
import { dateIn } from '@ambervial/domain/time';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual, useSelector } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/api';
import { useReadingTrendsQuery } from '../../../api/health';
import { useNow } from '../../../hooks/useNow';
import { useWorkspace } from '../../../hooks/useWorkspace';

const selectQueued = createSelector(
  state => state.queue,
  queue => queue.filter(item => item.kind.startsWith('reading')),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const withQueue = weakMapMemoize((trends, queue, zone) => {
  const viewedIds = queue.map(item => item.readingId);
  const allQueued = queue
    .filter(item => item.kind === 'reading')
    .map(({ request, recordedAt, key, sent, refusal }) => ({
      ...request.body,
      recordedAt,
      queueKey: sent ? undefined : key,
      refusal,
    }));

  const describe = type => {
    const { days = [], recent = [] } = trends?.[type] ?? {};
    const queued = allQueued.filter(
      reading => reading.type === type && !recent.some(({ id }) => id === reading.id),
    );
    const counted = queued.filter(reading => !reading.refusal);
    const [latest] = newestFirst([...counted.toReversed(), ...recent]);
    return {
      days: addToDays(days, counted, zone),
      queued: allQueued.filter(reading => reading.type === type && !reading.refusal),
      recent: newestFirst([...queued.toReversed(), ...recent]),
      latest: latest && { ...latest, viewed: latest.viewed || viewedIds.includes(latest.id) },
    };
  };
  return Object.fromEntries(MEASUREMENT_TYPES.map(type => [type, describe(type)]));
});

/** Each type's `days`, `recent` readings and `latest` one, counting those that are still `queued` on this tablet. */
export const useReadings = () => {
  const zone = useWorkspace().profile.timeZone;
  const query = useReadingTrendsQuery(undefined, ANSWER_ONLY);
  const queue = useSelector(selectQueued);
  const now = useNow();

  return { query, byType: withQueue(query.data, queue, zone), now, zone, today: dateIn(now, zone) };
};
