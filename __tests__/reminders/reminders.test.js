import { withChanges } from '@ambervial/domain/medicines/doseLogs';
import { HOUR_MS } from '@ambervial/domain/time';
import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import validateAndroidChannel from 'react-native-notify-kit/dist/validators/validateAndroidChannel';
import validateAndroidNotification from 'react-native-notify-kit/dist/validators/validateAndroidNotification';
import validateIOSCategory from 'react-native-notify-kit/dist/validators/validateIOSCategory';
import validateNotification from 'react-native-notify-kit/dist/validators/validateNotification';
import validateTrigger from 'react-native-notify-kit/dist/validators/validateTrigger';
import { medicineWith, utc } from '../../domain/test/support/medicines';
import { readQueue } from '../../src/api/offlineQueue';
import { reminders } from '../../src/device/reminders';
import { storage } from '../../src/device/storage';
import { answerReminder } from '../../src/reminders/answerReminder';
import { askToRemind, changeReminders, forgetReminders } from '../../src/reminders/keepReminders';
import { accountFolder, storageFolder } from '../../src/utils/storageFolder';
import { answerRequests } from '../support/clientContext';

// The real adapter runs on the library's own mock, and what it sends must pass the library's own validators.
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('../../src/device/storage', () => ({
  storage: require('../support/memoryStorage').createMemoryStorage(),
}));

const pending = new Map();
let session;

const device = {
  reminders,
  storage,
  network: { isOnline: () => true },
  keystore: { read: async () => JSON.stringify(session) },
};

const allow = (authorizationStatus, alarm = 1) =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
const scheduled = () => [...pending.values()].sort((one, other) => one.at.localeCompare(other.at));
const remind = (profileId, details) =>
  changeReminders(device, profileId, () => ({
    medicines: [medicineWith(details)],
    language: 'en',
    knownAt: Date.now(),
  }));
const pressWhileClosed = (id, notification) =>
  notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id }, notification },
  });

beforeEach(async () => {
  jest.setSystemTime(new Date(utc('05-10 07:00')));
  session = { token: 'token-of-ada', profileId: 'ada' };
  pending.clear();
  await storage.removeMany(await storage.getAllKeys());

  allow(1);
  notifee.createChannel.mockImplementation(async channel => validateAndroidChannel(channel));
  notifee.setNotificationCategories.mockImplementation(async categories =>
    categories.map(validateIOSCategory),
  );
  notifee.createTriggerNotification.mockImplementation(async (notification, trigger) =>
    pending.set(notification.id, {
      ...validateNotification(notification),
      android: validateAndroidNotification(notification.android),
      at: new Date(validateTrigger(trigger).timestamp).toISOString(),
    }),
  );
  notifee.getTriggerNotificationIds.mockImplementation(async () => [...pending.keys()]);
  notifee.getDisplayedNotifications.mockResolvedValue([]);
  notifee.cancelNotification.mockImplementation(async id => pending.delete(id));
  reminders.onAnswer(answer =>
    answerReminder({ device, config: { apiUrl: 'https://server.test' } }, answer),
  );
});

test('50 reminders are set, none names the medicine, and the last says to open the app', async () => {
  await remind('ada');

  expect(pending.size).toBe(50);
  expect(scheduled()[0]).toMatchObject({
    at: utc('05-10 08:00'),
    android: {
      smallIcon: 'ic_notification',
      timeoutAfter: 2 * HOUR_MS,
      actions: [{ title: 'Take' }, { title: 'Snooze 10 min' }],
    },
    ios: { categoryId: 'dose' },
  });
  expect(scheduled().at(-1).body).toMatch('Open Ambervial');
  expect(
    JSON.stringify([scheduled(), await storage.getMany(await storage.getAllKeys())]),
  ).not.toMatch('Amlodipine');
});

test('on Android a reminder’s lines all show, and its words are not read as markup', async () => {
  const os = jest.replaceProperty(Platform, 'OS', 'android');
  await reminders.schedule({ id: 'one', at: utc('05-10 08:00'), body: 'A&D <b>\nDue', data: {} });
  os.restore();

  expect(scheduled()[0].android.style.text).toBe('A&amp;D &lt;b><br>Due');
});

