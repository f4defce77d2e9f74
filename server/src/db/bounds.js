import { MINUTE_MS } from '@ambervial/domain/time';
import { WORK_MS } from '@ambervial/domain/workLimits';

const SECOND_MS = 1000;

/**
 * For each kind of load, how long a statement may run, wait for a lock, and leave its transaction idle.
 * The idle bound is what frees a till from a frozen server. A call waits no longer than that for a lock,
 * so the frozen server's other sales have given up by then, and do not take the lock one after another.
 */
export const BOUNDS = {
  call: { statementMs: 12 * SECOND_MS, lockMs: 5 * SECOND_MS, idleMs: 5 * SECOND_MS },
  report: { statementMs: WORK_MS.report, lockMs: 5 * SECOND_MS, idleMs: 5 * SECOND_MS },
  bulk: { statementMs: WORK_MS.bulk, lockMs: MINUTE_MS, idleMs: 15 * SECOND_MS },
  upkeep: { statementMs: 60 * MINUTE_MS, lockMs: 60 * MINUTE_MS, idleMs: MINUTE_MS },
};

/** How long to wait for an answer. PostgreSQL would have stopped the statement by then, so it is frozen or cut off. */
export const answerWithinMs = ({ statementMs }) => statementMs + 2 * SECOND_MS;

/** What every connection starts with. PostgreSQL drops one whose server has stopped reading what it is sent. */
export const CONNECTION_BOUNDS = {
  connectionTimeoutMillis: 5 * SECOND_MS,
  options: `-c tcp_user_timeout=${30 * SECOND_MS}`,
};

/** The settings of a connection outside Sequelize's pool. */
export const ownConnection = (databaseUrl, bounds) => ({
  ...CONNECTION_BOUNDS,
  connectionString: databaseUrl,
  statement_timeout: bounds.statementMs,
  lock_timeout: bounds.lockMs,
  idle_in_transaction_session_timeout: bounds.idleMs,
  query_timeout: answerWithinMs(bounds),
});
