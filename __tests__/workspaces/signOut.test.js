import { runSessions } from '../../src/redux/runSessions';
import { cartOpened } from '../../src/redux/slices/tillSlice';
import { createMemoryStorage } from '../support/memoryStorage';

const keptAfter = async options => {
  const storage = createMemoryStorage();
  const device = {
    storage,
    keystore: {
      read: async () => JSON.stringify({ token: 'token', profileId: 'sam' }),
      write: async () => {},
    },
    files: { clear: async () => {} },
    reminders: { cancel: async () => {}, ids: async () => ({ waiting: [], shown: [] }) },
  };
  const { store, signOut } = await new Promise(onChange => runSessions({ device, onChange }));
  store.dispatch(cartOpened({ id: 'sale', branchId: 'high-street', lines: [{ qty: 1 }] }));
  await signOut(options);
  return (await storage.getAllKeys()).filter(key => key.startsWith('accounts/'));
};

test('a sign-out keeps an unfinished sale and nothing else of the account', async () => {
  expect(await keptAfter()).toEqual(['accounts/sam/state/till']);
});

test('the sign-out that follows a deletion keeps nothing', async () => {
  expect(await keptAfter({ keepsSales: false })).toEqual([]);
});
