import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, radii, space, TOUCH_TARGET } from '../../styles/theme';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Touchable from './Touchable';

const toggled = (values, value) =>
  values.includes(value) ? values.filter(other => other !== value) : [...values, value];

/**
 * Picks one of `options` (`{value, label, icon}`), or several with `multiple`.
 * They wrap, or stay on one line with `scroll`. `fill` stretches them across the row, two or more abreast.
 */
const Chips = ({ label, options, value, onChange, multiple, scroll, fill }) => {
  const { scaled } = useLayout();
  const chips = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, !scroll && styles.wrap]}
    >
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
              fill && [styles.fill, { flexBasis: scaled(140) }],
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
    </View>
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
  row: { flexDirection: 'row', gap: space(2) },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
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
