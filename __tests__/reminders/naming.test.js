import { medicineWith, storedBy020, utc } from '../../domain/test/support/medicines';
import { INSULIN } from '../../domain/test/support/regimens';
import { readQueue } from '../../src/api/offlineQueue';
import { runSessions } from '../../src/redux/runSessions';
import { answerReminder } from '../../src/reminders/answerReminder';
import { changeReminders } from '../../src/reminders/keepReminders';
import { accountFolder, storageFolder } from '../../src/utils/storageFolder';
import { answerRequests } from '../support/clientContext';
import { createMemoryStorage } from '../support/memoryStorage';

const config = { apiUrl: 'https://server.test' };
let device;
let notifications;

const idsThat = hasRung =>
  [...notifications.values()]
    .filter(({ at }) => Date.parse(at) <= Date.now() === hasRung)
    .map(({ id }) => id);
const all = () => [...notifications.values()].sort((one, other) => one.at.localeCompare(other.at));
const onTablet = async () =>
  JSON.stringify([all(), await device.storage.getMany(await device.storage.getAllKeys())]);
const take = ({ data }) => answerReminder({ device, config }, { action: 'take', ...data });
const queued = async () =>
  (await readQueue(accountFolder(device.storage, 'ada'))).map(item => item.request.body);
const openSession = () => new Promise(onChange => runSessions({ device, onChange }));

const remind = showsNames =>
  changeReminders(device, 'ada', () => ({
    medicines: [medicineWith({ ...INSULIN, name: 'Insulin', dose: 'for diabetes' })],
    language: 'en',
    knownAt: Date.now(),
    showsNames,
  }));

beforeEach(() => {
  jest.setSystemTime(new Date(utc('05-10 07:00')));
  notifications = new Map();
  device = {
    storage: createMemoryStorage(),
    network: { isOnline: () => false },
    files: { clear: async () => {} },
    keystore: {
      read: async () => JSON.stringify({ token: 'token', profileId: 'ada' }),
      write: async () => {},
      clear: async () => {},
    },
    reminders: {
      permission: async () => 'granted',
      prepare: async () => {},
      schedule: async notification => notifications.set(notification.id, notification),
      cancel: async id => notifications.delete(id),
      ids: async () => ({ waiting: idsThat(false), shown: idsThat(true) }),
    },
  };
});

test('named reminders give each time its amount, and Take logs the one that was shown', async () => {
  await remind(true);
  const [morning, evening] = all();
  await take(evening);

  expect([morning.body, evening.body]).toEqual([
    'Insulin: 18 units\nOne dose is due at 08:00.',
    'Insulin: 10 units\nOne dose is due at 18:00.',
  ]);
  expect(await queued()).toMatchObject([{ scheduledAt: utc('05-10 18:00'), units: 10 }]);
  expect(await onTablet()).not.toMatch('diabetes');
});

test.each([
  ['naming is turned off', () => remind(false), 49],
  ['the session ends', async () => (await openSession()).onSignedOut(), 49],
  ['the person signs out', async () => (await openSession()).signOut(), 0],
])('names leave the tablet, with a reminder on show, when %s', async (_, act, remindersLeft) => {
  await remind(true);
  jest.setSystemTime(new Date(utc('05-10 08:05')));
  await act();

  expect(await onTablet()).not.toMatch('Insulin');
  expect(all()).toHaveLength(remindersLeft);
});

test('reminders lose their names when a Take finds that the session has ended', async () => {
  await remind(true);
  device.network.isOnline = () => true;
  answerRequests(() => [401, {}]);
  await take(all()[0]);
  await jest.advanceTimersByTimeAsync(0);

  expect(JSON.stringify(all())).not.toMatch('Insulin');
});

test('a reminder that 0.2.0 set is left as it is, and its Take logs the dose', async () => {
  const at = utc('05-10 08:00');
  const pending = {
    id: `ada_en_dose_${at}_m1`,
    at,
    data: { profileId: 'ada', scheduledAt: at, medicineIds: ['m1'] },
  };
  await remind(false);
  notifications = new Map([[pending.id, pending]]);
  await storageFolder(device.storage, 'reminders/').write('ada', {
    profileId: 'ada',
    language: 'en',
    medicines: [storedBy020({ name: undefined })],
    knownAt: Date.now(),
    snoozes: {},
  });

  await changeReminders(device, 'ada', () => ({}));
  expect(all()[0]).toBe(pending);
  await take(pending);
  expect(await queued()).toMatchObject([{ medicineId: 'm1', scheduledAt: at, status: 'taken' }]);
  expect(all()[0]).toMatchObject({ at: utc('05-11 08:00'), body: 'One dose is due at 08:00.' });
});
