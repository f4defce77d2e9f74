import { Refusal } from '../errors.js';
import { daysBetween, lastDays } from '../time.js';

const USUAL_DAYS = 90;
const MOST_DAYS = 366;

/** The dates that a clinician's summary covers. It ends today at the latest. */
export const summaryPeriod = (asked, today) => {
  const to = asked.to && asked.to < today ? asked.to : today;
  const from = asked.from ?? lastDays(USUAL_DAYS, to).from;
  if (from > to) {
    throw new Refusal('summary.startsInFuture', {}, { field: 'from' });
  }
  if (daysBetween(from, to) >= MOST_DAYS) {
    throw new Refusal('summary.tooLong', { days: MOST_DAYS }, { field: 'from' });
  }
  return { from, to };
};
