import { MOST_PENDING } from '@ambervial/domain/medicines/planReminders';
import { isoOf } from '@ambervial/domain/medicines/schedule';
import { Mutex } from 'async-mutex';
import { storageFolder } from '../utils/storageFolder';
import { labelsIn, notificationFor } from './notificationFor';
import { remindersOf } from './remindersOf';

// A plain module, since a notification's buttons run it with no store open. Each account that has not signed out
// keeps a record, `{profileId, language, medicines, onOrder, knownAt, snoozes}`, and they share what the system allows.

const CAN_REMIND = ['granted', 'inexact'];

const turns = new Mutex();

const inTurn = work => turns.runExclusive(work);

const recordsIn = storage => storageFolder(storage, 'reminders/');

const isToCome = ({ at }) => at > isoOf(Date.now());

// An account that never came back gives up its share once its reminders have run out.
const shareOf = records => {
  const sharing = records.filter(record => remindersOf(record, MOST_PENDING).some(isToCome));
  return Math.floor(MOST_PENDING / Math.max(sharing.length, 1));
};

const setNotifications = async ({ reminders, storage }) => {
  const records = await recordsIn(storage).readAll();
  const share = records.length > 1 ? shareOf(records) : MOST_PENDING;
  const wanted = records.flatMap(record => remindersOf(record, share));
  const present = await reminders.ids();
  const stale = present.filter(id => !wanted.some(reminder => reminder.id === id));
  const lacking = wanted.filter(isToCome).filter(({ id }) => !present.includes(id));

  await Promise.all(stale.map(reminders.cancel));
  if (lacking.length > 0 && CAN_REMIND.includes(await reminders.permission())) {
    await reminders.prepare(labelsIn(records[0].language));
    await Promise.all(lacking.map(notificationFor).map(reminders.schedule));
  }
};

/** Changes an account's record by what `change(record)` gives, and brings the tablet's notifications in step. */
export const changeReminders = (device, profileId, change) =>
  inTurn(async () => {
    const records = recordsIn(device.storage);
    const before = (await records.read(profileId)) ?? { profileId, medicines: [], snoozes: {} };
    const record = { ...before, ...change(before) };
    // The record outlives a 401, so it keeps nothing that says what a medicine is.
    const medicines = record.medicines.map(
      ({ name, strength, dose, productId, ...schedule }) => schedule,
    );

    await (medicines.length > 0
      ? records.write(profileId, { ...record, medicines })
      : records.remove(profileId));
    await setNotifications(device);
  });

/** Puts the system's question, unless it has been put before, and sets the reminders that waited for it. */
export const askToRemind = async device => {
  if ((await device.reminders.permission()) === 'unasked') {
    await device.reminders.ask();
    await inTurn(() => setNotifications(device));
  }
};

export const forgetReminders = (device, profileId) =>
  changeReminders(device, profileId, () => ({ medicines: [] }));
