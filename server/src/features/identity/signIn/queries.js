import { queryRows, run, sql } from '../../../db/query.js';

/** An email may have no row to lock, so the lock is on its name. It lasts until the transaction ends. */
export const lockCodesOf = email =>
  queryRows(sql`SELECT pg_advisory_xact_lock(hashtext('ambervial.codes'), hashtext(${email}))`);

/** Runs the limiter's statements. Given Sequelize itself, it would take connections without waiting for a turn. */
export const limiterClient = { query: async statement => ({ rows: await run(statement) }) };
