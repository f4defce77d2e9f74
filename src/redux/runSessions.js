import { cacheFolder } from '../api/offlineCache';
import { forgetNames, forgetReminders } from '../reminders/keepReminders';
import { accountFolder } from '../utils/storageFolder';
import { clearSession, markSignedOut, readSession, writeSession } from '../utils/storedSession';
import tillSlice, { countUnfinishedSales } from './slices/tillSlice';
import { openStore } from './store';

/** Opens the stored session, and tells `onChange` of it and of each one after it. */
export const runSessions = async ({ device, config, onChange }) => {
  const open = async session => {
    const account = session && accountFolder(device.storage, session.profileId);
    let isCurrent = true;

    const end = async (clearStored, dropToken) => {
      if (!isCurrent) {
        return;
      }
      isCurrent = false;
      persistor.pause();
      await persistor.flush();
      await Promise.all([dropToken(device.keystore, session), device.files.clear(), clearStored()]);
      await open(null);
    };
    // After a 401 the queue, the carts and the reminders, without names, wait for the same person to return.
    const onSignedOut = async () => {
      await end(cacheFolder(account).clear, clearSession);
      await forgetNames(device, session.profileId);
    };
    const signOut = async ({ keepsSales = countUnfinishedSales(store.getState()) > 0 } = {}) => {
      const except = keepsSales ? [`state/${tillSlice.name}`] : [];
      await end(() => account.clear({ except }), markSignedOut);
      await forgetReminders(device, session.profileId);
    };

    const { store, persistor } = await openStore({
      device,
      config,
      session,
      account,
      onSignedOut,
      isCurrent: () => isCurrent,
    });
    onChange({
      store,
      config,
      session,
      account,
      onSignedOut,
      saveNow: () => persistor.flush(),
      begin: next => writeSession(device.keystore, next).then(() => open(next)),
      signOut,
    });
  };

  await open(await readSession(device.keystore));
};
