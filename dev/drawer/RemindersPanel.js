import { pressReminder } from '../standIns/reminders';
import { surroundings, useSurroundings } from '../standIns/surroundings';
import Setting from './Setting';

const PERMISSIONS = {
  granted: 'Allowed',
  unasked: 'Not asked yet',
  denied: 'Denied',
  inexact: 'Allowed, without exact alarms',
};
const SHOWN = 3;

const RemindersPanel = () => {
  const { reminders = [], reminderPermission = 'granted' } = useSurroundings();

  return (
    <fieldset>
      <legend>Reminders</legend>
      <select
        aria-label="Notification permission"
        value={reminderPermission}
        onChange={event => surroundings.set({ reminderPermission: event.target.value })}
      >
        {Object.entries(PERMISSIONS).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
      <Setting name="refusesReminders" label="Refuse when asked" />
      <p>{reminders.length} scheduled.</p>
      {reminders.slice(0, SHOWN).map(reminder => (
        <p key={reminder.id}>
          <b>
            {new Date(reminder.at).toLocaleString()}: {reminder.title}
          </b>
          <br />
          {reminder.body}
          <br />
          {reminder.actions?.map(action => (
            <button key={action.id} onClick={() => pressReminder(reminder, action.id)}>
              {action.title}
            </button>
          ))}
        </p>
      ))}
    </fieldset>
  );
};

export default RemindersPanel;
