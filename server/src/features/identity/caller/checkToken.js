import { setTimeout } from 'node:timers/promises';
import { SignedOut } from '@ambervial/domain/errors';
import { LIMITS } from '@ambervial/domain/limits';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { fairQueue } from '../../../fairQueue.js';
import { networkOf } from '../quotas/networkOf.js';
import { findCaller } from './queries.js';

const SLOW_ANSWER_MS = 1000;

const limit = LIMITS.badTokensPerMinute;
const badTokens = new RateLimiterMemory({ points: limit, duration: 60 });
const inTurn = fairQueue({ atOnce: 2, waitMs: 5000 });

/**
 * Gives a token's caller, or refuses it as signed out. Only a look-up tells a good token from a bad one, so an address
 * that is past its limit is slowed and not shut out: its look-ups take turns, and its bad tokens wait for their answer.
 */
export const checkToken = async ({ token, membershipId, address }) => {
  const network = networkOf(address);
  const isPastLimit = (await badTokens.get(network))?.consumedPoints >= limit;
  const lookUp = () => findCaller(token, membershipId);
  const caller = await (isPastLimit ? inTurn(network, lookUp) : lookUp());
  if (caller) {
    return caller;
  }
  if ((await badTokens.penalty(network)).consumedPoints <= limit) {
    throw new SignedOut();
  }
  await setTimeout(SLOW_ANSWER_MS);
  throw new SignedOut('quotas.badTokens', { limit });
};
