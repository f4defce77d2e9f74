import { forgetNames, forgetReminders } from '../reminders/keepReminders';
import { accountFolder } from '../utils/storageFolder';
import { readColleagues, readSession, writeSession } from '../utils/storedSession';
import { dropSession, signSessionOut } from './endSession';
import { unlocked } from './slices/idleLockSlice';
import { countSalesWithMoney, countUnfinishedSales } from './slices/tillSlice';
import { openStore } from './store';

/** Opens the stored session, and tells `onChange` of it, of each one after it, and of the colleagues who wait. */
export const runSessions = async ({ device, config, onChange }) => {
  const open = async (session, { isProven, isSignInWanted } = {}) => {
    const account = session && accountFolder(device.storage, session.profileId);
    let isCurrent = true;
    let isHandedOver = false;

    const replaceWith = async (next, putAway) => {
      if (!isCurrent) {
        return;
      }
      isCurrent = false;
      persistor?.pause();
      await persistor?.flush();
      await Promise.all([putAway(), session && device.files.clear()]);
      await open(next, { isProven: Boolean(next), isSignInWanted: isHandedOver && !next });
    };
    // After a 401 the reminders, without names, wait for the same person to return.
    const onSignedOut = async () => {
      await replaceWith(null, () => dropSession(device, session));
      await forgetNames(device, session.profileId);
    };
    const signOut = async ({ keepsSales = countUnfinishedSales(store.getState()) > 0 } = {}) => {
      await replaceWith(null, () => signSessionOut(device, session, { keepsSales }));
      await forgetReminders(device, session.profileId);
    };
    /** Opens the session of someone who has just proved who they are. */
    const begin = next => replaceWith(next, () => writeSession(device.keystore, next));
    /** The same from the lock, where this session then waits as `lockEntry`. With no `next`, someone is to sign in. */
    const handOver = async (next, lockEntry) => {
      const leaving = {
        ...session,
        ...lockEntry,
        unfinishedSales: countUnfinishedSales(store.getState()),
        salesWithMoney: countSalesWithMoney(store.getState()),
      };
      isHandedOver = true;
      await replaceWith(next, () => writeSession(device.keystore, next, leaving));
      await forgetNames(device, session.profileId);
    };

    const { store, persistor } = await openStore({
      device,
      config,
      session,
      account,
      onSignedOut,
      isCurrent: () => isCurrent,
      isHandedOver: () => isHandedOver,
    });
    if (isProven) {
      store.dispatch(unlocked({ sessionId: store.getState().idleLock.sessionId, now: Date.now() }));
    }

    const showColleagues = async () => {
      const colleagues = await readColleagues(device.keystore);
      if (isCurrent) {
        onChange({
          store,
          config,
          session,
          account,
          colleagues,
          isSignInWanted,
          onSignedOut,
          saveNow: () => persistor.flush(),
          begin,
          handOver,
          showColleagues,
          signOut,
        });
      }
    };
    await showColleagues();
  };

  await open(await readSession(device.keystore));
};
