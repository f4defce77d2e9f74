import { problemOf } from '@ambervial/domain/sheets/problemOf';

process.once('message', async ({ tasksUrl, task, input }) => {
  const { TASKS } = await import(tasksUrl);
  const answer = await TASKS[task](input).then(
    result => ({ result }),
    error => ({ problem: problemOf(error) }),
  );
  process.send(answer);
});
