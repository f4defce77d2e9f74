import { addDays } from '../time.js';

const A_SUNDAY = '2023-12-31';

/** "Mon" for 1. */
export const weekdayName = (weekday, format) => format.weekday(addDays(A_SUNDAY, weekday));

/** "1.5 tablets". */
export const describeUnits = (count, unit, t, format) =>
  t(`medicines.amount.${unit}`, { count, amount: format.number(count, 3) });

/**
 * "1 tablet, with food": the amount, then the label's words unless they begin with it.
 * A past dose of other `units` had another label, so it gets none.
 */
export const describeDose = ({ unitsPerDose, unit, dose }, t, format, units = unitsPerDose) => {
  const amount = describeUnits(units, unit, t, format);
  if (!dose || units !== unitsPerDose) {
    return amount;
  }
  return dose.toLowerCase().startsWith(amount) ? dose : `${amount}, ${dose}`;
};

/** "Mon, Thu at 08:00, 20:00". */
export const describeSchedule = ({ schedule, times, weekdays, everyDays }, t, format) =>
  t(`medicines.described.${schedule}`, {
    times: times.join(', '),
    days: weekdays.map(weekday => weekdayName(weekday, format)).join(', '),
    count: everyDays ?? 1,
  });
