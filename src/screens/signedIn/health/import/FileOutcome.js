import {
  Badge,
  Banner,
  Card,
  IconTile,
  ListRow,
  Row,
  Section,
  Stat,
  Text,
} from '../../../../components';
import { whenTaken } from '../../readings/describeLatest';
import { TYPE_ICONS } from '../../readings/typeIcons';
import { useReadingWords } from '../../readings/useReadingWords';
import RefusedRows from './RefusedRows';

/** What importing a file would do. */
const FileOutcome = ({ preview }) => {
  const { saved, types, refusals, skippedSheets, headers, columns } = preview;
  const { t, format, valueWithUnit } = useReadingWords();
  const describe = reading => `${valueWithUnit(reading)} · ${whenTaken(reading, format)}`;
  const unread = headers.filter(header => !Object.values(columns).includes(header));

  return (
    <>
      <Card>
        {saved > 0 ? (
          <Banner title={t('imports.planned')} message={t('health.import.ready')} />
        ) : (
          <Banner tone="caution" title={t('health.import.nothingNew')} />
        )}
        {skippedSheets.length > 0 && (
          <Banner
            tone="caution"
            message={t('health.import.skippedSheets', { sheets: skippedSheets.join(', ') })}
          />
        )}
        <Row wrap align="stretch">
          {['saved', 'duplicates', 'refused'].map(count => (
            <Stat
              key={count}
              label={t(`health.import.count.${count}`)}
              value={format.number(preview[count])}
            />
          ))}
        </Row>
        {unread.length > 0 && (
          <Text variant="secondary">
            {t('health.import.unread', { headers: unread.join(', ') })}
          </Text>
        )}
      </Card>
      {types.length > 0 && (
        <Card divided>
          {types.map(({ type, count, first, last }) => (
            <ListRow
              key={type}
              leading={<IconTile icon={TYPE_ICONS[type]} size={44} />}
              title={t(`health.type.${type}`)}
              subtitle={
                count > 1
                  ? t('health.import.oldest', { reading: describe(first) })
                  : describe(first)
              }
              trailing={<Badge label={t('health.import.readings', { count })} />}
            >
              {count > 1 && (
                <Text variant="secondary">
                  {t('health.import.newest', { reading: describe(last) })}
                </Text>
              )}
            </ListRow>
          ))}
        </Card>
      )}
      {refusals.length > 0 && (
        <Section title={t('imports.skipped')}>
          <RefusedRows {...preview} />
        </Section>
      )}
    </>
  );
};

export default FileOutcome;
