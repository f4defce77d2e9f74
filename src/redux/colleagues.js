import { callServer } from '../api/client';
import { changeOfflineCopy } from '../api/offlineCache';
import { flushQueue, readQueue } from '../api/offlineQueue';
import { forgetReminders } from '../reminders/keepReminders';
import { accountFolder } from '../utils/storageFolder';
import { markSignedOut, updateColleague } from '../utils/storedSession';
import { dropSession, signSessionOut } from './endSession';

// A colleague waits on the lock with no store, screen or socket. They are their session, what `lockEntryOf` gives,
// and their counts of `unfinishedSales` and `salesWithMoney`. `app` is `{device, config}`.

export const lockEntryOf = ({
  profile: { fullName, email, hasPin, hasPassword },
  memberships,
}) => ({
  name: fullName || email,
  email,
  hasPin,
  hasPassword,
  isStaff: memberships.length > 0,
});

const contextOf = (app, colleague) => ({
  ...app,
  session: colleague,
  account: accountFolder(app.device.storage, colleague.profileId),
  onSignedOut: () => {},
});

/** Brings a colleague up to date, and drops one whose session or last role has ended. Gives `{hasGone, error}`. */
export const checkColleague = async (app, colleague) => {
  const { device } = app;
  const context = contextOf(app, colleague);
  const { data: me, error } = await callServer(context, { url: '/me' });
  const hasLeftWork = colleague.isStaff && me?.memberships.length === 0;
  const hasGone = hasLeftWork || error?.status === 401;

  if (hasLeftWork) {
    await markSignedOut(device.keystore, colleague);
  }
  if (hasGone) {
    await dropSession(device, colleague);
  } else if (me) {
    await updateColleague(device.keystore, colleague, lockEntryOf(me));
    // Their screens open from this copy, so a role that changed meanwhile never shows.
    await changeOfflineCopy(context.account, 'me', () => me);
  }
  return { hasGone, error };
};

/** Has the server check a PIN or password against the colleague's own session. Gives `{hasGone, error}`. */
export const confirmColleague = async (app, colleague, secret) => {
  const [check, unlock] = await Promise.all([
    checkColleague(app, colleague),
    callServer(contextOf(app, colleague), { url: '/me/unlock', method: 'POST', body: secret }),
  ]);
  return { hasGone: check.hasGone, error: unlock.error ?? check.error };
};

/** Sends what it can of a colleague's offline queue, and gives the items that are left. */
export const sendColleagueQueue = async (app, colleague) => {
  const context = contextOf(app, colleague);
  await flushQueue(context);
  return readQueue(context.account);
};

export const signColleagueOut = async ({ device }, colleague) => {
  await signSessionOut(device, colleague, { keepsSales: colleague.unfinishedSales > 0 });
  await forgetReminders(device, colleague.profileId);
};
