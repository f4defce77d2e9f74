import { problemOf } from '@ambervial/domain/imports/problemOf';
import { MEGABYTE } from '@ambervial/domain/limits';
import { TASKS } from './tasks.js';

const MOST_UNPACKED_BYTES = 512 * MEGABYTE;
const CHECK_EVERY_MS = 20;

// A workbook unpacks outside the heap, where Node's own limit does not reach.
setInterval(() => {
  if (process.memoryUsage().arrayBuffers > MOST_UNPACKED_BYTES) {
    process.kill(process.pid, 'SIGKILL');
  }
}, CHECK_EVERY_MS).unref();

process.once('message', async ({ task, input }) => {
  const answer = await TASKS[task](input).then(
    result => ({ result }),
    error => ({ problem: problemOf(error) }),
  );
  process.send(answer);
});
