import { useRef } from 'react';
import { Platform } from 'react-native';

// Longer than a held key takes to start repeating.
const SAME_PRESS_MS = 600;

/**
 * Tells a new press of Enter from the last one going on. Android reports the keypad's Enter as it goes down and again
 * as it comes up, and some scanners end with that key. A field that `followsEnter` also discounts the one that opened it.
 */
export const useEnterGuard = followsEnter => {
  const lastEnterAt = useRef(followsEnter ? Date.now() : 0);
  const isGuarded = followsEnter || Platform.OS === 'android';

  return {
    noteTyping: () => {
      lastEnterAt.current = 0;
    },
    isNewPress: ({ repeat }) => {
      const isSoon = Math.abs(Date.now() - lastEnterAt.current) < SAME_PRESS_MS;
      lastEnterAt.current = Date.now();
      return !repeat && !(isGuarded && isSoon);
    },
  };
};
