import { surroundings } from './surroundings';

const scheduled = () => surroundings.get().reminders ?? [];

const allBut = id => scheduled().filter(reminder => reminder.id !== id);

let answerListener;

/** Presses a button of a reminder, as a person would in the system's tray. */
export const pressReminder = (reminder, action) => answerListener({ action, ...reminder.data });

export const reminders = {
  permission: async () => surroundings.get().reminderPermission ?? 'granted',
  ask: async () =>
    surroundings.set({
      reminderPermission: surroundings.get().refusesReminders ? 'denied' : 'granted',
    }),
  openSettings: () => document.querySelector('#drawer details').setAttribute('open', ''),
  prepare: async () => {},
  schedule: async reminder =>
    surroundings.set({
      reminders: [...allBut(reminder.id), reminder].sort(
        (one, other) => Date.parse(one.at) - Date.parse(other.at),
      ),
    }),
  ids: async () => ({ waiting: scheduled().map(reminder => reminder.id), shown: [] }),
  cancel: async id => surroundings.set({ reminders: allBut(id) }),
  onAnswer: listener => {
    answerListener = listener;
  },
};