test('the stored record does not say what a logged dose was, or why it was skipped', async () => {
  const reason = { skipReason: 'side_effects' };
  const log = {
    scheduledAt: utc('05-09 08:00'),
    status: 'skipped',
    name: 'Warfarin',
    ...reason,
    entries: [reason],
  };
  await remind('ada', { logs: [log] });
  const stored = JSON.stringify(await storage.getMany(await storage.getAllKeys()));

  expect(stored).toMatch(log.scheduledAt);
  expect(stored).not.toMatch(/Warfarin|side_effects/);
});

test('an edit replaces the reminders, and stopping the medicine ends them', async () => {
  await remind('ada');
  await remind('ada', { times: ['11:00'] });
  expect(new Set(scheduled().map(({ at }) => at.slice(11, 16)))).toEqual(new Set(['11:00']));

  await remind('ada', { active: false });
  expect(pending.size).toBe(0);
});

test('Take with the app closed sends the dose and tops the reminders up from the server', async () => {
  await remind('ada');
  jest.setSystemTime(new Date(utc('05-10 08:05')));
  const logs = [];
  answerRequests((url, { body }) =>
    body ? [201, logs.push(JSON.parse(body))] : [200, { items: [medicineWith({ logs })] }],
  );
  await pressWhileClosed('take', scheduled()[0]);

  expect(logs).toMatchObject([
    { medicineId: 'm1', scheduledAt: utc('05-10 08:00'), status: 'taken' },
  ]);
  expect([pending.size, scheduled()[0].at]).toEqual([50, utc('05-11 08:00')]);
});

test('Take on a reminder whose time was moved on another tablet leaves no second one that day', async () => {
  await remind('ada');
  jest.setSystemTime(new Date(utc('05-10 08:05')));
  const sent = [];
  const moved = () => withChanges(medicineWith({ times: ['09:00'] }), sent, Date.now());
  answerRequests((url, { body }) =>
    body ? [201, sent.push(JSON.parse(body))] : [200, { items: [moved()] }],
  );
  await pressWhileClosed('take', scheduled()[0]);

  expect(scheduled()[0].at).toBe(utc('05-11 09:00'));
  expect(JSON.stringify(await storageFolder(storage, 'reminders/').readAll())).not.toMatch(
    'Amlodipine',
  );
});

test('Snooze brings the reminder back in ten minutes, even if the app opens meanwhile', async () => {
  await remind('ada');
  jest.setSystemTime(new Date(utc('05-10 08:05')));
  await pressWhileClosed('snooze', scheduled()[0]);
  await remind('ada');

  expect(scheduled()[0]).toMatchObject({
    at: utc('05-10 08:15'),
    body: 'One dose is due at 08:00.',
  });
});

test('after a 401 reminders go on, outlast another account’s visit, and Take waits for its owner', async () => {
  await remind('ada');
  session = { token: 'token-of-bo', profileId: 'bo' };
  await remind('bo', { times: ['09:00'] });
  expect(pending.size).toBe(50);

  const fetch = answerRequests(() => [201]);
  await pressWhileClosed('take', scheduled()[0]);
  await forgetReminders(device, 'bo');

  expect(fetch).not.toHaveBeenCalled();
  expect(await readQueue(accountFolder(storage, 'ada'))).toHaveLength(1);
  expect([pending.size, scheduled()[0].at]).toEqual([50, utc('05-11 08:00')]);
});

test('an account that never came back leaves all 50 reminders to the next', async () => {
  await remind('ada');
  jest.setSystemTime(new Date(utc('09-01 07:00')));
  await remind('bo');

  expect(scheduled().filter(({ at }) => at > utc('09-01 07:00'))).toHaveLength(50);
});

test('nothing is asked or set until the person is asked, and then reminders follow at once', async () => {
  allow(0);
  await remind('ada');
  expect([await reminders.permission(), pending.size]).toEqual(['unasked', 0]);

  notifee.requestPermission.mockImplementationOnce(async () => {
    allow(1, 0);
  });
  await askToRemind(device);
  expect([await reminders.permission(), pending.size]).toEqual(['inexact', 50]);

  allow(0);
  expect(await reminders.permission()).toBe('denied');
});
