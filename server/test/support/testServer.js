import { createScratchDatabase } from '../../../dev/database.js';
import { localConfig, localSettings } from '../../../dev/localConfig.js';
import { startMailbox } from '../../../dev/mailbox.js';
import { createMigratedDatabase } from '../../../dev/templateDatabase.js';
import { connectDatabase, sequelize } from '../../src/db/connection.js';
import { migrate } from '../../src/db/migrate.js';
import { startServer } from '../../src/startServer.js';

/** This process's server, once started: its `url`, `mailbox`, `settings` and `config`. */
export const testServer = {};

/** Starts the real server on a scratch database. `prepare(config)` runs before it listens, and new branches are in `branchZone`. */
export const startTestServer = async ({
  settings: overrides,
  prepare,
  branchZone,
  lastMigration,
} = {}) => {
  const [database, mailbox] = await Promise.all([
    lastMigration ? createScratchDatabase() : createMigratedDatabase(),
    startMailbox(),
  ]);
  const settings = {
    ...localSettings(database.url, mailbox),
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...overrides,
  };
  const config = localConfig(settings);
  await connectDatabase(database.url);
  await migrate(lastMigration);
  await prepare?.(config);

  let server = await startServer(config);
  const { port } = server;

  return Object.assign(testServer, {
    url: `http://127.0.0.1:${port}`,
    mailbox,
    settings,
    config,
    branchZone,
    /** Stops the server, runs `whileDown`, and starts it again at the same address. */
    restart: async whileDown => {
      await server.stop();
      try {
        await whileDown?.();
      } finally {
        server = await startServer({ ...config, port });
      }
    },
    stop: async () => {
      await server.stop();
      await Promise.all([sequelize.close(), mailbox.stop()]);
      await database.drop();
    },
  });
};
