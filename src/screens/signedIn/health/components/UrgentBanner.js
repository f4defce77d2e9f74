import { urgentAmong } from '@ambervial/domain/health/thresholds';
import { useSelector } from 'react-redux';
import { useHealthSummaryQuery } from '../../../../api/health';
import { Banner } from '../../../../components';
import { useReadings } from '../useReadings';
import { useReadingWords } from '../useReadingWords';

/** Advises urgent care after a very high blood pressure: saved, still queued, or synced and refused as too high. */
const UrgentBanner = () => {
  const { t, format, valueWithUnit } = useReadingWords();
  const { byType, now } = useReadings();
  const saved = useHealthSummaryQuery().data?.urgentReading;
  const lastSync = useSelector(state => state.healthSync.lastSync);
  const refused = lastSync?.tallies.flatMap(tally =>
    tally.refusals.filter(record => record.urgent),
  );
  const reading = urgentAmong([saved, byType.bp.recent, refused].flat().filter(Boolean), now);

  return (
    reading && (
      <Banner
        tone="danger"
        title={t('health.urgent.title', {
          value: valueWithUnit(reading),
          when: format.recent(reading.takenAt),
        })}
        message={t('health.urgent.advice')}
      />
    )
  );
};

export default UrgentBanner;
