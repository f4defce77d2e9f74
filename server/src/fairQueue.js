import { Unavailable } from '@ambervial/domain/errors';
import pLimit from 'p-limit';

/**
 * Gives `inTurn(caller, work, signal)`, which runs `atOnce` pieces of work at a time, and `perCaller` of one
 * caller's. The rest of that caller's wait in a line of their own, so they are ahead of nobody else.
 * A caller takes at most half of the places that the others leave, so a few who are stuck cannot fill them all.
 * Work that counts against several callers lists them, always in the same order, such as person and pharmacy.
 * Work that has not started within `waitMs`, or when its `signal` aborts, is refused and never runs.
 */
export const fairQueue = ({ atOnce, perCaller = 1, waitMs }) => {
  const shared = pLimit(atOnce);
  const lines = new Map();

  const resize = ({ limit, taken }) => {
    const leftByOthers = atOnce - shared.activeCount - shared.pendingCount + taken;
    const share = Math.max(1, Math.min(perCaller, Math.ceil(leftByOthers / 2)));
    if (share !== limit.concurrency) {
      limit.concurrency = share;
    }
  };

  const queueUp = async ([caller, ...others], start) => {
    const line = lines.get(caller) ?? { limit: pLimit(perCaller), length: 0, taken: 0 };
    lines.set(caller, line);
    line.length += 1;
    resize(line);
    await line.limit(async () => {
      line.taken += 1;
      await (others.length > 0 ? queueUp(others, start) : shared(start));
      line.taken -= 1;
      resize(line);
    });
    line.length -= 1;
    if (line.length === 0) {
      lines.delete(caller);
    }
  };

  return (caller, work, signal) =>
    new Promise((resolve, reject) => {
      let isWaiting = true;
      const stopWaiting = () => {
        isWaiting = false;
        clearTimeout(deadline);
        signal?.removeEventListener('abort', giveUp);
      };
      const giveUp = () => {
        stopWaiting();
        reject(signal?.aborted ? signal.reason : new Unavailable('errors.busy'));
      };
      signal?.throwIfAborted();
      signal?.addEventListener('abort', giveUp);
      const deadline = waitMs && setTimeout(giveUp, waitMs);

      queueUp(Array.isArray(caller) ? caller : [caller], async () => {
        if (isWaiting) {
          stopWaiting();
          try {
            resolve(await work());
          } catch (error) {
            reject(error);
          }
        }
      });
    });
};
