import { hasOneAmount } from '../regimens/amounts.js';
import { unitOfForm } from '../regimens/forms.js';
import { USUAL_TIMES } from '../regimens/usualTimes.js';
import { REGIMEN_DEFAULTS } from '../schemas/regimens.js';

/** How often most medicines are taken. */
export const USUAL_TIMINGS = [...Object.keys(USUAL_TIMES), 'asNeeded'];

const DOSES = { tablet: [0.5, 1, 2], ml: [2.5, 5, 10], unit: [] };

export const usualDosesOf = unit => DOSES[unit] ?? [1, 2];

export const unitOfProduct = ({ form, name }) => unitOfForm(form ?? name);

/** What is measured out, such as a syrup or insulin, has no dose to start from. */
export const startingDoseOf = unit => (usualDosesOf(unit).includes(1) ? 1 : '');

export const scheduleOfTiming = timing => ({
  schedule: timing === 'asNeeded' ? 'as_needed' : 'daily',
  times: USUAL_TIMES[timing] ?? [],
  unitsByTime: {},
  steps: [],
});

export const usualRegimen = (timing, unit) => ({
  ...REGIMEN_DEFAULTS,
  ...scheduleOfTiming(timing),
  unit,
});

/** One of USUAL_TIMINGS, 'other' for any further regimen, or 'words' without one. */
export const timingOf = regimen => {
  if (!regimen) {
    return 'words';
  }
  const fits = ({ schedule, times }) =>
    hasOneAmount(regimen) &&
    schedule === regimen.schedule &&
    String(times) === String(regimen.times);
  return USUAL_TIMINGS.find(timing => fits(scheduleOfTiming(timing))) ?? 'other';
};
