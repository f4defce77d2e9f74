import { DateTime } from 'luxon';

/**
 * What lies behind notify-kit's native module. On iOS it keeps a trigger as a wall-clock time. On Android it lists
 * its own records of the alarms, whether or not the system still has them.
 */
export const createNotificationSystem = os => {
  const triggers = new Map();
  const shown = new Set();

  const alarms = () =>
    [...triggers]
      .filter(([, time]) => time)
      .map(([id, time]) => [id, time.setZone(system.zone, { keepLocalTime: os === 'ios' })]);

  const system = {
    os,
    zone: 'UTC',
    shown,
    ringTimes: () =>
      alarms()
        .map(([, time]) => time.toUTC().toFormat('MM-dd HH:mm'))
        .sort(),
    ring: () => {
      for (const [id] of alarms().filter(([, time]) => time <= Date.now())) {
        triggers.delete(id);
        shown.add(id);
      }
    },
    deleteAlarms: () => triggers.forEach((time, id) => triggers.set(id, null)),

    nativeModule: {
      getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
      addListener: () => {},
      removeListeners: () => {},
      getNotificationSettings: async () => ({ authorizationStatus: 1, android: { alarm: 0 } }),
      isChannelBlocked: async () => false,
      createChannel: async () => {},
      setNotificationCategories: async () => {},
      createTriggerNotification: jest.fn(async ({ id }, { timestamp }) => {
        triggers.set(id, DateTime.fromMillis(timestamp, { zone: system.zone }));
      }),
      getTriggerNotificationIds: async () => [...triggers.keys()],
      getDisplayedNotifications: async () => [...shown].map(id => ({ id })),
      cancelNotification: async id => {
        triggers.delete(id);
        shown.delete(id);
      },
      cancelAllNotificationsWithIds: ids =>
        Promise.all(ids.map(system.nativeModule.cancelNotification)),
    },
  };
  return system;
};
