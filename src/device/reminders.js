import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import { storage } from './storage';

const CHANNEL = 'medicines';
const DOSE_CATEGORY = 'dose';

// Android reports "denied" before it has ever asked.
const ASKED_MARKER = 'remindersAsked';

// The library throws on a time that has passed, as one may have while earlier ones were being set.
const LEAST_NOTICE_MS = 2000;

const permission = async () => {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return (await storage.getItem(ASKED_MARKER)) ? 'denied' : 'unasked';
  }
  if (await notifee.isChannelBlocked(CHANNEL)) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
};

// On Android the library reads a notification's text as HTML.
const asPlainText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;

const schedule = ({ id, at, title, body, data, actions, showForMs }) =>
  notifee.createTriggerNotification(
    {
      id,
      title,
      body: asPlainText(body),
      data: { json: JSON.stringify(data) },
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        category: AndroidCategory.REMINDER,
        // Without it, Android cuts a list of medicines off after its first line.
        style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
        ...(actions && {
          actions: actions.map(action => ({ title: action.title, pressAction: { id: action.id } })),
          timeoutAfter: showForMs,
        }),
      },
      ios: { sound: 'default', ...(actions && { categoryId: DOSE_CATEGORY }) },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(Date.parse(at), Date.now() + LEAST_NOTICE_MS),
    },
  );

export const reminders = {
  permission,
  ask: async () => {
    await notifee.requestPermission();
    await storage.setItem(ASKED_MARKER, 'yes');
  },
  openSettings: async () => {
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    return (await permission()) === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  /** Names the Android channel and the iOS buttons, which are set apart from any one reminder. */
  prepare: ({ name, actions }) =>
    Promise.all([
      notifee.createChannel({
        id: CHANNEL,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      }),
      notifee.setNotificationCategories([{ id: DOSE_CATEGORY, actions }]),
    ]),
  /** Replaces any reminder that waits under the same id. One whose time has passed rings at once. */
  schedule,
  ids: async () => ({
    waiting: await notifee.getTriggerNotificationIds(),
    shown: (await notifee.getDisplayedNotifications()).map(({ id }) => id),
  }),
  cancel: id => notifee.cancelNotification(id),

  /** Call it once, outside React: the system starts a closed app just to run `listener`. */
  onAnswer: listener => {
    const handle = async ({ type, detail }) => {
      if (type === EventType.ACTION_PRESS) {
        await listener({
          action: detail.pressAction.id,
          ...JSON.parse(detail.notification.data.json),
        });
      }
    };
    notifee.onBackgroundEvent(handle);
    notifee.onForegroundEvent(handle);
  },
};
