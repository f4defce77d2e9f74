import { Banner } from '../../../../components';
import { useReadingWords } from '../useReadingWords';
import { useUrgentReading } from '../useUrgentReading';

const UrgentBanner = () => {
  const { t, format, valueWithUnit } = useReadingWords();
  const reading = useUrgentReading();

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
