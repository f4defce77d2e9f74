import { BackHandler, StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useIdleLock } from '../../hooks/useIdleLock';

/**
 * Counts touches as activity, and lays the lock screen over its children, which stay mounted as they were.
 * Each Modal needs its own: it is a window above the app, and iOS will not put an unrelated one over it.
 */
const LockCover = ({ children }) => {
  const { isLocked, lockScreen, noteActivity } = useIdleLock();
  // Going back would move about under the lock.
  useBackButton(isLocked, BackHandler.exitApp);
  const watchTouch = () => {
    noteActivity();
    return false;
  };

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        inert={isLocked}
        onStartShouldSetResponderCapture={watchTouch}
        style={styles.fill}
      >
        {children}
      </View>
      {isLocked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

export default LockCover;
