import { medicineWith, utc } from '../../domain/test/support/medicines';
import { createMemoryStorage } from '../support/memoryStorage';
import { createNotificationSystem } from './support/notificationSystem';

let system;
let storage;

/** Starts a new process of the app, with nobody signed in. The system and the storage outlive it. */
const startApp = async () => {
  jest.resetModules();
  jest.doMock('../../src/device/storage', () => ({ storage }));
  jest.doMock('../../src/utils/deviceTimeZone', () => ({ deviceTimeZone: () => system.zone }));
  const { AppState, NativeModules, Platform } = require('react-native');
  Platform.OS = system.os;
  NativeModules.NotifeeApiModule = system.nativeModule;
  const { reminders } = require('../../src/device/reminders');
  const { changeReminders } = require('../../src/reminders/keepReminders');
  const { startReminders } = require('../../src/reminders/startReminders');
  const device = { reminders, storage };

  startReminders({ device });
  await jest.advanceTimersByTimeAsync(0);
  return {
    remind: () =>
      changeReminders(device, 'ada', () => ({
        medicines: [medicineWith()],
        language: 'en',
        knownAt: Date.now(),
      })),
    become: async state => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
      await jest.advanceTimersByTimeAsync(0);
    },
  };
};

const setClock = time => jest.setSystemTime(new Date(utc(time)));

const remindOn = async os => {
  setClock('05-10 07:00');
  system = createNotificationSystem(os);
  storage = createMemoryStorage();
  const app = await startApp();
  await app.remind();
  return app;
};

describe('after Android has deleted the alarms', () => {
  let planned;

  beforeEach(async () => {
    await remindOn('android');
    planned = system.ringTimes();
  });

  test('the next start sets every one again', async () => {
    system.deleteAlarms();
    await startApp();

    expect(planned).toHaveLength(50);
    expect(system.ringTimes()).toEqual(planned);
  });

  test('a dose that is still open rings at once, and a missed one does not', async () => {
    system.deleteAlarms();
    setClock('05-11 08:30');
    await startApp();

    expect(system.ringTimes().slice(0, 2)).toEqual(['05-11 08:30', '05-12 08:00']);
  });

  test('a reminder on show stays, and does not ring again', async () => {
    setClock('05-10 08:00');
    system.ring();
    system.deleteAlarms();
    await startApp();

    expect([system.shown.size, system.ringTimes()[0]]).toEqual([1, '05-11 08:00']);
  });

  test('a reminder that was swiped away does not come back', async () => {
    setClock('05-10 08:00');
    system.ring();
    system.shown.clear();
    system.deleteAlarms();
    await startApp();

    expect(system.ringTimes()[0]).toBe('05-11 08:00');
  });
});

describe('when an iPad that keeps home times changes zone', () => {
  let app;

  beforeEach(async () => {
    app = await remindOn('ios');
  });

  test.each(['active', 'background'])('going %s puts each reminder right', async state => {
    const planned = system.ringTimes();
    system.zone = 'America/New_York';
    expect(system.ringTimes()[0]).toBe('05-10 12:00');
    await app.become(state);

    expect(system.ringTimes()).toEqual(planned);
  });

  test('a dose that fell due on the way west rings at once', async () => {
    system.zone = 'America/New_York';
    setClock('05-10 08:30');
    await app.become('active');

    expect(system.ringTimes().slice(0, 2)).toEqual(['05-10 08:30', '05-11 08:00']);
  });

  test('one that rang early in the east is taken down, and rings at its time', async () => {
    system.zone = 'Asia/Tokyo';
    system.ring();
    expect(system.shown.size).toBe(1);
    await app.become('active');

    expect([system.shown.size, system.ringTimes()[0]]).toEqual([0, '05-10 08:00']);
  });
});

test('in the same process and zone, no reminder is set twice', async () => {
  const app = await remindOn('ios');
  await app.become('active');
  await app.remind();

  expect(system.nativeModule.createTriggerNotification).toHaveBeenCalledTimes(50);
});

test('a start that could not set the alarms tries again when the app comes forward', async () => {
  await remindOn('android');
  system.deleteAlarms();
  system.nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('busy'));
  const app = await startApp();
  await app.become('active');

  expect(system.ringTimes()).toHaveLength(50);
});
