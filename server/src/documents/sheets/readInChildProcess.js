import { Refusal } from '@ambervial/domain/errors';
import { MINUTE_MS } from '@ambervial/domain/time';
import { currentCaller } from '../../currentCaller.js';
import { fairQueue } from '../../fairQueue.js';
import { inChildProcess } from '../inChildProcess.js';

const READER_BOUNDS = {
  timeoutMs: MINUTE_MS,
  tooHeavy: () => new Refusal('imports.tooHeavy'),
  unreadable: () => new Refusal('imports.unreadable'),
};

const inTurn = fairQueue({ atOnce: 2 });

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
    return inChildProcess({ tasksUrl, task, input: { ...input, ...file } }, READER_BOUNDS);
  });
