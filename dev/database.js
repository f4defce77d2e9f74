import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parse } from 'pg-connection-string';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/ambervial`;

export const urlOfDatabase = name => DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const withClient = async (connectionString, work) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return await work?.(client);
  } finally {
    await client.end();
  }
};

export const withAdministrator = work => withClient(urlOfDatabase('postgres'), work);

const administer = (...statements) =>
  withAdministrator(async client => {
    for (const statement of statements) {
      await client.query(statement);
    }
  });

export const createDatabaseIfMissing = () =>
  withClient(DATABASE_URL).catch(error =>
    error.code === NO_SUCH_DATABASE
      ? administer(`CREATE DATABASE ${pg.escapeIdentifier(parse(DATABASE_URL).database)}`)
      : Promise.reject(error),
  );

/** A database beside the one in DATABASE_URL, for one test run or benchmark. */
export const createScratchDatabase = async ({ durable = false, template = 'template1' } = {}) => {
  const name = `ambervial_scratch_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name} TEMPLATE ${template}`,
    `ALTER DATABASE ${name} SET synchronous_commit = ${durable}`,
  );
  return { url: urlOfDatabase(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
};
