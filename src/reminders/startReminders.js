import { AppState } from 'react-native';
import { answerReminder } from './answerReminder';
import { restoreReminders } from './keepReminders';

/** Call it once, outside React: reminders go on with no screen open, and with nobody signed in. */
export const startReminders = app => {
  // What fails here is tried again at the next change, where a screen can report it.
  const restore = () => restoreReminders(app.device).catch(() => {});

  app.device.reminders.onAnswer(answer => answerReminder(app, answer));
  AppState.addEventListener('change', restore);
  restore();
};
