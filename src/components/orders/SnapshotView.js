import { readingWords } from '@ambervial/domain/health/readingWords';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from '../display/Text';
import Column from '../layout/Column';
import Section from '../layout/Section';
import MedicineUses from '../regimens/MedicineUses';

/** Shared health details. The patient's preview and the pharmacist's view are both this. */
const SnapshotView = ({ content: { allergies, medicines, results } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const words = readingWords({ t, format, profile: { acrUnit: results.acr?.unit } });
  const readings = Object.entries(results).flatMap(([type, result]) =>
    result ? [{ ...result, type }] : [],
  );
  const none = <Text tone="muted">{t('review.snapshot.none')}</Text>;

  return (
    <Column gap={5}>
      <Section gap={2} title={t('review.snapshot.allergies')}>
        {allergies ? (
          <Text bold tone="danger">
            {allergies}
          </Text>
        ) : (
          none
        )}
      </Section>
      <Section gap={2} title={t('review.snapshot.medicines')}>
        <MedicineUses medicines={medicines} />
      </Section>
      <Section gap={2} title={t('review.snapshot.results')}>
        {readings.map(reading => (
          <Column key={reading.type} accessible gap={0.5}>
            <Text>{words.valueWithUnit(reading)}</Text>
            <Text variant="secondary">{`${t(`health.type.${reading.type}`)} · ${format.date(reading.takenAt)}`}</Text>
          </Column>
        ))}
        {readings.length === 0 && none}
      </Section>
    </Column>
  );
};

export default SnapshotView;
