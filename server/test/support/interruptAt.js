import { sequelize } from '../../src/db/connection.js';
import { queryRow, sql } from '../../src/db/query.js';
import { eventually } from './waiting.js';

/** Stops a request at its first write to `table`, runs `meanwhile`, lets it go on, and gives its reply. */
export const interruptAt = async (table, request, meanwhile) => {
  const transaction = await sequelize.transaction();
  let reply;
  try {
    await sequelize.query(`LOCK TABLE ${table} IN SHARE MODE`, { transaction });
    reply = request();
    await eventually(() =>
      queryRow(sql`
        SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
        WHERE datname = current_database() AND backend_type = 'client backend' AND relation = ${table}::regclass AND NOT granted`),
    );
    await meanwhile();
  } finally {
    await transaction.rollback();
  }
  return reply;
};
