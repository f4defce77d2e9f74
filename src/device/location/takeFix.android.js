import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid } from 'react-native';

const { ACCESS_FINE_LOCATION: FINE, ACCESS_COARSE_LOCATION: COARSE } =
  PermissionsAndroid.PERMISSIONS;
const { GRANTED } = PermissionsAndroid.RESULTS;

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
    watchId = Geolocation.watchPosition(resolve, reject, options);
    timer = setTimeout(() => reject(new Error('No fix in time')), options.timeout);
  }).finally(() => {
    clearTimeout(timer);
    Geolocation.clearWatch(watchId);
  });
};
