module.exports = {
  dependencies: {
    // iOS scans with the system's own reader, and this pod would break simulator builds.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
