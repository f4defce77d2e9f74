import { attemptCounter } from './attempts.js';

/**
 * Counts attempts on a subject by where they come from, so that nobody uses up another's. A source is
 * `{group, id}`. Limits with `wholeGroup` bound those who have many sources, and come last, so that they
 * never see an attempt that its source's own limit refuses.
 */
export const sourceCounter = limits => {
  const counters = limits.map(limit => ({ ...limit, ...attemptCounter(limit) }));

  const count = async (subject, { group, id }, options) => {
    const counted = [];
    const takeAllBack = () => Promise.all(counted.map(takeBack => takeBack()));
    try {
      for (const counter of counters) {
        const key = counter.wholeGroup ? [subject, group] : [subject, group, id];
        counted.push(await counter.count(JSON.stringify(key), options));
      }
    } catch (error) {
      await takeAllBack();
      throw error;
    }
    return takeAllBack;
  };

  /**
   * Counts a guess, and takes it back if `check` finds it right. A source that is held back is still allowed
   * the tries of its `reserve`, but a wrong one is refused as if it had none, so that the reserve stays hidden.
   */
  const guess = async (subject, source, check, options) => {
    const counts = await Promise.allSettled(
      [source, source.reserve].filter(Boolean).map(each => count(subject, each, options)),
    );
    const takeBacks = counts.map(({ value }) => value).filter(Boolean);
    const [{ reason: refusal }] = counts;

    if (await check({ isAllowed: takeBacks.length > 0, isHeldBack: Boolean(refusal) })) {
      await Promise.all(takeBacks.map(takeBack => takeBack()));
      return true;
    }
    if (refusal) {
      throw refusal;
    }
    return false;
  };
  return { count, guess };
};
