import { isRepeat } from '../../../db/createOnce.js';
import { claimWrite, HEARTBEAT_MS } from './recordWrite.js';

// A write that has been silent for this long most likely lost its server.
const SILENCE_MS = 3 * HEARTBEAT_MS;

const outcomeOf = async ({ status, createdId, startedAt, aliveAt }) => {
  if (status === 'refused' || status === 'withdrawn') {
    return 'not_saved';
  }
  // A create's id is committed with its row, so it tells the truth even after a crash.
  if (status === 'done' || (createdId && (await isRepeat(createdId)))) {
    return 'saved';
  }
  if (status === 'failed') {
    return createdId ? 'not_saved' : 'unknown';
  }
  return Date.now() - (aliveAt ?? startedAt) < SILENCE_MS ? 'pending' : 'unknown';
};

/** Says how a write ended. One that has not arrived is withdrawn, so that "not saved" stays true. */
export const findOutcome = async ({ sessionId }, id) => {
  const write = await claimWrite({ sessionId, id, status: 'withdrawn' });
  const outcome = await outcomeOf(write);
  return { outcome, createdId: outcome === 'saved' ? write.createdId : null };
};
