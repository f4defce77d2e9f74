import { run, sql } from '../../../db/query.js';

/** Makes changes to one party's balance take turns, until commit. */
export const lockBalance = partyId =>
  run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${`balance ${partyId}`}, 0))`);
