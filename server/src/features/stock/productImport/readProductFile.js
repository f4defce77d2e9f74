import { readInChildProcess } from '../../../documents/sheets/readInChildProcess.js';

export const readProductFile = (task, input) =>
  readInChildProcess(import.meta.resolve('./readerTasks.js'), task, input);
