import Config from 'react-native-config';
import { readAppConfig } from '../../src/device/appConfig';

jest.mock('react-native-config', () => ({}));

const inRelease = settings => {
  global.__DEV__ = false;
  Object.assign(Config, settings);
  return readAppConfig();
};

test('an address may end in a slash, and an empty Maps key is none', () => {
  expect(inRelease({ API_URL: 'https://server.test/', GOOGLE_MAPS_API_KEY: '' })).toEqual({
    apiUrl: 'https://server.test',
    hasMapsKey: false,
  });
});

test.each(['http://server.test', undefined])('a release refuses the address %s', address => {
  expect(() => inRelease({ API_URL: address })).toThrow('API_URL');
});
