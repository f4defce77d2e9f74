import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { takeFix } from './takeFix';

Geolocation.setRNConfiguration({
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'playServices',
  skipPermissionRequests: Platform.OS === 'android',
});

const FIX_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: 0,
  distanceFilter: 0,
  interval: 1000,
  timeout: 20000,
};
const OLDEST_FIX_MS = 60000;
const PERMISSION_DENIED = 1;
const TRIES = 3;

// An approximate location, which the person can choose to give, is rougher than this.
const ROUGHEST_FIX_M = 500;

const problemWith = ({ coords, timestamp }) => {
  if (Date.now() - timestamp > OLDEST_FIX_MS) {
    return 'unavailable';
  }
  return coords.accuracy > ROUGHEST_FIX_M ? 'imprecise' : undefined;
};

/** Takes one fresh fix. Gives `{position}`, or a `{problem}` of 'denied', 'imprecise' or 'unavailable'. */
const locate = async (triesLeft = TRIES) => {
  try {
    const fix = await takeFix(FIX_OPTIONS);
    const problem = problemWith(fix);
    if (problem) {
      return triesLeft > 1 ? locate(triesLeft - 1) : { problem };
    }
    return {
      position: {
        lat: fix.coords.latitude,
        lng: fix.coords.longitude,
        mocked: Boolean(fix.mocked),
      },
    };
  } catch (error) {
    return {
      problem: error.problem ?? (error.code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
    };
  }
};

let running;

export const location = {
  // Overlapping requests can crash Android's provider, so callers share the one under way.
  locate: () => {
    running ??= locate().finally(() => {
      running = undefined;
    });
    return running;
  },
};
