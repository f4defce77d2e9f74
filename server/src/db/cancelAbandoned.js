import { currentCaller, workFor } from '../currentCaller.js';
import { log } from '../log.js';

// A statement that ends sooner is cheaper than its cancelling.
const CHECK_EVERY_MS = 250;

/**
 * Cancels a statement whose caller has left, unless it is in a transaction. A cancel names only the connection
 * and may land late. So that stays open and out of the pool until the cancel is sent, and is then closed.
 */
export const cancelAbandonedStatements = sequelize => {
  const watches = new Map();

  const cancel = ({ processID }) =>
    workFor({ load: 'call' }, () =>
      sequelize.query('SELECT pg_cancel_backend($1)', { bind: [processID] }),
    ).catch(error => log.warn({ error }, 'statement not cancelled'));

  sequelize.addHook('beforeQuery', ({ transaction }, query) => {
    const { signal } = currentCaller();
    if (signal && !transaction) {
      const watch = {};
      watch.timer = setInterval(() => {
        watch.cancelled ??= signal.aborted ? cancel(query.connection) : undefined;
      }, CHECK_EVERY_MS);
      watches.set(query, watch);
    }
  });

  sequelize.addHook('afterQuery', (options, query) => {
    const { timer, cancelled } = watches.get(query) ?? {};
    watches.delete(query);
    clearInterval(timer);
    return cancelled?.then(() => {
      query.connection.end();
    });
  });
};
