import { hash } from 'node:crypto';
import { TooMany } from '@ambervial/domain/errors';
import { MINUTE_MS } from '@ambervial/domain/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { isInTransaction, sequelize } from '../../db/connection.js';

/** Counts attempts in PostgreSQL, so that a limit holds across servers. Emails and ids are stored hashed. */
export const attemptCounter = ({ name, limit, minutes, message }) => {
  const limiter = new RateLimiterPostgres({
    storeClient: sequelize,
    storeType: 'sequelize',
    tableName: 'attempts',
    tableCreated: true,
    keyPrefix: name,
    points: limit,
    duration: minutes * 60,
  });

  return {
    count: async subject => {
      if (isInTransaction()) {
        throw new Error('Count attempts outside the transaction, or its rollback forgets them');
      }
      await limiter.consume(hash('sha256', subject)).catch(refusal => {
        throw refusal instanceof RateLimiterRes
          ? new TooMany(message, { limit, minutes: Math.ceil(refusal.msBeforeNext / MINUTE_MS) })
          : refusal;
      });
    },
    takeBack: subject => limiter.reward(hash('sha256', subject)),
    forget: subject => limiter.delete(hash('sha256', subject)),
  };
};
