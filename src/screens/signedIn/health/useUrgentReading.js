import { urgentAmong } from '@ambervial/domain/health/thresholds';
import { useSelector } from 'react-redux';
import { ANSWER_ONLY } from '../../../api/api';
import { useHealthSummaryQuery } from '../../../api/health';
import { useReadings } from './useReadings';

/** The last day's very high blood pressure, or null. It may be saved, still queued, or synced and refused as too high. */
export const useUrgentReading = () => {
  const { byType, now } = useReadings();
  const saved = useHealthSummaryQuery(undefined, ANSWER_ONLY).data?.urgentReading;
  const lastSync = useSelector(state => state.healthSync.lastSync);
  const refused = lastSync?.tallies.flatMap(tally =>
    tally.refusals.filter(record => record.urgent),
  );

  return urgentAmong([saved, byType.bp.recent, refused].flat().filter(Boolean), now);
};
