import { MOST_PENDING } from '@ambervial/domain/medicines/planReminders';
import { isoOf } from '@ambervial/domain/medicines/schedule';
import { Mutex } from 'async-mutex';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { storageFolder } from '../utils/storageFolder';
import { labelsIn, notificationFor } from './notificationFor';
import { remindersOf } from './remindersOf';

// A plain module, since a notification's buttons run it with no store open. Each account that has not signed out
// keeps a record, `{profileId, language, showsNames, medicines, onOrder, knownAt, snoozes}`, and they share what the
// system allows.

const CAN_REMIND = ['granted', 'inexact'];

const turns = new Mutex();

const inTurn = work => turns.runExclusive(work);

const recordsIn = storage => storageFolder(storage, 'reminders/');

const isToCome = ({ at }) => at > isoOf(Date.now());

const notAmong = (planned, ids) => ids.filter(id => !planned.some(reminder => reminder.id === id));

// An account that never came back gives up its share once its reminders have run out.
const shareOf = records => {
  const sharing = records.filter(record => remindersOf(record, MOST_PENDING).some(isToCome));
  return Math.floor(MOST_PENDING / Math.max(sharing.length, 1));
};

const readWanted = async storage => {
  const records = await recordsIn(storage).readAll();
  const share = records.length > 1 ? shareOf(records) : MOST_PENDING;
  return records.flatMap(record => remindersOf(record, share));
};

// A reminder that is listed as waiting can be trusted only if this process set it, in this zone. Android deletes
// a stopped app's alarms without a word, and iOS rings at the same wall-clock time wherever the tablet goes.
let trustedZone;

const setNotifications = async ({ reminders, storage }) => {
  const zone = deviceTimeZone();
  const wanted = await readWanted(storage);
  const { waiting, shown } = await reminders.ids();

  const isLacking = reminder =>
    waiting.includes(reminder.id)
      ? zone !== trustedZone && !shown.includes(reminder.id)
      : isToCome(reminder);
  const lacking = wanted.filter(isLacking);
  const due = wanted.filter(reminder => !isToCome(reminder));

  await Promise.all([...notAmong(wanted, waiting), ...notAmong(due, shown)].map(reminders.cancel));
  if (lacking.length > 0) {
    if (!CAN_REMIND.includes(await reminders.permission())) {
      return;
    }
    await reminders.prepare(labelsIn(wanted[0].record.language));
    await Promise.all(lacking.map(notificationFor).map(reminders.schedule));
  }
  trustedZone = zone;
};

/** Sets every reminder again, if the app has just started or the tablet's zone has changed. */
export const restoreReminders = device =>
  inTurn(() => trustedZone !== deviceTimeZone() && setNotifications(device));

// A record outlives a 401, so it keeps nothing that says what a medicine is, but for names that are to be shown.
const withoutWords = ({ name, strength, dose, productId, skipReason, ...rest }) => rest;

const toStore = (medicine, { showsNames }) => ({
  ...withoutWords(medicine),
  ...(showsNames && { name: medicine.name, strength: medicine.strength }),
  logs: medicine.logs.map(log => ({
    ...withoutWords(log),
    entries: log.entries?.map(withoutWords),
  })),
});

/** Changes an account's record by what `change(record)` gives, and brings the tablet's notifications in step. */
export const changeReminders = (device, profileId, change) =>
  inTurn(async () => {
    const records = recordsIn(device.storage);
    const before = (await records.read(profileId)) ?? { profileId, medicines: [], snoozes: {} };
    const record = { ...before, ...change(before) };
    const medicines = record.medicines.map(medicine => toStore(medicine, record));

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

export const forgetNames = (device, profileId) =>
  changeReminders(device, profileId, () => ({ showsNames: false }));

export const forgetReminders = (device, profileId) =>
  changeReminders(device, profileId, () => ({ medicines: [] }));
