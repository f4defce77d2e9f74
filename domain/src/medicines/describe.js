import { addDays } from '../time.js';

const A_SUNDAY = '2023-12-31';
const FRACTIONS = { 0.25: '¼', 0.5: '½', 0.75: '¾' };
// What is measured on a scale, such as millilitres or insulin units, keeps its decimals.
const SPLIT_UNITS = ['tablet', 'sachet', 'patch'];

/** "Mon" for 1. */
export const weekdayName = (weekday, format) => format.weekday(addDays(A_SUNDAY, weekday));

/** "½ tablet", "1½ tablets", "2.5 ml". */
export const describeUnits = (count, unit, t, format) => {
  const fraction = SPLIT_UNITS.includes(unit) && FRACTIONS[count % 1];
  const amount =
    fraction && count < 1
      ? { count: 1, amount: fraction }
      : {
          count,
          amount: fraction ? format.number(Math.floor(count)) + fraction : format.number(count, 3),
        };
  return t(`medicines.amount.${unit}`, amount);
};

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
