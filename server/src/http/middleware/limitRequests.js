import { TooMany } from '@ambervial/domain/errors';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { networkOf } from '../../features/identity/quotas/networkOf.js';

/** Allows `limit` requests a minute to each person, or to each address that has not signed in. */
export const limitRequests = limit => {
  const limiter = new RateLimiterMemory({ points: limit, duration: 60 });

  return async (request, response, next) => {
    await limiter
      .consume(request.caller?.person.id ?? networkOf(request.ip))
      .catch(() => Promise.reject(new TooMany(undefined, { limit })));
    next();
  };
};
