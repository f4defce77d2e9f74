import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { parse } from 'pg-connection-string';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/ambervial`;

const urlOfDatabase = name => DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

const runOn = async (connectionString, ...statements) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    for (const statement of statements) {
      await client.query(statement);
    }
  } finally {
    await client.end();
  }
};

const administer = (...statements) => runOn(urlOfDatabase('postgres'), ...statements);

export const createDatabaseIfMissing = () =>
  runOn(DATABASE_URL).catch(error =>
    error.code === NO_SUCH_DATABASE
      ? administer(`CREATE DATABASE ${pg.escapeIdentifier(parse(DATABASE_URL).database)}`)
      : Promise.reject(error),
  );

/** An empty database beside the one in DATABASE_URL, for one test run or benchmark. */
export const createScratchDatabase = async ({ durable = false } = {}) => {
  const name = `ambervial_scratch_${randomBytes(6).toString('hex')}`;
  await administer(
    `CREATE DATABASE ${name}`,
    `ALTER DATABASE ${name} SET synchronous_commit = ${durable}`,
  );
  return { url: urlOfDatabase(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
};
