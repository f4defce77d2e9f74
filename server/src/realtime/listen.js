import pg from 'pg';
import { workFor } from '../currentCaller.js';
import { BOUNDS, ownConnection } from '../db/bounds.js';
import { log } from '../log.js';
import { CHANNEL } from './queries.js';

const RETRY_MS = 500;
// PostgreSQL keeps every event until each listener has read it, so it drops one that stops asking.
const HEARTBEAT_MS = 5000;
const SILENCE_MS = 3 * HEARTBEAT_MS;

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

  const beat = connection =>
    connection.query('SELECT 1').catch(error => {
      log.warn({ error }, 'event listener interrupted');
      return connection.end();
    });

  const connect = async () => {
    client = new pg.Client({
      ...ownConnection(databaseUrl, BOUNDS.call),
      query_timeout: HEARTBEAT_MS,
    });
    const heartbeat = setInterval(beat, HEARTBEAT_MS, client);
    client.on('notification', ({ payload }) => workFor({ load: 'call' }, () => onPayload(payload)));
    client.on('error', error => log.warn({ error }, 'event listener interrupted'));
    client.once('end', () => {
      clearInterval(heartbeat);
      retry = stopped
        ? undefined
        : setTimeout(() => connect().then(onRestored, giveUpTry), RETRY_MS);
    });
    await client.connect();
    await client.query(`SET idle_session_timeout = ${SILENCE_MS}; LISTEN ${CHANNEL}`);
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
