import Big from 'big.js';
import { hasSteps, unitsPerDay } from '../regimens/amounts.js';
import { isEveryDay } from '../regimens/doseDays.js';
import { daysCovered } from '../regimens/supply.js';
import { addDays, dateIn, daysBetween, startOfDate } from '../time.js';
import { isCounted } from './homeStock.js';
import { dosesBetween, isCurrent, isoOf, isScheduled, openFrom, startsLater } from './schedule.js';
import { unitsAt } from './unitsAt.js';

const TODAY_CARD_DAYS = 5;
const FURTHEST_DAYS = 100 * 365;

/** Whether the same amount is taken every day, and has begun to be. */
export const isSteady = (medicine, now) =>
  isEveryDay(medicine) && !hasSteps(medicine) && !startsLater(medicine, now);

/** The days from today to the first dose that the stock cannot cover, or Infinity if the course ends first. */
const daysToShortfall = (medicine, now) => {
  const { timeZone } = medicine;
  const today = dateIn(now, timeZone);
  const logged = medicine.logs.map(log => log.scheduledAt);
  // Past its last edit and its last log, a medicine follows its regimen alone.
  const lastIrregular = [isoOf(now), isoOf(medicine.scheduleFrom), ...logged].sort().at(-1);
  const regularFrom = addDays(dateIn(lastIrregular, timeZone), 1);
  let left = Big(medicine.stockCount);

  for (const dose of dosesBetween(medicine, openFrom(now), startOfDate(regularFrom, timeZone))) {
    left = left.minus(logged.includes(dose) ? 0 : unitsAt(medicine, dose));
    if (left.lt(0)) {
      return daysBetween(today, dateIn(dose, timeZone));
    }
  }
  return daysBetween(today, regularFrom) + daysCovered(medicine, left, regularFrom);
};

const isForeseeable = medicine =>
  medicine.active && medicine.schedule !== 'as_needed' && isCounted(medicine);

/** The date of the first dose that the stock cannot cover, or null if there is none within a lifetime. */
export const runsOutOn = (medicine, now) => {
  const days = isForeseeable(medicine) ? daysToShortfall(medicine, now) : Infinity;
  return days > FURTHEST_DAYS ? null : addDays(dateIn(now, medicine.timeZone), days);
};

/**
 * On a steady schedule, stock ÷ units used a day, unrounded. On any other, the days to the first dose that the stock
 * cannot cover. A medicine that is stopped, not counted or taken as needed has none.
 */
export const daysLeft = (medicine, now) => {
  if (!isForeseeable(medicine)) {
    return null;
  }
  return isSteady(medicine, now)
    ? Big(medicine.stockCount).div(unitsPerDay(medicine)).toNumber()
    : Math.max(daysToShortfall(medicine, now), 0);
};

export const lastsToEnd = (medicine, now) =>
  Boolean(medicine.endDate) &&
  isForeseeable(medicine) &&
  daysToShortfall(medicine, now) === Infinity;

const hasFewDoses = ({ stockCount, unitsPerDose, refillAtDoses = null }) =>
  refillAtDoses !== null && Big(unitsPerDose).times(refillAtDoses).gte(stockCount);

export const isRefillDue = (medicine, now, withinDays = medicine.refillThreshold) => {
  if (!isCurrent(medicine, now) || !isCounted(medicine)) {
    return false;
  }
  return isScheduled(medicine, now)
    ? daysLeft(medicine, now) <= withinDays && !lastsToEnd(medicine, now)
    : hasFewDoses(medicine);
};

const cardDays = medicine => Math.max(medicine.refillThreshold, TODAY_CARD_DAYS);

export const needsRefillCard = (medicine, now) => isRefillDue(medicine, now, cardDays(medicine));

const willBeDiscarded = (medicine, now) => {
  const { discardOn, endDate } = medicine;
  return Boolean(discardOn) && isCurrent(medicine, now) && !(endDate && endDate < discardOn);
};

/** Whether the open bottle or pen must go soon, while the medicine is still to be taken. */
export const isDiscardDue = (medicine, now, withinDays = cardDays(medicine)) =>
  willBeDiscarded(medicine, now) &&
  daysBetween(dateIn(now, medicine.timeZone), medicine.discardOn) <= withinDays;

/** Whether it must go before the stock runs out. */
export const isDiscardFirst = (medicine, now) =>
  willBeDiscarded(medicine, now) &&
  medicine.discardOn <= (runsOutOn(medicine, now) ?? medicine.discardOn);

/** How many of its next `doses` bring a medicine on a steady schedule down to its threshold, or -1 if all do not. */
export const dosesUntilRefill = (medicine, doses) => {
  const threshold = Big(unitsPerDay(medicine)).times(medicine.refillThreshold);
  const stocks = [Big(medicine.stockCount)];
  doses.forEach(dose => stocks.push(stocks.at(-1).minus(unitsAt(medicine, dose))));
  return stocks.findIndex(stock => stock.lte(threshold));
};
