import { readdirSync } from 'node:fs';
import { inTransaction, sequelize } from '../../server/src/db/connection.js';
import { Profile } from '../../server/src/db/models/index.js';
import '../../server/src/features/factHandlers.js';
import { loadFromFeatures } from '../../server/src/features/loadFromFeatures.js';
import { startJobs } from '../../server/src/jobs/queue.js';
import { recountStockChanges } from './recountStockChanges.js';

const STEPS = new URL('steps/', import.meta.url);

/** Fills a database that has no accounts. Each step gets what the earlier ones returned. */
export const seedOnce = async config => {
  if (await Profile.findOne()) {
    return;
  }
  const jobs = await startJobs(config, await loadFromFeatures('jobs.js'));
  await inTransaction(async () => {
    const world = {};
    for (const file of readdirSync(STEPS).sort()) {
      const { default: step } = await import(new URL(file, STEPS));
      Object.assign(world, await step(world));
    }
    await recountStockChanges();
  });
  await jobs.stop();
  await sequelize.query('ANALYZE');
};
