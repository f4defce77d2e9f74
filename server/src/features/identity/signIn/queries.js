import { queryRows, sql } from '../../../db/query.js';

/** An email may have no row to lock, so the lock is on its name. It lasts until the transaction ends. */
export const lockCodesOf = email =>
  queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.codes'), hashtext(${email}))`);
