const ES_MODULES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@standard-schema',
  'immer',
  'react-redux',
  'react-error-boundary',
  'd3-',
  'internmap',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUp.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60000,
};
