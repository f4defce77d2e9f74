import { Badge, Card, IconTile, ListRow, Text } from '../../../../components';
import { whenTaken } from '../../readings/describeLatest';
import { TYPE_ICONS } from '../../readings/typeIcons';
import { useReadingWords } from '../../readings/useReadingWords';

/** The oldest and newest reading of each kind in a file. */
const FileReadings = ({ preview: { types } }) => {
  const { t, format, valueWithUnit } = useReadingWords();
  const describe = reading => `${valueWithUnit(reading)} · ${whenTaken(reading, format)}`;

  return (
    types.length > 0 && (
      <Card divided>
        {types.map(({ type, count, first, last }) => (
          <ListRow
            key={type}
            leading={<IconTile icon={TYPE_ICONS[type]} size={44} />}
            title={t(`health.type.${type}`)}
            subtitle={
              count > 1 ? t('health.import.oldest', { reading: describe(first) }) : describe(first)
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
    )
  );
};

export default FileReadings;
