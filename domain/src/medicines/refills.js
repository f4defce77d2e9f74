import Big from 'big.js';
import { dateIn, daysBetween } from '../time.js';
import { dosesFrom, isoOf, isScheduled, openFrom, startsLater } from './schedule.js';

const TODAY_CARD_DAYS = 5;

/** A schedule repeats itself after so many `days`, of which `doseDays` have doses. */
const cycleOf = ({ schedule, times, weekdays, everyDays }) => {
  const [doseDays, days] = {
    daily: [1, 1],
    weekdays: [weekdays.length, 7],
    interval: [1, everyDays],
    as_needed: [0, 1],
  }[schedule];
  return { doseDays, days, doses: doseDays * times.length };
};

/** The units used on a day that has doses. */
export const unitsPerDay = ({ unitsPerDose, times }) =>
  Big(unitsPerDose).times(times.length).toNumber();

/** Whether the same amount is taken every day, and has begun to be. */
export const isSteady = (medicine, now) => {
  const { doseDays, days } = cycleOf(medicine);
  return doseDays === days && !startsLater(medicine, now);
};

/** The days from today to the first dose that the stock cannot cover, or Infinity if the course ends first. */
const daysToShortfall = (medicine, now) => {
  const { stockCount, unitsPerDose, endDate, timeZone } = medicine;
  const today = dateIn(now, timeZone);
  const cycle = cycleOf(medicine);
  const logged = medicine.logs.map(log => log.scheduledAt);
  const regularFrom = [isoOf(medicine.scheduleFrom), ...logged].sort().at(-1);
  let covered = Big(stockCount).div(unitsPerDose).round(0, Big.roundDown).toNumber();
  let daysSkipped = 0;

  for (const dose of dosesFrom(medicine, openFrom(now))) {
    // Stock can last for years, so whole cycles are counted off rather than gone through.
    if (dose > regularFrom) {
      daysSkipped += Math.floor(covered / cycle.doses) * cycle.days;
      covered %= cycle.doses;
    }
    covered -= logged.includes(dose) ? 0 : 1;
    if (covered < 0) {
      const days = daysBetween(today, dateIn(dose, timeZone)) + daysSkipped;
      return endDate && days > daysBetween(today, endDate) ? Infinity : Math.max(days, 0);
    }
  }
  return Infinity;
};

/**
 * On a steady schedule, stock ÷ units used a day, unrounded. On any other, the days to the first dose that the stock
 * cannot cover. A medicine taken as needed has none.
 */
export const daysLeft = (medicine, now) => {
  if (medicine.schedule === 'as_needed') {
    return null;
  }
  return isSteady(medicine, now)
    ? Big(medicine.stockCount).div(unitsPerDay(medicine)).toNumber()
    : daysToShortfall(medicine, now);
};

export const lastsToEnd = (medicine, now) =>
  Boolean(medicine.endDate) && daysToShortfall(medicine, now) === Infinity;

export const isRefillDue = (medicine, now, withinDays = medicine.refillThreshold) =>
  isScheduled(medicine, now) && daysLeft(medicine, now) <= withinDays && !lastsToEnd(medicine, now);

export const needsRefillCard = (medicine, now) =>
  isRefillDue(medicine, now, Math.max(medicine.refillThreshold, TODAY_CARD_DAYS));

/** How many more doses bring a medicine on a steady schedule down to its threshold. */
export const dosesUntilRefill = medicine => {
  const spare = Big(medicine.stockCount).minus(
    Big(unitsPerDay(medicine)).times(medicine.refillThreshold),
  );
  return Math.max(spare.div(medicine.unitsPerDose).round(0, Big.roundUp).toNumber(), 0);
};
