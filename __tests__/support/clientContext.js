import { accountFolder } from '../../src/utils/storageFolder';
import { createMemoryStorage } from './memoryStorage';

/** What the client and the offline queue need of a signed-in app. */
export const createClientContext = ({
  profileId = 'ada',
  storage = createMemoryStorage(),
} = {}) => ({
  device: { storage, network: { isOnline: () => true, subscribe: () => () => {} } },
  config: { apiUrl: 'https://server.test' },
  session: { token: `token-of-${profileId}`, profileId },
  account: accountFolder(storage, profileId),
  colleagues: [],
  onSignedOut: jest.fn(),
  isHandedOver: () => false,
});

/** Answers each request with the `[status, body]` that `answer(url, options)` gives. */
export const answerRequests = answer => {
  global.fetch = jest.fn(async (url, options) => {
    const [status, body = {}] = await answer(url, options);
    return { status, text: async () => (typeof body === 'string' ? body : JSON.stringify(body)) };
  });
  return global.fetch;
};
