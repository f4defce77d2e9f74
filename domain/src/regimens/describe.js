import { addDays } from '../time.js';
import { amountsOn, hasSteps, hasUnitsByTime } from './amounts.js';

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

/** "Every day", "Mon, Thu", "21 days on, 7 off". */
export const describeDays = ({ schedule, weekdays, everyDays, daysOn, daysOff }, t, format) =>
  t(`medicines.described.${schedule}`, {
    days: weekdays.map(weekday => weekdayName(weekday, format)).join(', '),
    count: (schedule === 'cycle' ? daysOn : everyDays) ?? 1,
    daysOff,
  });

/** "At most 8 puffs in 24 hours", if the label of something taken as needed says so. */
export const describeMaximum = ({ schedule, maxPerDay, unit }, t, format) =>
  schedule === 'as_needed' && maxPerDay
    ? t('medicines.described.atMost', { amount: describeUnits(maxPerDay, unit, t, format) })
    : undefined;

/** "2 tablets", "18 units at 08:00, 10 units at 18:00", or "2 tablets for 5 days, then 1 tablet for 5 days". */
export const describeAmounts = (regimen, t, format) => {
  const amountOf = units => describeUnits(units, regimen.unit, t, format);
  if (hasSteps(regimen)) {
    return regimen.steps
      .map(({ days, unitsPerDose }) =>
        days
          ? t('medicines.described.forDays', { amount: amountOf(unitsPerDose), count: days })
          : amountOf(unitsPerDose),
      )
      .reduce((first, next) => t('medicines.described.then', { first, next }));
  }
  return hasUnitsByTime(regimen)
    ? amountsOn(regimen)
        .map(({ time, units }) =>
          t('medicines.described.at', { what: amountOf(units), times: time }),
        )
        .join(', ')
    : amountOf(regimen.unitsPerDose);
};

/** "Mon, Thu at 08:00, 20:00", without the times where the amounts name them. */
export const describeSchedule = (regimen, t, format) => {
  const days = describeDays(regimen, t, format);
  return regimen.schedule === 'as_needed' || hasUnitsByTime(regimen)
    ? [days, describeMaximum(regimen, t, format)].filter(Boolean).join(' · ')
    : t('medicines.described.at', { what: days, times: regimen.times.join(', ') });
};

/** "1 tablet, with food": an amount, then the label's own words unless they begin with it. */
export const withInstructions = (amount, instructions) => {
  if (!instructions) {
    return amount;
  }
  return instructions.toLowerCase().startsWith(amount)
    ? instructions
    : `${amount}, ${instructions}`;
};

/** "2 tablets, with food · Every day at 08:00". It names no dates. */
export const describeRegimen = (regimen, t, format, instructions) =>
  [
    withInstructions(describeAmounts(regimen, t, format), instructions),
    describeSchedule(regimen, t, format),
  ].join(' · ');
