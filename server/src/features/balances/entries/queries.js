import { run, sql } from '../../../db/query.js';

/** Makes changes to one party's balance take turns, until commit. */
export const lockBalance = partyId =>
  run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`balance ${partyId}`}, 0))`);

/** Locks several balances, always in one order so that two callers cannot deadlock. */
export const lockBalances = async partyIds => {
  for (const partyId of [...new Set(partyIds)].sort()) {
    await lockBalance(partyId);
  }
};
