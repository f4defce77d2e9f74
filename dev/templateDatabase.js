import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createScratchDatabase, urlOfDatabase, withAdministrator } from './database.js';

const MIGRATIONS = new URL('../server/src/db/migrations/', import.meta.url);
const PREFIX = 'ambervial_template_';

const nameOfTemplate = () => {
  const migrations = readdirSync(MIGRATIONS).map(
    name => name + readFileSync(new URL(name, MIGRATIONS)),
  );
  return PREFIX + hash('sha1', migrations.join()).slice(0, 12);
};

// In a process of its own, since Sequelize holds on to one database.
const migrate = url =>
  promisify(execFile)(process.execPath, [fileURLToPath(new URL('migrate.js', import.meta.url))], {
    env: { ...process.env, DATABASE_URL: url },
  });

/** A scratch database with every migration applied. It is a copy of a template, which is made again when they change. */
export const createMigratedDatabase = () =>
  withAdministrator(async client => {
    const template = nameOfTemplate();
    // Test files start together. The lock ends with this connection.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [PREFIX]);
    const { rows } = await client.query(
      'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
      [PREFIX],
    );

    if (!rows.some(({ datname }) => datname === template)) {
      for (const { datname } of rows) {
        await client.query(`DROP DATABASE ${client.escapeIdentifier(datname)} WITH (FORCE)`);
      }
      await client.query(`CREATE DATABASE ${PREFIX}unfinished`);
      await migrate(urlOfDatabase(`${PREFIX}unfinished`));
      await client.query(`ALTER DATABASE ${PREFIX}unfinished RENAME TO ${template}`);
    }
    return createScratchDatabase({ template });
  });
