import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../styles/theme';
import Text from '../display/Text';
import Touchable from './Touchable';

/** Underlined tabs for a Screen's `tabs`. Each option is `{value, label, count}`. */
const Tabs = ({ options, value, onChange }) => {
  const bar = useRef();
  const barWidth = useRef(0);
  const centres = useRef({});

  const centreOn = useCallback(tab => {
    bar.current?.scrollTo({
      x: Math.max((centres.current[tab] ?? 0) - barWidth.current / 2, 0),
      animated: false,
    });
  }, []);
  const noteWidth = ({ nativeEvent: { layout } }) => {
    barWidth.current = layout.width;
    centreOn(value);
  };
  const noteCentre = (tab, { x, width }) => {
    centres.current[tab] = x + width / 2;
    if (tab === value) {
      centreOn(tab);
    }
  };
  useEffect(() => {
    if (barWidth.current > 0) {
      centreOn(value);
    }
  }, [centreOn, value]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      ref={bar}
      onLayout={noteWidth}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      <View role="tablist" style={styles.list}>
        {options.map(option => {
          const isOpen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isOpen}
              onLayout={event => noteCentre(option.value, event.nativeEvent.layout)}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isOpen && styles.open]}
            >
              <Text tone={isOpen ? 'brand' : 'muted'} bold={isOpen}>
                {option.count ? `${option.label} (${option.count})` : option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.outline },
  list: { flexDirection: 'row', paddingHorizontal: space(2) },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space(4),
    borderBottomWidth: 3,
    borderColor: colors.clear,
  },
  open: { borderColor: colors.brand },
});

export default Tabs;
