import { describeResult } from '@ambervial/domain/programs/describeResult';
import { DetailRow, EvidenceDialog, Text } from '../../../../components';
import Figure from '../../readings/components/Figure';
import { useReadingWords } from '../../readings/useReadingWords';
import StatusBadge from './StatusBadge';

const readingsUsed = ({ readings, days }, { format, number, unit }) =>
  readings
    ? readings.map(({ takenAt, value1, value2 }) => ({
        label: format.dateTime(takenAt),
        value: [value1, value2]
          .filter(Boolean)
          .map(value => number(value, 2))
          .join('/'),
      }))
    : days.map(day => ({
        label: format.longDay(day.date),
        value: `${number(day.sum1, 1)} ${unit('active_minutes')}`,
      }));

const EvidenceSheet = ({ result, onClose }) => {
  const words = useReadingWords();
  const { t } = words;
  const { name, figure, caption, target, rule, steps, sources } = describeResult(result, words);
  const used = readingsUsed(result, words);

  return (
    <EvidenceDialog
      {...{ name, target, rule, steps, sources, onClose }}
      headline={
        <>
          {figure && <Figure value={figure} caption={caption} />}
          <StatusBadge status={result.status} />
        </>
      }
      usedTitle={t('programs.evidence.readings')}
      caveat={t('common.notMedicalAdvice')}
    >
      {used.length === 0 && <Text tone="muted">{t('health.status.no_readings')}</Text>}
      {used.map((row, index) => (
        <DetailRow key={index} {...row} />
      ))}
      {result.count > used.length && (
        <Text variant="secondary">
          {t('programs.evidence.more', { count: result.count - used.length })}
        </Text>
      )}
    </EvidenceDialog>
  );
};

export default EvidenceSheet;
