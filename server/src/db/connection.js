import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import { parse } from 'pg-connection-string';
import { Sequelize } from 'sequelize';
import { GuardedClient } from './GuardedClient.js';

const ABANDONED_TRANSACTION_MS = 60000;

// Sequelize hands the open transaction to every query through this namespace.
const scope = new AsyncLocalStorage();
Sequelize.useCLS({
  run: work => scope.run(new Map(), work),
  bind: work => AsyncLocalStorage.bind(work),
  get: key => scope.getStore()?.get(key),
  set: (key, value) => scope.getStore()?.set(key, value),
});

export const sequelize = new Sequelize({
  dialect: 'postgres',
  dialectModule: { ...pg, Client: GuardedClient },
  logging: false,
  // A connection keeps its prepared plans from one customer to the next, but not for so long that the tables outgrow them.
  pool: { max: 16, acquire: 12000, idle: 120000, maxUses: 5000 },
  define: { underscored: true, timestamps: false, whereMergeStrategy: 'and' },
});

/** Gives Sequelize its address, which is not yet known when the models are defined. */
export const connectDatabase = async url => {
  const { host, port, database, user, password, ssl } = parse(url);
  const dialectOptions = {
    ssl,
    // Compiling a plan costs more than any of our queries gains from it, and the planner's default
    // price for using an index is that of a spinning disk.
    options: '-c jit=off -c random_page_cost=1.1',
    // A server that freezes or loses power in mid-sale would otherwise keep its branch's till locked for hours.
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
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

export const isInTransaction = () => Boolean(scope.getStore()?.get('transaction'));

/** Runs `work` in the open transaction, or in a new one. */
export const inTransaction = work =>
  isInTransaction() ? work() : sequelize.transaction(() => work());

/** Runs `work` once the open transaction has released its locks. `inTransaction` waits for it, and so does the reply. */
export const afterCommit = work => scope.getStore().get('transaction').afterCommit(work);
