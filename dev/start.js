import { parseArgs } from 'node:util';
import { connectDatabase } from '../server/src/db/connection.js';
import { migrate } from '../server/src/db/migrate.js';
import { startServer } from '../server/src/startServer.js';
import { createDatabaseIfMissing, DATABASE_URL } from './database.js';
import { localConfig, localSettings } from './localConfig.js';
import { startMailbox } from './mailbox.js';
import { LOGINS } from './seed/logins.js';
import { seedOnce } from './seed/seedOnce.js';

const { values: flags } = parseArgs({ options: { 'api-only': { type: 'boolean' } } });

try {
  await createDatabaseIfMissing();
  await connectDatabase(DATABASE_URL);
} catch (error) {
  console.error(
    `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/ambervial`,
  );
  process.exit(1);
}

const mailbox = await startMailbox(mail =>
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}`),
);
const config = localConfig({ ...localSettings(DATABASE_URL, mailbox), ...process.env });
await migrate();
await seedOnce(config);

const apiUrl = `http://127.0.0.1:${(await startServer(config)).port}`;
console.table(LOGINS);
console.log(`API: ${apiUrl}`);

if (!flags['api-only']) {
  const { startLivePreview } = await import('./preview/servePreview.js');
  console.log(`App: ${await startLivePreview({ apiUrl, mailbox })}`);
}
