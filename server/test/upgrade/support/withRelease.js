import { readFile } from 'node:fs/promises';
import { sequelize } from '../../../src/db/connection.js';
import { migrate } from '../../../src/db/migrate.js';
import { Membership, Profile } from '../../../src/db/models/index.js';
import { queryRow, queryRows, raw, sql } from '../../../src/db/query.js';
import { startSession } from '../../../src/features/identity/signIn/sessions.js';
import { createClient } from '../../support/client.js';
import { withServer } from '../../support/withServer.js';

const LAST_MIGRATIONS = { '0.1.0': '094-finance.sql', '0.2.0': '103-best-sellers.sql' };

// These only repeated what other rows hold, and later migrations drop them.
const DERIVED_COLUMNS = {
  monthly_product_sales: ['revenue_digits'],
  orders: ['lines'],
  sales: ['item_names'],
  stock_levels: ['use_ceiling', 'use_days', 'lasts_days'],
};

const RENAMED_TABLES = { snapshots: 'consents', snapshot_views: 'looks' };

const rowsOf = table => sql`(
  SELECT jsonb_agg(to_jsonb(stored) - ${DERIVED_COLUMNS[table] ?? []}::text[]) FROM ${raw(table)} stored)`;

/**
 * Runs a server on the data that a release stored, after every later migration. `beforeUpgrade` may add to that data.
 * Gives the names of the tables in which every row has `kept` every value, and of those `changed`.
 */
export const withRelease = (release, beforeUpgrade) => {
  const outcome = { kept: [], changed: [] };

  const prepare = async () => {
    const tables = await queryRows(
      sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
    );
    await sequelize.query(
      await readFile(new URL(`../releases/${release}.sql`, import.meta.url), 'utf8'),
    );
    await beforeUpgrade?.();
    for (const table of tables) {
      Object.assign(table, await queryRow(sql`SELECT ${rowsOf(table.name)}::text AS rows`));
    }
    await migrate();
    for (const { name, rows } of tables.filter(table => table.rows)) {
      const rowsNow = rowsOf(RENAMED_TABLES[name] ?? name);
      const { kept } = await queryRow(sql`SELECT ${rowsNow} @> ${rows}::jsonb AS kept`);
      outcome[kept ? 'kept' : 'changed'].push(name);
    }
  };
  withServer({ lastMigration: LAST_MIGRATIONS[release], prepare });
  return outcome;
};

/** A client for the first member of staff who was given the role. */
export const staffAs = async role => {
  const { id, profileId } = await Membership.findOne({ where: { role }, order: ['created_at'] });
  return createClient({ ...(await startSession(profileId)), membershipId: id });
};

export const personNamed = async fullName =>
  createClient(await startSession((await Profile.findOne({ where: { fullName } })).id));
