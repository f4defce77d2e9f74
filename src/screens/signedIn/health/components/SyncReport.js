import { Column, DetailRow, Text } from '../../../../components';
import { useReadingWords } from '../../readings/useReadingWords';

const COUNTS = ['added', 'updated', 'removed', 'refused'];

/** When the last sync ran, and what came of it for each type. */
const SyncReport = ({ at, tallies }) => {
  const { t, format, valueWithUnit } = useReadingWords();
  const outcomeOf = tally =>
    [
      ...COUNTS.filter(name => tally[name] > 0).map(name =>
        t(`health.sync.${name}`, { count: tally[name] }),
      ),
      ...(tally.failed ? [t('health.sync.failed')] : []),
    ].join(', ');
  const eventful = tallies.filter(outcomeOf);

  return (
    <Column>
      <Text bold role="status">
        {t('health.sync.last', { when: format.recentInSentence(at) })}
      </Text>
      {eventful.length === 0 && <Text tone="muted">{t('health.sync.nothing')}</Text>}
      {eventful.map(tally => (
        <Column key={tally.type} gap={1}>
          <DetailRow label={t(`health.type.${tally.type}`)} value={outcomeOf(tally)} />
          {tally.refusals.map((record, index) => (
            <Text key={index} variant="secondary" tone="caution">
              {t('health.sync.leftOut', {
                value: valueWithUnit(record),
                when: format.dateTime(record.takenAt),
              })}
            </Text>
          ))}
        </Column>
      ))}
    </Column>
  );
};

export default SyncReport;
