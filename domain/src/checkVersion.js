import { Conflict } from './errors.js';

/** Refuses, with the message `code`, a decision that names a version other than the record's own. */
export const checkVersion = (record, seenVersion, code) => {
  if ((seenVersion ?? record.version) !== record.version) {
    throw new Conflict(code);
  }
};
