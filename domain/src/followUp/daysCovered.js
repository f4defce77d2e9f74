import { addDays, daysBetween } from '../time.js';

// Three thirds of a supply must add up to its last day.
const wholeDays = days => Math.floor(days + 1e-9);

/**
 * Lays supplies, each `{date, days}`, end to end: one that was collected early starts when the last runs out.
 * Each gains the date that it `startsOn`, and `runsOutOn`, the first that it does not cover.
 */
export const layOutSupplies = supplies => {
  const inOrder = [...supplies].sort((one, other) => one.date.localeCompare(other.date));
  const origin = inOrder[0]?.date;
  let end = 0;

  return inOrder.map(supply => {
    const start = Math.max(daysBetween(origin, supply.date), end);
    end = start + supply.days;
    return {
      ...supply,
      startsOn: addDays(origin, wholeDays(start)),
      runsOutOn: addDays(origin, wholeDays(end)),
    };
  });
};

/** How many of a period's `days` are `covered` by laid-out supplies. Each supply that adds any has them as `counted`. */
export const daysCovered = (laidOut, { from, to }) => {
  const days = daysBetween(from, to) + 1;
  let reached = 0;

  const supplies = [...laidOut]
    .sort((one, other) => one.startsOn.localeCompare(other.startsOn))
    .map(supply => {
      const start = Math.max(daysBetween(from, supply.startsOn), reached);
      reached = Math.max(Math.min(daysBetween(from, supply.runsOutOn), days), reached);
      return { ...supply, counted: reached - start };
    })
    .filter(({ counted }) => counted > 0);

  return {
    from,
    to,
    days,
    covered: supplies.reduce((sum, { counted }) => sum + counted, 0),
    supplies,
  };
};

const USUAL_THRESHOLD = 0.8;

/** The share is rounded down to a whole percent, so that 79.6% does not read as enough. */
export const judgeCover = ({ covered, days }) => ({
  share: Math.floor((100 * covered) / days) / 100,
  isLow: covered / days < USUAL_THRESHOLD,
  threshold: USUAL_THRESHOLD,
});
