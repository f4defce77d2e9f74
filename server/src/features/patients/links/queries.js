import { queryRows, sql } from '../../../db/query.js';

/** An account may have no record to lock yet, so the lock is on its id. It lasts until the transaction ends. */
export const lockLinksOf = profileId =>
  queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.links'), hashtext(${profileId}))`);
