import { productLabel } from '../products/productLabel.js';
import { amountsOn } from '../regimens/amounts.js';
import { describeDays, describeSchedule, describeUnits } from '../regimens/describe.js';
import { doseDates, isEveryDay } from '../regimens/doseDays.js';
import { datedSteps } from '../regimens/steps.js';
import { partOfDay, PARTS_OF_DAY } from '../regimens/usualTimes.js';
import { describeDates } from './describe.js';

const rowOf = (medicine, today, t, format) => {
  const { schedule, unit } = medicine;
  const amountOf = units => describeUnits(units, unit, t, format);
  // A weekly dose in a column of daily ones must not be read as daily.
  const days = !isEveryDay(medicine) && describeDays(medicine, t, format);
  const next = days && schedule !== 'weekdays' && doseDates(medicine, today).next().value;
  const dosesIn = part =>
    amountsOn(medicine, today)
      .filter(({ time }) => partOfDay(time) === part)
      .map(({ time, units }) => ({
        amount: amountOf(units),
        when: days ? t('medicines.described.at', { what: days, times: time }) : time,
      }));
  const stepsToCome = datedSteps(medicine)
    .filter(step => step.from > today)
    .map(({ from, unitsPerDose }) =>
      t('medicines.chart.step', { date: format.dayMonth(from), amount: amountOf(unitsPerDose) }),
    );

  return {
    name: productLabel(medicine),
    byPart: PARTS_OF_DAY.map(dosesIn),
    asNeeded: schedule === 'as_needed' && {
      amount: amountOf(medicine.unitsPerDose),
      when: describeSchedule(medicine, t, format),
    },
    notes: [
      medicine.dose,
      next && t('medicines.course.next', { date: format.dayMonth(next) }),
      ...stepsToCome,
      describeDates(medicine, today, t, format),
    ].filter(Boolean),
  };
};

/** The words of a printed list, with what is taken as needed last. A dose is `{amount, when}`. */
export const chartRows = (medicines, today, t, format) => {
  const rows = medicines.map(medicine => rowOf(medicine, today, t, format));
  return [...rows.filter(row => !row.asNeeded), ...rows.filter(row => row.asNeeded)];
};
