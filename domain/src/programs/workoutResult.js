import { DateTime } from 'luxon';
import { sum } from 'simple-statistics';
import { daysWithin } from '../health/trends.js';
import { lastDays } from '../time.js';

/** This week's active minutes, from Monday, against an even pace toward the target. */
export const workoutResult = (allDays, { weeklyMinutes }, today) => {
  const { weekday } = DateTime.fromISO(today, { zone: 'utc' });
  const week = lastDays(weekday, today);
  const days = daysWithin(allDays, week);
  const minutes = sum(days.map(day => day.sum1));
  const pace = (weeklyMinutes * weekday) / 7;
  const progress = minutes < pace ? 'behind' : 'on_track';

  return {
    status: minutes >= weeklyMinutes ? 'reached' : progress,
    minutes,
    pace,
    weekday,
    week,
    days,
  };
};
