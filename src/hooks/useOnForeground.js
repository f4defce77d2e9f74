import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export const useOnForeground = callback => {
  const onForeground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && onForeground(),
    );
    return () => subscription.remove();
  }, []);
};
