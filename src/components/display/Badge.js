import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../styles/theme';
import Text from './Text';

const Badge = ({ label, tone = 'muted' }) => (
  <View style={styles.holder}>
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    borderRadius: radii.badge,
    paddingHorizontal: space(2.5),
    paddingVertical: space(1),
  },
});

export default memo(Badge);
