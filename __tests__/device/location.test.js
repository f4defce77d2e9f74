import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';
import { location } from '../../src/device/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));
jest.mock('../../src/device/location/takeFix', () =>
  jest.requireActual('../../src/device/location/takeFix.android'),
);

const allow = (fine, coarse) =>
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fine,
    'android.permission.ACCESS_COARSE_LOCATION': coarse,
  });
const fix = ({ accuracy = 10, ...given } = {}) => ({
  coords: { latitude: 5.6, longitude: -0.2, accuracy },
  timestamp: Date.now(),
  ...given,
});

/** Locates while the provider sends these fixes and errors, a second apart, and then nothing. */
const locateWith = async (...events) => {
  const result = location.locate();
  for (const event of events) {
    await jest.advanceTimersByTimeAsync(1000);
    const [onFix, onError] = Geolocation.watchPosition.mock.lastCall;
    (event.coords ? onFix : onError)(event);
  }
  await jest.runAllTimersAsync();
  return result;
};

beforeEach(() => {
  jest.clearAllMocks();
  allow('granted', 'granted');
});

test('a stale or rough fix is passed over, and a mocked one is marked', async () => {
  expect(
    await locateWith(fix({ timestamp: 0 }), fix({ accuracy: 2000 }), fix({ mocked: true })),
  ).toEqual({ position: { lat: 5.6, lng: -0.2, mocked: true } });
});

test('a provider that has no fix yet is given time', async () => {
  const warmingUp = { code: 2, message: 'Location not available (FusedLocationProvider).' };
  expect(await locateWith(warmingUp, fix())).toHaveProperty('position');
});

test('a silent provider is given up on, and its watch ends', async () => {
  expect(await locateWith()).toEqual({ problem: 'unavailable' });
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});

test.each([
  ['granted', 'imprecise'],
  ['denied', 'denied'],
])('without precise location, approximate being %s is "%s"', async (coarse, problem) => {
  allow('denied', coarse);
  expect(await locateWith()).toEqual({ problem });
});

test('two callers share one request', async () => {
  await Promise.all([location.locate(), locateWith(fix())]);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});
