import { prepared, run, sql } from '../db/query.js';

export const CHANNEL = 'ambervial_events';

export const notifyServers = payload =>
  run(prepared(sql`SELECT pg_notify(${CHANNEL}, ${payload})`));
