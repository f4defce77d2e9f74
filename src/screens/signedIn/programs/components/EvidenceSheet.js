import { describeResult } from '@ambervial/domain/programs/describeResult';
import {
  Banner,
  Column,
  DetailRow,
  Dialog,
  Panes,
  Row,
  Section,
  Text,
} from '../../../../components';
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
    <Dialog wide title={t('programs.evidence.title', { name })} onClose={onClose}>
      <Row wrap>
        {figure && <Figure value={figure} caption={caption} />}
        <StatusBadge status={result.status} />
      </Row>
      <Panes compact gap={8} weights={[3, 2]}>
        <Column gap={5}>
          <Section gap={2} title={t('programs.target')}>
            <Text>{target}</Text>
          </Section>
          <Section gap={2} title={t('programs.evidence.method')}>
            <Text>{rule}</Text>
            {steps.map(step => (
              <Text key={step} bold>
                {step}
              </Text>
            ))}
          </Section>
          <Section gap={2} title={t('programs.evidence.source', { count: sources.length })}>
            {sources.map(source => (
              <Text key={source}>{source}</Text>
            ))}
          </Section>
        </Column>
        <Section gap={2} title={t('programs.evidence.readings')}>
          {used.length === 0 && <Text tone="muted">{t('health.status.no_readings')}</Text>}
          {used.map((row, index) => (
            <DetailRow key={index} {...row} />
          ))}
          {result.count > used.length && (
            <Text variant="secondary">
              {t('programs.evidence.more', { count: result.count - used.length })}
            </Text>
          )}
        </Section>
      </Panes>
      <Banner message={t('common.notMedicalAdvice')} />
    </Dialog>
  );
};

export default EvidenceSheet;
