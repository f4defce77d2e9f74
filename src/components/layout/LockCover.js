import { StyleSheet, View } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';

/**
 * Counts touches as activity, and shows the lock screen in place of its children, which keep their state.
 * Each Modal needs its own: it is a window above the app, and iOS will not put an unrelated one over it.
 */
const LockCover = ({ children }) => {
  const { lockScreen, noteActivity } = useIdleLock();
  const watchTouch = () => {
    noteActivity();
    return false;
  };

  return (
    <>
      <View
        onStartShouldSetResponderCapture={watchTouch}
        style={lockScreen ? styles.hidden : styles.shown}
      >
        {children}
      </View>
      {lockScreen}
    </>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});

export default LockCover;
