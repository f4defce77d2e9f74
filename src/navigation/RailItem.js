import { memo } from 'react';
import { StyleSheet } from 'react-native';
import CountBadge from '../components/display/CountBadge';
import Icon from '../components/display/Icon';
import Text from '../components/display/Text';
import { useLayout } from '../hooks/useLayout';
import { colors, radii, space, TOUCH_TARGET } from '../styles/theme';
import MenuItem from './MenuItem';

// Items give up a little height so that an admin's all fit on a tablet 800 high.
const LEAST_HEIGHT = 44;

/** In the wide rail, `children` take the place of the section's name. */
const RailItem = ({ item, count, hint, style, children }) => {
  const { isWide, scaled } = useLayout();
  // In the corner, a count in large text would hide the icon, so it goes underneath.
  const isStacked = !isWide && scaled(1) > 1;

  return (
    <MenuItem
      {...{ item, count, hint }}
      style={[
        styles.item,
        { maxHeight: scaled(TOUCH_TARGET) },
        isWide && styles.wide,
        isStacked && styles.stacked,
        item.isOpen && styles.open,
        style,
      ]}
    >
      {label => (
        <>
          <Icon name={item.icon} />
          {isWide &&
            (children ?? (
              <Text grow bold={item.isOpen}>
                {label}
              </Text>
            ))}
          <CountBadge count={count} style={!isWide && !isStacked && styles.cornerCount} />
        </>
      )}
    </MenuItem>
  );
};

const styles = StyleSheet.create({
  item: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: LEAST_HEIGHT,
    paddingVertical: space(0.5),
    borderRadius: radii.chip,
  },
  wide: { flexDirection: 'row', gap: space(2.5), paddingHorizontal: space(3) },
  stacked: { paddingVertical: space(2.5) },
  open: { backgroundColor: colors.brandHighlight },
  cornerCount: { position: 'absolute', top: 0, right: -space(1) },
});

export default memo(RailItem);
