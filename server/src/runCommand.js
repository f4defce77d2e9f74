import { connectDatabase, sequelize } from './db/connection.js';

/** Runs the one of an operator's `commands` that the command line names, on the database in DATABASE_URL. */
export const runCommand = async (commands, usage) => {
  try {
    const [name, ...values] = process.argv.slice(2);
    if (!commands.has(name)) {
      throw new Error(usage);
    }
    if (!process.env.DATABASE_URL) {
      throw new Error('DATABASE_URL is not set');
    }
    await connectDatabase(process.env.DATABASE_URL);
    await commands.get(name)(...values);
  } catch (error) {
    console.error(error.message || error.name);
    process.exitCode = 1;
  } finally {
    await sequelize.close();
  }
};
