import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { parse } from 'pg-connection-string';
import { Sequelize } from 'sequelize';
import { currentCaller } from '../currentCaller.js';
import { log } from '../log.js';
import { BOUNDS, CONNECTION_BOUNDS } from './bounds.js';
import { cancelAbandonedStatements } from './cancelAbandoned.js';
import { inConnectionTurn, POOL_SIZE } from './connectionTurns.js';
import { GuardedClient } from './GuardedClient.js';

// Sequelize hands the open transaction to every query through this namespace.
const scope = new AsyncLocalStorage();
Sequelize.useCLS({
  run: work => scope.run(new Map(), work),
  bind: work => AsyncLocalStorage.bind(work),
  get: key => scope.getStore()?.get(key),
  set: (key, value) => scope.getStore()?.set(key, value),
});

export const isInTransaction = () => Boolean(scope.getStore()?.get('transaction'));

/** Has a statement outside a transaction wait for its caller's turn. A transaction keeps the turn that it began in. */
class SharedSequelize extends Sequelize {
  async query(statement, options) {
    const run = () => super.query(statement, options);
    return options?.transaction || isInTransaction() ? run() : inConnectionTurn(run);
  }
}

export const sequelize = new SharedSequelize({
  dialect: 'postgres',
  dialectModule: { ...pg, Client: GuardedClient },
  logging: false,
  // A connection keeps its prepared plans from one customer to the next, but not for so long that the tables outgrow them.
  pool: { max: POOL_SIZE, acquire: 12000, idle: 120000, maxUses: 5000 },
  define: { underscored: true, timestamps: false, whereMergeStrategy: 'and' },
});

sequelize.addHook('afterPoolAcquire', connection =>
  connection.keepTo(BOUNDS[currentCaller().load]),
);
cancelAbandonedStatements(sequelize);

/** Gives Sequelize its address, which is not yet known when the models are defined. */
export const connectDatabase = async url => {
  const { host, port, database, user, password, ssl } = parse(url);
  const dialectOptions = {
    ...CONNECTION_BOUNDS,
    ssl,
    // Compiling a plan costs more than any of our queries gains from it, and the planner's default
    // price for using an index is that of a spinning disk.
    options: `${CONNECTION_BOUNDS.options} -c jit=off -c random_page_cost=1.1`,
  };
  sequelize.beforeConnect(settings => {
    Object.assign(settings, {
      host,
      port: port || undefined,
      database,
      username: user,
      password,
      dialectOptions,
    });
  });
  await sequelize.authenticate();
};

/** Runs `work` in the open transaction, or in a new one. */
export const inTransaction = async work => {
  if (isInTransaction()) {
    return work();
  }
  // Sequelize's own afterCommit would keep this turn while its work waits for another.
  const afterwards = [];
  const result = await inConnectionTurn(() =>
    sequelize.transaction(() => {
      scope.getStore().set('afterwards', afterwards);
      return work();
    }),
  );
  for (const later of afterwards) {
    await later().catch(error => log.warn({ error }, 'work after a commit failed'));
  }
  return result;
};

/**
 * Runs `work` once the open transaction has released its locks. `inTransaction` waits for it, and so does the reply.
 * What was committed must not be reported as failed, so a failure here is only logged, and a job has to make up for it.
 */
export const afterCommit = work => scope.getStore().get('afterwards').push(work);
