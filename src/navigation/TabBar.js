import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text } from '../components';
import { useLayout } from '../hooks/useLayout';
import { colors, space } from '../styles/theme';
import MenuItem from './MenuItem';
import { useSectionCounts } from './useSectionCounts';

const TabBar = ({ items }) => {
  const counts = useSectionCounts();
  const { isPhone, scaled } = useLayout();

  return (
    <View role="tablist" style={styles.bar}>
      {items.map(item => {
        const tone = item.isOpen ? 'brand' : 'muted';
        return (
          <MenuItem
            key={item.name}
            item={item}
            count={counts[item.name]}
            style={[styles.tab, { maxWidth: scaled(162) }]}
          >
            {label => (
              <>
                <View>
                  <Icon name={item.icon} tone={tone} />
                  <CountBadge
                    count={counts[item.name]}
                    style={[styles.count, scaled(1) > 1 && styles.countBeside]}
                  />
                </View>
                <Text
                  variant={isPhone ? 'badge' : 'secondary'}
                  tone={tone}
                  bold={item.isOpen}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {label}
                </Text>
              </>
            )}
          </MenuItem>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 68,
    paddingVertical: space(2),
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(0.5),
  },
  count: { position: 'absolute', top: -space(1.5), left: space(4.5) },
  countBeside: { top: -space(2), left: space(6.5) },
});

export default TabBar;
