import PgBoss from 'pg-boss';
import { QueryTypes } from 'sequelize';
import { workFor } from '../currentCaller.js';
import { BOUNDS, ownConnection } from '../db/bounds.js';
import { sequelize } from '../db/connection.js';
import { withSchemaLock } from '../db/migrate.js';
import { log } from '../log.js';

// The waits double, and add up to outlast a mail server that is down for a weekend.
const RETRIES = { retryLimit: 16, retryDelay: 5, retryBackoff: true };

// How soon another server takes over from one that died or froze.
const TAKEOVER = { expireInSeconds: 120 };

let boss;

// Through Sequelize, a job joins the open transaction and so exists only if its cause does.
const throughSequelize = {
  executeSql: async (text, values) => ({
    rows: await sequelize.query(text, {
      bind: values.map(value => value ?? null),
      type: QueryTypes.SELECT,
    }),
  }),
};

/**
 * Queues a job. `data` holds ids only, since finished jobs are kept for a while.
 * One that runs for over two minutes may be started again meanwhile, so keep it short or make that harmless.
 */
export const enqueue = (name, data, options) =>
  boss.send(name, data, { ...RETRIES, ...TAKEOVER, ...options, db: throughSequelize });

const startWorker = async (started, job) => {
  const polling = { pollingIntervalSeconds: job.cron ? 10 : 0.5 };
  const workerId = await started.work(job.name, polling, async ([{ data }]) => {
    // After a job the worker looks for the next at once, so a backlog does not wait for polls.
    started.notifyWorker(workerId);
    try {
      await workFor({ key: job.name, isJob: true, load: 'bulk' }, () => job.run(data ?? {}));
    } catch (error) {
      log.error({ error, job: job.name }, 'job failed');
      // pg-boss stores what is thrown, and the original may quote personal data.
      throw new Error(error.name);
    }
  });
};

const logInterruption = error => log.warn({ error }, 'job queue interrupted');

// A worker that is waiting for a connection when pg-boss closes its pool waits forever, and keeps the
// process alive. So the workers stop first, and a query queues up behind their last ones.
const stopJobs = async (started, jobs) => {
  await Promise.all(jobs.map(({ name }) => started.offWork(name)));
  await started.getQueues().catch(logInterruption);
  await started.stop();
};

// pg-boss keeps schedules in the database, so one from an earlier release would queue work that nobody takes.
const dropOtherSchedules = async (started, jobs) => {
  for (const { name } of await started.getSchedules()) {
    if (!jobs.some(job => job.name === name && job.cron)) {
      await started.unschedule(name);
    }
  }
};

/** Runs jobs of the form `{name, cron, workers, run}`. Each goes to one server, and again if it fails. */
export const startJobs = async (config, jobs) => {
  const started = new PgBoss({ ...ownConnection(config.databaseUrl, BOUNDS.report), max: 2 });
  started.on('error', logInterruption);

  // Each queue is a table, and two servers that create one at once deadlock.
  await withSchemaLock(async () => {
    boss = await started.start();
    for (const { name } of jobs) {
      await started.createQueue(name);
    }
  });
  for (const job of jobs) {
    for (let count = 0; count < (job.workers ?? 1); count += 1) {
      await startWorker(started, job);
    }
    if (job.cron) {
      await started.schedule(job.name, job.cron);
    }
  }
  await dropOtherSchedules(started, jobs);
  return { stop: () => stopJobs(started, jobs) };
};
