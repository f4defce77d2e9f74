import { addDays, daysBetween } from '../time.js';

// A regimen says how much is taken on which dates and at which clock times. It knows no person, zone or stock.

const weekdayAfter = (date, days) => ((new Date(date).getUTCDay() + 6 + days) % 7) + 1;

const ROUNDS = {
  daily: () => ({ length: 1, hasDoses: () => true }),
  weekdays: ({ weekdays, startDate }) => ({
    length: 7,
    hasDoses: day => weekdays.includes(weekdayAfter(startDate, day)),
  }),
  interval: ({ everyDays }) => ({ length: everyDays, hasDoses: day => day % everyDays === 0 }),
  cycle: ({ daysOn, daysOff }) => ({
    length: daysOn + daysOff,
    hasDoses: day => day % (daysOn + daysOff) < daysOn,
  }),
  as_needed: () => ({ length: 1, hasDoses: () => false }),
};

/** A schedule repeats after `length` days. Counted from a date that is not before its first, `offsets` have doses. */
export const patternFrom = (regimen, from) => {
  const { length, hasDoses } = ROUNDS[regimen.schedule](regimen);
  const passed = daysBetween(regimen.startDate, from);
  return { length, offsets: [...Array(length).keys()].filter(day => hasDoses(passed + day)) };
};

export const isEveryDay = regimen => {
  const { length, offsets } = patternFrom(regimen, regimen.startDate);
  return offsets.length === length;
};

/** The dates with doses from `from` on. They have no end unless the regimen has. */
export function* doseDates(regimen, from) {
  const { startDate, endDate } = regimen;
  const first = from > startDate ? from : startDate;
  const { length, offsets } = patternFrom(regimen, first);

  for (let passed = 0; offsets.length > 0; passed += length) {
    for (const offset of offsets) {
      const date = addDays(first, passed + offset);
      if (endDate && date > endDate) {
        return;
      }
      yield date;
    }
  }
}

/** Whether its doses or their amounts are counted from its first day. */
export const countsFromStart = ({ schedule, steps }) =>
  ['interval', 'cycle'].includes(schedule) || (schedule !== 'as_needed' && steps.length > 0);

/** The latest first day up to `today` that leaves the doses on their dates. Steps added later are counted from it. */
export const latestStart = (regimen, today) => {
  const passed = Math.max(daysBetween(regimen.startDate, today), 0);
  const length = regimen.schedule === 'weekdays' ? 1 : ROUNDS[regimen.schedule](regimen).length;
  return addDays(regimen.startDate, passed - (passed % length));
};
