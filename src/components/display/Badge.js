import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones } from '../../styles/theme';
import Text from './Text';

// An edge in a trace of its own colour keeps a badge's shape on a selected row, whose tint is much like some of theirs.
const EDGE_ALPHA = '38';
const paintOf = ({ color, tint }) => ({ backgroundColor: tint, borderColor: color + EDGE_ALPHA });

/** `below` sets it off from the lines of text above it. */
const Badge = ({ label, tone = 'muted', below }) => (
  <View style={[styles.holder, below && styles.below]}>
    <View style={[styles.badge, paintOf(tones[tone])]}>
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  below: { marginTop: space(1) },
  badge: {
    flexShrink: 1,
    borderRadius: radii.badge,
    borderWidth: 1,
    paddingHorizontal: space(2.5) - 1,
    paddingVertical: space(1) - 1,
  },
});

export default memo(Badge);
