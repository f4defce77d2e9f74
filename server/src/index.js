import { readConfig } from './config.js';
import { connectDatabase, sequelize } from './db/connection.js';
import { migrate } from './db/migrate.js';
import { log } from './log.js';
import { startServer } from './startServer.js';

try {
  const config = readConfig(process.env);
  await connectDatabase(config.databaseUrl);
  await migrate();
  const server = await startServer(config);
  log.info({ port: server.port }, 'listening');

  const shutDown = async () => {
    await server.stop();
    await sequelize.close();
  };
  process.once('SIGTERM', shutDown).once('SIGINT', shutDown);
} catch (error) {
  console.error(`Ambervial cannot start: ${error.message || error.name}`);
  process.exit(1);
}
