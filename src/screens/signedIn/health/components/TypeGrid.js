import { MEASUREMENT_TYPES } from '@ambervial/domain/health/measurementTypes';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import { colors, radii, space } from '../../../../styles/theme';
import Figure from '../../readings/components/Figure';
import RangeBadge from '../../readings/components/RangeBadge';
import { describeLatest } from '../../readings/describeLatest';
import { TYPE_ICONS } from '../../readings/typeIcons';
import { useReadings } from '../../readings/useReadings';
import { useReadingWords } from '../../readings/useReadingWords';

/** A tile for each type of measurement, with its latest value. */
const TypeGrid = ({ chosen, onChoose }) => {
  const words = useReadingWords();
  const { t } = words;
  const { byType } = useReadings();
  const { isWide, isPhone } = useLayout();

  return (
    <Row wrap align="stretch">
      {MEASUREMENT_TYPES.map(type => {
        const { latest } = byType[type];
        const shown = latest && describeLatest(byType[type], words);
        return (
          <Touchable
            key={type}
            aria-current={type === chosen}
            onPress={() => onChoose(type)}
            style={[
              styles.tile,
              isWide || isPhone ? styles.half : styles.quarter,
              type === chosen && styles.chosen,
            ]}
          >
            <Row gap={2} align="flex-start" style={styles.name}>
              <Icon name={TYPE_ICONS[type]} tone="brand" size={20} />
              <Text bold>{t(`health.type.${type}`)}</Text>
            </Row>
            <Figure
              variant="title"
              value={shown?.value ?? '–'}
              caption={shown && words.unit(type)}
            />
            <Row wrap gap={1} justify="space-between">
              <Text variant="secondary">{shown?.when ?? t('health.status.no_readings')}</Text>
              {latest && <RangeBadge reading={latest} />}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: space(2),
    minHeight: 120,
    padding: space(3),
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.clear,
    backgroundColor: colors.card,
  },
  // Takes the spare height, so that values stay level beside a name that wraps.
  name: { flexGrow: 1 },
  half: { flexBasis: '40%' },
  quarter: { flexBasis: '21%' },
  chosen: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
});

export default TypeGrid;
