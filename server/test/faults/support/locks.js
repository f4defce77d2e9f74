import { sequelize } from '../../../src/db/connection.js';
import { queryRows, sql } from '../../../src/db/query.js';

/** Holds the locks that `statement` takes while `work` runs. */
export const whileLocked = async (statement, work) => {
  const transaction = await sequelize.transaction();
  try {
    await sequelize.query(statement.text, { bind: statement.values, transaction });
    return await work();
  } finally {
    await transaction.rollback();
  }
};

export const stockLocksOf = (...counters) =>
  sql`SELECT FROM stock_levels WHERE branch_id = ANY(${counters.map(({ branch }) => branch.id)}) FOR UPDATE`;

/** This database's connections, each as `{pid}`, that meet a condition on pg_stat_activity. */
export const connectionsWhere = condition =>
  queryRows(sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND backend_type = 'client backend' AND ${condition}`);

export const lockWaiters = () => connectionsWhere(sql`wait_event_type = 'Lock'`);
