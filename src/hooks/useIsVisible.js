import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useIdleLock } from './useIdleLock';

const isAppActive = () => AppState.currentState === 'active';

// Plain state, so that a return to the app is drawn together with the lock that the same event brings on.
const useIsInForeground = () => {
  const [isInForeground, setInForeground] = useState(isAppActive);

  useEffect(() => {
    const update = () => setInForeground(isAppActive());
    const subscription = AppState.addEventListener('change', update);
    update();
    return () => subscription.remove();
  }, []);
  return isInForeground;
};

/** Whether anyone can see this screen. Nothing may be marked as read or seen unless they can. */
export const useIsVisible = () => {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const { isLocked } = useIdleLock();
  return isFocused && isInForeground && !isLocked;
};
