import { problemOf } from '@ambervial/domain/imports/problemOf';
import { TASKS } from './tasks.js';

process.once('message', async ({ task, input }) => {
  const answer = await TASKS[task](input).then(
    result => ({ result }),
    error => ({ problem: problemOf(error) }),
  );
  process.send(answer);
});
