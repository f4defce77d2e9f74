import { isoOf, openFrom } from '@ambervial/domain/medicines/schedule';
import { MINUTE_MS } from '@ambervial/domain/time';
import { callServer } from '../api/client';
import { keepSentDose, logEntry, withQueued } from '../api/doseLogs';
import { changeOfflineCopy } from '../api/offlineCache';
import { addToQueue, flushQueue, readQueue } from '../api/offlineQueue';
import { accountFolder } from '../utils/storageFolder';
import { readSession } from '../utils/storedSession';
import { changeReminders, forgetNames } from './keepReminders';
import { SNOOZE_MINUTES } from './notificationFor';

const listeners = new Set();

/** Lets an open app show at once what a reminder's Take has queued. */
export const onReminderTaken = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const snooze = ({ device }, { profileId, scheduledAt }) =>
  changeReminders(device, profileId, ({ snoozes }) => ({
    snoozes: {
      ...Object.fromEntries(Object.entries(snoozes).filter(([, at]) => at >= openFrom(Date.now()))),
      [scheduledAt]: isoOf(Date.now(), SNOOZE_MINUTES * MINUTE_MS),
    },
  }));

/** Sends the queue, and plans further ahead from what the server then has. */
const catchUp = async context => {
  const { device, session, account } = context;
  await flushQueue(context, item => keepSentDose(account, item));
  const { data } = await callServer(context, { url: '/medicines' });
  if (data) {
    await changeOfflineCopy(account, 'medicines', () => data);
    const medicines = withQueued(data.items, await readQueue(account));
    // A record that has gone meanwhile means that the person signed out.
    await changeReminders(
      device,
      session.profileId,
      ({ knownAt }) => knownAt && { medicines, knownAt: Date.now() },
    );
  }
};

const take = async ({ device, config }, { profileId, scheduledAt, medicineIds, named = [] }) => {
  const account = accountFolder(device.storage, profileId);
  // What the reminder showed is what was taken, whatever has been edited elsewhere since.
  const shownFor = medicineId => named.find(dose => dose.medicineId === medicineId);
  const entries = medicineIds.map(medicineId =>
    logEntry({ medicineId, scheduledAt, planned: true, ...shownFor(medicineId) }, 'taken'),
  );

  await Promise.all(entries.map(entry => addToQueue(account, entry)));
  await changeReminders(device, profileId, ({ medicines }) => ({
    medicines: withQueued(medicines, entries),
  }));
  await Promise.all([...listeners].map(listener => listener()));

  // With someone else signed in, or nobody, the doses wait for their owner.
  const session = await readSession(device.keystore);
  if (session?.profileId === profileId) {
    const onSignedOut = () => forgetNames(device, profileId);
    await catchUp({ device, config, session, account, onSignedOut });
  }
};

/** Acts on a reminder's Take or Snooze, whether or not the app is open. */
export const answerReminder = (app, { action, ...round }) => ({ take, snooze })[action](app, round);
