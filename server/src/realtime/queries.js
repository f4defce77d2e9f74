import { queryRow, sql } from '../db/query.js';

export const CHANNEL = 'ambervial_events';

export const notifyServers = payload => queryRow(sql`SELECT pg_notify(${CHANNEL}, ${payload})`);
