import { getGenericPassword } from 'react-native-keychain';
import { keystore } from '../../src/device/keystore';

jest.mock('../../src/device/storage', () => ({
  storage: require('../support/memoryStorage').createMemoryStorage(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a secret counts only if this installation wrote it and can still decrypt it', async () => {
  getGenericPassword.mockResolvedValue({ password: 'secret' });
  expect(await keystore.read()).toBeNull();

  await keystore.write('secret');
  expect(await keystore.read()).toBe('secret');

  getGenericPassword.mockRejectedValue(new Error('Key permanently invalidated'));
  expect(await keystore.read()).toBeNull();
});
