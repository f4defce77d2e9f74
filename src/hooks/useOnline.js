import { useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

export const useOnline = () => {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};
