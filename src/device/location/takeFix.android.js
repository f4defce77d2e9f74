import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } =
  PermissionsAndroid.PERMISSIONS;
const { GRANTED } = PermissionsAndroid.RESULTS;

// Sent while the first fix is still being sought. Its code is the same as when location is turned off.
const NO_FIX_YET = 'Location not available (FusedLocationProvider).';

// The Play provider ignores `timeout` and can crash on a repeated getCurrentPosition, so this watches briefly.
export const takeFix = async options => {
  const answers = await PermissionsAndroid.requestMultiple([FINE, COARSE]);
  if (answers[FINE] !== GRANTED) {
    throw Object.assign(new Error('No precise location'), {
      problem: answers[COARSE] === GRANTED ? 'imprecise' : 'denied',
    });
  }

  let watchId;
  let timer;
  return new Promise((resolve, reject) => {
    watchId = Geolocation.watchPosition(
      resolve,
      error => error.message !== NO_FIX_YET && reject(error),
      options,
    );
    timer = setTimeout(() => reject(new Error('No fix in time')), options.timeout);
  }).finally(() => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  });
};
