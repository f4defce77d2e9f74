import { hasPassed, URGENT_TYPES, urgentAmong } from '@ambervial/domain/health/urgency';
import { useSelector } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/api';
import { useHealthSummaryQuery } from '../../../api/health';
import { useReadings } from './useReadings';

/** The readings for the urgent banner. They may be saved, still queued, or synced and refused as too extreme. */
export const useUrgentReadings = () => {
  const { byType, now } = useReadings();
  const summary = useHealthSummaryQuery(undefined, ANSWER_ONLY).data;
  const lastSync = useSelector(state => state.healthSync.lastSync);

  // A summary that 0.2.0 kept for offline use has only the single reading.
  const saved = summary?.urgentReadings ?? summary?.urgentReading;
  const onTablet = URGENT_TYPES.flatMap(type => [...byType[type].recent, ...byType[type].queued]);
  const refused = lastSync?.tallies
    .flatMap(tally => tally.refusals.filter(record => record.urgent))
    .map(record => ({ ...record, recordedAt: lastSync.at }));

  return urgentAmong([saved, onTablet, refused].flat().filter(Boolean), now)
    .map(reading => ({
      ...reading,
      hasPassed: hasPassed(reading, byType[reading.type].latest, now),
    }))
    .sort((one, other) => one.hasPassed - other.hasPassed);
};
