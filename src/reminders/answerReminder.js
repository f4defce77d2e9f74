import { withChanges } from '@ambervial/domain/medicines/doseLogs';
import { isoOf, openFrom } from '@ambervial/domain/medicines/schedule';
import { MINUTE_MS } from '@ambervial/domain/time';
import { callServer } from '../api/client';
import { logEntry, queuedChanges } from '../api/doseLogs';
import { addToQueue, flushQueue, readQueue } from '../api/offlineQueue';
import { accountFolder } from '../utils/storageFolder';
import { readSession } from '../utils/storedSession';
import { changeReminders } from './keepReminders';
import { SNOOZE_MINUTES } from './notificationsFor';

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

const take = async ({ device, config }, { profileId, scheduledAt, medicineIds }) => {
  const account = accountFolder(device.storage, profileId);
  const replan = async fetched => {
    const changes = queuedChanges(await readQueue(account));
    await changeReminders(device, profileId, record => ({
      medicines: (fetched ?? record.medicines).map(medicine =>
        withChanges(medicine, changes, Date.now()),
      ),
      knownAt: fetched ? Date.now() : record.knownAt,
    }));
  };

  for (const medicineId of medicineIds) {
    await addToQueue(account, logEntry({ medicineId, scheduledAt }, 'taken'));
  }
  await replan();
  await Promise.all([...listeners].map(listener => listener()));

  // With someone else signed in, or nobody, the doses wait for their owner.
  const session = await readSession(device.keystore);
  if (session?.profileId === profileId) {
    const context = { device, config, session, account, onSignedOut: () => {} };
    await flushQueue(context);
    const { data } = await callServer(context, { url: '/medicines' });
    await replan(data?.items);
  }
};

/** Acts on a reminder's Take or Snooze, whether or not the app is open. */
export const answerReminder = (app, { action, ...round }) => ({ take, snooze })[action](app, round);
