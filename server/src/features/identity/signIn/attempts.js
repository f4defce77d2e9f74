import { hash } from 'node:crypto';
import { TooMany } from '@ambervial/domain/errors';
import { MINUTE_MS } from '@ambervial/domain/time';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Op } from 'sequelize';
import { isInTransaction } from '../../../db/connection.js';
import { Attempt } from '../../../db/models/index.js';
import { limiterClient } from './queries.js';

/** Counts attempts in PostgreSQL, so that a limit holds across servers. Emails and ids are stored hashed. */
export const attemptCounter = ({ name, limit, minutes, message }) => {
  const limiter = new RateLimiterPostgres({
    storeClient: limiterClient,
    storeType: 'client',
    tableName: 'attempts',
    tableCreated: true,
    // A job does that, for all counters at once.
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: minutes * 60,
  });

  const add = async (subject, { points = 1, context } = {}) => {
    const key = hash('sha256', subject);
    const { consumedPoints, msBeforeNext } = await limiter.penalty(key, points);
    // The limiter's own `reward` would credit the next period if this one had ended meanwhile.
    const where = { key: limiter.getKey(key), expire: { [Op.lte]: Date.now() + msBeforeNext } };
    const takeBack = () => Attempt.decrement({ points }, { where });

    if (consumedPoints > limit) {
      await takeBack();
      const wait = Math.ceil(msBeforeNext / MINUTE_MS);
      throw new TooMany(message, { limit, context, minutes: wait, hours: Math.ceil(wait / 60) });
    }
    return takeBack;
  };

  return {
    /** Counts an attempt or refuses it, in the wording for `context`. Gives a function that takes it back. */
    count: async (subject, options) => {
      if (isInTransaction()) {
        throw new Error('Count attempts outside the transaction, or its rollback forgets them');
      }
      return add(subject, options);
    },
    /** Counts the open transaction's write if that commits, or refuses it. Call it last, since it locks the count. */
    countWrite: add,
  };
};
