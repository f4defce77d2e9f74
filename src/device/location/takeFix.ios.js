import Geolocation from '@react-native-community/geolocation';

// This call prompts and reports a denial, where a watch may stay silent.
export const takeFix = options =>
  new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, options));
