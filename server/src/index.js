import { readConfig } from './config.js';
import { connectDatabase, sequelize } from './db/connection.js';
import { migrate } from './db/migrate.js';
import { log } from './log.js';
import { startServer } from './startServer.js';

// Node would print the whole error, and a failed query's holds its values.
process.on('uncaughtException', error => {
  log.fatal({ error }, 'crashed');
  process.exit(1);
});

// pg-boss does not wait for a job's outcome to be stored, which fails while the database is away.
process.on('unhandledRejection', error => log.error({ error }, 'background work failed'));

const start = async () => {
  const config = readConfig(process.env);
  await connectDatabase(config.databaseUrl);
  await migrate();
  return startServer(config);
};

const server = await start().catch(error => {
  console.error(`Ambervial cannot start: ${error.message || error.name}`);
  process.exit(1);
});

// The listeners stay, since npm passes on a Ctrl-C that the terminal has already sent.
const toldToStop = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
log.info({ port: server.port }, 'listening');

await toldToStop;
log.info('stopping');
await server.stop();
await sequelize.close();
// A job that outlasted its grace has been handed back to the queue.
process.exit(0);
