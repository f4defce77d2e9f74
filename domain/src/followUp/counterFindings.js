import { isUrgent } from '../health/urgency.js';
import { agesOutAt, urgentReason } from './pressures.js';

/** What the last week's `pressures` from the counter, newest first, say: the latest urgent one of each branch. */
export const counterFindings = pressures => {
  const urgent = pressures.filter(isUrgent);
  const latest = urgent.filter(
    reading => reading === urgent.find(({ branchId }) => branchId === reading.branchId),
  );
  return {
    reasons: latest.map(reading => urgentReason(reading, reading)),
    changesAt: latest.map(agesOutAt),
  };
};
