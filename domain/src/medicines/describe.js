import { addDays } from '../time.js';
import { dosageOf } from './dosage.js';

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

/** "1 tablet, with food", for a medicine or a dose: the amount, then the label's words unless they begin with it. */
export const describeDose = (medicineOrDose, t, format) => {
  const { units, unit, dose } = dosageOf(medicineOrDose);
  const amount = describeUnits(units, unit, t, format);
  if (!dose) {
    return amount;
  }
  return dose.toLowerCase().startsWith(amount) ? dose : `${amount}, ${dose}`;
};

/** "Until 5 Mar 2027": those of a course's dates that matter on `today`, if any do. */
export const describeCourse = ({ startDate: from, endDate: to }, today, t, format) => {
  if (from > today) {
    return to
      ? format.period({ from, to })
      : t('medicines.course.from', { date: format.date(from) });
  }
  return to && t('medicines.course.until', { date: format.date(to) });
};

/** "Mon, Thu at 08:00, 20:00". */
export const describeSchedule = ({ schedule, times, weekdays, everyDays }, t, format) =>
  t(`medicines.described.${schedule}`, {
    times: times.join(', '),
    days: weekdays.map(weekday => weekdayName(weekday, format)).join(', '),
    count: everyDays ?? 1,
  });

/** "2 tablets · Every day at 08:00". */
export const describeUse = (medicine, t, format) =>
  `${describeDose(medicine, t, format)} · ${describeSchedule(medicine, t, format)}`;
