import { currentCaller } from '../currentCaller.js';
import { fairQueue } from '../fairQueue.js';

export const POOL_SIZE = 16;

// Longer than a call may wait for a lock, and short enough for the refusal to reach an app that is still waiting.
const WAIT_MS = 8000;

// Calls leave one connection over, so that a statement can always be cancelled.
const asCall = fairQueue({ atOnce: POOL_SIZE - 1, perCaller: POOL_SIZE / 2, waitMs: WAIT_MS });
const asReport = fairQueue({ atOnce: 4, perCaller: 2, waitMs: WAIT_MS });

/** Runs a statement or a transaction within the share of the pool that its person and their pharmacy have. */
export const inConnectionTurn = work => {
  const { key, personId = key, load, signal } = currentCaller();
  if (!key) {
    return work();
  }
  const inTurn = () => asCall(personId === key ? key : [personId, key], work, signal);
  return load === 'report' ? asReport(key, inTurn, signal) : inTurn();
};
