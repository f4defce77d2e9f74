import { Refusal } from '../errors.js';
import { addDays, daysBetween, lastDays } from '../time.js';

const DEFAULT_DAYS = 30;
const LONGEST_MONTH = 31;

const firstOfMonth = date => `${date.slice(0, -2)}01`;
const monthUpTo = date => ({ from: firstOfMonth(date), to: date });

export const NAMED_PERIODS = {
  today: today => lastDays(1, today),
  week: today => lastDays(7, today),
  thirtyDays: today => lastDays(DEFAULT_DAYS, today),
  thisMonth: monthUpTo,
  lastMonth: today => monthUpTo(addDays(firstOfMonth(today), -1)),
  year: today => lastDays(365, today),
};

/** Completes a period, whose ends are both included. It runs to today, and for 30 days, unless it says otherwise. */
export const completePeriod = (asked, today) => {
  const to = asked.to ?? today;
  const from = asked.from ?? lastDays(DEFAULT_DAYS, to).from;
  if (from > to) {
    throw new Refusal('reports.backwards', {}, { field: 'from' });
  }
  return { from, to };
};

export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

export const periodBefore = period => lastDays(lengthOf(period), addDays(period.from, -1));

const monthAfter = date => firstOfMonth(addDays(firstOfMonth(date), LONGEST_MONTH));

/**
 * The whole months inside a period run from `start`, which is included, to `end`, which is not.
 * With none, no date lies between the two.
 */
export const wholeMonthsOf = ({ from, to }) => ({
  start: monthAfter(addDays(from, -1)),
  end: firstOfMonth(addDays(to, 1)),
});
