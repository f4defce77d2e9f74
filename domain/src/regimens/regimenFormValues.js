import { REGIMEN_DEFAULTS } from '../schemas/regimens.js';
import { amountsOn, hasOneAmount, hasUnitsByTime } from './amounts.js';
import { endsWithSteps } from './steps.js';
import { USUAL_TIMES } from './usualTimes.js';

/** What a form starts from, for a saved regimen or for just a `startDate`. `regimenInForm` reads it back. */
export const regimenFormValues = saved => {
  const regimen = {
    ...REGIMEN_DEFAULTS,
    daysOn: null,
    daysOff: null,
    maxPerDay: null,
    endDate: null,
    ...saved,
  };
  const amounts = hasUnitsByTime(regimen) ? amountsOn(regimen) : [];

  return {
    ...regimen,
    times: regimen.times.length > 0 ? regimen.times : USUAL_TIMES.morning,
    everyDays: regimen.everyDays ?? 2,
    unitsByTime: Object.fromEntries(amounts.map(({ time, units }) => [time, units])),
    ...(!hasOneAmount(regimen) && { unitsPerDose: '' }),
    ...(endsWithSteps(regimen) && { endDate: null }),
  };
};
