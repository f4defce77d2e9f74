import { AsyncLocalStorage } from 'node:async_hooks';
import { parse } from 'pg-connection-string';
import { Sequelize } from 'sequelize';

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
  logging: false,
  pool: { max: 16, acquire: 12000 },
  define: { underscored: true, timestamps: false },
});

/** Gives Sequelize its address, which is not yet known when the models are defined. */
export const connectDatabase = async url => {
  const { host, port, database, user, password, ssl } = parse(url);
  // Compiling a plan costs more than any of our queries gains from it.
  const dialectOptions = { ssl, options: '-c jit=off' };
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
