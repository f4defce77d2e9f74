import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../styles/theme';
import Text from './Text';

const CountBadge = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.badge, style]}>
      <Text variant="badge" tone="inverse">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    borderRadius: radii.card,
    paddingHorizontal: space(1.5),
    paddingVertical: 2,
    backgroundColor: colors.text,
  },
});

export default CountBadge;
