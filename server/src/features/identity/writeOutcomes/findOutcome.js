import { isRepeat } from '../../../db/createOnce.js';
import { claimWrite } from './recordWrite.js';

// A write that has not ended by then most likely lost its server.
const PENDING_MS = 30000;

const outcomeOf = async ({ status, createdId, startedAt }) => {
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
  return Date.now() - startedAt < PENDING_MS ? 'pending' : 'unknown';
};

/** Says how a write ended. One that has not arrived is withdrawn, so that "not saved" stays true. */
export const findOutcome = async ({ sessionId }, id) => {
  const write = await claimWrite({ sessionId, id, status: 'withdrawn' });
  const outcome = await outcomeOf(write);
  return { outcome, createdId: outcome === 'saved' ? write.createdId : null };
};
