import { startServerProcess } from '../../../../dev/serverProcess.js';
import { testServer } from '../../support/testServer.js';

/**
 * Starts the production server on the test database, until the test ends. `reach(client)` gives a client
 * that calls this server, and `logged` holds its log entries since it began to listen.
 */
export const startProcess = async (context, settings) => {
  const server = await startServerProcess({ ...testServer.settings, ...settings });
  context.after(() => server.stop('SIGKILL'));

  let output = '';
  server.child.stdout.on('data', chunk => (output += chunk));
  return {
    ...server,
    reach: client => client.with({ url: server.url, headers: server.headers }),
    logged: () => output,
  };
};
