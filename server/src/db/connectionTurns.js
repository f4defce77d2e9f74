import { currentCaller } from '../currentCaller.js';
import { fairQueue } from '../fairQueue.js';

export const POOL_SIZE = 16;

// Longer than a call may wait for a lock, and short enough for the refusal to reach an app that is still waiting.
const WAIT_MS = 8000;

// Calls and jobs leave one connection over, so that a statement can always be cancelled.
const asCall = fairQueue({ atOnce: POOL_SIZE - 1, perCaller: POOL_SIZE / 2, waitMs: WAIT_MS });
const asReport = fairQueue({ atOnce: 4, perCaller: 2, waitMs: WAIT_MS });
// Many jobs are due at the same minute, and nobody waits for their answer, so they wait for each other without a deadline.
const asJob = fairQueue({ atOnce: 6, perCaller: 3 });

/** Runs a statement or a transaction within the share of the pool that its job, or its person and their pharmacy, have. */
export const inConnectionTurn = work => {
  const { key, personId = key, isJob, load, signal } = currentCaller();
  if (!key) {
    return work();
  }
  const inTurn = () => asCall(personId === key ? key : [personId, key], work, signal);
  if (isJob) {
    return asJob(key, inTurn);
  }
  return load === 'report' ? asReport(key, inTurn, signal) : inTurn();
};
