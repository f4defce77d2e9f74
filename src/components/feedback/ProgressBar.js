import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles/theme';

/** `share` runs from 0 to 1. */
const ProgressBar = ({ label, share }) => {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.badge, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.badge, backgroundColor: colors.brand },
});

export default ProgressBar;
