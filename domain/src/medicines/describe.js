import { describeRegimen, describeUnits, withInstructions } from '../regimens/describe.js';
import { stepOn } from '../regimens/steps.js';

/** "1 tablet, with food", for a dose or a log. The label's words may name the amount, so another one goes without. */
export const describeDose = ({ units, plannedUnits, unit, dose }, t, format) =>
  withInstructions(describeUnits(units, unit, t, format), !plannedUnits && dose);

/** "Until 5 Mar 2027": those of a course's dates that matter on `today`, if any do. */
export const describeDates = ({ startDate: from, endDate: to }, today, t, format) => {
  if (from > today) {
    return to
      ? format.period({ from, to })
      : t('medicines.course.from', { date: format.date(from) });
  }
  return to && t('medicines.course.until', { date: format.date(to) });
};

/** Where a course stands on `today`: the step that a taper has reached, and its dates. */
export const describeCourse = (medicine, today, t, format) => {
  const step = medicine.startDate <= today && stepOn(medicine, today);
  return [
    step &&
      t('medicines.course.now', {
        amount: describeUnits(step.unitsPerDose, medicine.unit, t, format),
        date: format.dayMonth(step.from),
      }),
    describeDates(medicine, today, t, format),
  ]
    .filter(Boolean)
    .join(' · ');
};

export const describeUse = (medicine, t, format) =>
  describeRegimen(medicine, t, format, medicine.dose);
