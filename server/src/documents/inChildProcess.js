import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Refusal } from '@ambervial/domain/errors';

const ENTRY = new URL('childProcess.js', import.meta.url);
const HEAP_MEGABYTES = 1024;
// These stop the whole server, and say nothing of the file.
const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs one of the `TASKS` that the module at `tasksUrl` exports, in a process of its own. One that outlasts
 * `timeoutMs` or runs out of memory is refused with `tooHeavy()`, and one that crashes with `unreadable()`.
 */
export const inChildProcess = async (request, { timeoutMs, tooHeavy, unreadable }) => {
  const child = fork(ENTRY, {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  let answer;
  child.once('message', message => (answer = message));
  child.send(request);

  const [, signal] = await once(child, 'close');
  // The same file would end the process the same way, so only a shutdown is worth another try.
  if (!answer && SHUTDOWN_SIGNALS.includes(signal)) {
    throw new Error(`The file reader was stopped by ${signal}`);
  }
  if (!answer) {
    throw signal ? tooHeavy() : unreadable();
  }
  if (answer.problem) {
    const { code, values, field } = answer.problem;
    throw new Refusal(code, values, { field });
  }
  return answer.result;
};
