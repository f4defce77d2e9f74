import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '@ambervial/domain/errors';
import { MINUTE_MS } from '@ambervial/domain/time';
import { currentCaller } from '../../currentCaller.js';
import { fairQueue } from '../../fairQueue.js';

const READER = new URL('childProcess.js', import.meta.url);
const HEAP_MEGABYTES = 1024;
// These stop the whole server, and say nothing of the file.
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

const inTurn = fairQueue({ atOnce: 2 });

const runReader = async request => {
  const reader = fork(READER, {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: MINUTE_MS,
    killSignal: 'SIGKILL',
  });
  let answer;
  reader.once('message', message => (answer = message));
  reader.send(request);

  const [, signal] = await once(reader, 'close');
  if (!answer) {
    // The same file would end the reader the same way, so only a shutdown is worth another try.
    throw SHUTDOWN_SIGNALS.includes(signal)
      ? new Error(`The file reader was stopped by ${signal}`)
      : new Refusal(signal ? 'imports.tooHeavy' : 'imports.unreadable');
  }
  if (answer.problem) {
    throw new Refusal(answer.problem.code, answer.problem.values);
  }
  return answer.result;
};

/**
 * Runs one of the `TASKS` that the module at `tasksUrl` exports on an `upload`, in a process of its own and for each
 * `caller` in turn. A large file then holds up no request, and one that takes too much memory ends only that process.
 */
export const readInChildProcess = (
  tasksUrl,
  task,
  { upload, caller = currentCaller().key, ...input },
) =>
  inTurn(caller, async () => {
    const file = { fileName: upload.originalname, content: await upload.read() };
    return runReader({ tasksUrl, task, input: { ...input, ...file } });
  });
