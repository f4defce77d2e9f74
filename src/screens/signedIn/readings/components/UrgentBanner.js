import { Banner } from '../../../../components';
import { useReadingWords } from '../useReadingWords';
import { useUrgentReadings } from '../useUrgentReadings';

/** The advice for each urgent reading, or only for that of one `type`. */
const UrgentBanner = ({ type }) => {
  const { t, format, valueWithUnit } = useReadingWords();
  const readings = useUrgentReadings().filter(reading => !type || reading.type === type);

  return readings.map(reading => (
    <Banner
      key={reading.type}
      tone="danger"
      title={t('health.urgent.title', {
        context: reading.type,
        value: valueWithUnit(reading),
        when: format.recent(reading.takenAt),
      })}
      message={t(reading.hasPassed ? 'health.urgent.followUp' : 'health.urgent.advice', {
        context: reading.type,
      })}
    />
  ));
};

export default UrgentBanner;
