import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryRows, sql } from '../../src/db/query.js';
import { startJobs } from '../../src/jobs/queue.js';
import { withServer } from '../support/withServer.js';

const server = withServer();

const runWith = async names => {
  const jobs = names.map(name => ({ name, cron: '0 3 * * *', run: () => {} }));
  await (await startJobs(server.config, jobs)).stop();
};

test('a job that an earlier release scheduled, and this one lacks, stops being scheduled', async () => {
  await runWith(['kept', 'retired']);
  await runWith(['kept']);
  assert.deepEqual(await queryRows(sql`SELECT name FROM pgboss.schedule`), [{ name: 'kept' }]);
});
