import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Only a known lack of any network counts as offline; otherwise the request itself finds out. */
export const createNetwork = () => {
  const listeners = new Set();
  let last = {};

  // Left on, this probe would call Google every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    // The library also reports each change of signal strength.
    if (isConnected !== last.isConnected || type !== last.type) {
      last = { isConnected, type };
      listeners.forEach(listener => listener());
    }
  });
  // iOS misses changes that happen in the background.
  AppState.addEventListener('change', state => state === 'active' && NetInfo.refresh());

  return {
    isOnline: () => last.isConnected !== false,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
