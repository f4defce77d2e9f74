import { queryRows, sql } from '../../../db/query.js';

/** It lasts until the transaction ends. */
export const lockQuota = (name, profileId) =>
  queryRows(sql`SELECT pg_advisory_xact_lock(hashtext(${name}), hashtext(${profileId}))`);
