import { dateIn, daysBetween } from '../time.js';

/** Each program, with the measurements that it follows and the targets that it starts from. */
export const PROGRAMS = {
  bp: { types: ['bp'], dueAfterDays: 1, targets: { systolic: 130, diastolic: 80 } },
  kidney: { types: ['egfr', 'acr'], dueAfterDays: 90, targets: {} },
  workout: { types: ['active_minutes'], targets: { weeklyMinutes: 150 } },
};

export const PROGRAM_NAMES = Object.keys(PROGRAMS);

/** How many of the readings behind a result are listed with it. All of them count. */
export const LISTED_READINGS = 30;

export const isActive = ({ offered, enrollment }) => offered && enrollment?.status === 'active';

/** What a program asks for next: the `type` to log, whether it `isDue`, and for a test its `last` reading and `daysLeft`. */
export const nextTask = ({ program, status }, latest, { today, zone }) => {
  const { types, dueAfterDays } = PROGRAMS[program];
  if (!dueAfterDays) {
    return { type: types[0], isDue: status === 'behind' };
  }
  const tasks = types.map(type => {
    const last = latest[type];
    const daysLeft = last
      ? Math.max(dueAfterDays - daysBetween(dateIn(last.takenAt, zone), today), 0)
      : 0;
    return { type, last, daysLeft, isDue: daysLeft === 0 };
  });
  return tasks.sort((one, other) => one.daysLeft - other.daysLeft)[0];
};
