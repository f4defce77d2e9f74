import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { lastTap, TAP_REACH } from './lastTap';

/** Covers the spot of the last tap, so that a second one reaches no field, chart or map there. Each window draws one, last. */
const TapShield = () => {
  const spot = useSyncExternalStore(lastTap.subscribe, lastTap.spot);

  return spot ? (
    <View
      collapsable={false}
      style={[styles.shield, { left: spot.pageX - TAP_REACH, top: spot.pageY - TAP_REACH }]}
    />
  ) : null;
};

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * TAP_REACH, height: 2 * TAP_REACH },
});

export default TapShield;
