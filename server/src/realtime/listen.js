import pg from 'pg';
import { log } from '../log.js';
import { CHANNEL } from './queries.js';

const RETRY_MS = 500;
const CONNECT_TIMEOUT_MS = 10000;

/** Keeps a connection listening for events. `onRestored` says that some may have been missed. */
export const listen = async (databaseUrl, { onPayload, onRestored }) => {
  let client;
  let retry;
  let stopped = false;

  // Ending the client sets off the next try.
  const giveUpTry = error => {
    log.warn({ error }, 'event listener still away');
    return client.end();
  };

  const connect = async () => {
    client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10000,
    });
    client.on('notification', ({ payload }) => onPayload(payload));
    client.on('error', error => log.warn({ error }, 'event listener interrupted'));
    client.once('end', () => {
      retry = stopped
        ? undefined
        : setTimeout(() => connect().then(onRestored, giveUpTry), RETRY_MS);
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
  };

  await connect();
  return {
    stop: () => {
      stopped = true;
      clearTimeout(retry);
      return client.end();
    },
  };
};
