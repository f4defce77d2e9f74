import { hasSteps, hasUnitsByTime } from '../regimens/amounts.js';
import { describeAmounts, describeDays, describeMaximum } from '../regimens/describe.js';
import { USUAL_TIMES } from '../regimens/usualTimes.js';

const inSentence = words => words && words[0].toLowerCase() + words.slice(1);

const join = (parts, separator) => parts.filter(Boolean).join(separator);

const describeTimes = (regimen, t) => {
  if (regimen.schedule === 'as_needed') {
    return t('prescriptions.taken.asNeeded');
  }
  const times = regimen.times.join(', ');
  const usual = Object.keys(USUAL_TIMES).find(name => USUAL_TIMES[name].join(', ') === times);
  return !hasUnitsByTime(regimen) && t(`prescriptions.taken.${usual ?? 'at'}`, { times });
};

const describeTaking = ({ regimen, isCourse, daysSupply }, t, format) => {
  const amounts = describeAmounts(regimen, t, format);
  const times = describeTimes(regimen, t);
  const length =
    isCourse && daysSupply && t('prescriptions.taken.forDays', { count: Number(daysSupply) });
  const isOnSomeDays = !['daily', 'as_needed'].includes(regimen.schedule);
  const days = isOnSomeDays && describeDays(regimen, t, format);

  return [
    hasSteps(regimen)
      ? t('prescriptions.taken.inSteps', { amounts, times })
      : join([amounts, times, !days && length], ' '),
    regimen.schedule === 'weekdays' ? t('prescriptions.taken.onlyOn', { days }) : inSentence(days),
    days && !hasSteps(regimen) && length,
    inSentence(describeMaximum(regimen, t, format)),
  ];
};

/** "1 tablet twice a day for 7 days, with food": an item's regimen, then its own words. Empty if it has neither. */
export const describeDirections = (item, t, format) =>
  join([...(item.regimen ? describeTaking(item, t, format) : []), item.directions], ', ');
