import { connectDatabase, sequelize } from '../server/src/db/connection.js';
import { migrate } from '../server/src/db/migrate.js';

await connectDatabase(process.env.DATABASE_URL);
await migrate();
await sequelize.close();
