import Big from 'big.js';
import { dosesFrom, isCurrent, openFrom } from './schedule.js';

const TODAY_CARD_DAYS = 5;

// Kept as a fraction, since a third of a tablet a day has no exact decimal.
const rateOf = ({ schedule, times, weekdays, everyDays, unitsPerDose }) => {
  const [doseDays, days] = {
    daily: [1, 1],
    weekdays: [weekdays.length, 7],
    interval: [1, everyDays],
    as_needed: [0, 1],
  }[schedule];
  return { units: Big(unitsPerDose).times(times.length * doseDays), days };
};

export const unitsPerDay = medicine => {
  const { units, days } = rateOf(medicine);
  return units.div(days).toNumber();
};

/** Stock ÷ units used a day, unrounded. A medicine taken as needed has none. */
export const daysLeft = medicine => {
  const { units, days } = rateOf(medicine);
  return units.eq(0) ? null : Big(medicine.stockCount).times(days).div(units).toNumber();
};

export const lastsToEnd = (medicine, now) => {
  if (!medicine.endDate) {
    return false;
  }
  let stock = Big(medicine.stockCount);
  for (const dose of dosesFrom(medicine, openFrom(now))) {
    if (!medicine.logs?.some(log => log.scheduledAt === dose)) {
      stock = stock.minus(medicine.unitsPerDose);
    }
    if (stock.lt(0)) {
      return false;
    }
  }
  return true;
};

export const isRefillDue = (medicine, now, withinDays = medicine.refillThreshold) =>
  (daysLeft(medicine) ?? Infinity) <= withinDays &&
  isCurrent(medicine, now) &&
  !lastsToEnd(medicine, now);

export const needsRefillCard = (medicine, now) =>
  isRefillDue(medicine, now, Math.max(medicine.refillThreshold, TODAY_CARD_DAYS));

/** How many more doses bring a scheduled medicine down to its threshold. */
export const dosesUntilRefill = medicine => {
  const { units, days } = rateOf(medicine);
  const spare = Big(medicine.stockCount).times(days).minus(units.times(medicine.refillThreshold));
  return Math.max(
    spare.div(Big(medicine.unitsPerDose).times(days)).round(0, Big.roundUp).toNumber(),
    0,
  );
};
