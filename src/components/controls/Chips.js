import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Row from '../layout/Row';
import Tiles from '../layout/Tiles';
import Touchable from './Touchable';

const toggled = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/**
 * Picks one of `options` (`{value, label, icon}`), or several with `multiple`.
 * They wrap, or stay on one line with `scroll`. `fill` stretches them across the row as `Tiles`.
 */
const Chips = ({ label, options, value, onChange, multiple, scroll, fill }) => {
  const [Group, layout] = fill
    ? [Tiles, { tileWidth: 124 }]
    : [Row, { wrap: !scroll, gap: 2, align: 'stretch' }];
  const chips = (
    <Group role={multiple ? 'group' : 'radiogroup'} aria-label={label} {...layout}>
      {options.map(option => {
        const isChosen = multiple ? value.includes(option.value) : option.value === value;
        const tone = isChosen ? 'brand' : 'plain';
        return (
          <Touchable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
            style={[
              styles.chip,
              option.icon && styles.withIcon,
              fill && styles.fill,
              isChosen && styles.chosen,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={22} tone={tone} />}
            <Text variant="secondary" tone={tone} bold={isChosen}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Group>
  );

  return scroll ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(2),
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space(4),
    paddingVertical: space(1),
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  withIcon: { gap: space(1.5), paddingHorizontal: space(3) },
  fill: { flexGrow: 1 },
  chosen: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
});

export default memo(Chips);
