import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { createApp } from './app.js';
import './features/factHandlers.js';
import { loadFromFeatures } from './features/loadFromFeatures.js';
import { handleClientError } from './http/handleClientError.js';
import { startJobs } from './jobs/queue.js';
import { log } from './log.js';
import { connectMail } from './mail.js';
import { startRealtime } from './realtime/startRealtime.js';

const SHUTDOWN_GRACE_MS = 10000;
// Longer than proxies keep an idle connection, or one would be reused just as it closes.
const KEEP_ALIVE_MS = 125000;

/** Serves the API, the socket and the jobs from a database that is connected and migrated. */
export const startServer = async config => {
  log.level = config.logLevel;
  connectMail(config.mail);

  const app = createApp(config, await loadFromFeatures('routes.js'));
  const server = config.tls ? https.createServer(config.tls, app) : http.createServer(app);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.on('clientError', handleClientError);
  // An upgrade bypasses Express, whose request knows which proxy may vouch for HTTPS and for an address.
  const throughExpress = request => Object.setPrototypeOf(request, app.request);

  const jobs = await startJobs(config, await loadFromFeatures('jobs.js'));
  const realtime = await startRealtime(config, server, throughExpress);
  await once(server.listen(config.port, config.host), 'listening');

  const stop = async () => {
    const closed = once(server.close(), 'close');
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    await realtime.stop();
    await closed;
    clearTimeout(deadline);
    clearInterval(sweep);
    await jobs.stop();
  };
  return { port: server.address().port, stop };
};
