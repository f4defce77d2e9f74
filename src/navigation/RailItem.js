import { memo } from 'react';
import { StyleSheet } from 'react-native';
import CountBadge from '../components/display/CountBadge';
import Icon from '../components/display/Icon';
import Text from '../components/display/Text';
import { colors, radii, space, TOUCH_TARGET } from '../styles/theme';
import MenuItem from './MenuItem';

const RailItem = ({ item, count, isWide }) => (
  <MenuItem item={item} count={count} style={[styles.item, item.isOpen && styles.open]}>
    {label => (
      <>
        <Icon name={item.icon} />
        {isWide && (
          <Text grow bold={item.isOpen}>
            {label}
          </Text>
        )}
        <CountBadge count={count} style={!isWide && styles.cornerCount} />
      </>
    )}
  </MenuItem>
);

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space(3),
    borderRadius: radii.chip,
  },
  open: { backgroundColor: colors.brandHighlight },
  cornerCount: { position: 'absolute', top: 0, right: 0 },
});

export default memo(RailItem);
