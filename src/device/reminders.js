import notifee from 'react-native-notify-kit';

export const reminders = { cancelAll: () => notifee.cancelAllNotifications() };
