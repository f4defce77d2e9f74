import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from '../../src/device/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const report = state => NetInfo.addEventListener.mock.lastCall[0](state);

test('only a known lack of network is offline', () => {
  const network = createNetwork();
  report({ type: 'unknown', isConnected: null });
  expect(network.isOnline()).toBe(true);
  report({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(network.isOnline()).toBe(true);
  report({ type: 'none', isConnected: false });
  expect(network.isOnline()).toBe(false);
});

test('a listener hears of another network, and not of a weaker signal', () => {
  const network = createNetwork();
  const listener = jest.fn();
  report({ type: 'wifi', isConnected: true, details: { strength: 90 } });
  network.subscribe(listener);

  report({ type: 'wifi', isConnected: true, details: { strength: 40 } });
  expect(listener).not.toHaveBeenCalled();
  report({ type: 'cellular', isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});
