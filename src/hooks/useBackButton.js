import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive`, Android's back button calls `onBack` instead of leaving the screen. */
export const useBackButton = (isActive, onBack) => {
  const handle = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(
    () =>
      isActive && Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handle()).remove
        : undefined,
    [isActive],
  );
};
