import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const createNetwork = apiUrl => {
  let isOnline = true;

  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  // Only a known lack of any network counts as offline; otherwise the request itself finds out.
  NetInfo.addEventListener(state => {
    isOnline = state.isConnected !== false;
  });
  // iOS misses changes that happen in the background.
  AppState.addEventListener('change', state => state === 'active' && NetInfo.refresh());

  const subscribe = listener => {
    let last;
    return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const reach = `${isConnected} ${isInternetReachable}`;
      if (reach !== last) {
        last = reach;
        listener();
      }
    });
  };
  return { isOnline: () => isOnline, subscribe };
};
