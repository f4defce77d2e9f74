import assert from 'node:assert/strict';
import { queryRow, queryRows, raw, sql } from '../../src/db/query.js';

/** Searches every column of every table, the job queue's included. */
export const tablesThatHold = async words => {
  const tables = await queryRows(
    sql`SELECT relid::regclass::text AS name FROM pg_stat_user_tables`,
  );
  assert.ok(tables.some(({ name }) => name.startsWith('pgboss.')));
  const patterns = words.map(word => `%${word}%`);
  const hits = await Promise.all(
    tables.map(({ name }) =>
      queryRow(
        sql`SELECT ${name}::text AS name FROM ${raw(name)} whole WHERE whole::text ILIKE ANY(${patterns}) LIMIT 1`,
      ),
    ),
  );
  return hits.filter(Boolean).map(({ name }) => name);
};
